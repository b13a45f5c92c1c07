/** By the last token of a brand, the words that only say that its best-known drink is meant. */
const FLAGSHIP_SUFFIXES = new Map([
  ['asahi', ['super', 'dry']],
  ['clicquot', ['ponsardin', 'yellow', 'label']],
  ['corona', ['extra']],
  ['daniels', ['old', 'no', '7']],
  ['kronenbourg', ['1664']],
  ['modelo', ['especial']],
  ['pacifico', ['clara']],
  ['peroni', ['nastro', 'azzurro']],
  ['stella', ['artois']],
  ['titos', ['handmade']],
]);

/** Returns the tokens that `tokens` name the same drink without: "extra" for Corona Extra. */
export function findFlagshipTokens(tokens: readonly string[]): readonly string[] {
  return FLAGSHIP_SUFFIXES.get(tokens.find((token) => FLAGSHIP_SUFFIXES.has(token)) ?? '') ?? [];
}
