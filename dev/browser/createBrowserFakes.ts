import { v4 as createUuid } from 'uuid';

import type { Clock } from '@/services/clock/Clock';
import type { AppLifecycle } from '@/services/lifecycle/AppLifecycle';
import type { Services } from '@/services/Services';

import { createFakeBackgroundTask } from '../fakes/createFakeBackgroundTask';
import { createFakeCipher } from '../fakes/createFakeCipher';
import { createFakeDateTimePicker } from '../fakes/createFakeDateTimePicker';
import { createFakeDeviceSecurity } from '../fakes/createFakeDeviceSecurity';
import { createFakeLifecycle } from '../fakes/createFakeLifecycle';
import { createFakeNotifier } from '../fakes/createFakeNotifier';
import type { FakeServices } from '../fakes/createFakeServices';
import { createBrowserFileExporter } from './createBrowserFileExporter';
import { createBrowserFilePicker } from './createBrowserFilePicker';
import { createBrowserSecureStorage } from './createBrowserSecureStorage';
import { createBrowserStorage } from './createBrowserStorage';

export type BrowserFakes = Pick<
  FakeServices,
  'backgroundTask' | 'deviceSecurity' | 'lifecycle' | 'notifier'
> &
  Pick<
    Services,
    | 'cipher'
    | 'createUuid'
    | 'dateTimePicker'
    | 'fileExporter'
    | 'filePicker'
    | 'keyValueStorage'
    | 'secureStorage'
  >;

/** Creates fakes for what a browser lacks. The lifecycle also follows `pageLifecycle`. */
export function createBrowserFakes(clock: Clock, pageLifecycle: AppLifecycle): BrowserFakes {
  const lifecycle = createFakeLifecycle();
  pageLifecycle.subscribe(lifecycle.setState);
  return {
    backgroundTask: createFakeBackgroundTask(),
    cipher: createFakeCipher(),
    createUuid: () => createUuid(),
    dateTimePicker: createFakeDateTimePicker(),
    deviceSecurity: createFakeDeviceSecurity(),
    fileExporter: createBrowserFileExporter(),
    filePicker: createBrowserFilePicker(),
    keyValueStorage: createBrowserStorage(),
    lifecycle,
    notifier: createFakeNotifier(clock),
    secureStorage: createBrowserSecureStorage(),
  };
}
