import { v4 as createUuid } from 'uuid';

import type { ApiTransport } from '@/services/api/ApiTransport';
import type { Services } from '@/services/Services';

import { createFakeBackgroundTask, type FakeBackgroundTask } from './createFakeBackgroundTask';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakeCipher } from './createFakeCipher';
import type { FakeClock } from './createFakeClock';
import { createFakeDeviceSecurity, type FakeDeviceSecurity } from './createFakeDeviceSecurity';
import { createFakeFileExporter, type FakeFileExporter } from './createFakeFileExporter';
import { createFakeFilePicker, type FakeFilePicker } from './createFakeFilePicker';
import { createFakeLifecycle, type FakeLifecycle } from './createFakeLifecycle';
import { createFakeNetwork, type FakeNetwork } from './createFakeNetwork';
import { createFakeNotifier, type FakeNotifier } from './createFakeNotifier';
import { createFakeSmartCase, type FakeSmartCase } from './createFakeSmartCase';
import { createMemorySecureStorage } from './createMemorySecureStorage';
import { createMemoryStorage } from './createMemoryStorage';

export interface FakeServices extends Services {
  backgroundTask: FakeBackgroundTask;
  billing: FakeBilling;
  clock: FakeClock;
  deviceSecurity: FakeDeviceSecurity;
  fileExporter: FakeFileExporter;
  filePicker: FakeFilePicker;
  keyValueStorage: ReturnType<typeof createMemoryStorage>;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  notifier: FakeNotifier;
  secureStorage: ReturnType<typeof createMemorySecureStorage>;
  smartCase: FakeSmartCase;
}

/** Imports no React Native, so that benchmarks and integration tests can run it in Node. */
export function createFakeServices(clock: FakeClock, apiTransport: ApiTransport): FakeServices {
  const network = createFakeNetwork();
  return {
    apiTransport: network.wrapTransport(apiTransport),
    backgroundTask: createFakeBackgroundTask(),
    billing: createFakeBilling({ clock }),
    cipher: createFakeCipher(),
    clock,
    createUuid: () => createUuid(),
    // Callers that render the app replace this with createFakeDateTimePicker().
    dateTimePicker: { presentation: 'inline', Picker: () => null },
    deviceSecurity: createFakeDeviceSecurity(),
    fileExporter: createFakeFileExporter(),
    filePicker: createFakeFilePicker(),
    keyValueStorage: createMemoryStorage(),
    lifecycle: createFakeLifecycle(),
    locale: { regionCode: 'US', uses24HourClock: false, firstWeekday: 0 },
    network,
    notifier: createFakeNotifier(clock),
    secureStorage: createMemorySecureStorage(),
    smartCase: createFakeSmartCase(clock),
  };
}
