import type { ApiTransport } from '@/services/api/ApiTransport';
import type { NetworkStatus } from '@/services/network/NetworkStatus';

import { createEmitter } from './createEmitter';

export interface FakeNetwork extends NetworkStatus {
  setOnline(isOnline: boolean): void;
  /** Returns a transport whose requests fail while this network is offline. */
  wrapTransport(transport: ApiTransport): ApiTransport;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe: changes.subscribe,
    setOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
    wrapTransport: (transport) => ({
      baseUrl: transport.baseUrl,
      async fetch(request) {
        if (!isOnline) throw new TypeError('Network request failed');
        return transport.fetch(request);
      },
    }),
  };
}
