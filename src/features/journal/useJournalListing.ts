import { useCallback, useMemo } from 'react';
import type { Filters } from '../../domain/filterPreset';
import { useToday } from '../../services/useToday';
import { useJournalQuery } from '../../store/hooks/useJournalQuery';
import { createMomentLister, type JournalListing } from './createMomentLister';

export function useJournalListing(filters: Filters, query: string): JournalListing {
  const today = useToday();
  const listMoments = useJournalQuery(
    useCallback((records) => createMomentLister(records, filters, today), [filters, today]),
  );
  return useMemo(() => listMoments(query), [listMoments, query]);
}
