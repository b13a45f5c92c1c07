import { describeDrink } from '../dictionary/describeDrink';
import { findTermsInName, findTermsInStyle, findTermsInText } from '../dictionary/findTerms';
import { isDescriptor, isWineColor, type DescriptorKind, type Term } from '../dictionary/term';
import type { Category, Drink } from '../drink';
import { getOrCreate } from '../getOrCreate';
import { collapseWhitespace, normalizeText } from '../text';

/** A grape, style or region: a dictionary term, or the text of a field that holds none. */
export type Feature = Term;

/** Bounds the memory that edited and deleted drinks leave in the caches. */
const MAX_CACHED_DRINK_COUNT = 30_000;

const termsByField = new Map<string, Term[]>();
const featuresByTerms = new Map<string, Feature[]>();
const featuresByDrink = new Map<string, Feature[]>();

/** Returns `terms` with what they imply: Chablis adds Chardonnay, Burgundy and France. */
export function expandTerms(terms: readonly Term[]): Feature[] {
  const { grapes, style } = describeDrink(terms);
  const impliedStyles = style && !style.isGeneric ? [style] : [];
  const features = new Set([...terms.filter(isDescriptor), ...grapes, ...impliedStyles]);
  // A Set's iterator also visits the parents that the loop adds.
  for (const { parent } of features) if (parent) features.add(parent);
  return [...features];
}

/** A term has a category or is a country or state; free text is neither. */
export function isDictionaryFeature(feature: Feature): boolean {
  return feature.category !== undefined || feature.isGeneric === true;
}

function createFreeTextFeature(kind: DescriptorKind, text: string, parent?: Term): Feature {
  const name = collapseWhitespace(text);
  return { key: `${kind}:${normalizeText(name)}`, kind, name, spellings: [name], parent };
}

function readField(kind: DescriptorKind, text: string, category: Category): Term[] {
  const findFieldTerms = kind === 'style' ? findTermsInStyle : findTermsInText;
  const terms = findFieldTerms(text, category).filter(isDescriptor);
  // In "Moravia, Czech Republic", the dictionary knows the parent but not the region.
  const [firstPart = ''] = text.split(',');
  const isFreeText =
    terms.every(({ isGeneric }) => isGeneric) &&
    normalizeText(firstPart) !== '' &&
    !findFieldTerms(firstPart, category).some(isDescriptor);
  if (!isFreeText) return terms;
  const parent = terms.find((term) => term.kind === kind);
  return [createFreeTextFeature(kind, firstPart, parent), ...terms];
}

function getFieldTerms(kind: DescriptorKind, text: string | undefined, category: Category): Term[] {
  if (!text) return [];
  const key = `${kind}\n${category}\n${text}`;
  return getOrCreate(termsByField, key, () => readField(kind, text, category));
}

/** Returns Red or White for a wine whose `terms` imply its color without naming it. */
function findImpliedColor(terms: readonly Term[]): Term[] {
  const { color } = describeDrink(terms);
  const isImplied = (color === 'red' || color === 'white') && !terms.some(isWineColor);
  return isImplied ? findTermsInText(color, 'wine') : [];
}

function readFeatures({ name, category, grapes, style, region }: Drink): Feature[] {
  const terms = [
    ...getFieldTerms('style', style, category),
    ...getFieldTerms('region', region, category),
    ...grapes.flatMap((grape) => getFieldTerms('grape', grape, category)),
    ...findTermsInName(name, category).filter(isDescriptor),
  ];
  const key = terms.map((term) => term.key).join();
  return getOrCreate(featuresByTerms, key, () => [
    ...expandTerms(terms),
    ...findImpliedColor(terms),
  ]);
}

/** Returns the features in the fields and the name of `drink`, without duplicates. */
export function getDrinkFeatures(drink: Drink): readonly Feature[] {
  if (featuresByDrink.size >= MAX_CACHED_DRINK_COUNT) {
    for (const cache of [termsByField, featuresByTerms, featuresByDrink]) cache.clear();
  }
  const { name, category, grapes, style = '', region = '' } = drink;
  const key = `${category}\n${name}\n${style}\n${region}\n${grapes.join('\n')}`;
  return getOrCreate(featuresByDrink, key, () => readFeatures(drink));
}
