import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';

test('acceptance check 8: an entry logged offline appears on a second device after sync', async () => {
  const phone = await renderApp();
  await phone.applyChange(() => phone.services.network.setOnline(false));
  await phone.press('Happy', 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Written on the plane');
  await phone.openTab('Calendar');
  await phone.applyChange(() => phone.services.network.setOnline(true));
  screen.unmount();

  await renderApp({ server: phone.server });

  expect(screen.getByRole('checkbox', { name: 'Happy' })).toBeChecked();
  expect(screen.getByDisplayValue('Written on the plane')).toBeOnTheScreen();
});
