import type { MomentInput } from '../../domain/capture/momentForm';
import { hasContent, toTombstone, type Moment } from '../../domain/moment';
import { assertValidMoment } from '../../domain/recordSchemas';
import { getNextUpdatedAt, reviseRecord, type Timestamp } from '../../domain/syncedRecord';
import type { Journal } from '../Journal';
import { storeFormPhotos } from './formPhotos';
import { createLabelResolver } from './labels';

/** Creates or replaces the moment `momentId` and removes its draft. Saving twice adds nothing. */
export function saveMoment(journal: Journal, momentId: string, input: MomentInput): Promise<void> {
  return journal.runCommand((transaction) => {
    const { tags, people, photos, ...fields } = input;
    const record = journal.records.getRecord('moments', momentId);
    const previous = record !== undefined && hasContent(record) ? record : undefined;
    const moment: Moment = {
      id: momentId,
      ...fields,
      sourceRating: previous?.rating === input.rating ? previous?.sourceRating : undefined,
      tagIds: tags.map(createLabelResolver(journal, transaction, 'tags')),
      personIds: people.map(createLabelResolver(journal, transaction, 'people')),
      photos: storeFormPhotos(journal, transaction, photos),
      createdAt: previous?.createdAt ?? transaction.now,
      updatedAt: getNextUpdatedAt(record, transaction.now),
    };
    assertValidMoment(moment);
    transaction.putRecord('moments', moment);
    transaction.removeRecord('drafts', momentId);
  });
}

/** Does nothing if the moment is deleted, as it can be by a sync while its screen is open. */
function updateMoment(
  journal: Journal,
  momentId: string,
  getChanges: (moment: Moment, now: Timestamp) => Partial<Moment>,
): Promise<void> {
  return journal.runCommand((transaction) => {
    const { now } = transaction;
    const moment = journal.records.getActiveMoment(momentId);
    if (moment === undefined) return;
    transaction.putRecord('moments', reviseRecord(moment, getChanges(moment, now), now));
  });
}

export function toggleFavorite(journal: Journal, momentId: string): Promise<void> {
  return updateMoment(journal, momentId, ({ favorite }) => ({ favorite: !favorite }));
}

export function rateMoment(
  journal: Journal,
  momentId: string,
  rating: number | undefined,
): Promise<void> {
  return updateMoment(journal, momentId, (moment) => {
    assertValidMoment({ ...moment, rating });
    return { rating, sourceRating: undefined };
  });
}

/** Moves the moment to Recently Deleted. */
export function deleteMoment(journal: Journal, momentId: string): Promise<void> {
  return updateMoment(journal, momentId, (_moment, now) => ({ deletedAt: now }));
}

/** Undoes the creation of a moment, bypassing Recently Deleted. */
export function discardMoment(journal: Journal, momentId: string): Promise<void> {
  return journal.runCommand((transaction) => {
    const { now } = transaction;
    const updatedAt = getNextUpdatedAt(journal.records.getRecord('moments', momentId), now);
    transaction.putRecord('moments', toTombstone({ id: momentId, updatedAt, deletedAt: now }));
  });
}
