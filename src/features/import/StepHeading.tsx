import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <Text variant="title" accessibilityRole="header">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, paddingTop: 4 },
});
