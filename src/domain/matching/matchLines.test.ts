import * as fc from 'fast-check';
import { matchLine, matchMenu } from '../../../test/matchMenu';
import { MAX_NAME_LENGTH } from '../moment';

const repeatMoment = (count, fields) => Array(count).fill(fields);

const AVERAGE_WINES = ['Merlot', 'Malbec', 'Rioja', 'Soave', 'Chianti'].flatMap((name) => [
  ...repeatMoment(50, { name, rating: 3 }),
  ...repeatMoment(50, { name, rating: 3.5 }),
]);

test('four Rieslings among ten unrated moments make another Riesling match', () => {
  const rieslings = ['Keller', 'Prüm', 'Leitz', 'Loosen'].map((name) => `${name} Riesling`);
  const names = [...rieslings, 'Merlot', 'Malbec', 'Rioja', 'Soave', 'Chianti', 'Cava'];

  const result = matchLine(
    'Trimbach Riesling',
    names.map((name) => ({ name })),
  );

  expect(result).toMatchObject({ bucket: 'match', reason: 'You keep coming back to Riesling' });
});

test.each([
  [{ name: 'Hillside Gamay' }, 'Lapierre Morgon 2022', 'You love Gamay'],
  [{ name: 'Night Stout', category: 'beer' }, 'Harbor Oatmeal Stout', 'You love Stout'],
])('three five-star %j among 500 average wines make "%s" match', (drink, line, reason) => {
  const journal = [...AVERAGE_WINES, ...repeatMoment(3, { ...drink, rating: 5 })];

  expect(matchLine(line, journal)).toMatchObject({ bucket: 'match', fitScore: 1, reason });
});

test('an average grape does not match beside a loved one', () => {
  const journal = [...AVERAGE_WINES, ...repeatMoment(3, { name: 'Gamay', rating: 5 })];

  expect(matchLine('Duckhorn Merlot', journal).bucket).toBe('new');
});

test('the most-logged style matches at four stars, even below the average rating', () => {
  const journal = [
    ...repeatMoment(20, { category: 'beer', style: 'IPA', rating: 4 }),
    ...repeatMoment(15, { category: 'beer', style: 'Stout', rating: 5 }),
  ];

  expect(matchLine('Harbor IPA', journal).bucket).toBe('match');
});

test('a disliked grape excludes a wine of a loved region', () => {
  const journal = [
    ...repeatMoment(5, { region: 'Napa', rating: 5 }),
    ...repeatMoment(2, { name: 'Chardonnay', rating: 1 }),
  ];

  const results = matchMenu(['Hillside Napa Chardonnay', 'Hillside Napa Merlot'], journal);

  expect(results.map(({ bucket }) => bucket)).toEqual(['new', 'match']);
});

test('a loved country does not make all of its wines match', () => {
  const journal = repeatMoment(5, { name: 'Barolo', rating: 5 });

  expect(matchLine('Pieropan Soave, Italy', journal).bucket).toBe('new');
});

test('a grape with an OCR error still matches', () => {
  const journal = repeatMoment(3, { name: 'Keller Riesling', rating: 5 });

  expect(matchLine('Trimbach Ries1ing', journal).bucket).toBe('match');
});

test.each([
  ['RIDGE Geyserville', 'Ridge Vineyards'],
  ['Chardonnay, Ridge', 'Ridge Vineyards'],
  ['Stone Ridge Merlot', undefined],
  ['Ridge Pale Ale', undefined],
])('the known producer of "%s" is %s', (line, expected) => {
  const journal = [{ name: 'Monte Bello', producer: 'Ridge Vineyards' }];

  expect(matchLine(line, journal)).toMatchObject({ bucket: 'new', knownProducer: expected });
});

test('any text gives one result per line, with a name that can be saved', () => {
  const menuWord = fc.constantFrom(...'Rosé IPA 2019 12 $9 5% , ( “ ” · Italy de NV ß'.split(' '));
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 500, size: 'max' }),
    fc.array(fc.oneof(menuWord, fc.string())).map((words) => words.join(' ')),
  );
  const property = fc.property(fc.array(fc.record({ text, detail: text })), (lines) => {
    const journal = lines.slice(0, 3).map((line) => matchLine(line).drink);

    const results = matchMenu(lines, journal);

    expect(results).toHaveLength(lines.length);
    for (const { drink } of results) {
      expect(drink.name.trim()).not.toBe('');
      expect(drink.name.length).toBeLessThanOrEqual(MAX_NAME_LENGTH);
    }
  });

  fc.assert(property, { seed: 1 });
});

test('a grape that is logged often at four stars matches beside one that is loved more', () => {
  const journal = [
    ...repeatMoment(15, { name: 'Riesling', rating: 5 }),
    ...repeatMoment(10, { name: 'Barolo', rating: 4 }),
  ];

  expect(matchLine('Barbaresco 2019', journal).reason).toBe('You love Nebbiolo');
});

test('without ratings, only what is logged often matches', () => {
  const journal = [
    ...repeatMoment(20, { name: 'Riesling' }),
    ...repeatMoment(3, { name: 'Merlot' }),
  ];

  const results = matchMenu(['Hillside Riesling', 'Hillside Merlot'], journal);

  expect(results.map(({ bucket }) => bucket)).toEqual(['match', 'new']);
});

test('the reason names the grape, even if the region is rated higher', () => {
  const journal = [
    ...repeatMoment(3, { name: 'Mosel Riesling', rating: 4.5 }),
    ...repeatMoment(3, { name: 'Gamay', rating: 5 }),
    ...AVERAGE_WINES,
  ];

  expect(matchLine('Hillside Riesling, Mosel', journal).reason).toBe('You love Riesling');
});

test.each(['$14', '2019', '5%', '...', 'DOCG', '“', 'Hillside '.repeat(40)])(
  'the line "%s" gives a name that can be saved',
  (line) => {
    const { length } = matchLine(line).drink.name.trim();

    expect(length).toBeGreaterThan(0);
    expect(length).toBeLessThanOrEqual(MAX_NAME_LENGTH);
  },
);

test.each([
  [4, 9, 'match'],
  [3.5, 9, 'new'],
  [5, 20, 'new'],
])(
  'one Viognier of %s stars among %s other wines makes another "%s"',
  (rating, otherCount, expected) => {
    const journal = [
      { name: 'Hillside Viognier', rating },
      ...Array(otherCount).fill({ rating: 3 }),
    ];

    expect(matchLine('Larkspur Viognier', journal).bucket).toBe(expected);
  },
);
