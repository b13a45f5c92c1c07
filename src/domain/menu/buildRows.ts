import { joinFrames } from '../recognizedPage';
import { findColumn } from './box';
import { findStrength, findVintage } from './figures';
import { chainBaselines, findNeighbors } from './neighbors';
import type { Fragment } from './readFragments';
import { computeShare, splitWhere } from './arrays';
import { isLarger } from './typography';
import { analyzeWording, splitDescription, type Wording } from './wording';

export interface Cell extends Fragment, Wording {
  /** The tasting note that followed the name on the same line. */
  description?: string;
  hasStrength: boolean;
  /** Has a vintage or a strength, which a drink states once. */
  isDated: boolean;
}

/** One line of one column. In a table, its text is that of all its cells. */
export interface Row extends Cell {
  cells: Cell[];
}

/** What most cells of a column hold. A `note` is set smaller than the cell on its left. */
type ColumnKind = 'priced' | 'generic' | 'dated' | 'note' | 'plain';

/** Low enough for entries of four lines with one price. */
const MIN_PRICED_SHARE = 0.2;
/** High enough to exclude a list whose every second line is a style or a region. */
const MIN_KIND_SHARE = 0.65;
const MIN_TABLE_ROW_COUNT = 2;
const MAX_LOWERCASE_SHARE = 0.7;

function describeCells(fragments: Fragment[]): Cell[] {
  const isPageCased =
    computeShare(fragments, ({ text }) => text === text.toLowerCase()) < MAX_LOWERCASE_SHARE;
  return fragments.map((fragment) => {
    const { text, description } = splitDescription(fragment.text, isPageCased);
    const hasStrength = Boolean(fragment.strength ?? findStrength(text));
    const isDated = hasStrength || Boolean(fragment.vintage ?? findVintage(text));
    return {
      ...fragment,
      ...analyzeWording(text, isPageCased),
      text,
      description,
      hasStrength,
      isDated,
    };
  });
}

function classifyColumn(column: Cell[], leftCells: Map<Cell, Cell | undefined>): ColumnKind {
  const isNote = (cell: Cell): boolean => {
    const leftCell = leftCells.get(cell);
    return (
      leftCell !== undefined && (isLarger(leftCell, cell) || (cell.isProse && !leftCell.isProse))
    );
  };
  if (computeShare(column, (cell) => cell.price !== undefined) >= MIN_PRICED_SHARE) return 'priced';
  if (column.length < MIN_TABLE_ROW_COUNT) return 'plain';
  if (computeShare(column, (cell) => cell.isGeneric) >= MIN_KIND_SHARE) return 'generic';
  if (computeShare(column, (cell) => cell.isDated) >= MIN_KIND_SHARE) return 'dated';
  return computeShare(column, isNote) >= MIN_KIND_SHARE ? 'note' : 'plain';
}

/** Returns the length of the shortest pattern that `kinds` repeats. */
function findPeriod(kinds: (ColumnKind | undefined)[]): number {
  const repeatsEvery = (period: number): boolean =>
    kinds.length % period === 0 && kinds.every((kind, index) => kind === kinds[index % period]);
  return kinds.findIndex((_, index) => repeatsEvery(index + 1)) + 1;
}

/**
 * Splits one baseline into rows. A price ends a row. Otherwise, columns of the same kind are lists
 * side by side, and columns of different kinds are the cells of a table.
 */
function splitChain(chain: Cell[], kinds: Map<Cell, ColumnKind>): Cell[][] {
  const runs = splitWhere(
    chain,
    (previous) => previous.price !== undefined || kinds.get(previous) === 'priced',
  );
  return runs.flatMap((run) => {
    const runKinds = run.map((cell) => kinds.get(cell));
    // A vintage or strength ends a name, so plain names after it are another list.
    const isTable = runKinds.includes('generic') || runKinds.at(-1) !== 'plain';
    const period = isTable ? findPeriod(runKinds) : 1;
    return splitWhere(run, (_previous, _cell, index) => index % period === 0);
  });
}

function joinCells(cells: Cell[]): Row {
  const row = cells.reduce((joined, cell) => ({
    ...joined,
    text: `${joined.text} ${cell.text}`,
    right: cell.right,
    frame: joinFrames(joined.frame, cell.frame),
    price: cell.price,
    vintage: joined.vintage ?? cell.vintage,
    strength: joined.strength ?? cell.strength,
    hasTerm: joined.hasTerm || cell.hasTerm,
    isGeneric: joined.isGeneric && cell.isGeneric,
    isSectionTitle:
      (joined.isSectionTitle && cell.isGeneric) || (joined.isGeneric && cell.isSectionTitle),
    hasStrength: joined.hasStrength || cell.hasStrength,
    isDated: joined.isDated || cell.isDated,
  }));
  return { ...row, cells };
}

/** Joins the cells of each table row, and leaves lists that stand side by side apart. */
export function buildRows(fragments: Fragment[]): Row[] {
  const cells = describeCells(fragments);
  const chains = chainBaselines(cells);
  const leftCells = new Map(
    chains.flatMap((chain) => chain.map((cell, index) => [cell, chain[index - 1]] as const)),
  );
  const kinds = new Map(
    cells.map((cell, index) => {
      const column = findColumn(cell, findNeighbors(cells, index));
      return [cell, classifyColumn(column, leftCells)];
    }),
  );
  return chains.flatMap((chain) => splitChain(chain, kinds)).map(joinCells);
}
