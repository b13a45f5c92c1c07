import { createContext, use } from 'react';
import type { Journal } from '../Journal';

export const JournalContext = createContext<Journal | undefined>(undefined);

export function useJournal(): Journal {
  const journal = use(JournalContext);
  if (journal === undefined) throw new Error('useJournal was called outside JournalContext');
  return journal;
}
