import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { addToken } from '../../domain/capture/momentForm';
import { toggleItem } from '../../domain/toggleItem';
import { ChipButton, ChipGroup } from '../../ui/Chip';
import { InputRow, type InputRowProps } from '../../ui/InputRow';
import { GUTTER } from '../../ui/theme';
import { SuggestionStrip } from './SuggestionStrip';
import { useFormField } from './useFormField';

interface TokenFieldProps extends InputRowProps {
  name: 'tags' | 'people' | 'grapes';
  /** The active field shows its suggestions. */
  isActive: boolean;
}

/** A list of chips. Return or a comma turns the typed text into one. */
export function TokenField({ name, isActive, ...inputProps }: TokenFieldProps): ReactElement {
  const { value: list, setValue, errorMessage, registerInput } = useFormField(name);

  function changeText(text: string): void {
    const completedTexts = text.split(',');
    const pendingText = completedTexts.pop()?.trimStart() ?? '';
    setValue({ ...completedTexts.reduce(addToken, list), pendingText });
  }

  function submitText(): void {
    if (list.pendingText.trim() === '') Keyboard.dismiss();
    else setValue(addToken(list, list.pendingText));
  }

  return (
    <>
      <InputRow
        ref={registerInput}
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        value={list.pendingText}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        errorMessage={errorMessage}
        {...inputProps}
      />
      {isActive && (
        <SuggestionStrip
          source={name}
          typedText={list.pendingText}
          excludedValues={list.tokens}
          canCreate
          onSelect={(text) => setValue(addToken(list, text))}
        />
      )}
      {list.tokens.length > 0 && (
        <View style={styles.tokens}>
          <ChipGroup>
            {list.tokens.map((token) => (
              <ChipButton
                key={token}
                label={token}
                accessibilityLabel={`Remove ${token}`}
                tone="subtle"
                trailingIcon={X}
                onPress={() => setValue({ ...list, tokens: toggleItem(list.tokens, token) })}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tokens: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
