import { getLiquidColor } from '../../src/domain/dictionary/getLiquidColor';
import type { Drink } from '../../src/domain/drink';
import { LIQUID_COLORS } from '../../src/ui/colors';
import { FOAM_COLOR, GLASS_SHAPES } from '../../src/ui/drawings/glassShapes';

export const SAMPLE_PHOTO_SIZE = 1000;

const WALL_COLORS = ['#6B3F22', '#4A2438', '#27403C'];
const BOTTLE_PATH =
  'M32 22H40V38C40 45 48 46 48 54V88Q48 91 45 91H27Q24 91 24 88V54C24 46 32 45 32 38Z';

function drawLights(context: OffscreenCanvasRenderingContext2D, variant: number): void {
  context.filter = 'blur(9px)';
  context.fillStyle = '#F0B05A55';
  for (let index = 1; index <= 9; index += 1) {
    context.beginPath();
    context.arc(
      (index * 37 + variant * 23) % 100,
      (index * 19) % 58,
      3 + (index % 4),
      0,
      2 * Math.PI,
    );
    context.fill();
  }
  context.filter = 'none';
}

/** Draws a bottle and the glass of `drink` on a table, as a JPEG. */
export function drawSamplePhoto(drink: Drink, variant: number): Promise<Blob> {
  const canvas = new OffscreenCanvas(SAMPLE_PHOTO_SIZE, SAMPLE_PHOTO_SIZE);
  const context = canvas.getContext('2d')!;

  function fillPath(path: string | undefined, style: string | CanvasGradient): void {
    context.fillStyle = style;
    context.fill(new Path2D(path));
  }

  context.scale(SAMPLE_PHOTO_SIZE / 100, SAMPLE_PHOTO_SIZE / 100);
  const wall = context.createLinearGradient(0, 0, 70, 90);
  wall.addColorStop(0, WALL_COLORS[variant % WALL_COLORS.length]!);
  wall.addColorStop(1, '#1C1014');
  fillPath('M0 0H100V100H0Z', wall);
  drawLights(context, variant);
  fillPath('M0 85H100V100H0Z', '#46291A');
  fillPath(BOTTLE_PATH, '#10160F');
  fillPath('M32 22H40V33H32Z', '#7B1E3A');
  fillPath('M24 60H48V81H24Z', '#EFE4CF');
  fillPath('M29 65H43V66H29ZM31 69H41V69.7H31ZM33.5 75H38.5V75.7H33.5Z', '#7A5340');
  fillPath('M27 52H28.5V88H27Z', '#FFFFFF22');

  const shape = GLASS_SHAPES[drink.category];
  context.translate(42, 44);
  context.scale(0.52, 0.52);
  fillPath(shape.liquid, LIQUID_COLORS[getLiquidColor(drink)]);
  fillPath(shape.foam, FOAM_COLOR);
  context.strokeStyle = '#F5E6D2AA';
  context.stroke(new Path2D(`${shape.outline} ${shape.highlight}`));
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
