import { createTestDevice } from '@/dev/testing/createTestDevice';
import { DAY_MS, MINUTE_MS } from '@/lib/dates/durations';
import { signOut } from '@/store/session/thunks';

import { BILLING_TIMEOUT_MS } from './checkEntitlement';
import { selectEntitlement, selectHasAccess, selectIsEntitlementKnown } from './selectors';
import { cancelSubscription, purchaseSubscription } from './thunks';

const PERIOD_MS = 30 * DAY_MS;

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

function runPendingPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function relaunchAfter(device, durationMs, lifecycleState = 'active') {
  await device.flush();
  device.stop();
  device.services.clock.advance(durationMs);
  const relaunchedDevice = await device.restart(lifecycleState);
  await runPendingPromises();
  return relaunchedDevice;
}

function createDeviceWithSlowStore() {
  return createTestDevice({ configureServices: ({ billing }) => billing.setAvailability('slow') });
}

describe('without a cached answer', () => {
  test('the entitlement is unknown while the check runs', async () => {
    const device = await createDeviceWithSlowStore();

    expect(selectIsEntitlementKnown(device.getState())).toBe(false);
  });

  test('a timeout ends the wait and grants no access', async () => {
    const device = await createDeviceWithSlowStore();

    await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

    expect(selectIsEntitlementKnown(device.getState())).toBe(true);
    expect(selectHasAccess(device.getState())).toBe(false);
  });

  test('an answer that arrives after the timeout still applies', async () => {
    const device = await createDeviceWithSlowStore();
    await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

    device.services.billing.setAvailability('available');
    await runPendingPromises();

    expect(selectHasAccess(device.getState())).toBe(true);
  });

  test('an answer that arrives after sign-out is discarded', async () => {
    const device = await createDeviceWithSlowStore();
    await device.dispatch(signOut());

    device.services.billing.setAvailability('available');
    await runPendingPromises();

    expect(selectEntitlement(device.getState())).toBeNull();
  });
});

describe('with a cached subscription', () => {
  test.each([
    ['keeps access 7 days', 7 * DAY_MS, true],
    ['loses access 7 days and a minute', 7 * DAY_MS + MINUTE_MS, false],
  ])('a launch whose check fails %s past the period', async (_name, overdueMs, expected) => {
    const device = await createTestDevice();
    device.services.billing.setAvailability('throwing');

    const relaunchedDevice = await relaunchAfter(device, PERIOD_MS + overdueMs);

    expect(selectHasAccess(relaunchedDevice.getState())).toBe(expected);
  });

  test('a renewal while the app was closed never interrupts access', async () => {
    const device = await createTestDevice();
    device.services.billing.setAvailability('slow');
    const { store, services } = await relaunchAfter(device, 2 * PERIOD_MS + DAY_MS);
    const accessValues = new Set([selectHasAccess(store.getState())]);
    store.subscribe(() => accessValues.add(selectHasAccess(store.getState())));

    services.billing.setAvailability('available');
    await runPendingPromises();

    expect(selectEntitlement(store.getState()).currentPeriodEnd).toBe('2027-05-11T12:00:00.000Z');
    expect([...accessValues]).toEqual([true]);
  });

  test('a headless launch does not check', async () => {
    const device = await createTestDevice();
    device.services.billing.setAvailability('throwing');

    const relaunchedDevice = await relaunchAfter(device, 2 * PERIOD_MS, 'background');

    expect(selectHasAccess(relaunchedDevice.getState())).toBe(true);
  });

  test('the grace period also ends while the app stays open', async () => {
    const { services, getState } = await createTestDevice();
    services.billing.setAvailability('throwing');

    services.clock.advance(PERIOD_MS + 8 * DAY_MS);
    await runPendingPromises();

    expect(selectHasAccess(getState())).toBe(false);
  });

  test('returning to the foreground finds a change made in the background', async () => {
    const { services, getState } = await createTestDevice();
    services.lifecycle.setState('background');
    await services.billing.setStatus('expired');

    services.lifecycle.setState('active');
    await runPendingPromises();

    expect(selectHasAccess(getState())).toBe(false);
  });

  test('reconnecting repeats a failed check', async () => {
    const { services, getState } = await createTestDevice();
    services.network.setOnline(false);
    services.billing.setAvailability('throwing');
    services.clock.advance(2 * PERIOD_MS);
    await runPendingPromises();

    services.billing.setAvailability('available');
    services.network.setOnline(true);
    await runPendingPromises();

    expect(selectHasAccess(getState())).toBe(true);
  });

  test('a cancelled subscription has access until the period ends, even offline', async () => {
    const { services, dispatch, getState } = await createTestDevice();
    await dispatch(cancelSubscription());
    services.billing.setAvailability('throwing');

    services.clock.advance(PERIOD_MS);
    expect(selectHasAccess(getState())).toBe(true);
    services.clock.advance(MINUTE_MS);
    expect(selectHasAccess(getState())).toBe(false);
  });
});

test('a check that started before a purchase cannot overwrite it', async () => {
  let resolveCheck;
  const device = await createTestDevice({
    isSubscribed: false,
    configureServices({ billing }) {
      billing.getEntitlement = () => new Promise((resolve) => (resolveCheck = resolve));
    },
  });
  await device.dispatch(purchaseSubscription());

  resolveCheck({ status: 'none', currentPeriodEnd: null });
  await runPendingPromises();

  expect(selectHasAccess(device.getState())).toBe(true);
});
