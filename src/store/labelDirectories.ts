import type { LabelKind, LabelRecord } from '../domain/label';
import { LabelDirectory } from '../domain/LabelDirectory';
import type { TagResolver } from '../domain/taste/tagFeatures';
import type { RecordReader } from './RecordStore';

const directoriesBySnapshot = new WeakMap<readonly LabelRecord[], LabelDirectory>();

/** Returns the same directory until the table of `kind` changes. */
export function getLabelDirectory(records: RecordReader, kind: LabelKind): LabelDirectory {
  const snapshot = records.getRecords(kind);
  const directory = directoriesBySnapshot.get(snapshot) ?? new LabelDirectory(snapshot);
  directoriesBySnapshot.set(snapshot, directory);
  return directory;
}

/** Returns the text of the tags or people in `recordIds`, without deleted ones or duplicates. */
export function getLabelTexts(
  records: RecordReader,
  kind: LabelKind,
  recordIds: readonly string[],
): string[] {
  return getLabelDirectory(records, kind)
    .resolveIds(recordIds)
    .map(({ label }) => label);
}

export function getTagResolver(records: RecordReader): TagResolver {
  const tags = getLabelDirectory(records, 'tags');
  return (tagId) => tags.findById(tagId);
}
