import { mergeNoteDraft, normalizeNote } from './noteDraft';

const draft = { date: '2027-02-10', baseNote: 'Tired', text: 'Tired, then better' };

test('the draft replaces an unchanged note', () => {
  expect(mergeNoteDraft({ ...draft, text: 'Fine' }, 'Tired')).toBe('Fine');
});

test('keeps both texts when another device changed the note', () => {
  expect(mergeNoteDraft(draft, 'Saw the doctor')).toBe('Saw the doctor\nTired, then better');
});

test('does not repeat a stored note that the draft contains', () => {
  expect(mergeNoteDraft(draft, 'Tired, then')).toBe('Tired, then better');
});

test('does not repeat a draft that the stored note contains', () => {
  expect(mergeNoteDraft(draft, 'Tired, then better. Slept.')).toBe('Tired, then better. Slept.');
});

test('removes the characters that the server refuses, and keeps emoji', () => {
  expect(normalizeNote('Pasted\0 text\uD83C 🌸')).toBe('Pasted text 🌸');
});
