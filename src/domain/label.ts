import type { SyncedRecord } from './syncedRecord';
import { collapseWhitespace } from './text';

/** Tags and people have the same shape and rules; the kind is the name of their table. */
export type LabelKind = 'tags' | 'people';

export const MAX_LABEL_LENGTH: Record<LabelKind, number> = { tags: 30, people: 60 };

/** A tag, or a person whose display name is `label`. */
export interface LabelRecord extends SyncedRecord {
  label: string;
}

/** Labels with one key are the same label. Accents count: "Rosé" and "Rose" differ. */
export function getLabelKey(text: string): string {
  return collapseWhitespace(text).normalize('NFC').toLowerCase();
}
