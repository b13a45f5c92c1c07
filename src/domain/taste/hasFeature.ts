import type { Moment } from '../moment';
import { getDrinkFeatures } from './features';
import { getTagFeatures, type TagResolver } from './tagFeatures';

/** True if `moment` counts toward the profile entry whose key is `featureKey`. */
export function hasFeature(moment: Moment, featureKey: string, resolveTag: TagResolver): boolean {
  return featureKey.startsWith('tag:')
    ? getTagFeatures(moment.tagIds, resolveTag).has(featureKey)
    : getDrinkFeatures(moment).some((feature) => feature.key === featureKey);
}
