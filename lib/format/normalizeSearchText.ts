/** Removes letter case, accents and apostrophes, so that "Didn’t" and "didnt" compare equal. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f’']/g, '');
}
