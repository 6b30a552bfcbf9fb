import { buildEntry, buildPeriodEntries } from '@/dev/testing/buildEntry';
import {
  buildPack,
  buildPillData,
  markDose,
  markDoses,
  PROGESTIN_ONLY_PILL,
} from '@/dev/testing/buildPack';
import { buildTestReport } from '@/dev/testing/buildTestReport';

function getFacts(report, titlePrefix) {
  const { facts } = report.sections.find(({ title }) => title.startsWith(titlePrefix));
  return Object.fromEntries(facts.map(({ label, value }) => [label, value]));
}

describe('cycle summary', () => {
  const periodStarts = ['2026-08-10', '2026-09-07', '2026-10-07', '2027-01-04', '2027-02-01'];
  const entries = buildPeriodEntries(periodStarts);

  test('lists the cycles that ended in the range and marks a doubtful one', () => {
    const range = { startDate: '2026-10-01', endDate: '2027-02-10' };

    expect(getFacts(buildTestReport({ entries }, { range }), 'Cycle')).toMatchObject({
      'Cycle lengths': '30, 89*, 28 days (oldest first)',
      'Median cycle': '30 days over 3 cycles (shortest 28, longest 89)',
    });
  });

  test('the median of an even number of cycles is the mean of the middle two', () => {
    const irregularStarts = ['2026-09-01', '2026-09-25', '2026-11-25', '2026-12-14', '2027-01-28'];
    const range = { startDate: '2026-09-01', endDate: '2027-02-10' };

    const report = buildTestReport({ entries: buildPeriodEntries(irregularStarts) }, { range });

    expect(getFacts(report, 'Cycle')['Median cycle']).toBe(
      '34.5 days over 4 cycles (shortest 19, longest 61)',
    );
  });

  test('ignores periods after the range', () => {
    const range = { startDate: '2026-09-01', endDate: '2026-09-30' };

    expect(getFacts(buildTestReport({ entries }, { range }), 'Cycle')).toMatchObject({
      'Last period began': 'Sep 7, 2026',
      'Cycle lengths': '28 days',
    });
  });

  test('counts spotting apart from bleeding', () => {
    const flows = ['heavy', 'light', 'light', 'spotting', 'none'];
    const flowEntries = flows.map((flow, index) => buildEntry(`2027-02-0${index + 1}`, { flow }));

    expect(getFacts(buildTestReport({ entries: flowEntries }), 'Cycle')).toMatchObject({
      Bleeding: '3 of 5 logged days (1 heavy, 2 light)',
      Spotting: '1 of 5 logged days',
    });
  });
});

describe('pill summary', () => {
  test('counts on-time, late and missed pills, without pending ones', () => {
    let pillData = markDoses(buildPillData(), '2027-02-01', '2027-02-05');
    pillData = markDose(pillData, '2027-02-06', '2027-02-06T23:30Z');
    pillData = markDose(pillData, '2027-02-08', '2027-02-10T08:00Z');

    expect(getFacts(buildTestReport({ pillData }), 'Pill')).toEqual({
      Sprintec: '5 on time, 1 late, 2 missed (1 taken afterward), of 8 active pills',
    });
  });

  test('does not count break days or days before tracking began', () => {
    const pack = buildPack({ startDate: '2027-01-15', trackingStartDate: '2027-02-03' });

    expect(getFacts(buildTestReport({ pillData: buildPillData([pack]) }), 'Pill')).toMatchObject({
      Sprintec: '0 on time, 0 late, 2 missed, of 2 active pills',
    });
  });

  test('has one row for each pill that was in use', () => {
    const earlierPack = buildPack({
      id: '11111111-1111-4111-8111-111111111111',
      pillType: PROGESTIN_ONLY_PILL,
      startDate: '2027-01-04',
      status: 'finished',
    });

    const { sections } = buildTestReport({ pillData: buildPillData([earlierPack, buildPack()]) });

    expect(sections.find(({ title }) => title === 'Pill').facts).toMatchObject([
      {
        label: 'Camila',
        detail: 'Progestin-only, 28/0 · Jan 12, 2027 to Jan 31, 2027 · missed after 3 hours',
      },
      {
        label: 'Sprintec',
        detail: 'Combination, 21/7 · Feb 1, 2027 to Feb 8, 2027 · missed after 24 hours',
      },
    ]);
  });
});

describe('symptom summary', () => {
  test('gives days, their total and the severity', () => {
    const entries = [
      buildEntry('2027-02-01', { conditionSymptoms: [{ code: 'migraine', intensity: 3 }] }),
      buildEntry('2027-02-02', { conditionSymptoms: [{ code: 'migraine', intensity: 1 }] }),
      buildEntry('2027-02-03', { body: ['migraine'] }),
      buildEntry('2027-02-04', { body: ['cramps'] }),
    ];

    expect(getFacts(buildTestReport({ entries }), 'Top symptoms')).toEqual({
      Migraine: '3 of 4 logged days (1 severe, 1 mild, 1 not rated)',
      Cramps: '1 of 4 logged days',
    });
  });

  test('names a rare symptom that is not among the top eight', () => {
    const body = 'acne backache bloating cramps cravings fatigue headache nausea'.split(' ');
    const entries = [
      buildEntry('2027-02-01', { body }),
      buildEntry('2027-02-02', { body: [...body, 'aura'] }),
    ];

    const section = buildTestReport({ entries }).sections.find(
      ({ title }) => title === 'Top symptoms',
    );

    expect(section.footnote).toBe('Also logged, with days: migraine aura (1).');
  });
});

test('the daily log has the logged days and the days with a missed pill, oldest first', () => {
  const entries = [buildEntry('2027-02-03', { moods: ['calm'] })];
  const pillData = markDoses(buildPillData(), '2027-02-02', '2027-02-09');

  const { days } = buildTestReport({ entries, pillData });

  expect(days.map(({ date, dose }) => [date, dose.status])).toEqual([
    ['Feb 1, 2027', 'missed'],
    ['Feb 3, 2027', 'taken'],
  ]);
});

describe('excluded fields', () => {
  const calmDay = buildEntry('2027-02-01', { moods: ['calm'] });
  const sex = { activity: 'unprotected', libido: 3 };

  test('without sex, the report equals that of a journal where none was logged', () => {
    const entries = [
      { ...calmDay, sex, body: ['painful_sex'] },
      buildEntry('2027-02-02', { sex, conditionSymptoms: [{ code: 'low_libido', intensity: 2 }] }),
    ];

    expect(buildTestReport({ entries })).toEqual(buildTestReport({ entries: [calmDay] }));
  });

  test('without notes, the report equals that of a journal where none was written', () => {
    const entries = [
      { ...calmDay, note: 'Private' },
      buildEntry('2027-02-02', { note: 'Private' }),
    ];

    expect(buildTestReport({ entries }, { includesNotes: false })).toEqual(
      buildTestReport({ entries: [calmDay] }),
    );
  });

  test('with sex, the daily log shows activity and libido', () => {
    const { days } = buildTestReport({ entries: [{ ...calmDay, sex }] }, { includesSex: true });

    expect(days[0].facts).toContainEqual({ label: 'Sex', value: 'Unprotected sex, high libido' });
  });
});
