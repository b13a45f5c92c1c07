const DECIMAL_NUMBER = /^\d*[.,]?\d+(e[+-]?\d\d?)?$/i;
const GROUPED_NUMBER = /^\d{1,3}([.,\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

function parseGroupedNumber(text: string): number | undefined {
  const groupSeparator = GROUPED_NUMBER.exec(text)?.[1];
  if (groupSeparator === undefined) return undefined;
  return Number(text.replaceAll(groupSeparator, '').replace(',', '.'));
}

/**
 * Reads a number that is not negative: "4.5", "4,5", "1,249.90" or "1 249,90".
 * A single point or comma is always the decimal separator.
 */
export function parseNumber(text: string): number | undefined {
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : parseGroupedNumber(text);
}

/** Reads a value that cannot have a fraction, so "2,016" is 2016, as is "2016.0". */
export function parseInteger(text: string): number | undefined {
  const number = parseGroupedNumber(text) ?? parseNumber(text);
  return Number.isInteger(number) ? number : undefined;
}
