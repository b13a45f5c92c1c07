import type { TasteProfile } from './computeTasteProfile';
import { formatFeatureLabel } from './formatFeatureLabel';

const MAX_LABEL_COUNT = 3;
const MIN_REPEAT_COUNT = 2;

/**
 * Lists the best feature of each kind, then the second best, as "A, B and C". Generic features
 * appear only if there are no others.
 */
function listFeatures({ grapes, regions, styles }: TasteProfile, minCount: number): string {
  const kinds = [grapes, regions, styles].map((features) =>
    features.filter(({ count }) => count >= minCount),
  );
  const specificKinds = kinds.map((features) => features.filter(({ isGeneric }) => !isGeneric));
  const ranked = (specificKinds.flat().length > 0 ? specificKinds : kinds)
    .flatMap((features) => features.map(({ label }, rank) => ({ label, rank })))
    .sort((first, second) => first.rank - second.rank)
    .map(({ label }) => formatFeatureLabel(label));
  const labels = [...new Set(ranked)].slice(0, MAX_LABEL_COUNT);
  const lastLabel = labels.pop() ?? '';
  return labels.length === 0 ? lastLabel : `${labels.join(', ')} and ${lastLabel}`;
}

/** Describes `profile` in one sentence, which claims a habit only for what was logged twice. */
export function summarizeTaste(profile: TasteProfile): string {
  const repeated = listFeatures(profile, MIN_REPEAT_COUNT);
  if (repeated) return `You keep coming back to ${repeated}.`;
  const enjoyed = listFeatures(profile, 1);
  if (enjoyed) return `So far you’ve enjoyed ${enjoyed}.`;
  return 'Your taste is still taking shape.';
}
