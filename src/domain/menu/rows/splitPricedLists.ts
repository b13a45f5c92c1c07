import { hasPrice, splitBarePrice, type PricedText } from '../price';
import { analyzeWording } from '../wording/analyzeWording';
import type { OrderedRow } from './orderRows';

/** A separator between a number and the next name. */
const ITEM_SEPARATOR = /(?<=[\d€])(?:[,;]| [•·*|/]) (?=\p{L})/u;
/** Two items may be one drink and its origin: "Lagavulin 16, Islay 14". */
const MIN_ITEM_COUNT = 3;

/** Returns the items of `row` if each has a price. The last may have its price on the next row. */
function readItems(row: OrderedRow): PricedText[] {
  const parts = row.text.split(ITEM_SEPARATOR);
  const lastItem = { text: parts.pop() ?? '', price: row.price };
  const items = parts.map(splitBarePrice);
  return items.every((item) => item.text && hasPrice(item)) ? [...items, lastItem] : [];
}

function createItemRow(row: OrderedRow, item: PricedText, index: number): OrderedRow {
  const cell = { ...row, ...item, ...analyzeWording(item.text) };
  return { ...cell, cells: [cell], pitchAbove: index === 0 ? row.pitchAbove : Infinity };
}

/**
 * Splits a row of several priced names into a row per drink: "Fords 10 · Plymouth 11 · Roku 12".
 */
export function splitPricedLists(rows: OrderedRow[]): OrderedRow[] {
  if (!rows.some((row) => readItems(row).length >= MIN_ITEM_COUNT)) return rows;
  return rows.flatMap((row) => {
    const items = readItems(row);
    return items.length > 1 ? items.map((item, index) => createItemRow(row, item, index)) : row;
  });
}
