import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';

interface NameSuggestionProps {
  name: string;
  isLineSelected: boolean;
  onAccept: () => void;
  onDismiss: () => void;
}

export function NameSuggestion({
  name,
  isLineSelected,
  onAccept,
  onDismiss,
}: NameSuggestionProps): ReactElement {
  const colors = useColors();
  // A selected line has the tinted background itself.
  const backgroundColor = isLineSelected ? colors.surface : colors.accentSubtle;
  return (
    <View style={[styles.suggestion, { backgroundColor }]}>
      <Sparkles color={colors.accent} fill={colors.accent} size={16} />
      <Text variant="callout" style={styles.name}>
        {name}
      </Text>
      <Button
        label="Use"
        accessibilityLabel={`Use ${name}`}
        variant="plain"
        size="small"
        onPress={onAccept}
      />
      <IconButton
        icon={X}
        accessibilityLabel={`Dismiss ${name}`}
        variant="plain"
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -8,
    marginBottom: 4,
    paddingLeft: 10,
    borderRadius: 12,
  },
  name: { flex: 1, paddingHorizontal: 8, paddingVertical: 10 },
});
