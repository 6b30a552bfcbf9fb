import { normalizeDateColumn } from './normalizeDateColumn';

function normalizeDates(...texts) {
  return normalizeDateColumn(texts.map((text, index) => ({ rowNumber: index + 2, text })));
}

it.each([
  '3/25/2026',
  '25/03/2026',
  '25.3.2026',
  '2026/03/25',
  '3/25/26',
  '25-Mar-2026',
  '25 March 2026',
  'Mar 25, 2026',
  '3/25/2026 0:00',
])('reads %s', (text) => {
  expect(normalizeDates(text)).toEqual(['2026-03-25']);
});

it('takes the order of day and month from the whole column', () => {
  expect(normalizeDates('03/04/2026', '25/04/2026')).toEqual(['2026-04-03', '2026-04-25']);
});

it('reads a date that is the same in either order', () => {
  expect(normalizeDates('04/04/2026')).toEqual(['2026-04-04']);
});

it('returns text that is no date unchanged', () => {
  expect(normalizeDates('Total', '3/25/2026')).toEqual(['Total', '2026-03-25']);
});

it.each([
  ['allows both orders', ['2026-03-25', '03/04/2026']],
  ['needs both orders', ['25/04/2026', '04/25/2026']],
  ['could start with the day or the year', ['2026-03-25', '25/03/26']],
])('rejects a column that %s', (_, texts) => {
  expect(() => normalizeDates(...texts)).toThrow(`“${texts[1]}” in row 3 is ambiguous`);
});
