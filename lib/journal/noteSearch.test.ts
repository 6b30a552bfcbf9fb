import { buildEntry } from '@/dev/testing/buildEntry';

import { getNoteExcerpt, matchesSearchTerms, parseSearchTerms } from './noteSearch';

function matchesQuery(note, query) {
  return matchesSearchTerms(buildEntry('2027-02-01', { note }), parseSearchTerms(query));
}

test.each([
  ['Lunch at the CAFÉ', 'cafe'],
  ['lunch at the cafe', 'Café'],
  ['Cafe\u0301 with a combining accent', 'café'],
  ['I didn’t sleep', "didn't"],
  ['Headache after the walk', ' walk  head '],
  ['Took 2 (maybe 3)*', '(maybe 3)*'],
  ['Noodles 🍜', '🍜'],
])('%j matches %j', (note, query) => {
  expect(matchesQuery(note, query)).toBe(true);
});

test('a note without one of the terms does not match', () => {
  expect(matchesQuery('Headache after the walk', 'walk cramps')).toBe(false);
});

test('an excerpt starts four words before the first match', () => {
  const excerpt = getNoteExcerpt('one two three four five six Café eight', ['cafe']);

  expect(excerpt.map((word) => word.text).join(' ')).toBe('… three four five six Café eight');
});

test('an excerpt marks the matching words', () => {
  const excerpt = getNoteExcerpt('Walked, then a walk', ['walk']);

  expect(excerpt.map((word) => word.isMatch)).toEqual([true, false, false, true]);
});
