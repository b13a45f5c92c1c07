import type { RankedFeature } from './computeTasteProfile';
import type { FeatureListTotals } from './TasteStatistics';

const MAX_HIGHLIGHT_COUNT = 3;
const MIN_REPEAT_COUNT = 2;

export function isRepeated({ count }: RankedFeature): boolean {
  return count >= MIN_REPEAT_COUNT;
}

/** Returns those of `features` that satisfy `predicate`, or all of them if none does. */
function filterIfAny(
  features: RankedFeature[],
  predicate: (feature: RankedFeature) => boolean,
): RankedFeature[] {
  return features.some(predicate) ? features.filter(predicate) : features;
}

/**
 * Returns the heaviest of `features` that describe different moments: not Mosel after Riesling,
 * unless most of the Mosel moments are of other grapes.
 */
export function selectHighlights(
  features: RankedFeature[],
  featureLists: FeatureListTotals[],
): RankedFeature[] {
  const ranked = [...features].sort((first, second) => second.weight - first.weight);
  const candidates = filterIfAny(filterIfAny(ranked, isRepeated), ({ isGeneric }) => !isGeneric);
  const highlights: RankedFeature[] = [];
  let uncoveredLists = featureLists;
  for (const candidate of candidates) {
    const uncoveredCount = uncoveredLists
      .filter(({ keys }) => keys.includes(candidate.key))
      .reduce((sum, { count }) => sum + count, 0);
    if (uncoveredCount <= candidate.count / 2) continue;
    highlights.push(candidate);
    if (highlights.length === MAX_HIGHLIGHT_COUNT) break;
    uncoveredLists = uncoveredLists.filter(({ keys }) => !keys.includes(candidate.key));
  }
  return highlights;
}
