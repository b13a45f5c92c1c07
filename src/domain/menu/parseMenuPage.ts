import type { RecognizedPage } from '../recognizedPage';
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
import { splitInlineNumbers } from './splitInlineNumbers';
import { straightenLines } from './straightenLines';

export type { MenuEntry, ParsedMenuPage } from './menuEntry';

/**
 * Groups the OCR lines of a menu or a shelf into one entry per drink; see docs/menu-parsing.md.
 * A line with fewer than three letters is dropped unless `isKnownDrinkName` accepts it: "1664".
 */
export function parseMenuPage(
  page: RecognizedPage,
  isKnownDrinkName: (text: string) => boolean = () => false,
): ParsedMenuPage {
  const fragments = readFragments(straightenLines(prepareLines(page.lines)), isKnownDrinkName);
  const shelfLabels = findShelfLabels(fragments);
  if (shelfLabels) return parseShelf(shelfLabels);

  const texts = splitInlineNumbers(attachFigures(fragments));
  const rows = orderRows(buildRows(describeCells(texts)));
  return composeEntries(groupRows(rows));
}
