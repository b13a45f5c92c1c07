import { EMPTY_CRITERIA } from '../domain/filterPreset';
import type { RootNavigation } from './useRootNavigation';

/** Returns to the Journal without its search and filters, which could hide imported moments. */
export function showJournal(navigation: RootNavigation): void {
  // The Journal applies `criteria` when its identity changes.
  navigation.popTo('Tabs', { screen: 'Journal', params: { criteria: { ...EMPTY_CRITERIA } } });
}
