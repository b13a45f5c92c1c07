import type { RecognizedPage } from '../recognizedPage';
import { groupRows } from './blocks/groupRows';
import { recoverDrinks } from './blocks/recoverDrinks';
import { composeEntries } from './entries/composeEntries';
import { attachFigures } from './fragments/attachFigures';
import { readFragments } from './fragments/readFragments';
import { splitInlineNumbers } from './fragments/splitInlineNumbers';
import { addColumnUnits } from './lines/addColumnUnits';
import { prepareLines } from './lines/prepareLines';
import { straightenLines } from './lines/straightenLines';
import type { ParsedMenuPage } from './menuEntry';
import { buildRows } from './rows/buildRows';
import { describeCells } from './rows/describeCells';
import { orderRows } from './rows/orderRows';
import { splitPricedLists } from './rows/splitPricedLists';
import { findShelfLabels } from './shelf/findShelfLabels';
import { parseShelf } from './shelf/parseShelf';

export type { MenuEntry, ParsedMenuPage } from './menuEntry';

/**
 * Groups the OCR lines of a menu or a shelf into one entry per drink; see docs/menu-parsing.md.
 * A line with fewer than three letters is kept only if it is a brand or passes `isKnownDrinkName`.
 */
export function parseMenuPage(
  page: RecognizedPage,
  isKnownDrinkName: (text: string) => boolean = () => false,
): ParsedMenuPage {
  const cleanLines = prepareLines(page.lines);
  const straightLines = straightenLines(cleanLines);
  const lines = addColumnUnits(straightLines);

  const fragments = readFragments(lines, isKnownDrinkName);
  const shelfLabels = findShelfLabels(fragments);
  if (shelfLabels) return parseShelf(shelfLabels);
  const textsWithFigures = attachFigures(fragments);
  const texts = splitInlineNumbers(textsWithFigures);

  const cells = describeCells(texts);
  const unorderedRows = buildRows(cells);
  const orderedRows = orderRows(unorderedRows);
  const rows = splitPricedLists(orderedRows);

  const initialBlocks = groupRows(rows);
  const blocks = recoverDrinks(initialBlocks);

  return composeEntries(blocks);
}
