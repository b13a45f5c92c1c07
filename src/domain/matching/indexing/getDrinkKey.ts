import { isVintageToken } from '../../dictionary/isVintageToken';
import type { Drink } from '../../drink';
import { tokenizeName } from '../tokenizeName';
import { COMPANY_WORDS, CONNECTIVES } from '../vocabulary';

export type DrinkIdentity = Pick<Drink, 'name' | 'category' | 'producer'>;

/** True for a token of a producer's name that no menu would leave out. */
export function isProducerToken(token: string): boolean {
  return !COMPANY_WORDS.has(token) && !CONNECTIVES.has(token);
}

/** Returns the distinct tokens that identify `drink`: no vintage, article or company word. */
export function getIdentityTokens({ name, category, producer }: DrinkIdentity): string[] {
  const tokens = tokenizeName(producer ? `${name} | ${producer}` : name);
  const identityTokens = tokens.filter(
    (token, index) =>
      isProducerToken(token) && !isVintageToken(token, category) && tokens.indexOf(token) === index,
  );
  return identityTokens.length > 0 ? identityTokens : tokens;
}

/**
 * Returns a key that two moments share if they are the same drink. Vintage, case, accents and word
 * order do not count, nor whether the producer is in its own field or in the name.
 */
export function getDrinkKey(drink: DrinkIdentity, tokens = getIdentityTokens(drink)): string {
  return `${drink.category}:${[...tokens].sort().join(' ') || drink.name}`;
}
