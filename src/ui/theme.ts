import { useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export const GUTTER = 16;
export const CARD_RADIUS = 20;
export const PILL_RADIUS = 999;
export const MIN_TOUCH_SIZE = 44;
/** Text follows Dynamic Type up to this multiple of its size. */
export const MAX_FONT_SCALE = 2;
const LARGE_FONT_SCALE = 1.3;

/** A longer drink name is set in a smaller title size. */
export const LONG_NAME_LENGTH = 45;

const SERIF = 'Fraunces_600SemiBold';
const SERIF_ITALIC = 'Fraunces_400Regular_Italic';

export const TYPOGRAPHY = {
  largeTitle: { fontFamily: SERIF, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: SERIF, fontSize: 28, lineHeight: 34 },
  lead: { fontFamily: SERIF, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: SERIF, fontSize: 20, lineHeight: 26 },
  drinkName: { fontFamily: SERIF, fontSize: 17, lineHeight: 22 },
  note: { fontFamily: SERIF_ITALIC, fontSize: 18, lineHeight: 27 },
  body: { fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  callout: { fontSize: 15, lineHeight: 20 },
  calloutStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** True at the Dynamic Type sizes where text no longer fits in columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
