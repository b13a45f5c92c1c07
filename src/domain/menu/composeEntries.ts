import { joinFrames } from '../recognizedPage';
import { computeShare } from './arrays';
import type { Row } from './buildRows';
import type { Cell } from './describeCells';
import { findStrength, findVintage } from './figures';
import type { Block } from './block';
import { joinDetail, type MenuEntry, type ParsedMenuPage } from './menuEntry';
import { scopeHeadings, type Headings } from './scopeHeadings';
import { selectDrinks } from './selectDrinks';
import { splitBrandLists } from './splitBrandLists';
import { haveSameTypography, isLarger, isMuchLarger } from './typography';
import { endsInConnective } from './wording';

/** A producer and a name. Further cells of a table are context. */
const MAX_NAME_CELL_COUNT = 2;

/** The share of first rows like "Pinot Noir" from which the second rows hold the names. */
const MIN_GENERIC_SHARE = 0.3;
const MIN_NAME_LENGTH = 3;
/** "80% Merlot, 20% Cabernet Franc". */
const BLEND = /%[^%]*%/;
const DIETARY_MARK = / \((?:v|ve|vg|gf)\)/gi;
const TRAILING_SEPARATOR = /[\s,;:(|•·©~–—-]{1,6}$/;

function isOrigin({ isGeneric, hasTerm, hasGrape, hasStyle }: Row): boolean {
  return isGeneric && hasTerm && !hasGrape && !hasStyle;
}

/** Returns the rows of `block` that spell the drink's name, in order. */
function selectNameRows(block: Block, leadsWithTypes: boolean): Row[] {
  const [firstRow, secondRow, thirdRow] = block.rows;
  if (!secondRow || firstRow.description || secondRow.isProse || BLEND.test(secondRow.text))
    return [firstRow];
  const followsProducer =
    (isMuchLarger(secondRow, firstRow) && !firstRow.isDated) ||
    (!firstRow.hasTerm && secondRow.hasGrape && !secondRow.isGeneric);
  if (followsProducer) return [firstRow, secondRow];
  const completesName =
    (secondRow.price !== undefined && !isOrigin(secondRow)) ||
    (thirdRow !== undefined && isLarger(secondRow, thirdRow)) ||
    (secondRow.isGeneric && secondRow.hasGrape && !firstRow.hasTerm);
  const isWrapped =
    endsInConnective(firstRow.text) || (completesName && haveSameTypography(firstRow, secondRow));
  const startsWithType = firstRow.isGeneric || (leadsWithTypes && firstRow.hasTerm);
  return isWrapped || (startsWithType && !secondRow.isGeneric) ? [firstRow, secondRow] : [firstRow];
}

function selectNameCells({ cells }: Row): Cell[] {
  const ownCells = cells.filter((cell) => !cell.isGeneric && !cell.isProse);
  const namingCells = ownCells.slice(0, MAX_NAME_CELL_COUNT);
  return cells.filter(
    (cell, index) => index === 0 || namingCells.includes(cell) || (cell.isGeneric && cell.hasGrape),
  );
}

/** Splits "Resin · 9.1% · Double IPA" before its strength. */
function splitAtStrength(text: string): { name: string; remainder?: string } {
  const index = findStrength(text)?.index ?? 0;
  if (index < MIN_NAME_LENGTH) return { name: text.replace(TRAILING_SEPARATOR, '') || text };
  const bracketIndex = text.lastIndexOf('(', index);
  const isBracketed =
    bracketIndex >= MIN_NAME_LENGTH && bracketIndex > text.lastIndexOf(')', index);
  const nameLength = isBracketed ? bracketIndex : index;
  return {
    name: text.slice(0, nameLength).replace(TRAILING_SEPARATOR, '') || text,
    remainder: text.slice(nameLength),
  };
}

function findBlockVintage(cells: Cell[]): string | undefined {
  return cells
    .map((cell) => cell.vintage ?? (cell.isProse ? undefined : findVintage(cell.text)))
    .find(Boolean);
}

function listContext(cells: Cell[], nameCells: Set<Cell>): (string | undefined)[] {
  // A description names flavors that are also styles (ruby, rose, port), so it is a last resort.
  const needsDescription = !cells.some((cell) => cell.hasTerm && !cell.isProse);
  return cells.flatMap((cell) => [
    nameCells.has(cell) || (cell.isProse && !needsDescription) ? undefined : cell.text,
    needsDescription ? cell.description : undefined,
    cell.strength,
  ]);
}

/** A comma separates parts that are set differently: "PINOT NOIR, Stone Hill". */
function joinNameCells(cells: Cell[]): string {
  return cells
    .map((cell, index) => {
      const next = cells[index + 1];
      if (!next || endsInConnective(cell.text)) return cell.text;
      const isSetApart =
        cell.isUppercase !== next.isUppercase ||
        (cell.isGeneric && !next.isGeneric) ||
        (next.text.includes(',') && cell.hasGrape);
      return isSetApart ? `${cell.text.replace(TRAILING_SEPARATOR, '')},` : cell.text;
    })
    .join(' ');
}

function composeEntry(block: Block, headings: Headings, nameCells: Set<Cell>): MenuEntry {
  const cells = block.rows.flatMap((row) => row.cells);
  const nameText = joinNameCells(cells.filter((cell) => nameCells.has(cell)));
  const { name, remainder } = splitAtStrength(nameText.replace(DIETARY_MARK, ''));
  const vintage = findVintage(name) ? undefined : findBlockVintage(cells);
  return {
    text: [headings.producer, name, vintage].filter(Boolean).join(' '),
    detail: joinDetail([remainder, ...listContext(cells, nameCells), ...headings.titles]),
    price: block.price ?? headings.price,
    frame: block.rows.map((row) => row.frame).reduce(joinFrames),
  };
}

/** Errs toward true, so that a mistake of the parser cannot hide a drink from Review. */
function couldBeDrink(cell: Cell, indexInBlock: number): boolean {
  const isDescription = cell.isProse && indexInBlock > 0;
  return cell.hasTerm || cell.isDated || !(cell.isSectionTitle || isDescription);
}

/** Writes one entry per block that is a drink, and lists the text that no entry's name includes. */
export function composeEntries(blocks: Block[]): ParsedMenuPage {
  const drinks = selectDrinks(blocks);
  const leadsWithTypes = computeShare(drinks, ({ rows }) => rows[0].isGeneric) >= MIN_GENERIC_SHARE;
  const nameRows = drinks.flatMap((block) => selectNameRows(block, leadsWithTypes));
  const nameCells = new Set(nameRows.flatMap(selectNameCells));
  const entries = scopeHeadings(blocks, new Set(drinks)).map(({ block, headings }) =>
    composeEntry(block, headings, nameCells),
  );
  const omittedLines = blocks
    .flatMap((block) => block.rows.flatMap((row) => row.cells).filter(couldBeDrink))
    .filter((cell) => !nameCells.has(cell))
    .map(({ text, frame }) => ({ text, frame }));
  return { entries: splitBrandLists(entries), omittedLines };
}
