import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import { buildEntry, buildPeriodEntries } from '@/dev/testing/buildEntry';
import { renderJournal } from '@/dev/testing/renderJournal';
import { listDates } from '@/lib/dates/calendarDate';

const MOOD_ENTRIES = [
  buildEntry('2027-02-07', { moods: ['happy', 'calm'] }),
  buildEntry('2027-02-09', { moods: ['okay'] }),
  buildEntry('2027-02-10', { moods: ['sad'] }),
];

function buildHeadacheDays(startDate, endDate, headacheDayCount) {
  return listDates({ startDate, endDate }).map((date, index) =>
    buildEntry(date, { body: [index < headacheDayCount ? 'headache' : 'pain_free'] }),
  );
}

test('the mood chart has a text summary', async () => {
  await renderJournal(MOOD_ENTRIES);

  expect(
    screen.getByLabelText('1 good, 1 bad and 1 neutral, of 3 days with a mood'),
  ).toBeOnTheScreen();
});

test('the mood chart draws nothing for an unlogged day, and a marker for a neutral one', async () => {
  await renderJournal(MOOD_ENTRIES);
  // The chart starts a timer on mount that it never clears.
  jest.useFakeTimers();

  const plot = screen.getByTestId('bar-plot', { includeHiddenElements: true });
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });

  const bars = screen.UNSAFE_getByType(BarChart).props.data.slice(-4);
  jest.useRealTimers();
  expect(
    bars.map(({ value, frontColor }) => (frontColor === 'transparent' ? null : value)),
  ).toEqual([2, null, 0, -1]);
});

test('symptoms by cycle day have a text summary', async () => {
  const periodEntries = buildPeriodEntries(['2026-12-07', '2027-01-04', '2027-02-01'], 1);
  await renderJournal(periodEntries.map((entry) => ({ ...entry, body: ['cramps'] })));

  expect(screen.getByText(/Most often: cramps on day 1 \(2 of 2 cycles\)/)).toBeOnTheScreen();
});

test('what changed gives each count with its total', async () => {
  const app = await renderJournal([
    ...buildHeadacheDays('2026-12-13', '2027-01-01', 8),
    ...buildHeadacheDays('2027-01-20', '2027-02-10', 3),
  ]);

  await app.press('What changed, Headache: fewer days');

  for (const text of ['Headache: 3 days, down from 8', '3 of 22', '8 of 20']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('cycle history marks the cycle that the estimate leaves out', async () => {
  const periodStarts = ['2026-07-15', '2026-08-12', '2026-09-09', '2027-01-04', '2027-02-01'];
  const app = await renderJournal(buildPeriodEntries(periodStarts));

  await app.press('Cycle history, 28 days on average');

  expect(screen.getByText('117 days')).toBeOnTheScreen();
  expect(screen.getAllByText(/Left out of your estimate/)).toHaveLength(1);
});

test.each([
  'A few more moods to go',
  'Patterns show after 2 cycles',
  'Too little to compare',
  'No full cycle yet',
])('one entry shows "%s"', async (text) => {
  await renderJournal(MOOD_ENTRIES.slice(0, 1));

  expect(screen.getByText(text)).toBeOnTheScreen();
});
