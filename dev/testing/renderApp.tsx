import { setTimeout as sleep } from 'node:timers/promises';

import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { TabName } from '@/constants/tabs';
import { onboardingSkipped } from '@/store/pill/pillSlice';

import { createFakeDateTimePicker } from '../fakes/createFakeDateTimePicker';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './createTestDevice';

/** The tab view and virtualized lists set state from timers of up to 50 ms. */
const LIBRARY_TIMER_DELAY_MS = 60;

// The default of 1 s is too short for a whole-app render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

export interface RenderAppOptions extends TestDeviceOptions {
  /** Writes records or adjusts fakes before the first render. */
  seed?(device: TestDevice): unknown;
  /** Defaults to true when signed in, so that the app opens on Today. */
  skipsOnboarding?: boolean;
}

export interface RenderedApp extends TestDevice {
  /** Runs `change` inside `act`, then waits for storage, listeners and sync. */
  applyChange(change?: () => unknown): Promise<void>;
  /** Presses the control with that accessible name, then waits as `applyChange` does. */
  press(name: string | RegExp, role?: 'button' | 'checkbox' | 'radio' | 'switch'): Promise<void>;
  openTab(name: TabName): Promise<void>;
  /** Presses a `DateTimeField` and confirms a `YYYY-MM-DD` or `HH:mm` value. */
  pickValue(fieldName: string | RegExp, value: string): Promise<void>;
}

/** Renders the real `App` on an existing device, such as one that was restarted. */
export async function renderDevice(device: TestDevice): Promise<RenderedApp> {
  async function applyChange(change?: () => unknown): Promise<void> {
    await act(async () => {
      await change?.();
    });
    await act(() => Promise.all([device.flush(), sleep(LIBRARY_TIMER_DELAY_MS)]));
  }

  async function press(name: string | RegExp, role = 'button'): Promise<void> {
    const control = await screen.findByRole(role, { name });
    await applyChange(() => void fireEvent.press(control));
  }

  async function pickValue(fieldName: string | RegExp, value: string): Promise<void> {
    await press(fieldName);
    fireEvent.changeText(screen.getByLabelText(/^(Date|Time) \(/), value);
    await press('Done');
  }

  device.services.dateTimePicker = createFakeDateTimePicker();
  render(<App services={device.services} />);
  await applyChange();
  return { ...device, applyChange, press, pickValue, openTab: (name) => press(name, 'tab') };
}

/** Renders the real `App` on fakes: by default signed in, subscribed and on Today. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { seed, skipsOnboarding = options.session !== 'signedOut' } = options;
  const device = await createTestDevice(options);
  if (skipsOnboarding) device.dispatch(onboardingSkipped());
  await seed?.(device);
  await device.flush();
  return renderDevice(device);
}
