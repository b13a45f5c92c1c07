import type { Journal } from '../Journal';
import type { Draft } from '../tables';
import { storeFormPhotos } from './formPhotos';

/** Stores the form with copies of its photos, since the system may empty the picker's directory. */
export function saveDraft(journal: Journal, draft: Draft): Promise<void> {
  return journal.runCommand((transaction) => {
    const photos = storeFormPhotos(journal, transaction, draft.photos);
    transaction.putRecord('drafts', { ...draft, photos });
  });
}

export function deleteDraft(journal: Journal, draftId: string): Promise<void> {
  return journal.runCommand((transaction) => {
    if (journal.records.getRecord('drafts', draftId)) transaction.removeRecord('drafts', draftId);
  });
}
