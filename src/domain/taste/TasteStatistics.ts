import type { Category } from '../drink';
import { getOrCreate } from '../getOrCreate';
import type { Moment } from '../moment';
import type { MomentIndex } from '../momentIndex';
import { getDrinkFeatures, type Feature } from './features';
import { addTotals, createTotals, getMomentTotals, type Sign, type Totals } from './totals';

export interface FeatureTotals extends Totals {
  feature: Feature;
}

export interface CategoryTotals extends Totals {
  /** By feature key. */
  features: Map<string, FeatureTotals>;
}

export interface FeatureListTotals extends Totals {
  keys: readonly string[];
}

interface TagListTotals extends Totals {
  tagIds: readonly string[];
}

function createCategoryTotals(): CategoryTotals {
  return { ...createTotals(), features: new Map() };
}

/** Running sums of the journal, from which the profile and the affinities are computed. */
export class TasteStatistics implements MomentIndex {
  favoriteCount = 0;
  readonly categories: Record<Category, CategoryTotals> = {
    wine: createCategoryTotals(),
    beer: createCategoryTotals(),
    spirit: createCategoryTotals(),
  };
  /** By list of feature keys, which tells how many moments two features have in common. */
  readonly featureLists = new Map<string, FeatureListTotals>();
  /** By list of tag ids, so that a moment with two duplicates of one tag can be counted once. */
  readonly tagLists = new Map<string, TagListTotals>();

  constructor(moments: readonly Moment[]) {
    for (const moment of moments) this.addMoment(moment);
  }

  addMoment(moment: Moment): void {
    this.applyMoment(moment, 1);
  }

  removeMoment(moment: Moment): void {
    this.applyMoment(moment, -1);
  }

  private applyMoment(moment: Moment, sign: Sign): void {
    const change = getMomentTotals(moment, sign);
    const category = this.categories[moment.category];
    addTotals(category, change);
    if (moment.favorite) this.favoriteCount += sign;
    const features = getDrinkFeatures(moment);
    for (const feature of features) {
      applyChange(category.features, feature.key, change, () => ({ ...createTotals(), feature }));
    }
    const keys = features.map(({ key }) => key);
    applyChange(this.featureLists, keys.join('\n'), change, () => ({ ...createTotals(), keys }));
    const { tagIds } = moment;
    applyChange(this.tagLists, tagIds.join(), change, () => ({ ...createTotals(), tagIds }));
  }
}

function applyChange<T extends Totals>(
  totalsByKey: Map<string, T>,
  key: string,
  change: Totals,
  createEntry: () => T,
): void {
  const totals = getOrCreate(totalsByKey, key, createEntry);
  addTotals(totals, change);
  if (totals.count === 0) totalsByKey.delete(key);
}
