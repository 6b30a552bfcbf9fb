import { removeUnstorableCharacters } from './removeUnstorableCharacters';

test.each([
  ['NUL', 'a\0b'],
  ['an unpaired high surrogate', 'a\uD83Cb'],
  ['an unpaired low surrogate', 'a\uDF38b'],
])('%s is removed', (_name, text) => {
  expect(removeUnstorableCharacters(text)).toBe('ab');
});

test('emoji and line breaks are kept', () => {
  expect(removeUnstorableCharacters('🌸\n👩‍⚕️')).toBe('🌸\n👩‍⚕️');
});
