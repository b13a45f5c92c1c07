import type { TermKind } from '../dictionary/term';
import type { CategoryTotals, FeatureTotals } from './TasteStatistics';
import { getAverageRating, getOpinionWeight } from './totals';

/** Pseudo-moments that pull the drinker's mean weight, and each feature's, toward 0. */
const MEAN_PRIOR_COUNT = 5;
const FEATURE_PRIOR_COUNT = 3;
const MIN_MOMENT_COUNT = 2;
const MIN_STAPLE_COUNT = 3;
/** Relative to the count of the most-logged feature of the same kind. */
const MIN_STAPLE_SHARE = 0.5;
const MAX_DISLIKED_RATING = 2;
const MAX_SMALL_CATEGORY_COUNT = 20;
const SINGLE_MOMENT_AFFINITY = 0.5;
/** About four stars: one 3.5 among several 4s does not change what the drinker loves. */
export const MIN_LOVED_RATING = 3.9;

export interface Affinity {
  totals: FeatureTotals;
  /** From 0, for no better than the drinker's average, to 1 for the best feature of its kind. */
  value: number;
  /** A grape or style that is logged often and loved. */
  isStaple: boolean;
  isDisliked: boolean;
}

/** By feature key, within one category. */
export type Affinities = ReadonlyMap<string, Affinity>;

function isDisliked(totals: FeatureTotals): boolean {
  const { ratedCount, ratingSum } = totals;
  return ratedCount >= MIN_MOMENT_COUNT && ratingSum <= MAX_DISLIKED_RATING * ratedCount;
}

function isLovedGrapeOrStyle(totals: FeatureTotals): boolean {
  const { kind, isGeneric } = totals.feature;
  return kind !== 'region' && !isGeneric && (getAverageRating(totals) ?? 0) >= MIN_LOVED_RATING;
}

function isStaple(totals: FeatureTotals, maxCount: number): boolean {
  const minCount = Math.max(MIN_STAPLE_COUNT, MIN_STAPLE_SHARE * maxCount);
  return totals.count >= minCount && isLovedGrapeOrStyle(totals);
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

/** A small category has few repeated features, so there one loved moment counts as well. */
function computeSingleMomentAffinities(category: CategoryTotals): Affinity[] {
  if (category.count > MAX_SMALL_CATEGORY_COUNT) return [];
  return [...category.features.values()]
    .filter((totals) => totals.count === 1 && isLovedGrapeOrStyle(totals))
    .map((totals) => ({
      totals,
      value: SINGLE_MOMENT_AFFINITY,
      isStaple: false,
      isDisliked: false,
    }));
}

/** Measures how much more than their average drink of `category` the drinker likes each feature. */
export function computeAffinities(category: CategoryTotals): Affinities {
  const meanWeight = getOpinionWeight(category) / (category.ratedCount + MEAN_PRIOR_COUNT);
  const getPreference = (totals: FeatureTotals): number =>
    (getOpinionWeight(totals) - meanWeight * totals.ratedCount) /
    (totals.ratedCount + FEATURE_PRIOR_COUNT);

  const features = [...category.features.values()].filter(({ count }) => count >= MIN_MOMENT_COUNT);
  const maxPreferences = getMaxByKind(features, getPreference);
  const maxCounts = getMaxByKind(features, ({ feature, count }) => (feature.isGeneric ? 0 : count));

  function computeAffinity(totals: FeatureTotals): Affinity {
    const { feature, count, ratedCount, weightSum } = totals;
    const maxCount = Math.max(count, maxCounts[feature.kind]);
    const preference = getPreference(totals);
    const ratingValue = preference > 0 ? preference / maxPreferences[feature.kind] : 0;
    // Without a rating, having a drink again is the only sign of liking it.
    const habitValue = (count - ratedCount) / maxCount;
    // The best of several poorly rated features is still not liked.
    const likedValue = preference >= 0 && weightSum > 0 ? Math.max(ratingValue, habitValue) : 0;
    // A staple sets the drinker's average, so it can never be far above it.
    const stapleValue = isStaple(totals, maxCount) ? count / maxCount : 0;
    return {
      totals,
      value: Math.max(likedValue, stapleValue),
      isStaple: stapleValue > 0,
      isDisliked: isDisliked(totals),
    };
  }

  const affinities = [...features.map(computeAffinity), ...computeSingleMomentAffinities(category)];
  return new Map(affinities.map((affinity) => [affinity.totals.feature.key, affinity]));
}
