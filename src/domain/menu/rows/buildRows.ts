import { joinFrames } from '../../recognizedPage';
import { computeShare, holdsForMost, sliceWindow, splitWhere } from '../arrays';
import { getOuterRight } from '../fragments/readFragments';
import { measureVerticalOffset } from '../geometry/box';
import { chainBaselines } from '../geometry/neighbors';
import { isLarger } from '../geometry/typography';
import type { Cell } from './describeCells';

/** One line of one list. In a table, its text is that of all its cells. */
export interface Row extends Cell {
  cells: Cell[];
}

/** What a table's column can hold besides names. A `note` is secondary to the cell on its left. */
const COLUMN_KINDS = ['generic', 'vintageOrStrength', 'note'] as const;
type ColumnKind = (typeof COLUMN_KINDS)[number];

/** A cell, and the share of each kind of cell in its column. */
interface ProfiledCell {
  cell: Cell;
  shares: Record<ColumnKind | 'priced' | 'level' | 'branded', number>;
}

interface CellRelations {
  notes: Set<Cell>;
  /** The cells that are exactly level with the cell on their left, as those of a table are. */
  levelCells: Set<Cell>;
}

const COLUMN_WINDOW_RADIUS = 48;
/** By how much a column's share of one kind must exceed another column's to set it apart. */
const MIN_KIND_CONTRAST = 0.4;
/** A column with this fraction of the prices of the columns on its right has prices of its own. */
const MIN_RELATIVE_PRICE_SHARE = 0.25;
/** The share of priced cells in a table's last column. It allows for rows of three lines. */
const MIN_PRICED_TABLE_SHARE = 0.25;
/** In line heights. */
const MAX_LEVEL_OFFSET = 0.3;
const MIN_LEVEL_SHARE = 0.45;
/** Two columns that each have this share of brands are two lists of drinks. */
const MIN_BRAND_SHARE = 0.45;
const MIN_TABLE_ROW_COUNT = 2;
const MAX_TABLE_COLUMN_COUNT = 8;

function sharesColumn(cell: Cell, other: Cell | undefined): boolean {
  return (
    other !== undefined && cell.left < getOuterRight(other) && other.left < getOuterRight(cell)
  );
}

function isNote(cell: Cell, leftCell: Cell): boolean {
  return isLarger(leftCell, cell) || (cell.isProse && !leftCell.isProse);
}

function isLevel(cell: Cell, leftCell: Cell): boolean {
  return measureVerticalOffset(cell, leftCell) <= MAX_LEVEL_OFFSET;
}

function profileChain(
  chain: Cell[],
  nearbyCells: Cell[],
  { notes, levelCells }: CellRelations,
): ProfiledCell[] {
  return chain.map((cell, index) => {
    const column = nearbyCells.filter(
      (other) =>
        sharesColumn(other, cell) &&
        !sharesColumn(other, chain[index - 1]) &&
        !sharesColumn(other, chain[index + 1]),
    );
    const tableColumn = column.length < MIN_TABLE_ROW_COUNT ? [] : column;
    const shares = {
      priced: computeShare(column, (other) => other.price !== undefined),
      level: computeShare(column, (other) => levelCells.has(other)),
      branded: computeShare(column, (other) => other.hasBrand),
      generic: computeShare(tableColumn, (other) => other.isGeneric),
      vintageOrStrength: computeShare(tableColumn, (other) => other.hasVintageOrStrength),
      note: computeShare(tableColumn, (other) => notes.has(other)),
    };
    return { cell, shares };
  });
}

/**
 * Splits `chain` after a priced column, before a column that is not level with the previous one,
 * and between two columns of brands.
 */
function splitBetweenLists(chain: ProfiledCell[]): ProfiledCell[][] {
  return splitWhere(chain, ({ cell, shares }, next, index) => {
    if (next.shares.level < MIN_LEVEL_SHARE) return true;
    if (Math.min(shares.branded, next.shares.branded) >= MIN_BRAND_SHARE) return true;
    const laterShares = chain
      .slice(index, index + MAX_TABLE_COLUMN_COUNT)
      .map((later) => later.shares.priced);
    return (
      cell.price !== undefined ||
      shares.priced > MIN_RELATIVE_PRICE_SHARE * Math.max(...laterShares)
    );
  });
}

/** Returns the length of the shortest pattern that `items` repeats. */
function findPeriod<T>(items: T[]): number {
  const repeatsEvery = (period: number): boolean =>
    items.length % period === 0 && items.every((item, index) => item === items[index % period]);
  return items.findIndex((_, index) => repeatsEvery(index + 1)) + 1;
}

/** Counts the cells per row: all of `run` in a table, and one in lists that stand side by side. */
function countCellsPerRow(run: ProfiledCell[]): number {
  if ((run.at(-1)?.shares.priced ?? 0) >= MIN_PRICED_TABLE_SHARE) return run.length;
  const minShares = COLUMN_KINDS.map((kind) => Math.min(...run.map(({ shares }) => shares[kind])));
  const kinds = run.map(({ shares }) =>
    COLUMN_KINDS.find((kind, index) => shares[kind] - (minShares[index] ?? 0) >= MIN_KIND_CONTRAST),
  );
  // A vintage or a strength ends a name, so plain names after it are another list.
  const isTable = kinds.includes('generic') || kinds.at(-1) !== undefined;
  return isTable ? findPeriod(kinds) : 1;
}

function isHeaderRow(joinedCell: Cell, cells: Cell[]): boolean {
  if (joinedCell.isGeneric) return cells.some((cell) => cell.isSectionTitle);
  if (joinedCell.price || joinedCell.hasVintageOrStrength) return false;
  return holdsForMost(cells, (cell) => cell.isSectionTitle);
}

function joinCells(cells: Cell[]): Row {
  const row = cells.reduce((joined, cell) => ({
    ...joined,
    text: `${joined.text} ${cell.text}`,
    right: cell.right,
    frame: joinFrames(joined.frame, cell.frame),
    price: cell.price,
    hasTerm: joined.hasTerm || cell.hasTerm,
    hasDrinkTerm: joined.hasDrinkTerm || cell.hasDrinkTerm,
    hasStrength: joined.hasStrength || cell.hasStrength,
    hasVintageOrStrength: joined.hasVintageOrStrength || cell.hasVintageOrStrength,
    isGeneric: joined.isGeneric && cell.isGeneric,
  }));
  return { ...row, cells, isSectionTitle: isHeaderRow(row, cells) };
}

function splitIntoRows(run: ProfiledCell[]): Row[] {
  const cellCount = countCellsPerRow(run);
  const cells = run.map(({ cell }) => cell);
  return splitWhere(cells, (_previous, _cell, index) => index % cellCount === 0).map(joinCells);
}

/** Returns the cells of `chains` for which `isRelated` holds with the cell on their left. */
function findRelatedCells(
  chains: Cell[][],
  isRelated: (cell: Cell, leftCell: Cell) => boolean,
): Set<Cell> {
  return new Set(
    chains.flatMap((chain) =>
      chain.slice(1).filter((cell, index) => isRelated(cell, chain[index] ?? cell)),
    ),
  );
}

/**
 * Joins the cells of each table row, and leaves lists that stand side by side apart. A column with
 * prices ends a row. Between prices, columns that hold different kinds of text are a table.
 */
export function buildRows(cells: Cell[]): Row[] {
  const chains = chainBaselines(cells);
  const cellIndexes = new Map<Cell | undefined, number>(cells.map((cell, index) => [cell, index]));
  const relations = {
    notes: findRelatedCells(chains, isNote),
    levelCells: findRelatedCells(chains, isLevel),
  };
  return chains.flatMap((chain) => {
    if (chain.length === 1) return joinCells(chain);
    const nearbyCells = sliceWindow(cells, cellIndexes.get(chain[0]) ?? 0, COLUMN_WINDOW_RADIUS);
    return splitBetweenLists(profileChain(chain, nearbyCells, relations)).flatMap(splitIntoRows);
  });
}
