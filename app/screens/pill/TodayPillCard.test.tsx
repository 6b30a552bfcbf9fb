import { fireEvent, screen } from '@testing-library/react-native';

import { buildPillType, PROGESTIN_ONLY_PILL } from '@/dev/testing/buildPack';
import { renderApp } from '@/dev/testing/renderApp';
import { renderAppWithPack } from '@/dev/testing/renderAppWithPack';
import { changeTravelMode } from '@/store/pill/scheduleThunks';

const FROM_DAY_10 = { trackingStartDate: '2027-02-10' };
const listSlots = () => screen.getAllByTestId(/^pack-ring-slot/, { includeHiddenElements: true });

test('the set-up card can be dismissed', async () => {
  const app = await renderApp();

  await app.press('I don’t take the pill');

  expect(screen.queryByText('Set up your pill pack')).toBeNull();
});

test('a pack with a future start has nothing to mark', async () => {
  await renderAppWithPack('2027-02-10T12:00Z', { startDate: '2027-02-14' });

  expect(screen.getByText('Starts Sun, Feb 14 at 9:00 PM')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Mark taken/ })).toBeNull();
});

test('one tap marks the pill', async () => {
  const app = await renderAppWithPack('2027-02-10T21:04Z', FROM_DAY_10);

  await app.press('Mark taken for today, pill 10');

  expect(screen.getByText('Taken at 9:04 PM')).toBeVisible();
});

test('Undo removes the mark', async () => {
  const app = await renderAppWithPack('2027-02-10T20:00Z', FROM_DAY_10);
  await app.press(/^Mark taken/);

  await app.press('Undo');

  expect(screen.getByText('Due at 9:00 PM')).toBeVisible();
});

describe('a 23:00 pill at 00:30', () => {
  async function markAfterMidnight() {
    const pack = { ...FROM_DAY_10, reminderTimes: ['23:00'] };
    const app = await renderAppWithPack('2027-02-11T00:30Z', pack);
    await app.press('Mark taken for yesterday, pill 10');
    return app;
  }

  test('marks yesterday’s pill and leaves today’s pending', async () => {
    await markAfterMidnight();

    expect(screen.getByRole('button', { name: /^Pill 11 of 28.*Due at 11:00 PM/ })).toBeVisible();
  });

  test('asks before a second tap marks today’s pill too', async () => {
    const app = await markAfterMidnight();

    await app.press(/^Mark taken/);
    await app.press('Not yet');

    expect(screen.getByText('Due at 11:00 PM')).toBeVisible();
  });
});

test.each([
  ['placebo', 'Placebo pill', 1],
  ['low_dose_estrogen', 'Low-dose pill', 1],
  ['pill_free', 'Pill-free day', 0],
])('a %s break day reads "%s"', async (breakType, expectedLabel, expectedButtonCount) => {
  const pack = { pillType: buildPillType({ breakType }), trackingStartDate: '2027-02-23' };

  await renderAppWithPack('2027-02-23T12:00Z', pack);

  expect(screen.getByText(expectedLabel)).toBeVisible();
  expect(screen.queryAllByRole('button', { name: /^Mark taken/ })).toHaveLength(
    expectedButtonCount,
  );
});

test('a 91-day pack shows the page of 28 that holds today', async () => {
  const pack = { pillType: buildPillType({ activeDays: 84 }), trackingStartDate: '2027-03-12' };

  await renderAppWithPack('2027-03-12T12:00Z', pack);

  expect(screen.getByText('Pill 40 of 91')).toBeVisible();
  expect(listSlots()).toHaveLength(28);
});

test('a marker opens its Dose Detail', async () => {
  const app = await renderAppWithPack('2027-02-10T12:00Z', FROM_DAY_10);

  await app.applyChange(() => void fireEvent.press(listSlots()[11]));

  expect(screen.getByText('Pill 12 of 28')).toBeVisible();
  expect(screen.getByText('You can mark this pill on its day.')).toBeVisible();
});

test('home mode shows both times', async () => {
  const timeZone = 'America/Phoenix';
  const pack = { startDate: '2027-07-10', timeZone };
  const app = await renderAppWithPack('2027-07-10T16:00Z', pack, { timeZone });

  await app.applyChange(() => {
    app.dispatch(changeTravelMode('home'));
    app.services.clock.setTimeZone('America/Chicago');
  });

  expect(screen.getByText('Due at 11:00 PM')).toBeVisible();
  expect(screen.getByText('9:00 PM in Phoenix')).toBeVisible();
});

describe('notices', () => {
  test('a stepped shift offers home time', async () => {
    const pack = { ...FROM_DAY_10, pillType: PROGESTIN_ONLY_PILL };
    const app = await renderAppWithPack('2027-02-10T12:00Z', pack);
    await app.applyChange(() => app.services.clock.setTimeZone('America/New_York'));
    expect(screen.getByText('Due at 5:00 PM')).toBeVisible();

    await app.press('Keep home time instead');

    expect(screen.getByText('Due at 4:00 PM')).toBeVisible();
  });

  test('a stepped shift names its pill, which is not the missed one', async () => {
    const pack = { ...FROM_DAY_10, pillType: PROGESTIN_ONLY_PILL };
    const app = await renderAppWithPack('2027-02-10T12:00Z', pack);
    await app.applyChange(() => app.services.clock.setTimeZone('America/New_York'));

    await app.applyChange(() => app.services.clock.setNow(Date.parse('2027-02-11T02:00Z')));

    expect(screen.getByText(/^Pill 11 is due tomorrow at 6:00 PM/)).toBeVisible();
  });

  test('a time that moved into the past asks for the pill now', async () => {
    const app = await renderAppWithPack('2027-02-10T13:00Z', FROM_DAY_10);

    await app.applyChange(() => app.services.clock.setTimeZone('Asia/Tokyo'));

    expect(screen.getByText('Take pill 10 now')).toBeVisible();
  });

  test('a progestin-only pill taken very early sets a time for the next', async () => {
    const pack = { ...FROM_DAY_10, pillType: PROGESTIN_ONLY_PILL };
    const app = await renderAppWithPack('2027-02-10T09:00Z', pack);

    await app.press(/^Mark taken/);

    expect(screen.getByText('Take your next pill by tomorrow at 12:00 PM')).toBeVisible();
    expect(screen.getByText('Next pill by tomorrow at 12:00 PM')).toBeVisible();
  });

  test('the day after a very early pill, the ring shows the earlier deadline', async () => {
    const pack = { ...FROM_DAY_10, pillType: PROGESTIN_ONLY_PILL };
    const app = await renderAppWithPack('2027-02-10T09:00Z', pack);
    await app.press(/^Mark taken/);

    await app.applyChange(() => app.services.clock.setNow(Date.parse('2027-02-11T08:00Z')));

    expect(screen.getByText('Take by 12:00 PM')).toBeVisible();
  });

  test('the refill banner shows from the alert date', async () => {
    const pack = { trackingStartDate: '2027-02-22', packsOnHand: 1, refillAlertDaysBefore: 5 };
    const app = await renderAppWithPack('2027-02-22T23:59Z', pack);
    expect(screen.queryByText('Time for a refill')).toBeNull();

    await app.applyChange(() => app.services.clock.advance(60_000));

    expect(screen.getByText('Time for a refill')).toBeVisible();
  });

  test('another pack on hand ends the refill banner', async () => {
    const pack = { trackingStartDate: '2027-02-23', packsOnHand: 1, refillAlertDaysBefore: 5 };
    const app = await renderAppWithPack('2027-02-23T12:00Z', pack);

    await app.press('I have another pack');

    expect(screen.queryByText('Time for a refill')).toBeNull();
  });

  test('after a whole unmarked pack, she can say that she stopped', async () => {
    const app = await renderAppWithPack('2027-03-01T12:00Z');

    await app.press('No, I stopped');

    expect(screen.getByText('Set up your pill pack')).toBeVisible();
  });

  test('after a whole unmarked pack, a yes ends the question', async () => {
    const app = await renderAppWithPack('2027-03-01T12:00Z');

    await app.press('Yes, I am');

    expect(screen.queryByText('Are you still taking the pill?')).toBeNull();
  });
});
