import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { getLiquidColor } from '../../domain/dictionary/getLiquidColor';
import type { Drink } from '../../domain/drink';
import { LIQUID_COLORS } from '../colors';
import { layout } from '../layout';
import { Glass } from './Glass';

/** 17% opacity, as the alpha digits of a hex color. */
const TINT_ALPHA = '2B';

interface GlassTileProps {
  drink: Drink;
  glassSize: number;
  style: StyleProp<ViewStyle>;
}

/** The glass of `drink` on a tint of its color. */
export function GlassTile({ drink, glassSize, style }: GlassTileProps): ReactElement {
  const liquidColor = getLiquidColor(drink);
  const backgroundColor = `${LIQUID_COLORS[liquidColor]}${TINT_ALPHA}`;
  return (
    <View style={[layout.center, { backgroundColor }, style]}>
      <Glass category={drink.category} liquidColor={liquidColor} size={glassSize} />
    </View>
  );
}
