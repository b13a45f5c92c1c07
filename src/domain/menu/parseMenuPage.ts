import type { RecognizedPage } from '../recognizedPage';
import { addColumnUnits } from './addColumnUnits';
import { attachFigures } from './attachFigures';
import { buildRows } from './buildRows';
import { composeEntries } from './composeEntries';
import { describeCells } from './describeCells';
import { findShelfLabels } from './findShelfLabels';
import { groupRows } from './groupRows';
import type { ParsedMenuPage } from './menuEntry';
import { orderRows } from './orderRows';
import { parseShelf } from './parseShelf';
import { prepareLines } from './prepareLines';
import { readFragments } from './readFragments';
import { recoverDrinks } from './recoverDrinks';
import { splitInlineNumbers } from './splitInlineNumbers';
import { splitPricedLists } from './splitPricedLists';
import { straightenLines } from './straightenLines';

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
