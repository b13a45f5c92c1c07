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
 * A line with fewer than three letters is dropped unless it is a brand or `isKnownDrinkName` accepts it.
 */
export function parseMenuPage(
  page: RecognizedPage,
  isKnownDrinkName: (text: string) => boolean = () => false,
): ParsedMenuPage {
  const lines = addColumnUnits(straightenLines(prepareLines(page.lines)));
  const fragments = readFragments(lines, isKnownDrinkName);
  const shelfLabels = findShelfLabels(fragments);
  if (shelfLabels) return parseShelf(shelfLabels);

  const texts = splitInlineNumbers(attachFigures(fragments));
  const rows = splitPricedLists(orderRows(buildRows(describeCells(texts))));
  return composeEntries(recoverDrinks(groupRows(rows)));
}
