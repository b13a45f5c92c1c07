import { readdirSync, readFileSync } from 'node:fs';
import { summarizeImport } from '../../../scripts/summarizeImport';
import { FIXTURE_DIRECTORY, planFile, readFixture } from '../../../test/importFiles';
import { parseImportFile } from '../parseImportFile';

const FIXTURES = readdirSync(FIXTURE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.expected.json'))
  .map((fileName) => JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8')));

function listEntries(fileName) {
  return planFile(readFixture(fileName)).plan.entries;
}

test.each(FIXTURES.filter(({ error }) => !error))('$file gives its expected result', (fixture) => {
  const { format, moments, skipped, warnings } = fixture;

  const { file, plan } = planFile(readFixture(fixture.file), {}, fixture.deviceTimeZone);

  expect(summarizeImport(file, plan)).toEqual({ format, moments, skipped, warnings });
});

test.each(FIXTURES.filter(({ error }) => error))('$file is refused as $error', (fixture) => {
  expect(() => parseImportFile(readFixture(fixture.file))).toThrow(
    expect.objectContaining({ code: fixture.error }),
  );
});

test.each(FIXTURES.filter(({ userChoices }) => userChoices))(
  '$file has its expected choices preselected',
  ({ file, userChoices }) => {
    expect(parseImportFile(readFixture(file)).preselectedChoices).toMatchObject(userChoices);
  },
);

test('a Vivino note is the review, a blank line and the personal note', () => {
  const [{ moment }] = listEntries('vivino-16-columns.csv');

  expect(moment.note).toBe('Dark fruit, pencil shavings.\nMira said "again".\n\n2031');
});

test('a Vivino row has its grapes, region, style and price', () => {
  expect(listEntries('vivino-19-columns.csv')[2].moment).toMatchObject({
    grapes: ['Malbec'],
    region: 'Mendoza',
    style: 'Red Wine',
    price: 'BRL 105',
  });
});

test('an Untappd check-in has its flavors as tags and its friends as people', () => {
  expect(listEntries('untappd-32-columns.csv')[0]).toMatchObject({
    tags: ['hoppy', 'citrus', 'light bodied'],
    people: ['Mira Example', 'Jon Sample'],
  });
});

test('the venue "Untappd at Home" becomes "Home"', () => {
  expect(listEntries('untappd-32-columns.csv')[2].moment.venue).toBe('Home');
});

test.each(['untappd-32-keys-numbers.json', 'untappd-resaved-day-first.csv'])(
  '%s has the same ids as the original CSV export',
  (fileName) => {
    const getIds = (name) => new Set(listEntries(name).map(({ moment }) => moment.id));

    expect(getIds(fileName)).toEqual(getIds('untappd-32-columns.csv'));
  },
);

test('a CellarTracker price has its currency, and a price of 0 is none', () => {
  const [priced, free] = listEntries('cellartracker-consumed-40-columns.csv');

  expect([priced.moment.price, free.moment.price]).toEqual(['USD 44', undefined]);
});

test('a CellarTracker region is the narrowest one that is known', () => {
  const { moments } = planFile('iWine,iConsumed,Wine,Region,Appellation\n1,1,Tinto,Dão,Unknown');

  expect(moments[0].region).toBe('Dão');
});

test('a defective CellarTracker bottle is tagged "flawed"', () => {
  expect(listEntries('cellartracker-notes-unverified.csv')[3].tags).toEqual(['flawed']);
});

test('numeric entities in a CellarTracker note are decoded', () => {
  const { moments } = planFile('iWine,TastingDate,Wine,TastingNotes\n1,,Tavel,Ros&#233; &#x1F377;');

  expect(moments[0].note).toBe('Rosé 🍷');
});

test('a CellarTracker file of exactly 25 rows warns that it may be one page', () => {
  const { file } = planFile(`iWine,iConsumed,Wine${'\n1,1,Barolo'.repeat(25)}`);

  expect(file.warnings).toEqual(['first_page_only']);
});
