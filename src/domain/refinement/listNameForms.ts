import { getLineage, type Term } from '../dictionary/term';
import { getWordTerms, isProper, isSignificant, readWords } from '../matching/words';
import type { CatalogDrink } from './protocol';

/** How a spirit is classed, which menus leave out: "Lagavulin 16" is a single malt Scotch whisky. */
const SPIRIT_CLASS =
  / (?:(?:highland|islay|speyside) )?single malt\b| (?:blended|scotch|irish|kentucky|straight)\b/gi;
const SPIRIT_TYPE = / (?:bourbon|cognac|gin|liqueur|rum|tequila|vodka|whiske?y)(?=$|,| whisk)/gi;
const CHATEAU = /^ch[aâ]teau /i;

export function findRegions(text: string, { category }: CatalogDrink): Term[] {
  return getWordTerms(readWords(text, category)).filter(({ kind }) => kind === 'region');
}

function isRegion(text: string, { category }: CatalogDrink): boolean {
  const words = readWords(text, category).filter(isSignificant);
  return words.length > 0 && words.every(({ term }) => term?.kind === 'region');
}

/** A region in `name` does not count: "Meursault" does not name Château de Meursault. */
function containsProducer(name: string, { producer = '', category }: CatalogDrink): boolean {
  const tokens = readWords(name, category).flatMap(({ token, term }) =>
    term?.kind === 'region' ? [] : token,
  );
  const producerWords = readWords(producer, category).filter(isSignificant);
  return producerWords.length > 0 && producerWords.every(({ token }) => tokens.includes(token));
}

function listProducerForms(name: string, drink: CatalogDrink): string[] {
  const { producer, category } = drink;
  if (!producer) return [name];
  const fullName = `${producer} ${name}`;
  if (`${name} `.startsWith(`${producer} `) || containsProducer(name, drink))
    return [name, fullName];
  // A château's main wine is listed under its appellation, and sold under the château's name.
  if (CHATEAU.test(producer) && isRegion(name, drink)) return [fullName, producer];
  const isBeerBrand = category === 'beer' && readWords(name, category).some(isProper);
  return isBeerBrand ? [fullName, name] : [fullName];
}

function listOriginForms(drink: CatalogDrink): string[] {
  const { name } = drink;
  const commaIndex = name.lastIndexOf(',');
  const [shortName, origin] = [name.slice(0, commaIndex), name.slice(commaIndex)];
  if (commaIndex <= 0 || !isRegion(origin, drink)) return [name];
  // After a region, only one around it is redundant: "Barolo, Piedmont", but not "Chianti, Rufina".
  const impliedRegions = findRegions(shortName, drink).flatMap(getLineage);
  const isRedundant =
    impliedRegions.length === 0 ||
    findRegions(origin, drink).every((region) => impliedRegions.includes(region));
  return isRedundant || drink.category === 'spirit' ? [name, shortName] : [name];
}

function listSpiritForms(name: string): string[] {
  const unclassedName = name.replace(SPIRIT_CLASS, '');
  return [name, unclassedName, unclassedName.replace(SPIRIT_TYPE, '')];
}

/** Returns the ways in which a menu may name `drink`: its full name, then the short forms. */
export function listNameForms(drink: CatalogDrink): string[] {
  const forms = listOriginForms(drink).flatMap((name) => listProducerForms(name, drink));
  return [...new Set(drink.category === 'spirit' ? forms.flatMap(listSpiritForms) : forms)];
}
