import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry } from '@/dev/testing/buildEntry';
import { buildPackFields, TEST_PACK_ID } from '@/dev/testing/buildPack';
import { renderJournal } from '@/dev/testing/renderJournal';
import { listDates } from '@/lib/dates/calendarDate';
import { saveEntry, savePack } from '@/store/records/thunks';

const ENTRIES = [
  buildEntry('2026-11-03', { note: 'Old café visit' }),
  buildEntry('2027-02-01', { flow: 'heavy', moods: ['sad'] }),
  buildEntry('2027-02-05', { moods: ['happy', 'calm'], note: 'Lunch at the Café' }),
  buildEntry('2027-02-08', { body: ['headache'] }),
];

function listRows() {
  return screen.queryAllByRole('button', { name: /^\w+day, \w+ \d+, \d{4}\. / });
}

function listRowDates() {
  return listRows().map((row) => row.props.accessibilityLabel.match(/, (\w+ \d+),/)[1]);
}

async function searchNotes(app, query) {
  await app.press('Search notes');
  await app.applyChange(() =>
    fireEvent.changeText(screen.getByLabelText('Search your notes'), query),
  );
}

describe('without entries', () => {
  test('Log today opens the editor for today', async () => {
    const app = await renderJournal([]);
    expect(screen.getByText('Your first log will appear here')).toBeOnTheScreen();

    await app.press('Log today');

    expect(screen.getByRole('heading', { name: /February 10/ })).toBeOnTheScreen();
  });

  test('Import opens the import screen', async () => {
    const app = await renderJournal([]);

    await app.press('Import');

    expect(screen.getByRole('button', { name: /Choose a file/ })).toBeOnTheScreen();
  });
});

test('lists the last 30 days newest first', async () => {
  await renderJournal(ENTRIES);

  expect(listRowDates()).toEqual(['February 8', 'February 5', 'February 1']);
});

test('marks good and bad days', async () => {
  await renderJournal(ENTRIES);

  expect(screen.getByRole('button', { name: /February 5, 2027\. Good day/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /February 1, 2027\. Bad day/ })).toBeOnTheScreen();
});

test('shows a missed pill on its day', async () => {
  const app = await renderJournal(ENTRIES);

  await app.applyChange(() => app.dispatch(savePack(TEST_PACK_ID, buildPackFields())));

  expect(screen.getByRole('button', { name: /February 8, 2027.*Pill missed/ })).toBeOnTheScreen();
});

test('a category filters the list until it is pressed again', async () => {
  const app = await renderJournal(ENTRIES);

  await app.press('Flow', 'checkbox');
  expect(listRowDates()).toEqual(['February 1']);

  await app.press('Flow', 'checkbox');
  expect(listRows()).toHaveLength(3);
});

test('a filter hides the charts, so that its results come first', async () => {
  const app = await renderJournal(ENTRIES);

  await app.press('Body', 'checkbox');

  expect(screen.queryByText('Mood over time')).toBeNull();
});

test('note search ignores case and accents', async () => {
  const app = await renderJournal(ENTRIES);

  await searchNotes(app, 'CAFE');

  expect(listRowDates()).toEqual(['February 5']);
});

test('a search without a match offers to search all time', async () => {
  const app = await renderJournal(ENTRIES);
  await searchNotes(app, 'old');

  await app.press('Search all time');

  expect(listRowDates()).toEqual(['November 3']);
});

test('a preset changes the range', async () => {
  const app = await renderJournal(ENTRIES);

  await app.press(/^Date range/);
  await app.press('7 days', 'radio');

  expect(listRowDates()).toEqual(['February 8', 'February 5']);
});

test('a custom range lists only its dates', async () => {
  const app = await renderJournal(ENTRIES);

  await app.press(/^Date range/);
  await app.pickValue(/^From/, '2026-11-01');
  await app.pickValue(/^To,/, '2027-02-01');
  await app.press('Show entries');

  expect(listRowDates()).toEqual(['February 1', 'November 3']);
});

test('an end date before the start date moves the start date', async () => {
  const app = await renderJournal(ENTRIES);

  await app.press(/^Date range/);
  await app.pickValue(/^To,/, '2026-11-03');

  expect(screen.getByRole('button', { name: 'From, Nov 3, 2026' })).toBeOnTheScreen();
});

test('an edit made from a row shows on return', async () => {
  const app = await renderJournal(ENTRIES);

  await app.press(/February 8, 2027/);
  await app.press('Happy', 'checkbox');
  await app.press('Save');

  expect(screen.getByText('Happy · Headache')).toBeOnTheScreen();
});

test('renders only the first rows of a long list', async () => {
  const dates = listDates({ startDate: '2026-02-11', endDate: '2027-02-10' });
  const app = await renderJournal(dates.map((date) => buildEntry(date, { moods: ['calm'] })));

  await app.press(/^Date range/);
  await app.press('All time', 'radio');

  expect(screen.getByText('365 of 365 days logged')).toBeOnTheScreen();
  expect(listRows().length).toBeLessThan(50);
});

test('a tap on Today does not update the Journal until it is focused again', async () => {
  const app = await renderJournal(ENTRIES);
  await app.openTab('Today');

  await app.press('Happy', 'checkbox');
  expect(screen.getByText('3 of 30 days logged', { includeHiddenElements: true })).toBeTruthy();

  await app.openTab('Journal');
  expect(screen.getByText('4 of 30 days logged')).toBeOnTheScreen();
});

test('a saved entry does not update the Journal while another screen covers it', async () => {
  const app = await renderJournal(ENTRIES);
  await app.press('Export');

  await app.applyChange(() => app.dispatch(saveEntry('2027-02-10', { moods: ['calm'] })));

  expect(screen.getByText('3 of 30 days logged', { includeHiddenElements: true })).toBeTruthy();
});
