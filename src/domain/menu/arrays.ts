/** Returns the lower median of `values`, or `undefined` if there are none. */
export function computeMedian(values: readonly number[]): number | undefined {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) / 2)];
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 if there are none. */
export function computeShare<T>(items: readonly T[], predicate: (item: T) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** True if at least half of `items` satisfy `predicate`, and there is at least one. */
export function holdsForMost<T>(items: readonly T[], predicate: (item: T) => boolean): boolean {
  return computeShare(items, predicate) >= 0.5;
}

/**
 * Returns the items within `radius` positions of `index`, inclusive. Stages compare a line with a
 * window of its neighbors instead of the whole page, which keeps their cost linear and lets each
 * section of a page have its own layout.
 */
export function sliceWindow<T>(items: readonly T[], index: number, radius: number): T[] {
  return items.slice(Math.max(0, index - radius), index + radius + 1);
}

/** Returns the first item with the lowest cost. */
export function findMinimum<T>(items: readonly T[], getCost: (item: T) => number): T | undefined {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}

/** Splits `items` into runs, starting a new one wherever `isBoundary` holds between two items. */
export function splitWhere<T>(
  items: readonly T[],
  isBoundary: (previous: T, item: T, index: number) => boolean,
): T[][] {
  const runs: T[][] = [];
  for (const [index, item] of items.entries()) {
    const previous = items[index - 1];
    if (previous === undefined || isBoundary(previous, item, index)) runs.push([item]);
    else runs.at(-1)?.push(item);
  }
  return runs;
}
