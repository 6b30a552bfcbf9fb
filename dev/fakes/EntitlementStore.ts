import { type Entitlement, NO_ENTITLEMENT } from '@/lib/entitlement/types';

/** Where the billing fake keeps the subscription. */
export interface EntitlementStore {
  load(): Promise<Entitlement>;
  save(entitlement: Entitlement): Promise<void>;
}

export function createMemoryEntitlementStore(): EntitlementStore {
  let savedEntitlement = NO_ENTITLEMENT;
  return {
    load: async () => savedEntitlement,
    async save(entitlement) {
      savedEntitlement = entitlement;
    },
  };
}
