import { getNoteError } from './entrySchema';

test('accepts a note of 2,000 emoji', () => {
  expect(getNoteError('😀'.repeat(2000))).toBeUndefined();
});

test('says how many characters to remove from a longer note', () => {
  expect(getNoteError('a'.repeat(2001))).toBe('This note is too long to save. Remove 1 character.');
});
