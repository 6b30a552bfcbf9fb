import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice } from '@/dev/testing/createTestDevice';
import { listPendingTimes } from '@/dev/testing/reminderHelpers';
import { renderDevice } from '@/dev/testing/renderApp';

async function openRemindersStep(promptAnswer) {
  const device = await createTestDevice({
    configureServices({ notifier }) {
      notifier.setPermission('undetermined');
      notifier.setPromptAnswer(promptAnswer);
    },
  });
  const app = await renderDevice(device);
  fireEvent.changeText(screen.getByLabelText('Search pills'), 'Sprintec');
  await app.press(/^Sprintec/);
  await app.press('Continue');
  return app;
}

test('gives the reason before it requests the permission', async () => {
  const app = await openRemindersStep('granted');
  expect(screen.getByText(/remind you and warn you/)).toBeOnTheScreen();
  expect(await app.services.notifier.permission()).toBe('undetermined');

  await app.press('Allow notifications');

  expect(screen.getByText('Notifications are allowed.')).toBeOnTheScreen();
});

test('offers the system settings after a refusal', async () => {
  const app = await openRemindersStep('denied');
  await app.press('Allow notifications');

  await app.press('Open phone settings');

  expect(app.services.notifier.getOpenedSettingsPages()).toEqual(['notifications']);
});

test('requests the permission on saving, if she has not answered', async () => {
  const app = await openRemindersStep('granted');

  await app.press('Continue');
  await app.press('Save pack');

  expect(listPendingTimes(app).length).toBeGreaterThan(0);
});
