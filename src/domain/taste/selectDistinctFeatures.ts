import { getLineage } from '../dictionary/term';
import type { Feature } from './features';
import type { FeatureTotals } from './TasteStatistics';

/** A child with this share of its parent's moments says the same thing more exactly. */
const DOMINANT_CHILD_SHARE = 2 / 3;

/** True if narrower features describe the moments of `parent` better than it does. */
function isRedundantParent(parent: FeatureTotals, ranked: readonly FeatureTotals[]): boolean {
  const counts = ranked
    .filter(({ feature }) => feature.parent === parent.feature)
    .map(({ count }) => count);
  // "Italy" or "Ale" is worth listing only if most of its moments name nothing narrower.
  return parent.feature.isGeneric
    ? counts.reduce((sum, count) => sum + count, 0) >= parent.count / 2
    : counts.some((count) => count >= DOMINANT_CHILD_SHARE * parent.count);
}

function areRelated(first: Feature, second: Feature): boolean {
  return getLineage(first).includes(second) || getLineage(second).includes(first);
}

/**
 * Returns the first `limit` of `ranked` of which none is an ancestor of another: Barolo or
 * Piedmont, but not both.
 */
export function selectDistinctFeatures<T extends FeatureTotals>(
  ranked: readonly T[],
  limit: number,
): T[] {
  const selected: T[] = [];
  for (const candidate of ranked) {
    if (selected.length === limit) break;
    const hasRelative = selected.some(({ feature }) => areRelated(feature, candidate.feature));
    if (!hasRelative && !isRedundantParent(candidate, ranked)) selected.push(candidate);
  }
  return selected;
}
