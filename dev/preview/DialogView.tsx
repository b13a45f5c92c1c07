import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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

  function selectButton(index: number): void {
    onClose();
    dialog.buttons[index]?.onSelect?.(text ?? '');
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Card role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
        {dialog.title && (
          <View style={styles.heading}>
            <Text variant="bodyStrong">{dialog.title}</Text>
            {dialog.message && <Text variant="callout">{dialog.message}</Text>}
          </View>
        )}
        {dialog.content}
        {text !== undefined && (
          <TextInput
            accessibilityLabel="Name"
            autoFocus
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => selectButton(0)}
            style={[styles.input, { backgroundColor: colors.background }]}
          />
        )}
        <ScrollView contentContainerStyle={styles.buttons}>
          {dialog.buttons.map(({ label, isDestructive }, index) => (
            <Button
              key={index}
              label={label}
              size="small"
              variant={isDestructive ? 'danger' : 'plain'}
              style={[styles.button, { backgroundColor: colors.fill }]}
              onPress={() => selectButton(index)}
            />
          ))}
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'center', padding: 44, backgroundColor: 'rgba(0, 0, 0, 0.45)' },
  dialog: { flexShrink: 1, gap: 16, borderRadius: 32 },
  heading: { gap: 6, paddingHorizontal: 8, paddingTop: 6 },
  input: { paddingHorizontal: 16, borderRadius: 22 },
  buttons: { gap: 8 },
  button: { paddingHorizontal: 16 },
});
