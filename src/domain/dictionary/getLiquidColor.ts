import type { Category, Drink, LiquidColor } from '../drink';
import { describeDrink } from './describeDrink';
import { addBrandTerms } from './findBrandTerms';
import { findTermsInStyle, findTermsInText } from './findTerms';

const DEFAULT_COLORS: Record<Category, LiquidColor> = {
  wine: 'red',
  beer: 'paleBeer',
  spirit: 'agedSpirit',
};

/** Returns the color of `drink` in the glass, or the usual color of its category. */
export function getLiquidColor({ name, category, style, grapes, region }: Drink): LiquidColor {
  const styleTerms = findTermsInStyle(style ?? '', category);
  // A wine whose style field says "White" is white, even if it is made from Pinot Noir.
  const statedColor = styleTerms.find((term) => term.category === 'wine' && term.isGeneric)?.color;
  if (statedColor) return statedColor;
  const otherTerms = [...grapes, name, region ?? ''].flatMap((text) =>
    findTermsInText(text, category),
  );
  const terms = addBrandTerms([...styleTerms, ...otherTerms], name, category);
  return describeDrink(terms).color ?? DEFAULT_COLORS[category];
}
