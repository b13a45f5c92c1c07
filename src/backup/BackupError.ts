export type BackupErrorCode =
  'passwordRequired' | 'incorrectPassword' | 'notBackup' | 'newerFormat' | 'tooLarge' | 'damaged';

/** The reason why a file cannot be read as a backup. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'BackupError';
  }
}
