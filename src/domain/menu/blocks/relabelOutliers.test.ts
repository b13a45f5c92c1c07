import { buildColumn, buildHeadingRow, parseTexts } from '../../../../test/menuPages';

test('a row is read like the rows that look the same', () => {
  const names = ['Night Shift', 'Low Tide', 'Carry On', 'Green Room', 'Old Quay', 'Foxglove'];

  // "On" alone would make the next row a continuation.
  expect(parseTexts(buildColumn([buildHeadingRow('Drafts'), ...names]))).toEqual(names);
});
