import { findMinimum, sliceWindow } from '../arrays';
import { isLeftOf, sharesBaseline, type Box } from './box';

/** Covers several lines of a page with three columns of bin numbers, names and prices. */
const NEIGHBOR_RADIUS = 24;

/** Returns `boxes[index]` and the boxes near its height. `boxes` are sorted from top to bottom. */
export function findNeighbors<T extends Box>(boxes: readonly T[], index: number): T[] {
  return sliceWindow(boxes, index, NEIGHBOR_RADIUS);
}

/** Returns the one of `neighbors` that follows `box` on its baseline. */
export function findRightNeighbor<T extends Box>(box: Box, neighbors: T[]): T | undefined {
  const candidates = neighbors.filter(
    (other) => isLeftOf(box, other) && sharesBaseline(box, other),
  );
  return findMinimum(candidates, (other) => other.left);
}

/**
 * Groups `boxes` into chains that run left to right along a baseline, as far as `canLink` holds.
 */
export function chainBaselines<T extends Box>(
  boxes: readonly T[],
  canLink: (left: T, right: T, neighbors: T[]) => boolean = () => true,
): T[][] {
  const nextBoxes = new Map<T, T>();
  const linkedBoxes = new Set<T>();
  for (const [index, box] of boxes.entries()) {
    const neighbors = findNeighbors(boxes, index);
    const next = findRightNeighbor(box, neighbors);
    if (next && !linkedBoxes.has(next) && canLink(box, next, neighbors)) {
      nextBoxes.set(box, next);
      linkedBoxes.add(next);
    }
  }
  return boxes
    .filter((box) => !linkedBoxes.has(box))
    .map((first) => {
      const chain = [first];
      for (let box = nextBoxes.get(first); box; box = nextBoxes.get(box)) chain.push(box);
      return chain;
    });
}
