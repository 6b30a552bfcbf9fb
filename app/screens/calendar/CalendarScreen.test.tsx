import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildPackFields, buildPillType, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { renderApp } from '@/dev/testing/renderApp';
import { seedPeriods } from '@/dev/testing/seedPeriods';
import { savePack } from '@/store/records/thunks';

const REGULAR_STARTS = ['2026-12-07', '2027-01-04', '2027-02-01'];

async function openCalendar(startDates = [], packOptions = null) {
  const app = await renderApp({
    seed(device) {
      seedPeriods(device, startDates);
      if (packOptions) device.dispatch(savePack(TEST_PACK_ID, buildPackFields(packOptions)));
    },
  });
  await app.openTab('Calendar');
  return app;
}

/** Returns the day of the month of each cell whose label matches. */
function listDays(name) {
  const cells = screen.queryAllByRole('button', { name });
  return cells.map((cell) => Number(/\d+/.exec(cell.props.accessibilityLabel)[0]));
}

function swipeMonth(app, translationX) {
  return app.applyChange(() =>
    fireGestureHandler(getByGestureTestId('month-pan'), [
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

test('acceptance check 3: a custom 24/4 pack shows days 25 to 28 as placebo', async () => {
  const app = await renderApp({ now: '2027-02-01T12:00:00Z', skipsOnboarding: false });
  await app.press(/^Custom pill/);
  await app.press('Combination', 'radio');
  fireEvent.changeText(screen.getByLabelText('Active days'), '24');
  fireEvent.changeText(screen.getByLabelText('Placebo days'), '4');
  await app.press('Continue');
  await app.pickValue(/^Pill time/, '21:00');
  await app.press('Continue');
  await app.press('Save pack');
  await app.openTab('Calendar');
  expect(listDays(/Placebo/)).toEqual([25, 26, 27, 28]);
});

test('marks logged and estimated period days', async () => {
  const app = await openCalendar(REGULAR_STARTS);
  expect(listDays(/Period\. Medium flow/)).toEqual([1, 2, 3, 4]);
  await app.press('Next month');
  expect(listDays(/Estimated period/)).toEqual([1, 2, 3, 4, 29, 30, 31]);
});

test('marks the fertile window and says that it is not contraception', async () => {
  await openCalendar(REGULAR_STARTS);
  expect(listDays(/fertile window/)).toEqual([10, 11, 12, 13, 14, 15, 16]);
  expect(screen.getByText(/This is not contraception/)).toBeOnTheScreen();
});

test('shows no fertile window with an active pack', async () => {
  await openCalendar(REGULAR_STARTS, {});
  expect(listDays(/fertile window/)).toEqual([]);
  expect(screen.queryByText(/fertile window/i)).toBeNull();
});

test('says when cycles vary too much for a fertile window', async () => {
  await openCalendar(['2026-11-27', '2027-01-08', '2027-02-01']);
  expect(screen.getByText(/vary too much/)).toBeOnTheScreen();
});

test('the legend names break days by the pack’s break type', async () => {
  await openCalendar([], { pillType: buildPillType({ breakType: 'pill_free' }) });
  expect(screen.getByTestId('calendar-legend')).toHaveTextContent(/Pill-free/);
});

test.each([
  [-150, 'March 2027'],
  [150, 'January 2027'],
  [30, 'February 2027'],
])('a swipe of %i dp shows %s', async (translationX, expectedTitle) => {
  await swipeMonth(await openCalendar(), translationX);
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('"Go to today" returns from another month', async () => {
  const app = await openCalendar();
  await app.press('Previous month');
  await app.press('Previous month');
  await app.press('Go to today');
  expect(listDays(/2027\. Today/)).toEqual([10]);
});

test('a future day shows what is expected and cannot be logged', async () => {
  const app = await openCalendar([], {});
  await app.press(/^Friday, February 12/);
  expect(screen.getByText('Due at 9:00 PM')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('weeks begin on the device’s first weekday', async () => {
  const app = await renderApp({
    configureServices: ({ locale }) => void (locale.firstWeekday = 1),
  });
  await app.openTab('Calendar');
  const initials = screen.getAllByText(/^[SMTWF]$/, { includeHiddenElements: true });
  expect(
    initials
      .slice(0, 7)
      .map((text) => text.props.children)
      .join(''),
  ).toBe('MTWTFSS');
});
