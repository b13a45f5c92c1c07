import { buildMoment } from '../../../test/builders';
import { DrinkIndex } from './DrinkIndex';
import { getDrinkKey } from './indexing/getDrinkKey';

const JANUARY = '2026-01-01T12:00:00.000Z';
const MARCH = '2026-03-01T12:00:00.000Z';

function suggestNames(fieldsList, typedText, limit = 5) {
  const index = new DrinkIndex(fieldsList.map(buildMoment));
  return index.suggestDrinks(typedText, limit).map(({ latestMoment }) => latestMoment.name);
}

test.each([
  [{ name: 'Barolo 2018' }, { name: 'BAROLO' }],
  [{ name: 'Morgon', producer: 'Domaine Lapierre' }, { name: 'Lapierre Morgon' }],
  [{ name: 'Tawny 10 Year Old' }, { name: 'Tawny 10yr' }],
])('%j and %j are one drink', (first, second) => {
  expect(getDrinkKey(buildMoment(first))).toBe(getDrinkKey(buildMoment(second)));
});

test.each([
  [
    { name: 'Malbec', producer: 'Catena' },
    { name: 'Malbec', producer: 'Zuccardi' },
  ],
  [
    { name: 'Forester 1910', category: 'spirit' },
    { name: 'Forester 1920', category: 'spirit' },
  ],
  [{ name: 'Reserve' }, { name: 'Reserve', category: 'beer' }],
  [{ name: '🍷' }, { name: '🥂' }],
])('%j and %j are different drinks', (first, second) => {
  expect(getDrinkKey(buildMoment(first))).not.toBe(getDrinkKey(buildMoment(second)));
});

test('the moments of a drink are listed newest first, and undated last', () => {
  const [older, undated, newer] = [JANUARY, undefined, MARCH].map((occurredAt) =>
    buildMoment({ occurredAt }),
  );
  const index = new DrinkIndex([older, undated, newer, buildMoment({ name: 'Other' })]);

  expect(index.getMomentsOfDrink(older)).toEqual([newer, older, undated]);
});

test('suggestions match the start of any word of the name or producer', () => {
  const journal = [{ name: 'Côte du Py', producer: 'Foillard' }, { name: 'Apricot' }];

  expect(suggestNames(journal, 'foi cot')).toEqual(['Côte du Py']);
});

test('the drink had most often is suggested first', () => {
  const journal = [{ name: 'Merlot' }, { name: 'Merlot' }, { name: 'Malbec' }];

  expect(suggestNames(journal, 'm', 1)).toEqual(['Merlot']);
});

test('empty text suggests the most recent drinks', () => {
  const merlot = { name: 'Merlot', occurredAt: JANUARY };

  expect(suggestNames([merlot, { name: 'Gamay', occurredAt: MARCH }, merlot], '')).toEqual([
    'Gamay',
    'Merlot',
  ]);
});

test('removing the latest moment of a drink promotes the previous one', () => {
  const [older, newer] = [JANUARY, MARCH].map((occurredAt) => buildMoment({ occurredAt }));
  const index = new DrinkIndex([older, newer]);

  index.removeMoment(newer);

  expect(index.suggestDrinks('house', 5)).toEqual([{ latestMoment: older, momentCount: 1 }]);
});

test('removing the only moment of a drink removes its suggestion', () => {
  const moment = buildMoment();
  const index = new DrinkIndex([moment]);

  index.removeMoment(moment);

  expect(index.suggestDrinks('', 5)).toEqual([]);
});

test('removing the only moment of a drink removes its name from the lookup', () => {
  const moment = buildMoment();
  const index = new DrinkIndex([moment]);

  index.removeMoment(moment);

  expect(index.hasDrinkNamed(moment.name)).toBe(false);
});

test.each([
  ['1664', true],
  ['6x', true],
  ['16', false],
  ['', false],
])('hasDrinkNamed("%s") is %s', (text, expected) => {
  const index = new DrinkIndex([
    buildMoment({ name: '1664', producer: 'Kronenbourg', category: 'beer' }),
    buildMoment({ name: '6X', category: 'beer' }),
  ]);

  expect(index.hasDrinkNamed(text)).toBe(expected);
});
