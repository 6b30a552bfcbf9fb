import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/Services';

import { createBrowserFakes, type BrowserFakes } from './browser/createBrowserFakes';
import { createDemoTransport } from './demo/createDemoTransport';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createAdjustableClock } from './fakes/createFakeClock';
import { createFakeNetwork } from './fakes/createFakeNetwork';
import type { FakeServices } from './fakes/createFakeServices';
import { createFakeSmartCase } from './fakes/createFakeSmartCase';
import { createMemorySecureStorage } from './fakes/createMemorySecureStorage';
import { createMemoryStorage } from './fakes/createMemoryStorage';
import { createServerEntitlementStore } from './fakes/createServerEntitlementStore';

/** The fakes that the dev controls adjust, on a phone and in the browser. */
type AdjustableFakes = Pick<FakeServices, 'billing' | 'clock' | 'network' | 'smartCase'>;

export interface DevServices {
  services: Services & AdjustableFakes;
  /** Null on a phone, which uses the real adapters. */
  browserFakes: BrowserFakes | null;
}

const IS_BROWSER = Platform.OS === 'web';
const IS_DEMO = process.env.EXPO_PUBLIC_IS_DEMO === 'true';

/** The API runs on the computer that serves the bundle. */
function getDevApiUrl(): string {
  const host = IS_BROWSER ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

export function createDevServices(): DevServices {
  const deviceServices = createDeviceServices(getDevApiUrl());
  const clock = createAdjustableClock(deviceServices.clock);
  const network = createFakeNetwork();
  deviceServices.network.subscribe(network.setOnline);

  const browserFakes = IS_BROWSER ? createBrowserFakes(clock, deviceServices.lifecycle) : null;
  const baseServices = {
    ...deviceServices,
    ...browserFakes,
    // The in-memory server forgets its accounts on reload, so the device must forget them too.
    ...(IS_DEMO && {
      keyValueStorage: createMemoryStorage(),
      secureStorage: createMemorySecureStorage(),
    }),
  };
  const apiTransport = network.wrapTransport(
    IS_DEMO ? createDemoTransport(clock) : deviceServices.apiTransport,
  );
  const entitlementStore = createServerEntitlementStore({
    apiTransport,
    secureStorage: baseServices.secureStorage,
  });

  return {
    browserFakes,
    services: {
      ...baseServices,
      apiTransport,
      billing: createFakeBilling({ clock, entitlementStore }),
      clock,
      network,
      smartCase: createFakeSmartCase(clock),
    },
  };
}
