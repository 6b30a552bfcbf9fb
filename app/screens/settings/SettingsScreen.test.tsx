import { fireEvent, screen } from '@testing-library/react-native';

import { buildPackFields, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { TEST_CREDENTIALS } from '@/dev/testing/createTestDevice';
import { fillCredentials } from '@/dev/testing/fillCredentials';
import { renderApp } from '@/dev/testing/renderApp';
import { findDoseOnDate } from '@/lib/pill/scheduledDoses';
import { selectPillData } from '@/store/pill/selectors';
import { selectEntry, selectProfile } from '@/store/records/selectors';
import { saveEntry, savePack, saveProfile } from '@/store/records/thunks';
import { setDeviceRemindersEnabled } from '@/store/reminders/thunks';
import { selectIsSignedIn } from '@/store/session/selectors';

async function seedRecords({ dispatch }) {
  dispatch(savePack(TEST_PACK_ID, buildPackFields({ startDate: '2027-02-09' })));
  dispatch(saveEntry('2027-02-10', { note: 'Private' }));
  await dispatch(setDeviceRemindersEnabled(true));
}

async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await app.openTab('Settings');
  return app;
}

describe('deleting the account', () => {
  test('acceptance check 11: the user is signed out and her credentials no longer work', async () => {
    const app = await renderSettings({ seed: seedRecords });

    await app.press('Delete account');
    await app.press('Delete everything');
    await screen.findByRole('button', { name: 'Create account' });
    fillCredentials(TEST_CREDENTIALS);
    await app.press('Sign in');

    expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
  });

  test('erases storage, keys and notifications', async () => {
    const app = await renderSettings({ seed: seedRecords });
    expect(app.services.notifier.getPending()).not.toEqual([]);

    await app.press('Delete account');
    await app.press('Delete everything');

    expect(app.services.keyValueStorage.rows.size).toBe(0);
    expect(app.services.secureStorage.items.size).toBe(0);
    expect(app.services.notifier.getPending()).toEqual([]);
  });

  test('warns that store billing continues', async () => {
    const app = await renderSettings();

    await app.press('Delete account');

    expect(screen.getByText(/doesn’t cancel store billing/)).toBeOnTheScreen();
  });

  test('keeps everything when the server does not confirm', async () => {
    const app = await renderSettings({ seed: seedRecords });
    await app.applyChange(() => app.services.network.setOnline(false));

    await app.press('Delete account');
    await app.press('Delete everything');

    expect(await screen.findByText(/The deletion isn’t confirmed/)).toBeOnTheScreen();
    expect(selectEntry(app.getState(), '2027-02-10').note).toBe('Private');
  });
});

describe('signing out', () => {
  test('returns to an empty Welcome', async () => {
    const app = await renderSettings({ seed: seedRecords });

    await app.press('Sign out');
    await app.press('Yes, sign out');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('');
  });

  test('warns about unsynced changes first', async () => {
    const app = await renderSettings();
    await app.applyChange(() => {
      app.services.network.setOnline(false);
      app.dispatch(saveEntry('2027-02-10', { note: 'Unsynced' }));
    });

    await app.press('Sign out');

    expect(screen.getByText(/1 change hasn’t synced and will be lost/)).toBeOnTheScreen();
    expect(selectIsSignedIn(app.getState())).toBe(true);
  });
});

describe('the subscription', () => {
  test('stays usable to the end of the period after canceling', async () => {
    const app = await renderSettings();
    await app.press(/^Subscription, Active · Renews on Mar 12, 2027/);

    await app.press('Cancel subscription');
    await app.press('Continue to cancel');

    expect(await screen.findByText('Full access until Mar 12, 2027')).toBeOnTheScreen();
  });

  test('stays active when the store cannot be reached to cancel', async () => {
    const app = await renderSettings();
    await app.press(/^Subscription/);
    app.services.billing.setAvailability('throwing');

    await app.press('Cancel subscription');
    await app.press('Continue to cancel');

    expect(await screen.findByText(/couldn’t reach the store/)).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });
});

describe('without a subscription', () => {
  async function renderAccountSettings(seed) {
    const app = await renderApp({ isSubscribed: false, seed });
    await app.press('Settings');
    return app;
  }

  test('reminders can be turned off', async () => {
    const app = await renderAccountSettings(seedRecords);
    expect(app.services.notifier.getPending()).not.toEqual([]);

    await app.press(/^Remind/, 'switch');

    expect(app.services.notifier.getPending()).toEqual([]);
  });

  test.each(['Conditions', 'Smart case', 'Import data'])('%s leads to the plan', async (title) => {
    const app = await renderAccountSettings();

    await app.press(`${title}, Needs a subscription`);

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  test.each([
    [/^Download my data/, 'Download my data'],
    [/^Report for your clinician/, 'Export report'],
  ])('%s stays open', async (rowName, screenTitle) => {
    const app = await renderAccountSettings();

    await app.press(rowName);

    expect(await screen.findByRole('heading', { name: screenTitle })).toBeOnTheScreen();
  });
});

describe('the home time zone', () => {
  async function chooseParis(app) {
    await app.press(/^Home time zone/);
    fireEvent.changeText(screen.getByLabelText('Search time zones'), 'paris');
    await app.press(/^Paris/, 'radio');
  }

  test('is found by search and saved', async () => {
    const app = await renderSettings();

    await chooseParis(app);

    expect(selectProfile(app.getState()).homeTimeZone).toBe('Europe/Paris');
  });

  test('in home mode moves later doses after a confirmation, and no past dose', async () => {
    const app = await renderSettings({ seed: seedRecords });
    await app.applyChange(() => app.dispatch(saveProfile({ travelMode: 'home' })));

    await chooseParis(app);
    await app.press('Change time zone');

    const pillData = selectPillData(app.getState());
    expect(findDoseOnDate(pillData, '2027-02-09').dueAt).toBe(Date.parse('2027-02-09T21:00Z'));
    expect(findDoseOnDate(pillData, '2027-02-11').dueAt).toBe(Date.parse('2027-02-11T20:00Z'));
  });
});

test('discreet notifications remove the word "pill" from those already scheduled', async () => {
  const app = await renderSettings({ seed: seedRecords });
  const getPendingText = () =>
    app.services.notifier
      .getPending()
      .map(({ title, text }) => `${title} ${text}`)
      .join('\n');
  expect(getPendingText()).toMatch(/pill/i);

  await app.press(/^Privacy/);
  await app.press(/^Discreet notifications/, 'switch');

  expect(getPendingText()).not.toBe('');
  expect(getPendingText()).not.toMatch(/pill/i);
});

test('About credits the National Library of Medicine without claiming endorsement', async () => {
  const app = await renderSettings();

  await app.press('About');

  expect(screen.getByText(/National Library of Medicine.*does not endorse/)).toBeOnTheScreen();
});
