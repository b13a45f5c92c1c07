import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type SwitchProps } from 'react-native';

/** Has the size and shape of the iOS switch; react-native-web draws Android's. */
export function PreviewSwitch({
  accessibilityLabel,
  disabled,
  onValueChange,
  trackColor,
  value,
}: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      disabled={disabled}
      onPress={() => void onValueChange?.(!value)}
      style={[
        styles.track,
        value ? styles.onTrack : styles.offTrack,
        {
          backgroundColor: value ? trackColor?.true : trackColor?.false,
          opacity: disabled ? 0.5 : 1,
        },
      ]}
    >
      <View style={styles.thumb} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, height: 31, padding: 2, borderRadius: 16 },
  onTrack: { alignItems: 'flex-end' },
  offTrack: { alignItems: 'flex-start' },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: 14,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 2px 4px rgba(0, 0, 0, 0.2)',
  },
});
