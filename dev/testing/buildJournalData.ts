import { listCycleHistory } from '@/lib/cycle/cycles';
import { findPeriods } from '@/lib/cycle/periods';
import { getLocalDate } from '@/lib/dates/timeZone';
import type { JournalData } from '@/lib/journal/JournalData';
import type { PillData } from '@/lib/pill/types';
import type { Entry } from '@/lib/records/types';

import type { History } from '../demo/createHistory';
import { buildEntriesByMonth } from './buildEntry';
import { buildPillData } from './buildPack';

export interface JournalDataOptions {
  entries?: Entry[];
  pillData?: PillData;
  now?: number;
  timeZone?: string;
}

/** Defaults to no records at 2027-02-10 12:00 UTC. */
export function buildJournalData({
  entries = [],
  pillData = buildPillData([]),
  now = Date.parse('2027-02-10T12:00Z'),
  timeZone = 'UTC',
}: JournalDataOptions = {}): JournalData {
  const flowByDate = Object.fromEntries(entries.map(({ date, flow }) => [date, flow ?? 'none']));
  const periods = findPeriods(flowByDate);
  return {
    entriesByMonth: buildEntriesByMonth(entries),
    periods,
    cycleHistory: listCycleHistory(periods),
    pillData,
    now,
    today: getLocalDate(now, timeZone),
  };
}

export function buildHistoryPillData({ packs, doses }: History): PillData {
  const pillData = buildPillData(packs);
  for (const dose of doses) (pillData.dosesByPack[dose.packId] ??= {})[dose.dayIndex] = dose;
  return pillData;
}
