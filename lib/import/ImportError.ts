export type ImportErrorCode =
  | 'too_large'
  | 'archive'
  | 'workbook'
  | 'unreadable'
  | 'encoding'
  | 'empty'
  | 'incomplete'
  | 'unknown_format'
  | 'newer_version'
  | 'invalid_columns'
  | 'ambiguous_date'
  | 'unreadable_date';

/** Rejects a whole file. `message` is shown to the user, and names the cause and the fix. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
