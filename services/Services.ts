import type { LocaleSettings } from '@/lib/format/createFormatters';

import type { ApiTransport } from './api/ApiTransport';
import type { BackgroundTask } from './backgroundTask/BackgroundTask';
import type { BillingService } from './billing/BillingService';
import type { Cipher } from './cipher/Cipher';
import type { Clock } from './clock/Clock';
import type { DateTimePicker } from './dateTimePicker/DateTimePicker';
import type { DeviceSecurity } from './deviceSecurity/DeviceSecurity';
import type { FileExporter } from './fileExporter/FileExporter';
import type { FilePicker } from './filePicker/FilePicker';
import type { AppLifecycle } from './lifecycle/AppLifecycle';
import type { NetworkStatus } from './network/NetworkStatus';
import type { Notifier } from './notifier/Notifier';
import type { SmartCaseClient } from './smartCase/SmartCaseClient';
import type { KeyValueStorage, SecureStorage } from './storage/Storage';

/** Everything that touches the outside. An entry point creates these and passes them to `App`. */
export interface Services {
  apiTransport: ApiTransport;
  backgroundTask: BackgroundTask;
  billing: BillingService;
  cipher: Cipher;
  clock: Clock;
  createUuid: () => string;
  dateTimePicker: DateTimePicker;
  deviceSecurity: DeviceSecurity;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  keyValueStorage: KeyValueStorage;
  lifecycle: AppLifecycle;
  locale: LocaleSettings;
  network: NetworkStatus;
  notifier: Notifier;
  secureStorage: SecureStorage;
  smartCase: SmartCaseClient;
}
