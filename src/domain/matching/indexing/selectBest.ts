/** Returns the best `limit` of `items`, best first, without sorting the rest. */
export function selectBest<T>(
  items: readonly T[],
  limit: number,
  isBetter: (first: T, second: T) => boolean,
): T[] {
  const best: T[] = [];
  for (const item of items) {
    const worst = best[limit - 1];
    if (worst !== undefined && !isBetter(item, worst)) continue;
    const index = best.findIndex((other) => isBetter(item, other));
    best.splice(index === -1 ? best.length : index, 0, item);
    if (best.length > limit) best.pop();
  }
  return best;
}
