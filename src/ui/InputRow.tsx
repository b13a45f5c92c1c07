import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from './FieldError';
import { layout } from './layout';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { GUTTER } from './theme';

export interface InputRowProps extends Omit<TextInputProps, 'accessibilityLabel'> {
  label: string;
  errorMessage?: string;
}

/** A row of a `RowGroup` with a label, a text field and the field's error. */
export function InputRow({ label, errorMessage, ...inputProps }: InputRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={layout.row}>
        <Text aria-hidden>{label}</Text>
        <TextInput accessibilityLabel={label} style={styles.input} {...inputProps} />
      </View>
      <FieldError message={errorMessage} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER },
  input: { flex: 1, minHeight: 52, marginLeft: 8, textAlign: 'right' },
  error: { paddingBottom: 12 },
});
