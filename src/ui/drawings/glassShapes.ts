import type { Category } from '../../domain/drink';

export const GLASS_VIEW_SIZE = 100;
export const FOAM_COLOR = '#FBF1DC';

/** SVG path data in a square of `GLASS_VIEW_SIZE`. */
export interface GlassShape {
  outline: string;
  liquid: string;
  highlight: string;
  foam?: string;
}

export const GLASS_SHAPES: Record<Category, GlassShape> = {
  wine: {
    outline:
      'M33 7H67C71 16 74 27 74 36C74 51 63 61 50 61C37 61 26 51 26 36C26 27 29 16 33 7ZM50 61V92M34 93Q50 90 66 93',
    liquid: 'M26.2 32H73.8L74 36C74 51 63 61 50 61C37 61 26 51 26 36Z',
    highlight: 'M32.5 38C33 45 36.5 50 41.5 53',
  },
  beer: {
    outline: 'M26 9H74L67.4 88.5Q67 93 62.5 93H37.5Q33 93 32.6 88.5Z',
    liquid: 'M27.4 26H72.6L67.4 88.5Q67 93 62.5 93H37.5Q33 93 32.6 88.5Z',
    highlight: 'M35.5 35L39 80',
    foam: 'M26.4 14H73.6L72.6 26H27.4Z',
  },
  spirit: {
    outline: 'M20 21H80L76.4 76Q76 81 71 81H29Q24 81 23.6 76ZM23.3 71H76.7',
    liquid: 'M21.6 45H78.4L76.7 71H23.3Z',
    highlight: 'M29.5 52L30.3 64',
  },
};
