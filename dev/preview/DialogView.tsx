import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../src/ui/Button';
import { Card } from '../../src/ui/Card';
import { Text } from '../../src/ui/Text';
import { TextInput } from '../../src/ui/TextInput';
import { useColors } from '../../src/ui/theme';
import type { Dialog } from '../stand-ins/dialogs';

export interface PreviewDialog extends Dialog {
  content?: ReactNode;
}

interface DialogViewProps {
  dialog: PreviewDialog;
  onClose: () => void;
}

/** Stands in for the system's alerts and action sheets. */
export function DialogView({ dialog, onClose }: DialogViewProps): ReactElement {
  const colors = useColors();
  const [text, setText] = useState(dialog.initialText);
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Card role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
        {dialog.title && <Text variant="bodyStrong">{dialog.title}</Text>}
        {dialog.message && <Text variant="callout">{dialog.message}</Text>}
        {dialog.content}
        {text !== undefined && (
          <TextInput
            accessibilityLabel="Name"
            autoFocus
            value={text}
            onChangeText={setText}
            style={[styles.input, { backgroundColor: colors.background }]}
          />
        )}
        {dialog.buttons.map(({ label, isDestructive, onSelect }, index) => (
          <Button
            key={index}
            label={label}
            size="small"
            variant={isDestructive ? 'danger' : 'plain'}
            style={{ backgroundColor: colors.fill }}
            onPress={() => {
              onClose();
              onSelect?.(text ?? '');
            }}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'center', padding: 44, backgroundColor: 'rgba(0, 0, 0, 0.45)' },
  dialog: { gap: 8, padding: 20, borderRadius: 30 },
  input: { paddingHorizontal: 16, borderRadius: 22 },
});
