import { useCallback } from 'react';
import type { FilterCriteria } from '../../domain/filterPreset';
import { useToday } from '../../services/useToday';
import { useJournalQuery } from '../../store/hooks/useJournalQuery';
import { listMoments, type JournalListing } from './listMoments';

export function useJournalListing(criteria: FilterCriteria): JournalListing {
  const today = useToday();
  return useJournalQuery(
    useCallback((records) => listMoments(records, criteria, today), [criteria, today]),
  );
}
