import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkStatus } from './NetworkStatus';

/** An unknown state counts as online, so that a request decides. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createNetworkStatus(): NetworkStatus {
  return {
    isOnline: async () => isConnected(await getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
      return () => subscription.remove();
    },
  };
}
