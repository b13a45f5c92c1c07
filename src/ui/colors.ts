import type { LiquidColor } from '../domain/drink';

export const LIGHT_COLORS = {
  background: '#F8F3EC',
  surface: '#FFFFFF',
  fill: '#ECE4DA',
  text: '#241A1D',
  textSecondary: '#6B5E60',
  outline: '#94878A',
  accent: '#7B1E3A',
  onAccent: '#FFFFFF',
  accentSubtle: '#F4E3E5',
  danger: '#B3261E',
  star: '#B5740F',
  wine: '#8E2347',
  beer: '#A86A06',
  spirit: '#2C6B68',
  /** The taste card, the photo viewer and the menu photo are dark in both themes. */
  burgundy: '#8E2347',
  deepBurgundy: '#4A1228',
  backdrop: '#1E1418',
  onDark: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#151012',
  surface: '#231B1E',
  fill: '#362B2F',
  text: '#F5EDE7',
  textSecondary: '#B3A5A8',
  outline: '#7E7074',
  accent: '#F096AC',
  onAccent: '#2A0B15',
  accentSubtle: '#3B222B',
  danger: '#FF9C8F',
  star: '#EDB552',
  wine: '#EC86A3',
  beer: '#EDB552',
  spirit: '#7CC4BE',
};

/** The tokens that have enough contrast for text. */
export type TextColor = 'text' | 'textSecondary' | 'accent' | 'danger' | 'onAccent' | 'onDark';

export const LIQUID_COLORS: Record<LiquidColor, string> = {
  red: '#8A1C3B',
  white: '#DDBE58',
  rose: '#E8968F',
  paleBeer: '#E5A52A',
  darkBeer: '#4A2A1A',
  agedSpirit: '#C0701F',
  clearSpirit: '#9CC3C4',
};

export const FLOATING_SHADOW = '0 6px 24px rgba(20, 8, 12, 0.18)';
