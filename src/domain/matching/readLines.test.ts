import { matchLine } from '../../../test/matchMenu';

test.each([
  'Old Quay Rum on the rocks',
  'Old Quay Rum (served with lime)',
  'old quay rum tall glass, ginger beer',
])('the serving note in "%s" does not hide the logged drink', (line) => {
  expect(matchLine(line, [{ name: 'Old Quay Rum', category: 'spirit' }]).bucket).toBe('had');
});

test('a serving note is not part of the saved name', () => {
  expect(matchLine('Old Quay Rum on the rocks').drink.name).toBe('Old Quay Rum');
});

test('serving words with capitals stay in the name', () => {
  expect(matchLine('Heron on the Rocks').drink.name).toBe('Heron on the Rocks');
});

test.each(['KestrelMerlot Chile', 'Kestrel MerlotVG', 'Kestrel Merlot2019', 'Kestrel Merlotltaly'])(
  'the joined words in "%s" do not hide the logged drink',
  (line) => {
    expect(matchLine(line, [{ name: 'Kestrel Merlot', category: 'wine' }]).bucket).toBe('had');
  },
);

test('a name with an inner capital stays one word', () => {
  expect(matchLine('HarborLight Porter').drink.name).toBe('HarborLight Porter');
});
