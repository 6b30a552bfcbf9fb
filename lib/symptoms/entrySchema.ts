import { object, string } from 'yup';

import { getFieldErrors } from '@/lib/forms/getFieldErrors';
import { formatCount } from '@/lib/format/text';
import { getNoteLength, MAX_NOTE_LENGTH } from '@/lib/records/entryFields';

/** The note is the only typed field. The others can hold only what their icons set. */
export const entrySchema = object({
  note: string()
    .defined()
    .test('maxLength', (note, { createError }) => {
      const excessCount = getNoteLength(note) - MAX_NOTE_LENGTH;
      if (excessCount <= 0) return true;
      const excess = formatCount(excessCount, 'character');
      return createError({ message: `This note is too long to save. Remove ${excess}.` });
    }),
});

export function getNoteError(note: string): string | undefined {
  return getFieldErrors(entrySchema, { note })?.fields.note;
}
