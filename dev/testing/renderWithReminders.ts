import type { PackOptions } from './buildPack';
import { createDeviceWithPack, setClock } from './reminderHelpers';
import { renderDevice, type RenderedApp } from './renderApp';

export const BEFORE_FIRST_DOSE = '2027-02-01T07:00Z';

/** Renders the app on the device that set up the pack, so that its reminders are on. */
export async function renderWithReminders(
  packOptions: PackOptions = {},
  now = BEFORE_FIRST_DOSE,
): Promise<RenderedApp> {
  return renderDevice(await createDeviceWithPack(now, packOptions));
}

export function setAppClock(app: RenderedApp, now: string): Promise<void> {
  return app.applyChange(() => setClock(app, now));
}
