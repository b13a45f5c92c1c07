import { matchLines, type LineResult, type MatchContext } from '../matching/matchLines';
import { hasText } from './editScan';
import type { LineVerdict, Scan } from './scan';

function toVerdict(result: LineResult): LineVerdict {
  if (result.bucket !== 'had') return result;
  const { moment, ...fields } = result;
  return { ...fields, matchedMomentId: moment.id };
}

/** Drops the blank lines of `scan` and gives each other line its verdict. */
export function matchScan(scan: Scan, context: MatchContext): Scan {
  const lines = scan.lines.filter(hasText);
  const menuLines = lines.map(({ editedText, detail, price }) => ({
    text: editedText,
    detail,
    price,
  }));
  const verdicts = matchLines(menuLines, context).map(toVerdict);
  return {
    ...scan,
    state: 'matched',
    lines: lines.map((line, index) => ({ ...line, verdict: verdicts[index] })),
  };
}
