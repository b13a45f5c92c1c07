/** The system share sheet. */
export interface Sharing {
  /** Returns at once: iOS does not always report that the sheet has closed. */
  shareText: (text: string) => void;
  /** Resolves when the sheet closes, whether or not the file was saved. */
  shareFile: (uri: string) => Promise<void>;
}
