import { findGrapeNames } from '../../domain/dictionary/inferDrinkFields';
import type { ImportChoices } from '../importChoices';
import type { SourceRow } from '../SourceRow';
import { parseNumber } from '../values/parseNumber';
import type { ImportFormat, MappedRow } from './importFormat';

/** The file also holds the wish list, cellar stock and labels that were scanned in a shop. */
function getSkipReason(row: SourceRow, choices: ImportChoices): MappedRow['skipReason'] {
  const isRated = parseNumber(row.getText('Your rating') ?? '0') !== 0;
  if (isRated || row.getText('Your review') !== undefined) return undefined;
  if (row.getText('Scan date') === undefined) return 'not_tasted';
  return choices.includesUnratedScans ? undefined : 'scanned_without_rating';
}

export const vivino: ImportFormat = {
  id: 'vivino',
  requiredColumns: ['Winery', 'Wine name', 'Scan date'],
  getDateColumn: () => 'Scan date',
  mapRow(row, choices) {
    const wineName = row.getText('Wine name');
    const producer = row.getText('Winery');
    const vintage = row.readVintage('Vintage');
    const { rating, sourceRating } = row.readRating('Your rating', 5);
    const review = row.getText('Your review');
    const date = row.readDate('Scan date');
    const wineKey = row.getText('Link to wine') ?? [producer, wineName, vintage].join(' ');
    return {
      name: wineName ?? producer,
      category: 'wine',
      producer,
      vintage,
      region: row.getText('Region') ?? row.getText('Country'),
      style: row.getKnownText('Wine type'),
      grapes: findGrapeNames([wineName, row.getText('Regional wine style')].join(' ')),
      rating,
      sourceRating,
      note: [review, row.getText('Personal Note')].filter(Boolean).join('\n\n'),
      date,
      timeZone: 'utc',
      venue: row.getText('Scan/Review Location'),
      price: row.getText('Wine price'),
      sourceKey: [wineKey, date, sourceRating, review],
      skipReason: getSkipReason(row, choices),
    };
  },
};
