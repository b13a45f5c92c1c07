import { normalizeText } from '../../text';
import { overlapsHorizontally } from '../geometry/box';
import type { StraightLine } from './straightenLines';

const UNITS_BY_HEADER = new Map([
  ['abv', '%'],
  ['alc', '%'],
  ['vol', '%'],
  ['ibu', ' IBU'],
  ['age', ' Year'],
]);
/** The length of the longest header with its punctuation: "(ABV %)". */
const MAX_HEADER_LENGTH = 7;
const BARE_NUMBER = /^[1-9]\d?(?:[.,]\d)?$/;

/** Gives a bare number the unit of its column's header, so that it is not read as a price. */
export function addColumnUnits(lines: StraightLine[]): StraightLine[] {
  const headers: { header: StraightLine; unit: string }[] = [];
  return lines.map((line) => {
    if (line.text.length > MAX_HEADER_LENGTH) return line;
    const unit = UNITS_BY_HEADER.get(normalizeText(line.text));
    if (unit) headers.push({ header: line, unit });
    if (!BARE_NUMBER.test(line.text)) return line;
    const column = headers.findLast(({ header }) => overlapsHorizontally(header, line));
    return column ? { ...line, text: line.text + column.unit } : line;
  });
}
