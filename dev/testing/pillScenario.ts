import * as fc from 'fast-check';

import { addDays } from '@/lib/dates/calendarDate';
import { HOUR_MS, MINUTE_MS } from '@/lib/dates/durations';
import { getLocalDate, toTimestamp } from '@/lib/dates/timeZone';
import { getMissedPillAdvice } from '@/lib/guidance/advice';
import { getCurrentDose } from '@/lib/pill/currentDose';
import { isAwaitingMark } from '@/lib/pill/doseStatus';
import { findFirstSkippableDose, planSkipBreakWrites } from '@/lib/pill/packWrites';
import { planRescheduleWrites, type ScheduleChange } from '@/lib/pill/rescheduleWrites';
import { listScheduledDoses } from '@/lib/pill/scheduledDoses';
import type { PillData, ScheduledDose } from '@/lib/pill/types';
import type { PillType, RuleSet } from '@/lib/records/types';

import {
  applyWrites,
  buildPack,
  buildPillData,
  buildPillType,
  markDose,
  NATAZIA,
  PROGESTIN_ONLY_PILL,
  SLYND,
} from './buildPack';

export interface ScenarioState {
  pillData: PillData;
  now: number;
  timeZone: string;
}

type Step = (state: ScenarioState) => ScenarioState;

/** Restates the thresholds without the guidance table. */
const THRESHOLD_HOURS: Record<RuleSet, number> = {
  combined: 24,
  progestin_only: 3,
  desogestrel_only: 3,
  drospirenone_only: 3,
  estradiol_valerate: 12,
};

/** The longest time from the previous active pill to `dose` that is not a miss. */
export function getMaxGapMs(dose: ScheduledDose): number {
  return (24 + THRESHOLD_HOURS[dose.pack.pillType.ruleSet]) * HOUR_MS;
}

export const PROPERTY_PARAMETERS = { seed: 20270201, numRuns: 120 };

const timeZone = fc.constantFrom(
  'UTC',
  'Europe/Berlin',
  'America/New_York',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

const clockTime = fc
  .integer({ min: 0, max: 47 })
  .map((halfHours) => toTimestamp(halfHours * 30 * MINUTE_MS).slice(11, 16));

const anyPillType = fc.oneof(
  fc.constantFrom(buildPillType(), PROGESTIN_ONLY_PILL, SLYND, NATAZIA),
  fc
    .record({
      base: fc.constantFrom(buildPillType(), SLYND),
      activeDays: fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 13, max: 91 })),
      placeboDays: fc.integer({ min: 0, max: 7 }),
    })
    .map(({ base, ...regimen }) => ({ ...base, ...regimen })),
);

function applyScheduleChange(state: ScenarioState, change: ScheduleChange): ScenarioState {
  const writes = planRescheduleWrites(state.pillData, change, state.now, state.timeZone);
  return { ...state, pillData: applyWrites(state.pillData, writes) };
}

function markNow(state: ScenarioState, dose: ScheduledDose | null | undefined): ScenarioState {
  if (!dose || !isAwaitingMark(dose)) return state;
  return { ...state, pillData: markDose(state.pillData, dose.date, state.now) };
}

const markCurrentDose: Step = (state) =>
  markNow(state, getCurrentDose(state.pillData, state.now, state.timeZone));

const takeMissedPill: Step = (state) =>
  markNow(state, getMissedPillAdvice(state.pillData, state.now, state.timeZone)?.doseToTake);

const takeNextPillOnTime: Step = (state) => {
  const dose = listScenarioDoses(state).find(({ dueAt }) => dueAt > state.now);
  return markNow({ ...state, now: dose?.dueAt ?? state.now }, dose);
};

function createEarlyPillStep(earlyHours: number): Step {
  return (state) => {
    const dose = listScenarioDoses(state).find(({ dueAt }) => dueAt > state.now);
    const now = Math.max(state.now, (dose?.dueAt ?? 0) - earlyHours * HOUR_MS);
    return markNow({ ...state, now }, dose);
  };
}

const takePillsOnTimeForAWeek: Step = (state) =>
  Array.from({ length: 7 }).reduce(takeNextPillOnTime, state);

const skipBreak: Step = (state) => {
  const { pillData, now } = state;
  const pack = getCurrentDose(pillData, now, state.timeZone)?.pack;
  const dose = pack && findFirstSkippableDose(pillData, pack, now, state.timeZone);
  return dose
    ? { ...state, pillData: applyWrites(pillData, planSkipBreakWrites(pillData, dose)) }
    : state;
};

const step: fc.Arbitrary<Step> = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(takeNextPillOnTime, takePillsOnTimeForAWeek) },
  { weight: 3, arbitrary: fc.constantFrom(markCurrentDose, takeMissedPill) },
  { weight: 3, arbitrary: fc.integer({ min: 1, max: 23 }).map(createEarlyPillStep) },
  { weight: 1, arbitrary: fc.constant(skipBreak) },
  {
    weight: 6,
    arbitrary: fc
      .integer({ min: 1, max: 60 })
      .map((hours): Step => (state) => ({ ...state, now: state.now + hours * HOUR_MS })),
  },
  {
    weight: 2,
    arbitrary: fc.tuple(timeZone, fc.boolean()).map(([zone, isLocalMode]): Step => (state) => {
      const travelledState = { ...state, timeZone: zone };
      return isLocalMode
        ? applyScheduleChange(travelledState, { scheduleTimeZone: zone })
        : travelledState;
    }),
  },
  {
    weight: 2,
    arbitrary: clockTime.map(
      (time): Step =>
        (state) =>
          applyScheduleChange(state, { reminderTimes: [time] }),
    ),
  },
);

/** Returns every dose from the first pack through 10 days after the state's `now`. */
export function listScenarioDoses(state: ScenarioState): ScheduledDose[] {
  const endDate = addDays(getLocalDate(state.now, state.timeZone), 10);
  return listScheduledDoses(state.pillData, { startDate: '2027-01-01', endDate });
}

/**
 * Generates the states of a random history of marks, trips, edits and skipped breaks. It begins with a mark,
 * because an edit before the first mark rewrites the schedule.
 */
export function createPillScenario(
  pillType: fc.Arbitrary<PillType> = anyPillType,
): fc.Arbitrary<ScenarioState[]> {
  return fc
    .record({
      pillType,
      timeZone,
      clockTime,
      // These dates lead into the daylight saving changes of the zones above.
      startDate: fc.constantFrom('2027-03-05', '2027-03-20', '2027-09-20', '2027-10-22'),
      steps: fc.array(step, { minLength: 10, maxLength: 30, size: 'max' }),
    })
    .map(({ clockTime: time, steps, ...options }) => {
      const pillData = buildPillData([buildPack({ ...options, reminderTimes: [time] })]);
      const now = Date.parse(addDays(options.startDate, -1));
      let state = takeNextPillOnTime({ pillData, now, timeZone: options.timeZone });
      return [state, ...steps.map((applyStep) => (state = applyStep(state)))];
    });
}
