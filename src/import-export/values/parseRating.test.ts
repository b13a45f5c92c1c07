import { parseRating } from './parseRating';

test.each([
  ['0.1', 5, 0.5],
  ['3.75', 5, 4],
  ['4,2', 5, 4],
  ['4.5 stars', 5, 4.5],
  ['4½', 5, 4.5],
  ['3 1/2', 5, 3.5],
  ['93+', 100, 4.5],
  ['7.5', 10, 4],
  ['16', 20, 3],
  ['59', 100, 0.5],
  ['80', 100, 3],
  ['88', 100, 3.5],
  ['89 pts', 100, 4],
  ['96', 100, 5],
  ['8/10', 5, 4],
  ['4 out of 5', 100, 4],
  ['★★★½☆', 10, 3.5],
  ['⭐️⭐️', 5, 2],
])('"%s" on a scale of %i is %d stars', (text, scale, expected) => {
  expect(parseRating(text, scale).rating).toBe(expected);
});

test.each(['0', '☆☆☆☆☆'])('"%s" is no rating', (text) => {
  expect(parseRating(text, 5)).toEqual({});
});

test.each(['6', '-1', '3-4', '4/7', 'NaN', 'Infinity', '#REF!', 'about 4'])(
  '"%s" is not a score out of 5',
  (text) => {
    expect(parseRating(text, 5)).toBeUndefined();
  },
);
