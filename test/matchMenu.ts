import { DrinkIndex } from '../src/domain/matching/DrinkIndex';
import { matchLines } from '../src/domain/matching/matchLines';
import type { MenuLine } from '../src/domain/matching/readLines';
import type { Moment } from '../src/domain/moment';
import { TasteStatistics } from '../src/domain/taste/TasteStatistics';
import { buildMoment } from './builders';

export function matchMenu(lines: (string | MenuLine)[], journal: Partial<Moment>[] = []) {
  const moments = journal.map(buildMoment);
  return matchLines(
    lines.map((line) => (typeof line === 'string' ? { text: line } : line)),
    {
      drinkIndex: new DrinkIndex(moments),
      tasteStatistics: new TasteStatistics(moments),
      currentYear: 2026,
    },
  );
}

export function matchLine(line: string | MenuLine, journal: Partial<Moment>[] = []) {
  return matchMenu([line], journal)[0];
}
