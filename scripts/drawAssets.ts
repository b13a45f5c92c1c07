/** Draws the app icons and splash images into `assets/`. Run it with `npm run assets`. */
import path from 'node:path';
import { launchChromium } from '../dev/browser/launchChromium';
import type { Category } from '../src/domain/drink';
import { DARK_COLORS, LIGHT_COLORS, LIQUID_COLORS, type Colors } from '../src/ui/colors';
import { FOAM_COLOR, GLASS_SHAPES } from '../src/ui/drawings/glassShapes';

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets');

type Gradient = [topColor: string, bottomColor: string];

interface IconPalette {
  background: Gradient;
  glass: Gradient;
  liquid: Gradient;
  ribbon: Gradient;
}

const LIGHT_ICON: IconPalette = {
  background: ['#9C274E', LIGHT_COLORS.deepBurgundy],
  glass: ['#FFFCF7', '#EEDCCB'],
  liquid: ['#D23C68', '#7B1638'],
  ribbon: ['#D9962B', '#F7CB74'],
};

/** iOS draws its own background behind a dark icon. */
const DARK_ICON: IconPalette = {
  ...LIGHT_ICON,
  background: ['transparent', 'transparent'],
  glass: ['#F7E4E3', '#E5B4BC'],
};

/** iOS maps the brightness of an opaque, grayscale icon to the user's tint. */
const TINTED_ICON: IconPalette = {
  background: ['#000000', '#000000'],
  glass: ['#FFFFFF', '#C8C8C8'],
  liquid: ['#6A6A6A', '#242424'],
  ribbon: ['#777777', '#BBBBBB'],
};

function drawGradient(id: string, [topColor, bottomColor]: Gradient): string {
  return `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
  </linearGradient>`;
}

/** A notebook cover: a wine glass and a bookmark ribbon. */
function drawIcon(palette: IconPalette): string {
  const { outline, liquid, highlight } = GLASS_SHAPES.wine;
  const [bowl, stem, foot] = outline.split(/(?=M)/);
  return `
    ${drawGradient('background', palette.background)}
    ${drawGradient('glass', palette.glass)}
    ${drawGradient('liquid', palette.liquid)}
    ${drawGradient('ribbon', palette.ribbon)}
    <mask id="silhouette" stroke="white" stroke-width="4.6">
      <path d="${bowl}" fill="white"/>
      <path d="${stem}" stroke-linecap="butt"/>
      <path d="${foot}"/>
    </mask>
    <mask id="interior"><path d="${bowl}" fill="white" stroke="black" stroke-width="3"/></mask>
    <filter id="shadow"><feDropShadow dx="0" dy="1.2" stdDeviation="1.2" flood-opacity="0.3"/></filter>
    <rect width="100" height="100" fill="url(#background)"/>
    <g filter="url(#shadow)">
      <path d="M73 -5H83V25L78 21L73 25Z" fill="url(#ribbon)"/>
      <g transform="translate(50 51.5) scale(0.78) translate(-50 -50)">
        <rect width="100" height="100" fill="url(#glass)" mask="url(#silhouette)"/>
        <path d="${liquid}" fill="url(#liquid)" mask="url(#interior)"/>
        <path d="${highlight}" transform="translate(1 -0.5)" stroke="white" stroke-opacity="0.55" stroke-width="2.6"/>
      </g>
    </g>`;
}

/** The three glasses of the empty Journal, on one baseline. */
function drawSplash(colors: Colors): string {
  function drawGlass(category: Category, liquidColor: string, transform: string): string {
    const { outline, liquid, highlight, foam = '' } = GLASS_SHAPES[category];
    return `<g transform="${transform}">
      <path d="${liquid}" fill="${liquidColor}"/>
      <path d="${foam}" fill="${FOAM_COLOR}"/>
      <path d="${highlight}" stroke="${colors.onDark}" stroke-opacity="0.4" stroke-width="2.5"/>
      <path d="${outline}" stroke="${colors.text}" stroke-opacity="0.8" stroke-width="8" vector-effect="non-scaling-stroke"/>
    </g>`;
  }

  return `
    ${drawGlass('beer', LIQUID_COLORS.paleBeer, 'translate(1 35) scale(0.39)')}
    ${drawGlass('wine', LIQUID_COLORS.red, 'translate(24 23) scale(0.52)')}
    ${drawGlass('spirit', LIQUID_COLORS.agedSpirit, 'translate(62 43.7) scale(0.34)')}`;
}

/** SVG content in a 100 × 100 view box, by file name. */
const DRAWINGS = {
  'icon-light.png': drawIcon(LIGHT_ICON),
  'icon-dark.png': drawIcon(DARK_ICON),
  'icon-tinted.png': drawIcon(TINTED_ICON),
  'splash-light.png': drawSplash(LIGHT_COLORS),
  'splash-dark.png': drawSplash(DARK_COLORS),
};

async function drawAssets(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const [fileName, drawing] of Object.entries(DRAWINGS)) {
      await page.setContent(`<body style="margin: 0">
        <svg viewBox="0 0 100 100" fill="none" stroke-linecap="round" stroke-linejoin="round">${drawing}</svg>
      </body>`);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        // The App Store rejects a primary icon that has an alpha channel.
        omitBackground: fileName !== 'icon-light.png',
      });
    }
  } finally {
    await browser.close();
  }
}

void drawAssets();
