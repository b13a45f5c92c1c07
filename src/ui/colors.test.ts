import { DARK_COLORS, LIGHT_COLORS } from './colors';

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TOKEN_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'danger'].flatMap((foreground) =>
    ['background', 'surface', 'fill', 'accentSubtle'].map((background) => [foreground, background]),
  ),
  ['onAccent', 'accent'],
  ['onDark', 'burgundy'],
  ['onDark', 'deepBurgundy'],
  ['onDark', 'backdrop'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s has a contrast of at least 4.5:1', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
