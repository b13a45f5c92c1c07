import type { DescriptorKind } from '../dictionary/term';
import { MIN_LOVED_RATING, type Affinities, type Affinity } from './computeAffinities';
import type { Feature } from './features';
import { formatFeatureLabel } from './formatFeatureLabel';
import { getAverageRating } from './totals';

const MIN_FIT_SCORE = 0.4;

export interface Fit {
  /** From `MIN_FIT_SCORE` to 1. */
  fitScore: number;
  /** How many of the drink's features are liked, which orders drinks of equal fit. */
  likedFeatureCount: number;
  /** Why, in the drinker's words: "You love Riesling". */
  reason: string;
}

function describeAffinity({ totals }: Affinity): string {
  const label = formatFeatureLabel(totals.feature.name);
  const rating = getAverageRating(totals);
  if (rating === undefined) return `You keep coming back to ${label}`;
  return rating >= MIN_LOVED_RATING ? `You love ${label}` : `You like ${label}`;
}

/**
 * Returns the affinity to give as the reason: a grape, style or region, in that order, of at least
 * `MIN_FIT_SCORE`.
 */
function selectReason(liked: readonly Affinity[]): Affinity | undefined {
  const strong = liked
    .filter(({ value }) => value >= MIN_FIT_SCORE)
    .sort((first, second) => second.value - first.value);
  const findKind = (kind: DescriptorKind): Affinity | undefined =>
    strong.find(({ totals }) => totals.feature.kind === kind);
  return findKind('grape') ?? findKind('style') ?? findKind('region');
}

/** Returns undefined unless a drink with `features` matches the drinker's taste. */
export function computeFit(features: readonly Feature[], affinities: Affinities): Fit | undefined {
  // Liking Italy or Ale says little about one Barolo or Saison.
  const specificFeatures = features.filter(({ isGeneric }) => !isGeneric);
  const known = (specificFeatures.length > 0 ? specificFeatures : features).flatMap(
    ({ key }) => affinities.get(key) ?? [],
  );
  const liked = known.filter(({ value }) => value > 0);
  const reason = selectReason(liked);
  if (!reason || known.some(({ isDisliked }) => isDisliked)) return undefined;
  const fitScore = Math.max(
    liked.reduce((sum, { value }) => sum + value, 0) / liked.length,
    ...liked.filter(({ isStaple }) => isStaple).map(({ value }) => value),
  );
  if (fitScore < MIN_FIT_SCORE) return undefined;
  return { fitScore, likedFeatureCount: liked.length, reason: describeAffinity(reason) };
}
