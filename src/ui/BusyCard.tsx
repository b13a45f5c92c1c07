import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from './Card';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

/** Shows work whose progress is unknown. */
export function BusyCard({ message }: { message: string }): ReactElement {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <Card style={[layout.center, styles.card]}>
      <ActivityIndicator color={colors.accent} />
      <Text variant="bodyStrong" align="center">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 116 },
});
