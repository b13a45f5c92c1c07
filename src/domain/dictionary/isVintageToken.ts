import { MIN_VINTAGE, type Category } from '../drink';

const YEAR = /^(?:19|20)\d\d$/;
/** An older year in the name of a beer or a spirit is part of the name: "Old Forester 1920". */
const MIN_NON_WINE_VINTAGE = 1980;

/** True if `token` is a year that a drink of `category` can have as its vintage. */
export function isVintageToken(token: string, category?: Category, maxYear = Infinity): boolean {
  if (token.length !== 'YYYY'.length || !YEAR.test(token)) return false;
  const year = Number(token);
  return year >= (category === 'wine' ? MIN_VINTAGE : MIN_NON_WINE_VINTAGE) && year <= maxYear;
}
