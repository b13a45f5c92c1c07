import { convertVisionResult } from './convertVisionResult';

const LINE = { text: 'Barolo 2019', x: 0.1, y: 0.7, width: 0.5, height: 0.05 };
const RESULT = { pixelWidth: 1000, pixelHeight: 2000, exifOrientation: 1, lines: [LINE] };

test('a box from the bottom left becomes pixels from the top left', () => {
  expect(convertVisionResult(RESULT).lines).toEqual([
    { text: 'Barolo 2019', frame: { left: 100, top: 500, width: 500, height: 100 } },
  ]);
});

test.each([1, 2, 3, 4])('EXIF orientation %i keeps the stored size', (exifOrientation) => {
  const page = convertVisionResult({ ...RESULT, exifOrientation });

  expect(page).toMatchObject({ width: 1000, height: 2000 });
});

test.each([5, 6, 7, 8])('EXIF orientation %i swaps width and height', (exifOrientation) => {
  const page = convertVisionResult({ ...RESULT, exifOrientation });

  expect(page).toMatchObject({
    width: 2000,
    height: 1000,
    lines: [{ frame: { left: 200, top: 250, width: 1000, height: 50 } }],
  });
});

test('a box that extends past the image is clipped to it', () => {
  const line = { ...LINE, x: -0.01, y: -0.01, width: 1.02, height: 1.02 };

  const [{ frame }] = convertVisionResult({ ...RESULT, lines: [line] }).lines;

  expect(frame).toEqual({ left: 0, top: 0, width: 1000, height: 2000 });
});
