export interface CloudFaults {
  isSignedOut: boolean;
  /**
   * Unless `online`, nothing is transferred and the device keeps its stale listing and files.
   * `offline` reports an error on each unfinished transfer; `stalled` reports nothing.
   */
  connection: 'online' | 'offline' | 'stalled';
  /** Writes succeed on the device, and their upload then fails. */
  isQuotaExceeded: boolean;
  /** Files whose names start with it are omitted from the listing. */
  unlistedPrefix: string | undefined;
  /** Files whose names start with it are listed, but never download. */
  undownloadedPrefix: string | undefined;
  /** A read of a file whose name starts with it returns only the first half. */
  truncatedPrefix: string | undefined;
  /** Delays every call. */
  responseDelayMs: number;
}

export const NO_CLOUD_FAULTS: CloudFaults = {
  isSignedOut: false,
  connection: 'online',
  isQuotaExceeded: false,
  unlistedPrefix: undefined,
  undownloadedPrefix: undefined,
  truncatedPrefix: undefined,
  responseDelayMs: 0,
};

export function hasPrefix(name: string, prefix: string | undefined): boolean {
  return prefix !== undefined && name.startsWith(prefix);
}
