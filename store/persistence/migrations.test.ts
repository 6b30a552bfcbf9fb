import { createTestDevice } from '@/dev/testing/createTestDevice';
import storageFormat1 from '@/dev/testing/fixtures/storageFormat1.json';
import { selectHasAccess } from '@/store/entitlement/selectors';
import { selectCurrentDose, selectCurrentPack } from '@/store/pill/selectors';
import { selectHasDiscreetNotifications, selectIsAppLockEnabled } from '@/store/privacy/selectors';
import { selectEntry, selectProfile } from '@/store/records/selectors';
import { selectAreRemindersEnabled } from '@/store/reminders/selectors';
import { selectHasCompletedFirstPull, selectUser } from '@/store/session/selectors';
import { selectPairedCase, selectUnconfirmedCaseEvents } from '@/store/smartCase/selectors';
import { selectQueuedItems, selectRefusedItems } from '@/store/sync/selectors';

// The fixture holds the bytes that released apps have on disk. Never regenerate it: when one of
// these tests fails, add a migration.

async function launchOnFormat1() {
  return createTestDevice({
    now: '2027-02-10T20:10:00Z',
    timeZone: 'Europe/Berlin',
    session: 'signedOut',
    configureServices({ billing, keyValueStorage, network, secureStorage }) {
      network.setOnline(false);
      billing.setAvailability('throwing');
      secureStorage.items.set('daypearl.storageKey', storageFormat1.storageKey);
      for (const [key, value] of Object.entries(storageFormat1.rows)) {
        keyValueStorage.rows.set(key, value);
      }
    },
  });
}

describe.each([
  ['the first launch', launchOnFormat1],
  ['the second launch', async () => (await launchOnFormat1()).restart()],
])('%s on storage format 1', (_name, launchDevice) => {
  let state;

  beforeAll(async () => {
    state = (await launchDevice()).getState();
  });

  test('keeps the user signed in with access', () => {
    expect(selectUser(state).email).toBe('test@example.com');
    expect([selectHasCompletedFirstPull(state), selectHasAccess(state)]).toEqual([true, true]);
  });

  test('keeps the profile', () => {
    expect(selectProfile(state)).toMatchObject({
      homeTimeZone: 'Europe/Berlin',
      enabledConditions: ['migraine'],
    });
  });

  test('keeps every field of an entry', () => {
    expect(selectEntry(state, '2027-01-30')).toMatchObject({
      flow: 'medium',
      moods: ['calm'],
      body: ['cramps'],
      sex: { activity: 'protected', libido: 2 },
      conditionSymptoms: [{ code: 'aura', intensity: 1 }],
      note: 'Crème brûlée 🌸',
    });
  });

  test('keeps the pack', () => {
    expect(selectCurrentPack(state)).toMatchObject({
      startDate: '2027-02-01',
      reminderTimes: ['21:00', '21:30'],
    });
  });

  test('keeps the marked dose', () => {
    expect(selectCurrentDose(state).takenAt).toBe(Date.parse('2027-02-10T20:05:00Z'));
  });

  test('keeps the outbox in order', () => {
    const items = selectQueuedItems(state).slice(0, 3);
    expect(items.map(({ op, table }) => `${op} ${table}`)).toEqual([
      'upsert doses',
      'delete entries',
      'upsert entries',
    ]);
  });

  test('keeps the refused record', () => {
    expect(selectRefusedItems(state)).toMatchObject([{ payload: { date: '2027-02-02' } }]);
  });

  test('saves the note draft', () => {
    expect(selectEntry(state, '2027-02-10').note).toBe('Half a thought');
  });

  test.each([selectAreRemindersEnabled, selectIsAppLockEnabled, selectHasDiscreetNotifications])(
    'keeps the device setting of %p',
    (selectSetting) => {
      expect(selectSetting(state)).toBe(true);
    },
  );

  test('keeps the paired case and its unconfirmed opening', () => {
    expect(selectPairedCase(state).name).toBe('Pill case 4F2A');
    expect(selectUnconfirmedCaseEvents(state)).toHaveLength(1);
  });
});
