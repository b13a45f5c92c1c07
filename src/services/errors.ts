/** A write failed because the device has no free space. Every adapter that writes throws it. */
export class StorageFullError extends Error {
  constructor(options?: ErrorOptions) {
    super('No storage space is left on the device', options);
    this.name = 'StorageFullError';
  }
}
