import type { Entitlement } from '@/lib/entitlement/types';
import type { Services } from '@/services/Services';
import { readSessionToken } from '@/store/session/sessionToken';

import type { EntitlementStore } from './EntitlementStore';

/** Keeps the fake subscription with the signed-in account, so that a second device sees it. */
export function createServerEntitlementStore({
  apiTransport,
  secureStorage,
}: Pick<Services, 'apiTransport' | 'secureStorage'>): EntitlementStore {
  async function sendRequest(method: 'GET' | 'PUT', body?: string): Promise<Entitlement> {
    const headers = {
      Authorization: `Bearer ${await readSessionToken(secureStorage)}`,
      'Content-Type': 'application/json',
    };
    const response = await apiTransport.fetch(
      new Request(`${apiTransport.baseUrl}/dev/entitlement`, { method, headers, body }),
    );
    if (!response.ok) throw new Error(`${method} /dev/entitlement returned ${response.status}`);
    return response.json();
  }

  return {
    load: () => sendRequest('GET'),
    async save(entitlement) {
      await sendRequest('PUT', JSON.stringify(entitlement));
    },
  };
}
