import { joinFrames } from '../../recognizedPage';
import type { Block } from '../blocks/block';
import { findStrength, findVintage } from '../figures';
import { sharesBaseline } from '../geometry/box';
import { joinDetail, type MenuEntry, type ParsedMenuPage } from '../menuEntry';
import type { Cell } from '../rows/describeCells';
import { endsInConnective } from '../wording/analyzeWording';
import { scopeHeadings, type Headings } from './scopeHeadings';
import { selectDrinks } from './selectDrinks';
import { selectNameCells } from './selectNameCells';
import { splitBrandLists } from './splitBrandLists';

const MIN_NAME_LENGTH = 3;
const LEADING_DIGIT = /^\d/;
const DIETARY_MARK = / \((?:v|ve|vg|gf)\)/gi;
const TRAILING_SEPARATOR = /[\s,;:(|•·©~–—-]{1,6}$/;

/** Splits `text` before its strength, where the name ends: "Low Tide · 6.4% · Porter". */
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

/** True if `cell` and `next` are separate parts of a name: "PINOT NOIR" and "Stone Hill". */
function needsComma(cell: Cell, next: Cell): boolean {
  if (endsInConnective(cell.text)) return false;
  const changesCase = cell.isUppercase !== next.isUppercase;
  const isTermBeforeName = cell.isGeneric && !next.isGeneric;
  const isGrapeBeforeList = cell.hasGrape && next.text.includes(',');
  const isListBeforeGrape = cell.text.includes(',') && next.hasGrape;
  return changesCase || isTermBeforeName || isGrapeBeforeList || isListBeforeGrape;
}

/**
 * True for two names in one table row, which are a drink and its producer. An age is not a name.
 */
function areNameColumns(cell: Cell, next: Cell): boolean {
  return sharesBaseline(cell, next) && !next.isGeneric && !LEADING_DIGIT.test(next.text);
}

function joinNameCells(cells: Cell[]): string {
  return cells
    .map((cell, index) => {
      const next = cells[index + 1];
      if (!next) return cell.text;
      const isSeparate = needsComma(cell, next) || (index === 0 && areNameColumns(cell, next));
      return isSeparate ? `${cell.text.replace(TRAILING_SEPARATOR, '')},` : cell.text;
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
  return cell.hasTerm || cell.hasVintageOrStrength || !(cell.isSectionTitle || isDescription);
}

/** Writes one entry per block that is a drink, and lists the text that no entry's name includes. */
export function composeEntries(blocks: Block[]): ParsedMenuPage {
  const drinks = selectDrinks(blocks);
  const nameCells = selectNameCells(drinks);
  const entries = scopeHeadings(blocks, new Set(drinks)).map(({ block, headings }) =>
    composeEntry(block, headings, nameCells),
  );
  const omittedLines = blocks
    .flatMap((block) => block.rows.flatMap((row) => row.cells).filter(couldBeDrink))
    .filter((cell) => !nameCells.has(cell))
    .map(({ text, frame }) => ({ text, frame }));
  return { entries: splitBrandLists(entries), omittedLines };
}
