// Without the `u` flag, because Babel's transform of it also consumes the preceding character.
const PAIR_OR_UNSTORABLE_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

/** Removes NUL and unpaired surrogates, for which the server refuses the whole record. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(PAIR_OR_UNSTORABLE_PATTERN, '$1');
}
