import { fireEvent, screen } from '@testing-library/react-native';

import { buildPackFields, PROGESTIN_ONLY_PILL, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { renderApp } from '@/dev/testing/renderApp';
import { selectEntry } from '@/store/records/selectors';
import { savePack, saveProfile } from '@/store/records/thunks';

const TODAY = '2027-02-10';

function renderToday(enabledConditions = [], packOptions = null) {
  return renderApp({
    seed({ dispatch }) {
      dispatch(saveProfile({ enabledConditions }));
      if (packOptions)
        dispatch(savePack(TEST_PACK_ID, buildPackFields({ startDate: TODAY, ...packOptions })));
    },
  });
}

test.each([
  ['Heavy flow', { flow: 'heavy' }],
  ['Grateful', { moods: ['grateful'] }],
  ['Exercise', { body: ['exercise'] }],
  ['Protected sex', { sex: { activity: 'protected', libido: null } }],
  ['High libido', { sex: { activity: null, libido: 3 } }],
])('one tap on %s saves it', async (label, expectedFields) => {
  const app = await renderToday();
  await app.press(label, 'checkbox');
  expect(screen.getByRole('checkbox', { name: label })).toBeChecked();
  expect(selectEntry(app.getState(), TODAY)).toMatchObject(expectedFields);
});

test('a second tap removes the item', async () => {
  const app = await renderToday();
  await app.press('Happy', 'checkbox');
  await app.press('Happy', 'checkbox');
  expect(selectEntry(app.getState(), TODAY).moods).toEqual([]);
});

test('a tap re-renders no other row', async () => {
  const app = await renderToday();
  const getRowProps = (id) => screen.getByTestId(`log-section-${id}`).props;
  const [moodProps, bodyProps] = [getRowProps('mood'), getRowProps('body')];
  await app.press('Happy', 'checkbox');
  expect(getRowProps('mood') === moodProps).toBe(false);
  expect(getRowProps('body') === bodyProps).toBe(true);
});

test('an entry logged at 23:30 in Los Angeles has the same date in Auckland', async () => {
  const now = '2027-02-10T23:30:00-08:00';
  const app = await renderApp({ now, timeZone: 'America/Los_Angeles' });
  await app.press('Calm', 'checkbox');
  const tablet = await createTestDevice({ server: app.server, now, timeZone: 'Pacific/Auckland' });
  expect(selectEntry(app.getState(), '2027-02-10').moods).toEqual(['calm']);
  expect(selectEntry(tablet.getState(), '2027-02-10').moods).toEqual(['calm']);
});

test('a condition symptom can be rated after its tap', async () => {
  const app = await renderToday(['perimenopause']);
  await app.press('Hot flashes', 'checkbox');
  await app.press('Severe', 'radio');
  expect(selectEntry(app.getState(), TODAY).conditionSymptoms).toEqual([
    { code: 'hot_flashes', intensity: 3 },
  ]);
});

test('an earlier symptom can be rated again without removing it', async () => {
  const app = await renderToday(['perimenopause']);
  await app.press('Hot flashes', 'checkbox');
  await app.press('Brain fog', 'checkbox');
  await app.press('Rate Hot flashes');
  await app.press('Moderate', 'radio');
  expect(screen.getByRole('checkbox', { name: 'Hot flashes, Moderate' })).toBeChecked();
});

test('a shared symptom shows as logged in every row that lists it', async () => {
  const app = await renderToday(['migraine', 'digestive']);
  await app.applyChange(() =>
    fireEvent.press(screen.getAllByRole('checkbox', { name: 'Nausea' })[0]),
  );
  expect(screen.getAllByRole('checkbox', { name: 'Nausea', checked: true })).toHaveLength(3);
});

test.each([
  ['a combination pill', 1, {}],
  ['a progestin-only pill', 0, { pillType: PROGESTIN_ONLY_PILL }],
  ['no pill', 0, null],
])('aura on %s shows %i note', async (_name, expectedCount, packOptions) => {
  const app = await renderToday(['migraine'], packOptions);
  await app.press('Migraine aura', 'checkbox');
  expect(screen.queryAllByText(/tell your clinician about this aura/)).toHaveLength(expectedCount);
});

test('the semaglutide set explains how it can affect the pill', async () => {
  await renderToday(['semaglutide']);
  expect(screen.getByText(/Vomiting or diarrhea.*tirzepatide.*4 weeks/)).toBeOnTheScreen();
});
