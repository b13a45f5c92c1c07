import type { ImportFormat } from './importFormat';

const TRAILING_YEAR = /^(.+)\((\d{4})\)$/s;
const CHECKIN_NUMBER = /\/(\d+)\/?$/;
const HOME_VENUE = 'untappd at home';

export const untappd: ImportFormat = {
  id: 'untappd',
  requiredColumns: ['beer_name', 'brewery_name', 'created_at'],
  getDateColumn: () => 'created_at',
  mapRow(row) {
    const beerName = row.getText('beer_name');
    const [, nameWithoutYear, year = ''] = TRAILING_YEAR.exec(beerName ?? '') ?? [];
    const vintage = row.parseVintage(year);
    const producer = row.getText('brewery_name');
    const date = row.readDate('created_at');
    const venue = row.getText('venue_name');
    const checkinNumber =
      CHECKIN_NUMBER.exec(row.getText('checkin_url') ?? '')?.[1] ?? row.getIdentifier('checkin_id');
    return {
      name: vintage === undefined ? beerName : nameWithoutYear,
      category: 'beer',
      producer,
      vintage,
      style: row.getText('beer_type'),
      region: row.getText('brewery_country'),
      note: row.getText('comment'),
      date,
      tags: row.getList('flavor_profiles'),
      people: row.getList('tagged_friends'),
      venue: venue?.toLowerCase() === HOME_VENUE ? 'Home' : venue,
      sourceKey: checkinNumber === undefined ? [producer, beerName, date] : [checkinNumber],
      ...row.readRating('rating_score', 5),
    };
  },
};
