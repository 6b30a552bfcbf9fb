import { screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { seedPeriods } from '@/dev/testing/seedPeriods';
import { addDays } from '@/lib/dates/calendarDate';
import { saveEntry } from '@/store/records/thunks';

const COMPLETED_CYCLE_STARTS = ['2026-11-09', '2026-12-07', '2027-01-04'];

/** Today, Wednesday 10 February, is cycle day 10. */
function renderWithPattern(cycleDay, fields) {
  return renderApp({
    seed(device) {
      seedPeriods(device, [...COMPLETED_CYCLE_STARTS, '2027-02-01']);
      for (const startDate of COMPLETED_CYCLE_STARTS) {
        device.dispatch(saveEntry(addDays(startDate, cycleDay - 1), fields));
      }
    },
  });
}

test('Today shows a hint three days ahead, with its evidence and a self-care idea', async () => {
  await renderWithPattern(13, { body: ['headache'] });
  expect(screen.getByText('Headache around Saturday')).toBeOnTheScreen();
  expect(screen.getByText(/day 13, in 3 of your last 3 cycles/)).toBeOnTheScreen();
  expect(screen.getByText(/Keep meals, water and sleep regular/)).toBeOnTheScreen();
});

test('a hint seven days ahead is only on the Calendar', async () => {
  const app = await renderWithPattern(17, { body: ['headache'] });
  expect(screen.queryByText(/Headache around/)).toBeNull();
  await app.openTab('Calendar');
  expect(screen.getByText('Headache around next Wednesday')).toBeOnTheScreen();
});

test('a mood is named by its noun', async () => {
  await renderWithPattern(10, { moods: ['irritable'] });
  expect(screen.getByText('Irritability possible today')).toBeOnTheScreen();
});

test('a long list of hints expands', async () => {
  const app = await renderWithPattern(11, {
    body: ['headache', 'acne', 'cramps', 'nausea', 'fatigue'],
  });
  await app.press('Show 1 more');
  expect(screen.getAllByText(/possible tomorrow/)).toHaveLength(5);
});
