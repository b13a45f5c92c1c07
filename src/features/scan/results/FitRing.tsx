import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';

const STROKE_WIDTH = 3.5;

export function formatFit(fitScore: number): string {
  return `${Math.round(fitScore * 100)}%`;
}

export function FitRing({ fitScore, size }: { fitScore: number; size: number }): ReactElement {
  const colors = useColors();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <View>
      <Svg width={size} height={size} fill="none" strokeWidth={STROKE_WIDTH}>
        <Circle cx={center} cy={center} r={radius} stroke={colors.fill} />
        <Circle
          cx={center}
          cy={center}
          r={radius}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[fitScore * circumference, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.center]}>
        <Text variant="captionStrong" maxFontSizeMultiplier={1}>
          {formatFit(fitScore)}
        </Text>
      </View>
    </View>
  );
}
