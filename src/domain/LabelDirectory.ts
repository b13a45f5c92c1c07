import { getOrCreate } from './getOrCreate';
import { getLabelKey, type LabelRecord } from './label';
import { isActiveRecord } from './syncedRecord';
import { compareText, foldText } from './text';

/** One tag or person as the drinker sees it. Two offline devices can each create a record for it. */
export interface Label {
  /** The smallest of `recordIds`, so that every device picks the same one. */
  id: string;
  label: string;
  recordIds: string[];
}

/** Reads a table of tags or people: ignores deleted records and joins those with one label key. */
export class LabelDirectory {
  /** In alphabetical order. */
  readonly labels: readonly Label[];
  private readonly labelsByKey = new Map<string, Label>();
  private readonly labelsByRecordId = new Map<string, Label>();

  constructor(records: readonly LabelRecord[]) {
    const activeRecords = records
      .filter(isActiveRecord)
      .sort((first, second) => compareText(first.id, second.id));
    for (const { id, label } of activeRecords) {
      const key = getLabelKey(label);
      const joinedLabel = getOrCreate(this.labelsByKey, key, () => ({ id, label, recordIds: [] }));
      joinedLabel.recordIds.push(id);
      this.labelsByRecordId.set(id, joinedLabel);
    }
    this.labels = [...this.labelsByKey.values()].sort((first, second) =>
      compareText(foldText(first.label), foldText(second.label)),
    );
  }

  findById(recordId: string): Label | undefined {
    return this.labelsByRecordId.get(recordId);
  }

  findByText(text: string): Label | undefined {
    return this.labelsByKey.get(getLabelKey(text));
  }

  /** Returns the distinct labels of `recordIds`, in order, without deleted ones. */
  resolveIds(recordIds: readonly string[]): Label[] {
    return [...new Set(recordIds.flatMap((recordId) => this.findById(recordId) ?? []))];
  }
}
