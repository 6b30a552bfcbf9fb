import { buildEntry } from '@/dev/testing/buildEntry';
import { buildPillData, markDoses } from '@/dev/testing/buildPack';
import { buildTestReport } from '@/dev/testing/buildTestReport';

import { renderReportText } from './renderReportText';

test('renders the summary and then the daily log, with the note as typed', () => {
  const entry = buildEntry('2027-02-01', {
    flow: 'heavy',
    moods: ['sad', 'irritable'],
    body: ['cramps'],
    conditionSymptoms: [{ code: 'migraine', intensity: 2 }],
    note: 'Rested <b>& 🌸\nBetter later',
  });
  const pillData = markDoses(buildPillData(), '2027-02-01', '2027-02-09');

  expect(renderReportText(buildTestReport({ entries: [entry], pillData })))
    .toBe(`HEALTH JOURNAL SUMMARY
Jan 12, 2027 to Feb 10, 2027
Self-reported in Daypearl and exported Feb 10, 2027. 1 of 30 days logged; a day without a log is unknown, not symptom-free.

Cycle and bleeding
  Last period began: Feb 1, 2027
  Cycle lengths: No completed cycle
  Bleeding: 1 of 1 logged day (1 heavy)

Pill
  Sprintec: 9 on time, 0 late, 0 missed, of 9 active pills
    Combination, 21/7 · Feb 1, 2027 to Feb 9, 2027 · missed after 24 hours
  Late is over 2 hours after the due time. A pill that was not marked as taken counts as missed.

Top symptoms
  Migraine: 1 of 1 logged day (1 moderate)
  Cramps: 1 of 1 logged day

Mood
  Days: 1 bad, of 1 day with a mood
  A good day has more positive than negative moods logged; a bad day has fewer.

DAILY LOG

Feb 1, 2027
  Heavy flow
  Pill taken 9:00 PM
  Body: Cramps, migraine (moderate)
  Mood: Sad, irritable
  Note: Rested <b>& 🌸
    Better later
`);
});
