import { MIN_LOVED_RATING, type Affinities, type Affinity } from './computeAffinities';
import type { Feature } from './features';
import { formatFeatureLabel } from './formatFeatureLabel';
import { getAverageRating } from './totals';

export interface Fit {
  /** Above 0 and at most 1. */
  fitScore: number;
  /** Why, in the drinker's words: "You love Riesling". */
  reason: string;
}

function describeAffinity({ totals }: Affinity): string {
  const label = formatFeatureLabel(totals.feature.name);
  const rating = getAverageRating(totals);
  if (rating === undefined) return `You keep coming back to ${label}`;
  return rating >= MIN_LOVED_RATING ? `You love ${label}` : `You like ${label}`;
}

/** Returns undefined if the drinker likes none of `features`, or dislikes one. */
export function computeFit(features: readonly Feature[], affinities: Affinities): Fit | undefined {
  // Liking Italy or Ale says little about one Barolo or Saison.
  const specificFeatures = features.filter(({ isGeneric }) => !isGeneric);
  const known = (specificFeatures.length > 0 ? specificFeatures : features).flatMap(
    ({ key }) => affinities.get(key) ?? [],
  );
  const liked = known.filter(({ value }) => value > 0);
  if (liked.length === 0 || known.some(({ isDisliked }) => isDisliked)) return undefined;
  const strongest = liked.reduce((best, next) => (next.value > best.value ? next : best));
  return {
    fitScore: liked.reduce((sum, { value }) => sum + value, 0) / liked.length,
    reason: describeAffinity(strongest),
  };
}
