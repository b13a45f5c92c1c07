export type ImportErrorCode =
  | 'too_large'
  | 'backup_file'
  | 'workbook_file'
  | 'zip_file'
  | 'unsupported_format'
  | 'empty_file'
  | 'invalid_json'
  | 'unterminated_quote'
  | 'inventory_file';

/** The reason why no row of a file can be imported. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    /** The 1-based line of an `unterminated_quote`. */
    readonly lineNumber?: number,
  ) {
    super(message);
    this.name = 'ImportError';
  }
}
