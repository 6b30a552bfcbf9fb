import { buildEntry } from '@/dev/testing/buildEntry';
import { buildPack, buildPillData, buildPillType } from '@/dev/testing/buildPack';
import { buildTestReport } from '@/dev/testing/buildTestReport';

import { renderReportHtml } from './renderReportHtml';

const MARKUP = '<b>&';

test.each([
  ['a note', { entries: [buildEntry('2027-02-01', { note: MARKUP })] }],
  ['an unknown symptom code', { entries: [buildEntry('2027-02-01', { body: [MARKUP] })] }],
  ['an unknown mood code', { entries: [buildEntry('2027-02-01', { moods: [MARKUP] })] }],
  [
    'a custom pill name',
    { pillData: buildPillData([buildPack({ pillType: buildPillType({ name: MARKUP }) })]) },
  ],
])('escapes %s', (_description, records) => {
  const html = renderReportHtml(buildTestReport(records));

  expect(html).toContain('&lt;b&gt;&amp;');
  expect(html).not.toContain('<b>');
});

test('the template itself does not mention sex or libido', () => {
  const entries = [buildEntry('2027-02-01', { moods: ['calm'], body: ['acne'], flow: 'light' })];

  expect(renderReportHtml(buildTestReport({ entries, pillData: buildPillData() }))).not.toMatch(
    /sex|libido/i,
  );
});

test('the chart of a one-day range has finite coordinates', () => {
  const entries = [buildEntry('2027-02-01', { moods: ['okay'], flow: 'light' })];
  const range = { startDate: '2027-02-01', endDate: '2027-02-01' };

  expect(renderReportHtml(buildTestReport({ entries }, { range }))).not.toMatch(/NaN|Infinity/);
});

test('the daily log of a user on no pill has no Pill column', () => {
  const entries = [buildEntry('2027-02-01', { flow: 'light' })];

  expect(renderReportHtml(buildTestReport({ entries }))).not.toContain('Pill</th>');
});
