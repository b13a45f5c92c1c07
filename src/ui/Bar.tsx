import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { PILL_RADIUS, useColors } from './theme';

const HEIGHT = 8;

interface BarProps extends ViewProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

export function Bar({ fraction, color, style, ...props }: BarProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.fill }, style]} {...props}>
      {fraction > 0 && (
        <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: color }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT, minWidth: HEIGHT, borderRadius: PILL_RADIUS },
});
