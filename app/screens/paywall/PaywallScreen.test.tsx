import { screen } from '@testing-library/react-native';

import { buildPackFields, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { createTestDevice, TEST_CREDENTIALS } from '@/dev/testing/createTestDevice';
import { fillCredentials } from '@/dev/testing/fillCredentials';
import { renderApp, renderDevice } from '@/dev/testing/renderApp';
import { DAY_MS } from '@/lib/dates/durations';
import { onboardingSkipped } from '@/store/pill/pillSlice';
import { selectDosesByPack } from '@/store/records/selectors';
import { savePack } from '@/store/records/thunks';
import { setDeviceRemindersEnabled } from '@/store/reminders/thunks';

function renderPaywall(configureBilling = () => undefined) {
  return renderApp({
    isSubscribed: false,
    configureServices: ({ billing }) => configureBilling(billing),
  });
}

test('acceptance check 2: checkout opens Pill Setup, and skipping it lands on an empty Today', async () => {
  const app = await renderApp({ session: 'signedOut', isSubscribed: false });
  fillCredentials(TEST_CREDENTIALS);
  await app.press('Create account');

  await app.press('Subscribe');
  expect(await screen.findByLabelText(/^Search/)).toBeOnTheScreen();
  await app.press(/^Skip/);

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  expect(screen.getByText('Set up your pill pack')).toBeOnTheScreen();
});

test('the price comes from the billing service', async () => {
  await renderPaywall((billing) => {
    billing.getPlan = async () => ({ displayPrice: '£3.49' });
  });

  expect(await screen.findByText('£3.49 a month')).toBeOnTheScreen();
});

test.each([
  ['fail', /The purchase didn’t go through/],
  ['cancel', /Checkout was canceled/],
  ['pending', /waiting for approval/],
])('a purchase set to %s stays on the Paywall with a message', async (behavior, message) => {
  const app = await renderPaywall((billing) => billing.setPurchaseBehavior(behavior));

  await app.press('Subscribe');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('the approval of a pending purchase opens the app', async () => {
  const app = await renderPaywall((billing) => billing.setPurchaseBehavior('pending'));
  await app.press('Subscribe');

  await app.applyChange(() => app.services.billing.setStatus('active'));

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('Restore says when there is no subscription', async () => {
  const app = await renderPaywall();

  await app.press('Restore');

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test('a device that cannot make purchases says so and offers no checkout', async () => {
  await renderPaywall((billing) => billing.setAvailability('unsupported'));

  expect(await screen.findByText('Purchases are unavailable on this device')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test.each(['Restore', 'Try again'])(
  'a subscriber whose first check failed gets in with %s',
  async (buttonName) => {
    const app = await renderApp({
      configureServices: ({ billing }) => billing.setAvailability('throwing'),
    });
    expect(await screen.findByText('We couldn’t check your subscription')).toBeOnTheScreen();

    app.services.billing.setAvailability('available');
    await app.press(buttonName);

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  },
);

test('a subscriber who returns after two renewals sees Today while the store is still slow', async () => {
  const device = await createTestDevice();
  device.dispatch(onboardingSkipped());
  await device.flush();
  device.stop();
  device.services.billing.setAvailability('slow');
  device.services.clock.advance(61 * DAY_MS);

  const app = await renderDevice(await device.restart());

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  await app.applyChange(() => app.services.billing.setAvailability('available'));
  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

describe('after a lapse', () => {
  async function renderLapsedSubscription() {
    const app = await renderApp({
      async seed({ dispatch }) {
        dispatch(savePack(TEST_PACK_ID, buildPackFields({ startDate: '2027-02-10' })));
        await dispatch(setDeviceRemindersEnabled(true));
      },
    });
    await app.applyChange(() => app.services.billing.setStatus('expired'));
    return app;
  }

  test('the Paywall replaces the tabs', async () => {
    await renderLapsedSubscription();

    expect(await screen.findByText('Your subscription has ended')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('today’s pill can be marked', async () => {
    const app = await renderLapsedSubscription();

    await app.press(/^Mark.*taken/);

    expect(selectDosesByPack(app.getState())[TEST_PACK_ID][0].takenAt).toBe(
      '2027-02-10T12:00:00.000Z',
    );
  });

  test('reminders stay scheduled', async () => {
    const app = await renderLapsedSubscription();

    expect(app.services.notifier.getPending().map(({ fireAt }) => fireAt)).toContain(
      Date.parse('2027-02-10T21:00Z'),
    );
  });
});
