import { type Entitlement, NO_ENTITLEMENT } from '@/lib/entitlement/types';
import { getNativeStoreBilling } from '@/modules/store-billing/getNativeStoreBilling';
import type { NativeStoreBilling } from '@/modules/store-billing/NativeStoreBilling';

import type { BillingService } from './BillingService';
import { toEntitlement } from './toEntitlement';

const MONTHLY_PRODUCT_ID = 'daypearl.monthly';

async function rejectAsUnavailable(): Promise<never> {
  throw new Error('The StoreBilling native module is not available on this platform');
}

const UNAVAILABLE_BILLING_SERVICE: BillingService = {
  getPlan: async () => null,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  cancel: rejectAsUnavailable,
  getEntitlement: async () => NO_ENTITLEMENT,
  subscribe: () => () => undefined,
};

export function createStoreBillingService(
  nativeBilling: NativeStoreBilling | null = getNativeStoreBilling(),
): BillingService {
  if (nativeBilling === null) return UNAVAILABLE_BILLING_SERVICE;

  const getEntitlement = async (): Promise<Entitlement> =>
    toEntitlement(await nativeBilling.listSubscriptions(MONTHLY_PRODUCT_ID));

  return {
    getEntitlement,

    getPlan: () => nativeBilling.getProduct(MONTHLY_PRODUCT_ID),

    async purchase() {
      const outcome = await nativeBilling.purchase(MONTHLY_PRODUCT_ID);
      return outcome === 'purchased'
        ? { outcome, entitlement: await getEntitlement() }
        : { outcome };
    },

    async restore() {
      return (await nativeBilling.restorePurchases()) ? getEntitlement() : null;
    },

    async cancel() {
      await nativeBilling.showManageSubscriptions();
      return getEntitlement();
    },

    subscribe(listener) {
      const subscription = nativeBilling.addListener('onSubscriptionChanged', listener);
      return () => subscription.remove();
    },
  };
}
