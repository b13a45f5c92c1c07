import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientBackground } from './drawings/GradientBackground';
import { Text } from './Text';
import { CARD_RADIUS, useColors } from './theme';

interface StatisticsCardProps {
  title: string;
  /** `noun` is singular, and takes an "s" in the plural. */
  statistics: { count: number; noun: string }[];
}

/** A sentence and a row of counts, on burgundy. */
export function StatisticsCard({ title, statistics }: StatisticsCardProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.card}>
      <GradientBackground startColor={colors.burgundy} endColor={colors.deepBurgundy} />
      <Text variant="lead" color="onDark">
        {title}
      </Text>
      <View style={styles.statistics}>
        {statistics.map(({ count, noun }) => (
          <View key={noun} accessible>
            <Text variant="title" color="onDark">
              {count.toLocaleString()}
            </Text>
            <Text variant="caption" color="onDark">
              {count === 1 ? noun : `${noun}s`}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: 20, borderRadius: CARD_RADIUS, overflow: 'hidden' },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 32, rowGap: 8 },
});
