import type { Drink } from './drink';
import type { SyncedRecord, Timestamp } from './syncedRecord';

export const MAX_NAME_LENGTH = 120;
/** Applies to `producer`, `style`, `region`, `venue`, `price` and each grape. */
export const MAX_FIELD_LENGTH = 120;
export const MAX_NOTE_LENGTH = 4000;
export const MAX_PHOTO_COUNT = 6;
export const RATING_STEP = 0.5;
export const MAX_RATING = 5;
/** How long a deleted moment keeps its content in Recently Deleted. */
export const RETENTION_DAYS = 30;

/** An immutable JPEG file, named after `id`. Cropping a photo creates another one. */
export interface Photo {
  id: string;
  width: number;
  height: number;
}

export interface Moment extends SyncedRecord, Drink {
  /** 0.5 to 5, in half steps. */
  rating?: number;
  /** The rating as another app stored it, before conversion to half steps. */
  sourceRating?: number;
  note?: string;
  /** Absent only on an imported moment that had no date. */
  occurredAt?: Timestamp;
  /** Minutes east of UTC where the moment occurred, so that its date never moves. */
  utcOffsetMinutes: number;
  /** Set when the source gave a date without a time; `occurredAt` is then local noon. */
  isDateOnly?: true;
  venue?: string;
  price?: string;
  tagIds: string[];
  personIds: string[];
  /** In display order. */
  photos: Photo[];
  favorite: boolean;
  createdAt: Timestamp;
}

/** What remains of a purged moment, so that its deletion reaches other devices. */
export interface Tombstone extends SyncedRecord {
  deletedAt: Timestamp;
}

export type MomentRecord = Moment | Tombstone;

export function hasContent(record: MomentRecord): record is Moment {
  return 'name' in record;
}

/** True for a moment that the journal lists: neither deleted nor purged. */
export function isActiveMoment(record: MomentRecord): record is Moment & { deletedAt?: undefined } {
  return record.deletedAt === undefined;
}

export function isRecentlyDeleted(record: MomentRecord): record is Moment & Tombstone {
  return record.deletedAt !== undefined && hasContent(record);
}

/** Strips the content of a deleted moment. `updatedAt` is kept: the tombstone wins the tie. */
export function toTombstone({ id, updatedAt, deletedAt }: Tombstone): Tombstone {
  return { id, updatedAt, deletedAt };
}

/** Returns the distinct ids of the photos that `records` reference, Recently Deleted included. */
export function collectPhotoIds(records: readonly MomentRecord[]): Set<string> {
  return new Set(records.filter(hasContent).flatMap(({ photos }) => photos.map(({ id }) => id)));
}

/** Returns the distinct ids of the tags and people that `records` reference. */
export function collectLabelIds(records: readonly MomentRecord[]): Set<string> {
  return new Set(
    records.filter(hasContent).flatMap(({ tagIds, personIds }) => [...tagIds, ...personIds]),
  );
}
