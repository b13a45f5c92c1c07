/** Returns the set of the whitespace-separated `words`. */
export function parseWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
