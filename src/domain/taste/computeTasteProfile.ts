import type { DescriptorKind } from '../dictionary/term';
import { CATEGORIES, type Category } from '../drink';
import { getOrCreate } from '../getOrCreate';
import { selectDistinctFeatures } from './selectDistinctFeatures';
import { selectHighlights } from './selectHighlights';
import { getTagFeatures, type TagResolver } from './tagFeatures';
import type { FeatureTotals, TasteStatistics } from './TasteStatistics';
import { addTotals, createTotals, getAverageRating, type Totals } from './totals';

const TOP_FEATURE_COUNT = 5;

export interface RankedFeature {
  /** The argument of `hasFeature`. */
  key: string;
  label: string;
  count: number;
  /** Above 0 and at most 1. */
  weight: number;
  /** Absent for a tag, and for a feature with moments in several categories. */
  category?: Category;
  /** A country, a state, or a style as broad as Red or Ale. */
  isGeneric?: boolean;
}

interface CategorySummary {
  count: number;
  /** Absent if no moment of the category is rated. */
  averageRating?: number;
}

export interface TasteProfile {
  momentCount: number;
  favoriteCount: number;
  /** Excludes a region that has another logged region inside it. */
  regionCount: number;
  categories: Record<Category, CategorySummary>;
  grapes: RankedFeature[];
  styles: RankedFeature[];
  regions: RankedFeature[];
  tags: RankedFeature[];
  /** Up to three of the grapes, regions and styles, which describe different moments. */
  highlights: RankedFeature[];
}

type LabelledTotals = Totals & Omit<RankedFeature, 'weight'>;

function sumFeatures(statistics: TasteStatistics): (LabelledTotals & FeatureTotals)[] {
  const sums = new Map<string, LabelledTotals & FeatureTotals>();
  for (const category of CATEGORIES) {
    for (const [key, totals] of statistics.categories[category].features) {
      const sum = sums.get(key);
      if (sum) {
        addTotals(sum, totals);
        sum.category = undefined;
      } else {
        const { name, isGeneric } = totals.feature;
        sums.set(key, { ...totals, key, label: name, category, isGeneric });
      }
    }
  }
  return [...sums.values()];
}

function sumTags(statistics: TasteStatistics, resolveTag: TagResolver): LabelledTotals[] {
  const sums = new Map<string, LabelledTotals>();
  for (const totals of statistics.tagLists.values()) {
    getTagFeatures(totals.tagIds, resolveTag).forEach((label, key) => {
      const sum = getOrCreate(sums, key, () => ({ ...createTotals(), key, label }));
      addTotals(sum, totals);
    });
  }
  return [...sums.values()];
}

/** Sorts by weight, and omits what the drinker does not like on balance. */
function rankByWeight<T extends LabelledTotals>(entries: readonly T[]): T[] {
  return entries
    .filter(({ weightSum }) => weightSum > 0)
    .sort(
      (first, second) =>
        second.weightSum - first.weightSum ||
        second.count - first.count ||
        (first.label < second.label ? -1 : 1),
    );
}

function countNarrowestRegions(features: readonly FeatureTotals[]): number {
  const parents = new Set(features.map(({ feature }) => feature.parent));
  return features.filter(({ feature }) => feature.kind === 'region' && !parents.has(feature))
    .length;
}

function summarizeCategory(totals: Totals): CategorySummary {
  return { count: totals.count, averageRating: getAverageRating(totals) };
}

export function computeTasteProfile(
  statistics: TasteStatistics,
  resolveTag: TagResolver,
): TasteProfile {
  const { wine, beer, spirit } = statistics.categories;
  const features = sumFeatures(statistics);
  const tags = sumTags(statistics, resolveTag);
  const maxWeightSum = [wine, beer, spirit, ...features, ...tags].reduce(
    (max, { weightSum }) => Math.max(max, Math.abs(weightSum)),
    0,
  );

  function toRankedFeature(totals: LabelledTotals): RankedFeature {
    const { key, label, count, weightSum, category, isGeneric } = totals;
    return { key, label, count, weight: weightSum / maxWeightSum, category, isGeneric };
  }

  function getTopFeatures(kind: DescriptorKind): RankedFeature[] {
    const ranked = rankByWeight(features.filter(({ feature }) => feature.kind === kind));
    return selectDistinctFeatures(ranked, TOP_FEATURE_COUNT).map(toRankedFeature);
  }

  const grapes = getTopFeatures('grape');
  const styles = getTopFeatures('style');
  const regions = getTopFeatures('region');
  return {
    momentCount: wine.count + beer.count + spirit.count,
    favoriteCount: statistics.favoriteCount,
    regionCount: countNarrowestRegions(features),
    categories: {
      wine: summarizeCategory(wine),
      beer: summarizeCategory(beer),
      spirit: summarizeCategory(spirit),
    },
    grapes,
    styles,
    regions,
    tags: rankByWeight(tags).slice(0, TOP_FEATURE_COUNT).map(toRankedFeature),
    highlights: selectHighlights(
      [...grapes, ...regions, ...styles],
      [...statistics.featureLists.values()],
    ),
  };
}
