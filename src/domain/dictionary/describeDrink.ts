import type { LiquidColor } from '../drink';
import { getLineage, isWineColor, type Term } from './term';

const GRAPE_COLOR_BY_STYLE = new Map<string, LiquidColor>([
  ['Blanc de Blancs', 'white'],
  ['Blanc de Noirs', 'red'],
]);

/** What a set of terms says about one drink, directly or by implication. */
interface DrinkDescription {
  grapes: Term[];
  style?: Term;
  region?: Term;
  color?: LiquidColor;
}

/** Returns the first of `terms` that is not generic, narrowed by any later term inside it. */
function pickMostSpecific(terms: readonly Term[]): Term | undefined {
  const first = terms.find((term) => !term.isGeneric) ?? terms[0];
  return (
    first && terms.reduce((best, term) => (getLineage(term).includes(best) ? term : best), first)
  );
}

function getSharedColor(grapes: readonly Term[]): LiquidColor | undefined {
  const color = grapes[0]?.color;
  return grapes.every((grape) => grape.color === color) ? color : undefined;
}

/**
 * Returns the grapes of `region` that have the wine's color: Sauvignon Blanc for Sancerre, Pinot
 * Noir for Sancerre Rouge, and none for Burgundy, whose color is unknown.
 */
function getImpliedGrapes(region: Term, styles: Term[], statedColor?: LiquidColor): Term[] {
  const { grapes = [], style } = region;
  if (style && !isWineColor(style)) {
    // A sparkling or fortified wine blends grapes of both colors, unless its style says otherwise.
    const onlyColor = styles.map(({ name }) => GRAPE_COLOR_BY_STYLE.get(name)).find(Boolean);
    return grapes.filter((grape) => !onlyColor || grape.color === onlyColor);
  }
  const wineColor = statedColor ?? style?.color ?? getSharedColor(grapes);
  const grapeColor = wineColor === 'rose' ? 'red' : wineColor;
  return grapes.filter((grape) => grape.color === grapeColor);
}

/** Describes the drink that `terms` name. They are of one category, the most reliable first. */
export function describeDrink(terms: readonly Term[]): DrinkDescription {
  const styles = terms.filter((term) => term.kind === 'style');
  const namedGrapes = [...new Set(terms.filter((term) => term.kind === 'grape'))];
  const region = pickMostSpecific(terms.filter((term) => term.kind === 'region'));
  const roseStyle = styles.find((style) => style.color === 'rose');
  const statedColor = (roseStyle ?? styles.find(isWineColor))?.color;

  const grapes =
    namedGrapes.length === 0 && region
      ? getImpliedGrapes(region, styles, statedColor)
      : namedGrapes;
  // A stated color or grape overrides a region's usual color, but not a style such as Sparkling.
  const isColorKnown = statedColor !== undefined || namedGrapes.length > 0;
  if (region?.style && !(isColorKnown && isWineColor(region.style))) styles.push(region.style);
  const style = pickMostSpecific(styles);

  // "Red" and "White" also occur in producers' names, so a grape outranks them.
  const styleColor = style?.isGeneric ? (namedGrapes[0]?.color ?? style.color) : style?.color;
  return {
    grapes,
    style,
    region,
    color: roseStyle?.color ?? styleColor ?? grapes[0]?.color ?? statedColor,
  };
}
