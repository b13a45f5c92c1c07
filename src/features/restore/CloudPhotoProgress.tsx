import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useJournal } from '../../store/hooks/useJournal';
import { getSyncedPhotoIds } from '../../sync/planPhotos';
import { Bar } from '../../ui/Bar';
import { Card } from '../../ui/Card';
import { formatCount } from '../../ui/format/formatText';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';

export function CloudPhotoProgress({ remainingCount }: { remainingCount: number }): ReactElement {
  const colors = useColors();
  const totalCount = Math.max(getSyncedPhotoIds(useJournal()).size, remainingCount);
  const completedCount = totalCount - remainingCount;
  const label = `${formatCount(remainingCount, 'photo')} to go`;
  return (
    <Card
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.card}
    >
      <Text variant="calloutStrong">{label}</Text>
      <Bar fraction={completedCount / totalCount} color={colors.accent} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 16 },
});
