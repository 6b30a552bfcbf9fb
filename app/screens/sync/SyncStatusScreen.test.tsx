import { screen } from '@testing-library/react-native';

import { buildEntryChanges } from '@/dev/testing/buildEntryChanges';
import { interceptRequests } from '@/dev/testing/interceptRequests';
import { renderApp } from '@/dev/testing/renderApp';
import { saveEntries, saveEntry } from '@/store/records/thunks';

const SAVE_NOTE = saveEntry('2027-02-09', { note: 'Note' });

async function renderRefusal() {
  const app = await renderApp();
  interceptRequests(app.services.apiTransport).failNext('PUT /entries/{id}', 422);
  await app.applyChange(() => app.dispatch(SAVE_NOTE));
  await app.press(/1 change didn’t sync/);
  return app;
}

test('Today’s notice leads to the refused record', async () => {
  await renderRefusal();
  expect(screen.getByText('Entry for Feb 9, 2027')).toBeOnTheScreen();
});

test('Try again syncs a refused record', async () => {
  const app = await renderRefusal();
  await app.press('Try again');
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

test('Sync now explains that the device is offline', async () => {
  const app = await renderApp({ seed: ({ services }) => services.network.setOnline(false) });
  await app.press('Sync: Offline');
  await app.press('Sync now');
  expect(screen.getByText('You’re offline. Connect to the internet to sync.')).toBeOnTheScreen();
});

test('a large upload shows its progress', async () => {
  const app = await renderApp({ seed: ({ services }) => services.network.setOnline(false) });
  await app.applyChange(() => app.dispatch(saveEntries(buildEntryChanges(60))));
  await app.press('Sync: Offline');
  expect(screen.getByText('0 of 60 changes synced')).toBeOnTheScreen();
});

test('a failed storage write shows on Today until a retry succeeds', async () => {
  const app = await renderApp();
  app.services.keyValueStorage.failWritesAfter(0);
  await app.applyChange(() => app.dispatch(SAVE_NOTE));
  app.services.keyValueStorage.failWritesAfter(Infinity);
  await app.press('Try saving again');
  expect(screen.queryByText('Can’t save on this device')).toBeNull();
});
