import { createStoreBillingService } from './createStoreBillingService';

const PERIOD_END = '2027-02-01T12:00:00.000Z';
const ACTIVE = { status: 'active', currentPeriodEnd: PERIOD_END };

function buildSubscription(overrides = {}) {
  return {
    state: 'subscribed',
    expiresAt: Date.parse(PERIOD_END),
    willAutoRenew: true,
    isIntroductoryOffer: false,
    ...overrides,
  };
}

function createBilling(nativeOverrides = {}) {
  return createStoreBillingService({
    listSubscriptions: async () => [buildSubscription()],
    ...nativeOverrides,
  });
}

describe('getEntitlement', () => {
  test.each([
    [{}, 'active'],
    [{ state: 'inGracePeriod' }, 'active'],
    [{ isIntroductoryOffer: true }, 'in_trial'],
    [{ willAutoRenew: false }, 'cancelled'],
    [{ willAutoRenew: false, isIntroductoryOffer: true }, 'cancelled'],
    [{ state: 'inBillingRetry' }, 'expired'],
    [{ state: 'expired' }, 'expired'],
    [{ state: 'revoked' }, 'expired'],
    [{ state: 'unknownFutureState' }, 'expired'],
  ])('maps %j to %s', async (overrides, status) => {
    const billing = createBilling({
      listSubscriptions: async () => [buildSubscription(overrides)],
    });

    expect(await billing.getEntitlement()).toEqual({ status, currentPeriodEnd: PERIOD_END });
  });

  test('is none for a user who never subscribed', async () => {
    const billing = createBilling({ listSubscriptions: async () => [] });

    expect(await billing.getEntitlement()).toEqual({ status: 'none', currentPeriodEnd: null });
  });

  test('prefers a shared subscription in service to a revoked one that expires later', async () => {
    const revoked = buildSubscription({ state: 'revoked', expiresAt: Date.parse('2027-03-01') });
    const billing = createBilling({
      listSubscriptions: async () => [revoked, buildSubscription()],
    });

    expect(await billing.getEntitlement()).toEqual(ACTIVE);
  });

  test('rejects when the store fails', async () => {
    const billing = createBilling({
      listSubscriptions: () => Promise.reject(new Error('offline')),
    });

    await expect(billing.getEntitlement()).rejects.toThrow('offline');
  });
});

test('getPlan returns the price of the monthly product', async () => {
  const products = { 'daypearl.monthly': { displayPrice: '4,99 €' } };
  const billing = createBilling({ getProduct: async (productId) => products[productId] });

  expect(await billing.getPlan()).toEqual({ displayPrice: '4,99 €' });
});

describe('purchase', () => {
  test('returns the entitlement that the store reports afterwards', async () => {
    const billing = createBilling({ purchase: async () => 'purchased' });

    expect(await billing.purchase()).toEqual({ outcome: 'purchased', entitlement: ACTIVE });
  });

  test.each(['cancelled', 'pending'])('returns no entitlement when %s', async (outcome) => {
    const billing = createBilling({ purchase: async () => outcome });

    expect(await billing.purchase()).toEqual({ outcome });
  });

  test('rejects when verification fails', async () => {
    const billing = createBilling({ purchase: () => Promise.reject(new Error('unverified')) });

    await expect(billing.purchase()).rejects.toThrow('unverified');
  });
});

describe('restore', () => {
  test('returns the entitlement after the store has synchronized', async () => {
    const billing = createBilling({ restorePurchases: async () => true });

    expect(await billing.restore()).toEqual(ACTIVE);
  });

  test('returns null when the sign-in prompt is dismissed', async () => {
    const billing = createBilling({ restorePurchases: async () => false });

    expect(await billing.restore()).toBeNull();
  });
});

test('cancel opens the subscription page, then checks again', async () => {
  const subscription = buildSubscription();
  const billing = createBilling({
    listSubscriptions: async () => [{ ...subscription }],
    showManageSubscriptions: async () => {
      subscription.willAutoRenew = false;
    },
  });

  expect(await billing.cancel()).toEqual({ status: 'cancelled', currentPeriodEnd: PERIOD_END });
});

test('subscribe registers a native listener until unsubscribed', () => {
  const listeners = new Map();
  const billing = createBilling({
    addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  });
  const listener = jest.fn();

  const unsubscribe = billing.subscribe(listener);
  expect(listeners.get('onSubscriptionChanged')).toBe(listener);
  unsubscribe();
  expect(listeners.size).toBe(0);
});

describe('without the native module', () => {
  test('has no plan', async () => {
    expect(await createStoreBillingService().getPlan()).toBeNull();
  });

  test('grants no access', async () => {
    expect((await createStoreBillingService().getEntitlement()).status).toBe('none');
  });

  test.each(['purchase', 'restore', 'cancel'])('%s rejects', async (method) => {
    await expect(createStoreBillingService()[method]()).rejects.toThrow('not available');
  });
});
