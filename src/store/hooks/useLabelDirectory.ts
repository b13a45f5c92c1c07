import { useCallback } from 'react';
import type { LabelKind } from '../../domain/label';
import type { LabelDirectory } from '../../domain/LabelDirectory';
import { getLabelDirectory } from '../labelDirectories';
import { useJournalQuery } from './useJournalQuery';

export function useLabelDirectory(kind: LabelKind): LabelDirectory {
  return useJournalQuery(useCallback((records) => getLabelDirectory(records, kind), [kind]));
}
