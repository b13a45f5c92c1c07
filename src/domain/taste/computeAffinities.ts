import type { TermKind } from '../dictionary/term';
import type { CategoryTotals, FeatureTotals } from './TasteStatistics';
import { getAverageRating } from './totals';

/** Pseudo-moments that pull the drinker's mean weight, and each feature's, toward 0. */
const MEAN_PRIOR_COUNT = 5;
const FEATURE_PRIOR_COUNT = 3;
const MIN_MOMENT_COUNT = 2;
const MIN_STAPLE_COUNT = 3;
const MAX_DISLIKED_RATING = 2;
export const MIN_LOVED_RATING = 4;

export interface Affinity {
  totals: FeatureTotals;
  /** From 0, for no better than the drinker's average, to 1 for the best feature of its kind. */
  value: number;
  isDisliked: boolean;
}

/** By feature key, within one category. */
export type Affinities = ReadonlyMap<string, Affinity>;

function isDisliked(totals: FeatureTotals): boolean {
  const { ratedCount, ratingSum } = totals;
  return ratedCount >= MIN_MOMENT_COUNT && ratingSum <= MAX_DISLIKED_RATING * ratedCount;
}

function getMaxByKind(
  features: readonly FeatureTotals[],
  getValue: (totals: FeatureTotals) => number,
): Record<TermKind, number> {
  const maxima = { grape: 0, style: 0, region: 0, keyword: 0, brand: 0 };
  for (const totals of features) {
    const { kind } = totals.feature;
    maxima[kind] = Math.max(maxima[kind], getValue(totals));
  }
  return maxima;
}

/** Measures how much more than their average drink of `category` the drinker likes each feature. */
export function computeAffinities(category: CategoryTotals): Affinities {
  const meanWeight = category.weightSum / (category.count + MEAN_PRIOR_COUNT);
  const getPreference = ({ weightSum, count }: FeatureTotals): number =>
    (weightSum - meanWeight * count) / (count + FEATURE_PRIOR_COUNT);

  const features = [...category.features.values()].filter(({ count }) => count >= MIN_MOMENT_COUNT);
  const maxPreferences = getMaxByKind(features, getPreference);
  const maxCounts = getMaxByKind(features, ({ feature, count }) => (feature.isGeneric ? 0 : count));

  // The most-logged grape or style sets the average, so it can never be far above it.
  const isLovedStaple = (totals: FeatureTotals): boolean =>
    totals.feature.kind !== 'region' &&
    !totals.feature.isGeneric &&
    totals.count === maxCounts[totals.feature.kind] &&
    totals.count >= MIN_STAPLE_COUNT &&
    (getAverageRating(totals) ?? 0) >= MIN_LOVED_RATING;

  function computeValue(totals: FeatureTotals): number {
    if (isLovedStaple(totals)) return 1;
    const preference = getPreference(totals);
    // The best of several poorly rated features is still not liked.
    const isLiked = preference > 0 && totals.weightSum > 0;
    return isLiked ? preference / maxPreferences[totals.feature.kind] : 0;
  }

  return new Map(
    features.map((totals) => [
      totals.feature.key,
      { totals, value: computeValue(totals), isDisliked: isDisliked(totals) },
    ]),
  );
}
