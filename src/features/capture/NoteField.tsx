import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { TextInput } from '../../ui/TextInput';
import { useFormField } from './useFormField';

export function NoteField(): ReactElement {
  const { value, setValue, errorMessage, registerInput } = useFormField('note');
  return (
    <Card>
      <TextInput
        ref={registerInput}
        accessibilityLabel="Note"
        placeholder="What do you want to remember?"
        autoCorrect
        multiline
        scrollEnabled={false}
        value={value}
        onChangeText={setValue}
        style={styles.input}
      />
      <FieldError message={errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 64, paddingTop: 0 },
});
