import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TasteProfile } from '../../domain/taste/computeTasteProfile';
import { summarizeTaste } from '../../domain/taste/summarizeTaste';
import { GradientBackground } from '../../ui/drawings/GradientBackground';
import { Text } from '../../ui/Text';
import { CARD_RADIUS, useColors } from '../../ui/theme';

function Statistic({ count, noun }: { count: number; noun: string }): ReactElement {
  return (
    <View accessible>
      <Text variant="title" color="onDark">
        {count.toLocaleString()}
      </Text>
      <Text variant="caption" color="onDark">
        {count === 1 ? noun : `${noun}s`}
      </Text>
    </View>
  );
}

export function TasteCard({ profile }: { profile: TasteProfile }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.card}>
      <GradientBackground startColor={colors.burgundy} endColor={colors.deepBurgundy} />
      <Text variant="lead" color="onDark">
        {summarizeTaste(profile)}
      </Text>
      <View style={styles.statistics}>
        <Statistic count={profile.momentCount} noun="moment" />
        <Statistic count={profile.favoriteCount} noun="favorite" />
        <Statistic count={profile.regionCount} noun="region" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: 20, borderRadius: CARD_RADIUS, overflow: 'hidden' },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 32, rowGap: 8 },
});
