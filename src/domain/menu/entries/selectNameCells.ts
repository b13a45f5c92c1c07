import { computeShare } from '../arrays';
import type { Block } from '../blocks/block';
import { namesWine } from '../blocks/rowPatterns';
import { haveSameTypography, isLarger, isMuchLarger } from '../geometry/typography';
import { hasPrice } from '../price';
import type { Row } from '../rows/buildRows';
import type { Cell } from '../rows/describeCells';
import { endsInConnective } from '../wording/analyzeWording';

/** A name takes at most two cells: the producer's and the drink's. Further cells are detail. */
const MAX_NAME_CELL_COUNT = 2;
/** If this share of drinks start with a generic row ("Pinot Noir"), the second rows are names. */
const MIN_GENERIC_SHARE = 0.3;
/** Two percentages, as in a list of grapes: "80% Merlot, 20% Cabernet Franc". */
const BLEND = /%[^%]*%/;

function isOrigin({ isGeneric, hasTerm, hasGrape, hasStyle }: Row): boolean {
  return isGeneric && hasTerm && !hasGrape && !hasStyle;
}

function isWrappedName(firstRow: Row, secondRow: Row, thirdRow?: Row): boolean {
  if (endsInConnective(firstRow.text)) return true;
  if (!haveSameTypography(firstRow, secondRow)) return false;
  const endsInPrice = hasPrice(secondRow) && !isOrigin(secondRow);
  const precedesSmallPrint = thirdRow !== undefined && isLarger(secondRow, thirdRow);
  const addsGrape = secondRow.isGeneric && secondRow.hasGrape && !firstRow.hasTerm;
  return endsInPrice || precedesSmallPrint || addsGrape;
}

function isProducerAboveName(firstRow: Row, secondRow: Row): boolean {
  if (isMuchLarger(secondRow, firstRow)) return !firstRow.hasVintageOrStrength;
  return !firstRow.hasTerm && namesWine(secondRow) && !secondRow.text.endsWith('.');
}

function selectNameRows(block: Block, leadsWithTypes: boolean): Row[] {
  const [firstRow, secondRow, thirdRow] = block.rows;
  if (!secondRow || firstRow.description || secondRow.isProse || BLEND.test(secondRow.text)) {
    return [firstRow];
  }
  const startsWithType =
    firstRow.isGeneric || (leadsWithTypes && firstRow.hasTerm && !firstRow.hasVintageOrStrength);
  const takesTwoRows =
    (startsWithType && !secondRow.isGeneric) ||
    isProducerAboveName(firstRow, secondRow) ||
    isWrappedName(firstRow, secondRow, thirdRow);
  return takesTwoRows ? [firstRow, secondRow] : [firstRow];
}

function selectRowCells({ cells }: Row): Cell[] {
  const ownCells = cells.filter((cell) => !cell.isGeneric && !cell.isProse);
  const namingCells = ownCells.slice(0, MAX_NAME_CELL_COUNT);
  return cells.filter(
    (cell, index) => index === 0 || namingCells.includes(cell) || (cell.isGeneric && cell.hasGrape),
  );
}

/** Returns the cells that spell the names of `drinks`. */
export function selectNameCells(drinks: Block[]): Set<Cell> {
  const leadsWithTypes = computeShare(drinks, ({ rows }) => rows[0].isGeneric) >= MIN_GENERIC_SHARE;
  const nameRows = drinks.flatMap((block) => selectNameRows(block, leadsWithTypes));
  return new Set(nameRows.flatMap(selectRowCells));
}
