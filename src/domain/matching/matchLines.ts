import { addBrandTerms } from '../dictionary/findBrandTerms';
import { pickDrinkFields, type Category, type Drink } from '../drink';
import { getOrCreate } from '../getOrCreate';
import { getMomentDate, type LocalDate } from '../localTime';
import type { Moment } from '../moment';
import { computeAffinities, type Affinities } from '../taste/computeAffinities';
import { computeFit, type Fit } from '../taste/computeFit';
import { expandTerms } from '../taste/features';
import type { TasteStatistics } from '../taste/TasteStatistics';
import type { DrinkIndex } from './DrinkIndex';
import { buildDrink } from './fields/buildDrink';
import { removeVintage } from './fields/cleanName';
import { guessCategories } from './guessCategories';
import { findHadDrink } from './had/findHadDrink';
import type { LoggedDrink } from './indexing/LoggedDrink';
import { readLineWords } from './lineWords';
import { readLines, type MenuLine } from './readLines';

interface ResultFields {
  /** What Log and quick-log save. */
  drink: Drink;
  /** The price inside the line's text, or else the line's own `price`. */
  price?: string;
}

interface HadResult extends ResultFields {
  bucket: 'had';
  /** The latest moment of the drink. */
  moment: Moment;
  momentCount: number;
  /** The latest rating that the drink was given. */
  rating?: number;
  lastDate?: LocalDate;
}

interface MatchResult extends ResultFields, Fit {
  bucket: 'match';
}

interface NewResult extends ResultFields {
  bucket: 'new';
  /** The line's producer as the journal spells it, if it has another of their drinks. */
  knownProducer?: string;
}

export type LineResult = HadResult | MatchResult | NewResult;

export interface MatchContext {
  drinkIndex: DrinkIndex;
  tasteStatistics: TasteStatistics;
  currentYear: number;
}

function createHadResult(loggedDrink: LoggedDrink, { drink, price }: ResultFields): HadResult {
  const moments = loggedDrink.getSortedMoments();
  const moment = loggedDrink.latestMoment;
  // The bottle on this list may be of another year than the logged one.
  const name = removeVintage(moment.name, moment.category);
  return {
    bucket: 'had',
    drink: { ...pickDrinkFields(moment), name, vintage: drink.vintage },
    price,
    moment,
    momentCount: moments.length,
    rating: moments.find(({ rating }) => rating !== undefined)?.rating,
    lastDate: getMomentDate(moment),
  };
}

/** Sorts each of `lines` into had before, matches your taste, or new. Results keep their order. */
export function matchLines(lines: readonly MenuLine[], context: MatchContext): LineResult[] {
  const { drinkIndex, tasteStatistics, currentYear } = context;
  const affinitiesByCategory = new Map<Category, Affinities>();

  return guessCategories(readLines(lines, currentYear)).map(({ line, category }) => {
    const lineWords = readLineWords(line, category);
    const fields = { drink: buildDrink(lineWords, currentYear), price: line.price };

    const hadDrink = findHadDrink(lineWords, drinkIndex);
    if (hadDrink) return createHadResult(hadDrink, fields);

    const affinities = getOrCreate(affinitiesByCategory, category, () =>
      computeAffinities(tasteStatistics.categories[category]),
    );
    const terms = addBrandTerms(lineWords.terms, line.text, category);
    const fit = computeFit(expandTerms(terms), affinities);
    if (fit) return { bucket: 'match', ...fields, ...fit };

    return {
      bucket: 'new',
      ...fields,
      knownProducer: drinkIndex.producers.findProducer(lineWords),
    };
  });
}
