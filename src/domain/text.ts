/** Letters that Unicode decomposition leaves whole. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

const NON_ASCII_RUN = /[\u0080-\uffff]+/g;
const COMBINING_ACCENT = /[\u0300-\u036f]/g;
const TRANSLITERATED_LETTER = new RegExp(`[${Object.keys(TRANSLITERATIONS).join('')}]`, 'g');
const TOKEN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

function foldNonAsciiRun(run: string): string {
  return run
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT, '')
    .replace(TRANSLITERATED_LETTER, (letter) => TRANSLITERATIONS[letter] ?? letter);
}

/** Lowercases `text` and strips its accents: "Nøgne Ø" becomes "nogne o". */
export function foldText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_RUN, foldNonAsciiRun);
}

/** Splits folded `text` into runs of letters and digits: "Moscato d’Asti" has three tokens. */
export function tokenizeText(text: string): string[] {
  return foldText(text).match(TOKEN) ?? [];
}

/** Returns the tokens of `text` joined by single spaces, for use as a comparison key. */
export function normalizeText(text: string): string {
  return tokenizeText(text).join(' ');
}

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  // A single space needs no replacement, and skipping it nearly halves the time.
  return text.trim().replace(/\s{2,}|[^\S ]/g, ' ');
}

/** Cuts `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Orders by UTF-16 code unit: the same in every locale, and much faster than `localeCompare`. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
