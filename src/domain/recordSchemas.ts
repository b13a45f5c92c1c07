// arktype takes about 100 ms to load. Metro inlines requires, so this module loads on first use;
// code on the launch path must use it only inside functions.
import './configureArktype';
import { type } from 'arktype';
import { CATEGORIES, MIN_VINTAGE } from './drink';
import { MAX_PRESET_NAME_LENGTH, type FilterPreset } from './filterPreset';
import { MAX_LABEL_LENGTH } from './label';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_RATING,
  RATING_STEP,
  type Moment,
} from './moment';

/** A photo's id becomes its file name, so an id can hold nothing but a UUID. */
export const idSchema = type.string.matching(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/);

export const timestampSchema = type.string
  .exactlyLength('YYYY-MM-DDTHH:mm:ss.sssZ'.length)
  .narrow((text) => new Date(text).toJSON() === text);

const localDateSchema = type.string
  .matching(/^\d{4}-\d{2}-\d{2}$/)
  .narrow((text) => !Number.isNaN(Date.parse(text)));

const categorySchema = type.enumerated(...CATEGORIES);

const ratingSchema = type.number
  .atLeast(RATING_STEP)
  .atMost(MAX_RATING)
  .narrow((rating) => rating % RATING_STEP === 0);

const syncedFields = {
  id: idSchema,
  updatedAt: timestampSchema,
  'deletedAt?': timestampSchema,
} as const;

const momentSchema = type({
  ...syncedFields,
  name: type.string.atLeastLength(1).atMostLength(MAX_NAME_LENGTH),
  category: categorySchema,
  'producer?': 'string',
  'style?': 'string',
  grapes: 'string[]',
  'region?': 'string',
  // No upper bound: the device that wrote the record may already be in the next year.
  'vintage?': type.keywords.number.integer.atLeast(MIN_VINTAGE),
  'rating?': ratingSchema,
  'sourceRating?': 'number',
  'note?': type.string.atMostLength(MAX_NOTE_LENGTH),
  'occurredAt?': timestampSchema,
  utcOffsetMinutes: '-1440 <= number <= 1440',
  'isDateOnly?': 'true',
  'venue?': 'string',
  'price?': 'string',
  tagIds: idSchema.array(),
  personIds: idSchema.array(),
  photos: type({ id: idSchema, width: 'number > 0', height: 'number > 0' })
    .array()
    .atMostLength(MAX_PHOTO_COUNT),
  favorite: 'boolean',
  createdAt: timestampSchema,
});

// Other keys are rejected, so that a damaged deleted moment is not read as an empty tombstone.
const tombstoneSchema = type({
  '+': 'reject',
  id: idSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema,
});

const presetSchema = type({
  ...syncedFields,
  name: type.string.atLeastLength(1).atMostLength(MAX_PRESET_NAME_LENGTH),
  criteria: {
    query: 'string',
    categories: categorySchema.array(),
    'minRating?': ratingSchema,
    'maxRating?': ratingSchema,
    'period?': "'last30Days' | 'thisYear'",
    'from?': localDateSchema,
    'to?': localDateSchema,
    tagIds: idSchema.array(),
    personIds: idSchema.array(),
    favoritesOnly: 'boolean',
  },
});

const labelTextSchema = type.string.atLeastLength(1);

/**
 * Validates `JournalRecords` from a backup or a changeset. Undeclared keys are ignored: deleting
 * them makes arktype traverse each record three times.
 */
export const journalRecordsSchema = type({
  moments: momentSchema.or(tombstoneSchema).array(),
  tags: type({
    ...syncedFields,
    label: labelTextSchema.atMostLength(MAX_LABEL_LENGTH.tags),
  }).array(),
  people: type({
    ...syncedFields,
    label: labelTextSchema.atMostLength(MAX_LABEL_LENGTH.people),
  }).array(),
  presets: presetSchema.array(),
  'scanUnlockedAt?': timestampSchema,
});

/** Storing drops the keys whose value is `undefined`, which the schemas would refuse. */
function toStoredForm(record: object): unknown {
  return JSON.parse(JSON.stringify(record));
}

/** Throws unless the stored form of `moment` would pass a later backup import or sync. */
export function assertValidMoment(moment: Moment): void {
  momentSchema.assert(toStoredForm(moment));
}

/** Like `assertValidMoment`: one invalid record makes a whole backup or changeset unreadable. */
export function assertValidPreset(preset: FilterPreset): void {
  presetSchema.assert(toStoredForm(preset));
}
