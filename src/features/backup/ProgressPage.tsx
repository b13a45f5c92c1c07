import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from '../../ui/Bar';
import { Button } from '../../ui/Button';
import { StatusPage } from '../../ui/StatusPage';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';

interface ProgressPageProps {
  title: string;
  message: string;
  percent: number;
  onCancel: () => void;
}

export function ProgressPage({
  title,
  message,
  percent,
  onCancel,
}: ProgressPageProps): ReactElement {
  const colors = useColors();
  return (
    <StatusPage title={title} message={message}>
      <View
        accessible
        accessibilityRole="progressbar"
        accessibilityLabel={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <Bar fraction={percent / 100} color={colors.accent} />
        <Text variant="calloutStrong" color="textSecondary" align="center" style={styles.percent}>
          {`${percent}%`}
        </Text>
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </StatusPage>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8, paddingBottom: 16 },
  percent: { fontVariant: ['tabular-nums'] },
});
