import type { MomentInput } from '../src/domain/capture/momentForm';
import { EMPTY_CRITERIA, type FilterPreset } from '../src/domain/filterPreset';
import type { JournalRecords } from '../src/domain/journalRecords';
import type { LabelRecord } from '../src/domain/label';
import type { Moment, Photo } from '../src/domain/moment';

const DEFAULT_TIMESTAMP = '2026-06-15T18:00:00.000Z';

let idCount = 0;

/** Returns a valid UUID that is unique within a test file. */
export function buildId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildMoment(overrides: Partial<Moment> = {}): Moment {
  return {
    id: buildId(),
    name: 'House Pour',
    category: 'wine',
    grapes: [],
    occurredAt: DEFAULT_TIMESTAMP,
    utcOffsetMinutes: 0,
    tagIds: [],
    personIds: [],
    photos: [],
    favorite: false,
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return { id: buildId(), width: 1200, height: 1600, ...overrides };
}

export function buildLabel(overrides: Partial<LabelRecord> = {}): LabelRecord {
  return { id: buildId(), label: 'Smoky', updatedAt: DEFAULT_TIMESTAMP, ...overrides };
}

export function buildPreset(overrides: Partial<FilterPreset> = {}): FilterPreset {
  return {
    id: buildId(),
    name: 'Everything',
    criteria: EMPTY_CRITERIA,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

/** Returns `count` moments named "Drink 1", "Drink 2" and so on. */
export function buildMoments(count: number, overrides: Partial<Moment> = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildMoment({ name: `Drink ${index + 1}`, ...overrides }),
  );
}

export function buildMomentInput(overrides: Partial<MomentInput> = {}): MomentInput {
  return {
    name: 'House Pour',
    category: 'wine',
    grapes: [],
    occurredAt: DEFAULT_TIMESTAMP,
    utcOffsetMinutes: 0,
    favorite: false,
    tags: [],
    people: [],
    photos: [],
    ...overrides,
  };
}

export function buildJournalRecords(overrides: Partial<JournalRecords> = {}): JournalRecords {
  return { moments: [], tags: [], people: [], presets: [], ...overrides };
}
