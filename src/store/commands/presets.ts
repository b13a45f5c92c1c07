import {
  MAX_PRESET_NAME_LENGTH,
  type FilterCriteria,
  type FilterPreset,
} from '../../domain/filterPreset';
import { parseName } from '../../domain/parseName';
import { assertValidPreset } from '../../domain/recordSchemas';
import { reviseRecord, type Timestamp } from '../../domain/syncedRecord';
import type { Journal } from '../Journal';

export function createPreset(
  journal: Journal,
  name: string,
  criteria: FilterCriteria,
): Promise<void> {
  return journal.runCommand((transaction) => {
    const preset = {
      id: journal.createId(),
      name: parseName(name, MAX_PRESET_NAME_LENGTH),
      criteria,
      updatedAt: transaction.now,
    };
    assertValidPreset(preset);
    transaction.putRecord('presets', preset);
  });
}

function updatePreset(
  journal: Journal,
  presetId: string,
  getChanges: (now: Timestamp) => Partial<FilterPreset>,
): Promise<void> {
  return journal.runCommand((transaction) => {
    const { now } = transaction;
    const preset = journal.records.getRecord('presets', presetId);
    if (preset) transaction.putRecord('presets', reviseRecord(preset, getChanges(now), now));
  });
}

export function renamePreset(journal: Journal, presetId: string, name: string): Promise<void> {
  return updatePreset(journal, presetId, () => ({ name: parseName(name, MAX_PRESET_NAME_LENGTH) }));
}

export function deletePreset(journal: Journal, presetId: string): Promise<void> {
  return updatePreset(journal, presetId, (now) => ({ deletedAt: now }));
}
