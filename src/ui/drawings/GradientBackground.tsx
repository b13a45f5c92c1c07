import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientBackgroundProps {
  startColor: string;
  endColor: string;
  startOpacity?: number;
  endOpacity?: number;
  direction?: 'diagonal' | 'vertical';
}

/** Fills its parent, with `startColor` at the top. */
export function GradientBackground({
  startColor,
  endColor,
  startOpacity = 1,
  endOpacity = 1,
  direction = 'diagonal',
}: GradientBackgroundProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={direction === 'diagonal' ? 1 : 0}
            y2={1}
          >
            <Stop offset={0} stopColor={startColor} stopOpacity={startOpacity} />
            <Stop offset={1} stopColor={endColor} stopOpacity={endOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
