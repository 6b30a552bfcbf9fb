import type { Entry } from '@/lib/records/types';
import { saveEntries } from '@/store/records/thunks';

import { renderApp, type RenderedApp } from './renderApp';

/** Renders the app on 2027-02-10 with `entries` saved, and opens the Journal tab. */
export async function renderJournal(entries: Entry[]): Promise<RenderedApp> {
  const edits = entries.map(({ date, flow, moods, body, sex, conditionSymptoms, note }) => ({
    date,
    changes: { flow, moods, body, sex, conditionSymptoms, note },
  }));
  const app = await renderApp({ seed: ({ dispatch }) => dispatch(saveEntries(edits)) });
  await app.openTab('Journal');
  return app;
}
