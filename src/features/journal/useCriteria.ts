import { useState } from 'react';
import { EMPTY_CRITERIA, type FilterCriteria, type Filters } from '../../domain/filterPreset';

interface CriteriaState {
  /** Keeps its identity while only the query changes, so that typing does not filter again. */
  filters: Filters;
  query: string;
  setQuery: (query: string) => void;
  setCriteria: (criteria: FilterCriteria) => void;
}

/** Holds the Journal's criteria, and replaces them each time another screen passes new ones. */
export function useCriteria(routeCriteria: FilterCriteria = EMPTY_CRITERIA): CriteriaState {
  const [filters, setFilters] = useState<Filters>(routeCriteria);
  const [query, setQuery] = useState(routeCriteria.query);

  function setCriteria(criteria: FilterCriteria): void {
    setFilters(criteria);
    setQuery(criteria.query);
  }

  const [previousRouteCriteria, setPreviousRouteCriteria] = useState(routeCriteria);
  if (routeCriteria !== previousRouteCriteria) {
    setPreviousRouteCriteria(routeCriteria);
    setCriteria(routeCriteria);
  }

  return { filters, query, setQuery, setCriteria };
}
