import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { registerBackgroundHandlers } from '@/store/reminders/registerBackgroundHandlers';

import { exposeDevHandle } from './browser/exposeDevHandle';
import { createDevServices } from './createDevServices';
import { DevApp } from './DevApp';

const devServices = createDevServices();

registerBackgroundHandlers(devServices.services);
if (devServices.browserFakes) exposeDevHandle(devServices.services, devServices.browserFakes);

registerRootComponent(() => createElement(DevApp, devServices));
