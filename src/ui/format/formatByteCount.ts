const KILOBYTE = { symbol: 'KB', byteCount: 1e3 };
const LARGER_UNITS = [
  { symbol: 'GB', byteCount: 1e9 },
  { symbol: 'MB', byteCount: 1e6 },
];

/** Returns "1.4 MB", in the decimal units that the Files app uses. */
export function formatByteCount(byteCount: number): string {
  const unit = LARGER_UNITS.find((candidate) => byteCount >= candidate.byteCount) ?? KILOBYTE;
  const amount = byteCount / unit.byteCount;
  return `${amount.toLocaleString(undefined, { maximumFractionDigits: 1 })} ${unit.symbol}`;
}
