import { getTerms } from '../../dictionary/getTerms';
import { isDescriptor, type Term } from '../../dictionary/term';
import { tokenizeText } from '../../text';
import { TokenIndex } from '../indexing/TokenIndex';

let termIndex: TokenIndex<Term> | undefined;

function buildTermIndex(): TokenIndex<Term> {
  const index = new TokenIndex<Term>();
  for (const term of getTerms().filter(isDescriptor)) {
    const singleWords = term.spellings.filter((spelling) => !/[ -]/.test(spelling));
    index.addItem(term, singleWords.flatMap(tokenizeText));
  }
  return index;
}

/** Returns the one-word grapes, styles and regions that `token` may be a misreading of: "Ttaly". */
export function findMisreadTerms(token: string): Term[] {
  termIndex ??= buildTermIndex();
  return termIndex.findSimilar(token).flatMap((terms) => [...terms]);
}
