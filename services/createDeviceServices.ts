import { randomUUID } from 'expo-crypto';

import { createHttpTransport } from './api/createHttpTransport';
import { createBackgroundTask } from './backgroundTask/createBackgroundTask';
import { createStoreBillingService } from './billing/createStoreBillingService';
import { createAesCipher } from './cipher/createAesCipher';
import { createSystemClock } from './clock/createSystemClock';
import { createNativeDateTimePicker } from './dateTimePicker/createNativeDateTimePicker';
import { createDeviceSecurity } from './deviceSecurity/createDeviceSecurity';
import { createFileExporter } from './fileExporter/createFileExporter';
import { createFilePicker } from './filePicker/createFilePicker';
import { createAppLifecycle } from './lifecycle/createAppLifecycle';
import { getDeviceLocale } from './locale/getDeviceLocale';
import { createNetworkStatus } from './network/createNetworkStatus';
import { createNotifeeNotifier } from './notifier/createNotifeeNotifier';
import type { Services } from './Services';
import { createBleSmartCaseClient } from './smartCase/createBleSmartCaseClient';
import { createAsyncStorage } from './storage/createAsyncStorage';
import { createSecureStorage } from './storage/createSecureStorage';

/** Creates the production adapter of every service. */
export function createDeviceServices(apiUrl: string): Services {
  const clock = createSystemClock();
  return {
    apiTransport: createHttpTransport(apiUrl),
    backgroundTask: createBackgroundTask(),
    billing: createStoreBillingService(),
    cipher: createAesCipher(),
    clock,
    createUuid: randomUUID,
    dateTimePicker: createNativeDateTimePicker(),
    deviceSecurity: createDeviceSecurity(),
    fileExporter: createFileExporter(),
    filePicker: createFilePicker(),
    keyValueStorage: createAsyncStorage(),
    lifecycle: createAppLifecycle(),
    locale: getDeviceLocale(),
    network: createNetworkStatus(),
    notifier: createNotifeeNotifier(),
    secureStorage: createSecureStorage(),
    smartCase: createBleSmartCaseClient(clock),
  };
}
