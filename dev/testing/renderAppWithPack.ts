import { savePack } from '@/store/records/thunks';

import { buildPackFields, TEST_PACK_ID, type PackOptions } from './buildPack';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

/** Renders the app at `now` with one pack, which by default starts on 2027-02-01 at 21:00 UTC. */
export function renderAppWithPack(
  now: string,
  packOptions: PackOptions = {},
  appOptions: RenderAppOptions = {},
): Promise<RenderedApp> {
  return renderApp({
    ...appOptions,
    now,
    seed: (device) => device.dispatch(savePack(TEST_PACK_ID, buildPackFields(packOptions))),
  });
}
