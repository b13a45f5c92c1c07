import fc from 'fast-check';
import { buildLabel, buildMoment } from '../../../test/builders';
import { LabelDirectory } from '../LabelDirectory';
import { createSearch } from './createSearch';
import { Timeline } from './Timeline';

function isFound(fields, query, labelRecords = []) {
  const { entries } = new Timeline([buildMoment(fields)]);
  return createSearch(entries, new LabelDirectory(labelRecords).labels)(query).length === 1;
}

test.each([
  ['cotes', { name: 'Côtes du Rhône' }],
  ['nogne', { producer: 'Nøgne Ø' }],
  ['weiss', { name: 'Weiß' }],
  ["d'asti", { name: 'Moscato d’Asti' }],
  ['CÔTES', { name: 'Cotes' }],
  ['weizen', { style: 'Hefeweizen' }],
  ['崎', { name: '山崎' }],
  ['nebb', { grapes: ['Barbera', 'Nebbiolo'] }],
  ['mosel 2019', { region: 'Mosel', vintage: 2019 }],
  ['slipway', { venue: 'The Slipway' }],
  ['tar', { note: 'Roses,\ntar.' }],
  ['(brut', { name: 'Cava (Brut)' }],
])('the search "%s" finds %j', (query, fields) => {
  expect(isFound(fields, query)).toBe(true);
});

test.each([
  ['gin', { name: 'Original Lager' }],
  ['mosel barolo', { region: 'Mosel' }],
  ['undefined', {}],
])('the search "%s" does not find %j', (query, fields) => {
  expect(isFound(fields, query)).toBe(false);
});

test('a search combines words from the name, a tag and a person', () => {
  const [tag, person] = [buildLabel({ label: 'Smoky' }), buildLabel({ label: 'René' })];
  const fields = { name: 'Islay', tagIds: [tag.id], personIds: [person.id] };

  expect(isFound(fields, 'rene smoky islay', [tag, person])).toBe(true);
});

test('earlier queries never change the result of a query', () => {
  const names = ['Hefeweizen', 'Weizenbock', 'Wein Hefe'];
  const { entries } = new Timeline(names.map((name) => buildMoment({ name })));
  const query = fc.constantFrom('', 'w', 'wei', 'weiz', 'weize', 'weize h', 'h', 'h wei');

  fc.assert(
    fc.property(fc.array(query), (queries) => {
      const search = createSearch(entries, []);
      for (const text of queries) expect(search(text)).toEqual(createSearch(entries, [])(text));
    }),
    { seed: 1 },
  );
});
