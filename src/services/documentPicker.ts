/** A temporary copy of the chosen file. The caller deletes it. */
export interface PickedDocument {
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Resolves to `undefined` on cancellation, and rejects if the file cannot be copied. */
  pickDocument: () => Promise<PickedDocument | undefined>;
}
