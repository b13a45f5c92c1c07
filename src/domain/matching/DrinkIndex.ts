import { getOrCreate } from '../getOrCreate';
import type { Moment } from '../moment';
import type { MomentIndex } from '../momentIndex';
import { tokenizeText } from '../text';
import { getDrinkKey, getIdentityTokens, type DrinkIdentity } from './indexing/getDrinkKey';
import { LoggedDrink } from './indexing/LoggedDrink';
import { ProducerIndex } from './indexing/ProducerIndex';
import { selectBest } from './indexing/selectBest';
import { TokenIndex } from './indexing/TokenIndex';
import { tokenizeName } from './tokenizeName';

/** Bounds the comparisons per line, however many drinks share its words. */
const MAX_CANDIDATE_COUNT = 12;
/** A token with more drinks than this adds candidates only if no rarer token found any. */
const MAX_RARE_DRINK_COUNT = 60;

interface DrinkSuggestion {
  latestMoment: Moment;
  momentCount: number;
}

/** The journal's moments, grouped into distinct drinks and indexed by the words of their names. */
export class DrinkIndex implements MomentIndex {
  readonly producers = new ProducerIndex();
  private readonly drinksByKey = new Map<string, LoggedDrink>();
  /** A cache that avoids tokenizing a name and producer more than once. */
  private readonly drinksBySpelling = new Map<string, LoggedDrink>();
  private readonly activeDrinks = new Set<LoggedDrink>();
  private readonly tokenIndex = new TokenIndex<LoggedDrink>();

  constructor(moments: readonly Moment[]) {
    for (const moment of moments) this.addMoment(moment);
  }

  addMoment(moment: Moment): void {
    const drink = this.getOrCreateDrink(moment);
    drink.addMoment(moment);
    this.producers.addMoment(moment);
    if (drink.moments.length > 1) return;
    this.activeDrinks.add(drink);
    this.tokenIndex.addItem(drink, drink.tokens);
  }

  removeMoment(moment: Moment): void {
    const drink = this.getOrCreateDrink(moment);
    drink.removeMoment(moment);
    this.producers.removeMoment(moment);
    if (drink.moments.length > 0) return;
    this.activeDrinks.delete(drink);
    this.tokenIndex.removeItem(drink, drink.tokens);
  }

  /** Returns the moments of `drink` in any vintage, newest first. */
  getMomentsOfDrink(drink: DrinkIdentity): Moment[] {
    return this.drinksByKey.get(getDrinkKey(drink))?.getSortedMoments() ?? [];
  }

  /**
   * Returns the drinks in whose name or producer each word of `typedText` starts a word, most often
   * had first. Without a word in `typedText`, returns the most recent drinks.
   */
  suggestDrinks(typedText: string, limit: number): DrinkSuggestion[] {
    const prefixes = tokenizeText(typedText).map((token) => ` ${token}`);
    let drinks = [...this.activeDrinks];
    for (const prefix of prefixes) {
      drinks = drinks.filter((drink) => drink.getSearchText().includes(prefix));
    }
    const isBetter = (first: LoggedDrink, second: LoggedDrink): boolean =>
      prefixes.length > 0 && first.moments.length !== second.moments.length
        ? first.moments.length > second.moments.length
        : first.isMoreRecentThan(second);
    return selectBest(drinks, limit, isBetter).map(({ latestMoment, moments }) => ({
      latestMoment,
      momentCount: moments.length,
    }));
  }

  /** True if `text` is the whole name of a logged drink. */
  hasDrinkNamed(text: string): boolean {
    const tokens = tokenizeName(text);
    return this.findCandidates(tokens).some(({ moments }) =>
      moments.some(({ name }) => tokenizeName(name).join() === tokens.join()),
    );
  }

  /** Returns the drinks whose words `tokens` cover best. */
  findCandidates(tokens: readonly string[]): LoggedDrink[] {
    const postings = [...new Set(tokens.flatMap((token) => this.tokenIndex.findSimilar(token)))];
    const hitCounts = new Map<LoggedDrink, number>();
    for (const drinks of postings.sort((first, second) => first.size - second.size)) {
      const addsCandidates = drinks.size <= MAX_RARE_DRINK_COUNT || hitCounts.size === 0;
      for (const drink of addsCandidates ? drinks : hitCounts.keys()) {
        if (drinks.has(drink)) hitCounts.set(drink, (hitCounts.get(drink) ?? 0) + 1);
      }
    }
    const candidates = Array.from(hitCounts, ([drink, hitCount]) => ({
      drink,
      coverage: (hitCount * hitCount) / drink.tokens.length,
    }));
    return selectBest(
      candidates,
      MAX_CANDIDATE_COUNT,
      (first, second) => first.coverage > second.coverage,
    ).map(({ drink }) => drink);
  }

  private getOrCreateDrink(moment: Moment): LoggedDrink {
    const spelling = `${moment.category}\n${moment.name}\n${moment.producer ?? ''}`;
    return getOrCreate(this.drinksBySpelling, spelling, () => {
      const tokens = getIdentityTokens(moment);
      const key = getDrinkKey(moment, tokens);
      return getOrCreate(this.drinksByKey, key, () => new LoggedDrink(tokens, moment));
    });
  }
}
