import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { DAY_MS } from '@/lib/dates/durations';
import { selectNoteDraft } from '@/store/logging/loggingSlice';
import { selectEntry } from '@/store/records/selectors';

const TODAY = '2027-02-10';

function typeNote(text) {
  fireEvent.changeText(screen.getByLabelText(/^Note/), text);
}

test('a tab change saves the note and closes its draft', async () => {
  const app = await renderApp();
  typeNote('Long walk');
  await app.openTab('Calendar');
  expect(selectEntry(app.getState(), TODAY).note).toBe('Long walk');
  expect(selectNoteDraft(app.getState())).toBeNull();
});

test('the editor opens with the text that was just typed', async () => {
  const app = await renderApp();
  typeNote('Long walk');
  await app.press('Edit Mood');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Long walk');
});

test('a note in progress at midnight stays in the box, under its own date', async () => {
  const app = await renderApp();
  typeNote('Still awake');
  await app.applyChange(() => app.services.clock.advance(DAY_MS));
  expect(screen.getByLabelText('Note for Wed, Feb 10')).toHaveDisplayValue('Still awake');
});

test('leaving the box after midnight starts the new day’s note', async () => {
  const app = await renderApp();
  typeNote('Still awake');
  await app.applyChange(() => app.services.clock.advance(DAY_MS));
  await app.applyChange(() => fireEvent(screen.getByLabelText(/^Note/), 'blur'));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('an over-long paste stays whole and is reported', async () => {
  const app = await renderApp();
  typeNote('a'.repeat(2005));
  await app.applyChange(() => fireEvent(screen.getByLabelText('Note'), 'blur'));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(2005));
  expect(screen.getByText(/Remove 5 characters/)).toBeOnTheScreen();
});
