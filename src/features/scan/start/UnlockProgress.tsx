import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCAN_UNLOCK_THRESHOLD } from '../../../domain/scan/scan';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { useMomentCount } from '../../../store/hooks/useMomentCount';
import { Bar } from '../../../ui/Bar';
import { Button } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';

const NUMBER_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

export function UnlockProgress(): ReactElement {
  const colors = useColors();
  const navigation = useRootNavigation();
  const momentCount = useMomentCount();
  const remainingWord = NUMBER_WORDS[SCAN_UNLOCK_THRESHOLD - momentCount - 1];
  return (
    <>
      <View style={styles.group}>
        <Text variant="title" accessibilityRole="header">
          {remainingWord === undefined ? 'Log a few drinks first' : `${remainingWord} more to go`}
        </Text>
        <Text color="textSecondary">
          Once your journal knows you a little, photograph any wine list, tap list or shelf to see
          what you’ve had and what you’d like.
        </Text>
      </View>
      <View
        accessible
        accessibilityRole="progressbar"
        aria-valuemin={0}
        aria-valuemax={SCAN_UNLOCK_THRESHOLD}
        aria-valuenow={momentCount}
        style={styles.group}
      >
        <View style={[layout.row, styles.segments]}>
          {Array.from({ length: SCAN_UNLOCK_THRESHOLD }, (_, index) => (
            <Bar
              key={index}
              fraction={index < momentCount ? 1 : 0}
              color={colors.accent}
              style={layout.fill}
            />
          ))}
        </View>
        <Text variant="calloutStrong">
          {`${momentCount} of ${SCAN_UNLOCK_THRESHOLD} moments logged`}
        </Text>
      </View>
      <View style={styles.group}>
        <Button label="Log a drink" onPress={() => navigation.navigate('Capture')} />
        <Button
          label="Import from another app"
          variant="plain"
          onPress={() => navigation.navigate('ImportGuide')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  segments: { gap: 4 },
});
