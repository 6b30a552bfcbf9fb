import { fireEvent, screen } from '@testing-library/react-native';

import { buildPackFields, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { renderApp, renderDevice } from '@/dev/testing/renderApp';
import { selectIsAppLockEnabled, selectIsLocked } from '@/store/privacy/selectors';
import { setAppLock } from '@/store/privacy/thunks';
import { selectDosesByPack } from '@/store/records/selectors';
import { savePack } from '@/store/records/thunks';
import { setDeviceRemindersEnabled } from '@/store/reminders/thunks';

async function setLifecycleStates(app, ...states) {
  for (const state of states) await app.applyChange(() => app.services.lifecycle.setState(state));
}

function renderWithAppLock() {
  return renderApp({ seed: ({ dispatch }) => dispatch(setAppLock(true)) });
}

async function returnToApp(app, authenticationResult) {
  app.services.deviceSecurity.setAuthenticationResult(authenticationResult);
  await setLifecycleStates(app, 'background', 'active');
}

async function unlockApp(app) {
  app.services.deviceSecurity.setAuthenticationResult('authenticated');
  const unlockButton = screen.getAllByRole('button', { name: 'Unlock' }).at(-1);
  await app.applyChange(() => fireEvent.press(unlockButton));
}

describe('the App lock switch', () => {
  async function pressSwitch(app, authenticationResult) {
    app.services.deviceSecurity.setAuthenticationResult(authenticationResult);
    await app.openTab('Settings');
    await app.press(/^Privacy/);
    await app.press(/^App lock/, 'switch');
  }

  test.each([
    ['authenticated', true],
    ['cancelled', false],
    ['failed', false],
  ])('when off and %s, leaves the lock and screen protection %s', async (result, expected) => {
    const app = await renderApp();

    await pressSwitch(app, result);

    expect(screen.getByRole('switch', { name: /^App lock/, checked: expected })).toBeOnTheScreen();
    expect(app.services.deviceSecurity.isScreenProtected()).toBe(expected);
  });

  test.each([
    ['authenticated', false],
    ['cancelled', true],
  ])('when on and %s, leaves the lock and screen protection %s', async (result, expected) => {
    const app = await renderWithAppLock();

    await pressSwitch(app, result);

    expect(screen.getByRole('switch', { name: /^App lock/, checked: expected })).toBeOnTheScreen();
    expect(app.services.deviceSecurity.isScreenProtected()).toBe(expected);
  });

  test('explains that the device needs a passcode', async () => {
    const app = await renderApp();

    await pressSwitch(app, 'notEnrolled');

    expect(screen.getByText(/App lock needs a passcode/)).toBeOnTheScreen();
  });
});

test('a launch starts locked', async () => {
  const device = await createTestDevice();
  await device.dispatch(setAppLock(true));
  await device.flush();
  device.services.deviceSecurity.setAuthenticationResult('cancelled');

  await renderDevice(await device.restart());

  expect(screen.getByText('Daypearl is locked')).toBeOnTheScreen();
});

test('returning to the app prompts by itself and unlocks', async () => {
  const app = await renderWithAppLock();

  await returnToApp(app, 'authenticated');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('a failed check stays locked and hides the content from screen readers', async () => {
  const app = await renderWithAppLock();

  await returnToApp(app, 'failed');

  expect(screen.getByText(/couldn’t confirm it’s you/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('an open dialog is covered, and is back after unlocking', async () => {
  const app = await renderWithAppLock();
  await app.openTab('Settings');
  await app.press('Delete account');

  await returnToApp(app, 'cancelled');
  expect(screen.queryByRole('button', { name: 'Delete everything' })).toBeNull();
  await unlockApp(app);

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeOnTheScreen();
});

test('typed text survives the lock', async () => {
  const app = await renderWithAppLock();
  await app.openTab('Settings');
  await app.press(/^Home time zone/);
  fireEvent.changeText(screen.getByLabelText('Search time zones'), 'osl');

  await returnToApp(app, 'cancelled');
  await unlockApp(app);

  expect(screen.getByLabelText('Search time zones')).toHaveDisplayValue('osl');
});

test('the app switcher covers the content without locking', async () => {
  const app = await renderWithAppLock();
  app.services.deviceSecurity.setAuthenticationResult('cancelled');

  await setLifecycleStates(app, 'inactive');
  expect(screen.queryByRole('tab')).toBeNull();
  await setLifecycleStates(app, 'active');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test.each(['inactive', 'background'])(
  'a dismissed prompt that made the app %s does not open again',
  async (promptLifecycleState) => {
    const app = await renderWithAppLock();
    let closePrompt;
    await returnToApp(app, new Promise((resolve) => (closePrompt = resolve)));
    const promptCount = app.services.deviceSecurity.getPromptCount();

    await setLifecycleStates(app, promptLifecycleState);
    await app.applyChange(() => closePrompt('cancelled'));
    await setLifecycleStates(app, 'active');

    expect(app.services.deviceSecurity.getPromptCount()).toBe(promptCount);
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  },
);

test('removing the device passcode turns the lock off instead of locking her out', async () => {
  const app = await renderWithAppLock();

  await returnToApp(app, 'notEnrolled');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  expect(selectIsAppLockEnabled(app.getState())).toBe(false);
});

test('Taken on a notification marks the dose while locked', async () => {
  const { dispatch, getState, services, flush } = await createTestDevice();
  dispatch(savePack(TEST_PACK_ID, buildPackFields({ startDate: '2027-02-10' })));
  await dispatch(setDeviceRemindersEnabled(true));
  await dispatch(setAppLock(true));
  await flush();
  services.lifecycle.setState('background');
  services.clock.setNow(Date.parse('2027-02-10T21:00Z'));

  await services.notifier.pressAction(services.notifier.getDisplayed()[0].id, 'taken');

  expect(selectIsLocked(getState())).toBe(true);
  expect(selectDosesByPack(getState())[TEST_PACK_ID][0].takenAt).toBe('2027-02-10T21:00:00.000Z');
});
