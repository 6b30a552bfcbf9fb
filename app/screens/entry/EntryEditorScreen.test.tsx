import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { buildPackFields, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { renderApp } from '@/dev/testing/renderApp';
import { ServicesContext } from '@/hooks/useServices';
import { EMPTY_ENTRY_FIELDS } from '@/lib/records/entryFields';
import { selectEntry, selectStoredEntry } from '@/store/records/selectors';
import { saveEntry, savePack } from '@/store/records/thunks';

import { EntryEditorScreen } from './EntryEditorScreen';

const DATE = '2027-02-09';

async function openEditor(fields = {}) {
  const app = await renderApp({ seed: ({ dispatch }) => dispatch(saveEntry(DATE, fields)) });
  await app.openTab('Calendar');
  await app.press(/^Tuesday, February 9/);
  return app;
}

function getEntry(app) {
  return selectEntry(app.getState(), DATE);
}

function expectCalendarIsShown() {
  expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
}

test('Save writes the edits and returns to the Calendar', async () => {
  const app = await openEditor();
  await app.press('Light flow', 'checkbox');
  await app.press('Cramps', 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Eased by evening');
  await app.press('Save');
  expect(getEntry(app)).toMatchObject({
    flow: 'light',
    body: ['cramps'],
    note: 'Eased by evening',
  });
  expectCalendarIsShown();
});

test('Save without edits creates no entry', async () => {
  const app = await openEditor();
  await app.press('Save');
  expect(selectStoredEntry(app.getState(), DATE)).toBeUndefined();
});

test('Save keeps a field that changed elsewhere while the editor was open', async () => {
  const app = await openEditor({ note: 'Before' });
  await app.press('Calm', 'checkbox');
  await app.applyChange(() => app.dispatch(saveEntry(DATE, { note: 'Synced' })));
  await app.press('Save');
  expect(getEntry(app)).toMatchObject({ moods: ['calm'], note: 'Synced' });
});

test('unknown codes and the symptoms of disabled conditions survive an edit', async () => {
  const conditionSymptoms = [{ code: 'hot_flashes', intensity: 3 }];
  const app = await openEditor({
    moods: ['wistful'],
    body: ['ear_ache', 'acne'],
    conditionSymptoms,
  });
  await app.press('Calm', 'checkbox');
  await app.press('Acne', 'checkbox');
  await app.press('Save');
  expect(getEntry(app)).toMatchObject({
    moods: ['wistful', 'calm'],
    body: ['ear_ache'],
    conditionSymptoms,
  });
});

test('a symptom of a disabled condition keeps its intensity when toggled twice', async () => {
  const app = await openEditor({ conditionSymptoms: [{ code: 'hot_flashes', intensity: 3 }] });
  await app.press('Hot flashes, Severe', 'checkbox');
  await app.press('Hot flashes', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Hot flashes, Severe' })).toBeChecked();
});

test('the counter follows the note', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Tired 😴');
  expect(screen.getByText('7 / 2,000')).toBeOnTheScreen();
});

test('an over-long note is reported and not saved', async () => {
  const app = await openEditor();
  fireEvent.changeText(screen.getByLabelText('Note'), 'a'.repeat(2010));
  await app.press('Save');
  expect(screen.getByText(/Remove 10 characters/)).toBeOnTheScreen();
  expect(getEntry(app).note).toBe('');
});

test('a shortened note is saved after a refusal', async () => {
  const app = await openEditor();
  fireEvent.changeText(screen.getByLabelText('Note'), 'a'.repeat(2010));
  await app.press('Save');
  fireEvent.changeText(screen.getByLabelText('Note'), 'a'.repeat(2000));
  await app.press('Save');
  expect(getEntry(app).note).toHaveLength(2000);
});

test('Delete clears the entry after a confirmation', async () => {
  const app = await openEditor({ moods: ['sad'], note: 'Rough day' });
  await app.press('Delete entry');
  await app.press('Delete');
  expect(getEntry(app)).toMatchObject(EMPTY_ENTRY_FIELDS);
  expectCalendarIsShown();
});

test('a cancelled deletion keeps the entry', async () => {
  const app = await openEditor({ moods: ['sad'] });
  await app.press('Delete entry');
  await app.press('Cancel');
  expect(getEntry(app).moods).toEqual(['sad']);
});

test('Back with edits asks first, and "Keep editing" keeps them', async () => {
  const app = await openEditor();
  await app.press('Calm', 'checkbox');
  await app.press('Back');
  await app.press('Keep editing');
  expect(screen.getByRole('checkbox', { name: 'Calm' })).toBeChecked();
});

test('Discard leaves without saving', async () => {
  const app = await openEditor();
  await app.press('Calm', 'checkbox');
  await app.press('Back');
  await app.press('Discard');
  expect(getEntry(app).moods).toEqual([]);
  expectCalendarIsShown();
});

test('Back does not ask when the edits cancel out', async () => {
  const app = await openEditor();
  await app.press('Calm', 'checkbox');
  await app.press('Calm', 'checkbox');
  await app.press('Back');
  expectCalendarIsShown();
});

test('the day’s pill links to Dose Detail', async () => {
  const app = await openEditor();
  await app.applyChange(() => app.dispatch(savePack(TEST_PACK_ID, buildPackFields())));
  await app.press('Pill 9: not taken yet');
  expect(screen.getByText('Pill 9 of 28')).toBeOnTheScreen();
});

test('a future date gets no form', async () => {
  const { services, store } = await createTestDevice();
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <EntryEditorScreen navigation={{}} route={{ params: { date: '2027-02-11' } }} />
      </Provider>
    </ServicesContext>,
  );
  expect(await screen.findByText('This day is still ahead')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
