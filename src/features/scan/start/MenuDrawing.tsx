import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { LIGHT_COLORS } from '../../../ui/colors';
import { GradientBackground } from '../../../ui/drawings/GradientBackground';
import { layout } from '../../../ui/layout';
import { CARD_RADIUS, TYPOGRAPHY } from '../../../ui/theme';

const CANDLELIGHT_COLOR = '#553526';
const SCREEN_HEIGHT_SHARE = 0.26;
const VIEWFINDER_PATH =
  'M36 40V24q0-8 8-8h16M300 16h16q8 0 8 8v16M324 180v16q0 8-8 8h-16M60 204H44q-8 0-8-8v-16';
const MENU_LINES = [
  { name: 'Old Vine Zinfandel', price: 14 },
  { name: 'Mosel Riesling Kabinett', price: 13 },
  { name: 'Barbaresco 2019', price: 21 },
  { name: 'Albariño, Rías Baixas', price: 12 },
  { name: 'Etna Rosso 2021', price: 15 },
];

/** A wine list on a table, seen through a viewfinder. The paper is light in both themes. */
export function MenuDrawing(): ReactElement {
  const height = useSafeAreaFrame().height * SCREEN_HEIGHT_SHARE;
  const { accent, accentSubtle, backdrop, background, text } = LIGHT_COLORS;
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <GradientBackground startColor={CANDLELIGHT_COLOR} endColor={backdrop} />
      <View style={layout.fill}>
        <Svg width="100%" height="100%" viewBox="0 0 360 220">
          <Path
            d={VIEWFINDER_PATH}
            fill="none"
            stroke={background}
            strokeOpacity={0.6}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
          <G
            transform="rotate(-2 180 110)"
            fontFamily={TYPOGRAPHY.heading.fontFamily}
            fontSize={11}
            fill={text}
          >
            <Rect x={62} y={30} width={236} height={160} rx={3} fill={background} />
            <Rect
              x={72}
              y={87}
              width={216}
              height={21}
              rx={7}
              fill={accentSubtle}
              stroke={accent}
              strokeWidth={1.5}
            />
            <SvgText x={180} y={55} textAnchor="middle" letterSpacing={3}>
              BY THE GLASS
            </SvgText>
            {MENU_LINES.map(({ name, price }, index) => (
              <G key={name} transform={`translate(0 ${79 + index * 22.5})`}>
                <SvgText x={81}>{name}</SvgText>
                <SvgText x={279} textAnchor="end">
                  {price}
                </SvgText>
              </G>
            ))}
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
});
