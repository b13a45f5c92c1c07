import { getOrCreate } from '../../getOrCreate';
import { areTokensSimilar, foldConfusables, MIN_LENGTH_FOR_ONE_EDIT } from '../compareTokens';

const AFFIX_LENGTH = 3;

interface Posting<T> {
  foldedToken: string;
  items: Set<T>;
}

/** An edit leaves the start or the end of a word intact, so similar words share one of the two. */
function getAffixes(foldedToken: string): string[] {
  return foldedToken.length < MIN_LENGTH_FOR_ONE_EDIT
    ? [foldedToken]
    : [`${foldedToken.slice(0, AFFIX_LENGTH)}-`, `-${foldedToken.slice(-AFFIX_LENGTH)}`];
}

/** An inverted index from tokens to items, with a lookup that tolerates OCR errors. */
export class TokenIndex<T> {
  private readonly postingsByToken = new Map<string, Posting<T>>();
  private readonly postingsByAffix = new Map<string, Posting<T>[]>();

  addItem(item: T, tokens: readonly string[]): void {
    for (const token of tokens) {
      (this.postingsByToken.get(token) ?? this.addPosting(token)).items.add(item);
    }
  }

  removeItem(item: T, tokens: readonly string[]): void {
    for (const token of tokens) this.postingsByToken.get(token)?.items.delete(item);
  }

  /** Returns the items of `token` or, if it has none, those of each similar token. */
  findSimilar(token: string): ReadonlySet<T>[] {
    const exactItems = this.postingsByToken.get(token)?.items;
    if (exactItems?.size) return [exactItems];
    const foldedToken = foldConfusables(token);
    const itemSets = new Set<Set<T>>();
    for (const affix of getAffixes(foldedToken)) {
      for (const posting of this.postingsByAffix.get(affix) ?? []) {
        if (areTokensSimilar(foldedToken, posting.foldedToken)) itemSets.add(posting.items);
      }
    }
    return [...itemSets];
  }

  private addPosting(token: string): Posting<T> {
    const posting = { foldedToken: foldConfusables(token), items: new Set<T>() };
    this.postingsByToken.set(token, posting);
    for (const affix of getAffixes(posting.foldedToken)) {
      getOrCreate(this.postingsByAffix, affix, () => []).push(posting);
    }
    return posting;
  }
}
