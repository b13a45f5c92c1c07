import { findTermsInText } from '../dictionary/findTerms';
import { getOrCreate } from '../dictionary/getOrCreate';
import { inferDrinkFields } from '../dictionary/inferDrinkFields';
import { pickDrinkFields, type Category, type Drink } from '../drink';
import { getMomentDate, type LocalDate } from '../localTime';
import { MAX_NAME_LENGTH, type Moment } from '../moment';
import { computeAffinities, type Affinities } from '../taste/computeAffinities';
import { computeFit, type Fit } from '../taste/computeFit';
import { expandTerms } from '../taste/features';
import type { TasteStatistics } from '../taste/TasteStatistics';
import { truncateText } from '../text';
import type { DrinkIndex } from './DrinkIndex';
import { findHadDrink } from './findHadDrink';
import { guessCategories } from './guessCategories';
import { readLines, type MenuLine } from './readLines';
import { tokenizeName } from './tokenizeName';

const MIN_FIT_SCORE = 0.4;

interface ResultFields {
  /** What Log and quick-log save. */
  drink: Drink;
  /** The price inside the line's text, or else the line's own `price`. */
  price?: string;
}

export interface HadResult extends ResultFields {
  bucket: 'had';
  /** The latest moment of the drink. */
  moment: Moment;
  momentCount: number;
  /** The latest rating that the drink was given. */
  rating?: number;
  lastDate?: LocalDate;
}

export interface MatchResult extends ResultFields, Fit {
  bucket: 'match';
}

export interface NewResult extends ResultFields {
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

/** Sorts each of `lines` into had before, matches your taste, or new. Results keep their order. */
export function matchLines(lines: readonly MenuLine[], context: MatchContext): LineResult[] {
  const { drinkIndex, tasteStatistics, currentYear } = context;
  const listedDrinks = readLines(lines);
  const categories = guessCategories(listedDrinks);
  const affinitiesByCategory = new Map<Category, Affinities>();

  return listedDrinks.map((line, index) => {
    const { price } = line;
    const category = categories[index] ?? 'wine';
    const text = [line.text, ...line.continuations, ...line.headings].join(' ');
    const hadDrink = findHadDrink(line, drinkIndex.findCandidates(tokenizeName(text)));
    if (hadDrink) {
      const moment = hadDrink.latestMoment;
      return {
        bucket: 'had',
        drink: pickDrinkFields(moment),
        price,
        moment,
        momentCount: hadDrink.moments.length,
        rating: moment.rating,
        lastDate: getMomentDate(moment),
      };
    }
    const drink = {
      name: truncateText(line.text, MAX_NAME_LENGTH),
      category,
      grapes: [],
      ...inferDrinkFields(text, currentYear, category),
    };
    const affinities = getOrCreate(affinitiesByCategory, category, () =>
      computeAffinities(tasteStatistics.categories[category]),
    );
    const fit = computeFit(expandTerms(findTermsInText(text, category)), affinities);
    return fit && fit.fitScore >= MIN_FIT_SCORE
      ? { bucket: 'match', drink, price, ...fit }
      : { bucket: 'new', drink, price };
  });
}
