import type { ReactElement } from 'react';
import { InputRow, type InputRowProps } from '../../ui/InputRow';
import { SuggestionStrip } from './SuggestionStrip';
import { useFormField } from './useFormField';

interface TextFieldProps extends InputRowProps {
  name: 'producer' | 'style' | 'region' | 'venue' | 'vintage' | 'price';
  /** The active field shows its suggestions. */
  isActive: boolean;
}

export function TextField({ name, isActive, ...inputProps }: TextFieldProps): ReactElement {
  const { value, setValue, errorMessage, registerInput } = useFormField(name);
  return (
    <>
      <InputRow
        ref={registerInput}
        placeholder="Optional"
        autoCapitalize="words"
        returnKeyType="done"
        value={value}
        onChangeText={setValue}
        errorMessage={errorMessage}
        {...inputProps}
      />
      {isActive && name !== 'vintage' && name !== 'price' && (
        <SuggestionStrip
          source={name}
          typedText={value}
          excludedValues={[value]}
          onSelect={setValue}
        />
      )}
    </>
  );
}
