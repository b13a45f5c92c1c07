import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { chooseSuggestion } from '../../../domain/refinement/chooseSuggestion';
import { hasText, setSuggestions } from '../../../domain/scan/editScan';
import type { NameRefiner } from '../../../services/nameRefiner';
import { useServices } from '../../../services/useServices';
import { useStoredValue } from '../../../store/hooks/useRecords';
import { REFINEMENT_ENABLED } from '../../../store/storedValues';
import { formatCount } from '../../../ui/format/formatText';
import { useReviewToast } from './useReviewToast';
import type { ScanEditor } from './useScanEditor';

export interface NameRefinement {
  isRefining: boolean;
  refineNames: () => void;
}

async function fetchSuggestions(
  refiner: NameRefiner,
  texts: string[],
): Promise<Map<string, string>> {
  const results = await refiner.refine(texts);
  const suggestionsByText = new Map<string, string>();
  texts.forEach((text, index) => {
    const suggestion = chooseSuggestion(text, results[index] ?? []);
    if (suggestion !== undefined) suggestionsByText.set(text, suggestion);
  });
  return suggestionsByText;
}

function describeSuggestionCount(count: number): string {
  return count === 0
    ? 'No corrections to suggest'
    : `${formatCount(count, 'suggestion')} to review`;
}

/** Returns `undefined` while the device is offline or the setting is off. */
export function useNameRefinement(
  { scan, editScan }: ScanEditor,
  scrollToLine: (lineIndex: number) => void,
): NameRefinement | undefined {
  const { nameRefiner, network } = useServices();
  const showToast = useReviewToast();
  const isEnabled = useStoredValue(REFINEMENT_ENABLED);
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const [isRefining, setIsRefining] = useState(false);
  // The lines can be edited while a request is pending.
  const latestLinesRef = useRef(scan.lines);
  useEffect(() => {
    latestLinesRef.current = scan.lines;
  }, [scan.lines]);

  function showSuggestions(suggestionsByText: Map<string, string>): void {
    editScan((current) => setSuggestions(current, suggestionsByText));
    const lineIndexes = latestLinesRef.current.flatMap(({ editedText }, index) =>
      suggestionsByText.has(editedText) ? index : [],
    );
    showToast(describeSuggestionCount(lineIndexes.length));
    if (lineIndexes[0] !== undefined) scrollToLine(lineIndexes[0]);
  }

  async function refineNames(refiner: NameRefiner): Promise<void> {
    setIsRefining(true);
    try {
      const texts = scan.lines.filter(hasText).map(({ editedText }) => editedText);
      showSuggestions(await fetchSuggestions(refiner, texts));
    } catch {
      showToast('Refinement unavailable');
    }
    setIsRefining(false);
  }

  if (!nameRefiner || !isEnabled || !isOnline) return undefined;
  return { isRefining, refineNames: () => void refineNames(nameRefiner) };
}
