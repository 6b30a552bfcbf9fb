import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { getReleaseApiUrl } from '@/services/api/getReleaseApiUrl';
import { createDeviceServices } from '@/services/createDeviceServices';
import { registerBackgroundHandlers } from '@/store/reminders/registerBackgroundHandlers';

const services = createDeviceServices(getReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL));

// The OS also runs this file without a UI, for a notification action or the periodic task.
registerBackgroundHandlers(services);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
