import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { PILL_RADIUS, useColors } from '../../../ui/theme';

export function GuideSteps({ steps }: { steps: string[] }): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <View key={step} accessible style={[layout.row, styles.step]}>
          <View style={[layout.center, styles.badge, { backgroundColor: colors.accentSubtle }]}>
            <Text variant="drinkName" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text variant="callout" style={layout.fill}>
            {step}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  step: { gap: 14 },
  badge: { minWidth: 32, minHeight: 32, borderRadius: PILL_RADIUS },
});
