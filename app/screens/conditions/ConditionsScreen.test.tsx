import { screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { selectEntry } from '@/store/records/selectors';
import { saveProfile } from '@/store/records/thunks';

test('lists nine switches, all off at first', async () => {
  const app = await renderApp();
  await app.press(/^Track a condition/);
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(9);
});

test('an enabled set gets its row on Today', async () => {
  const app = await renderApp();
  await app.press(/^Track a condition/);
  await app.press(/^PCOS/, 'switch');
  await app.press('Back');
  expect(screen.getByRole('button', { name: 'Edit PCOS' })).toBeOnTheScreen();
});

test('turning a set off removes its row and keeps its history', async () => {
  const app = await renderApp({
    seed: ({ dispatch }) => dispatch(saveProfile({ enabledConditions: ['pcos'] })),
  });
  await app.press('Hair loss', 'checkbox');
  await app.press(/^Change your conditions/);
  await app.press(/^PCOS/, 'switch');
  await app.press('Back');
  expect(screen.queryByRole('button', { name: 'Edit PCOS' })).toBeNull();
  expect(selectEntry(app.getState(), '2027-02-10').conditionSymptoms).toEqual([
    { code: 'hair_loss', intensity: 1 },
  ]);
});
