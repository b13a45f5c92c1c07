import { areTokensSimilar, foldConfusables } from './compareTokens';

test.each([
  ['pa1e', 'pale', true],
  ['n0ir', 'noir', true],
  ['guiness', 'guinness', true],
  ['reisling', 'riesling', true],
  ['glenfidditsh', 'glenfiddich', true],
  ['bock', 'rock', false],
  ['dubbel', 'double', false],
  ['10001', '10002', false],
])('the similarity of %s and %s is %s', (first, second, expected) => {
  expect(areTokensSimilar(foldConfusables(first), foldConfusables(second))).toBe(expected);
});
