import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { clearCopiedFields, listFilledValues } from '../../domain/capture/filledFields';
import { inferFormFields } from '../../domain/capture/inferFormFields';
import { getManualFields, toDrinkForm, type MomentForm } from '../../domain/capture/momentForm';
import type { Drink } from '../../domain/drink';
import { getCurrentYear } from '../../services/clock';
import { useServices } from '../../services/useServices';
import { FieldError } from '../../ui/FieldError';
import { joinParts } from '../../ui/format/formatText';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TextInput } from '../../ui/TextInput';
import { LONG_NAME_LENGTH, useColors } from '../../ui/theme';
import { DrinkSuggestions } from './DrinkSuggestions';
import { useFormField } from './useFormField';

/** The detail fields are below the keyboard while the name is typed, so this repeats them. */
function FilledValues({ sourceDrink }: { sourceDrink: Drink | undefined }): ReactElement | null {
  const colors = useColors();
  const text = joinParts(listFilledValues(useWatch() as MomentForm, sourceDrink));
  if (text === '') return null;
  return (
    <View style={layout.row}>
      <Sparkles color={colors.accent} size={15} />
      <Text variant="caption" color="accent" style={layout.fill}>
        Filled in: {text}
      </Text>
    </View>
  );
}

/** The drink's name, which fills in other fields from the dictionary or from a past drink. */
export function NameField({ prefill }: { prefill: Drink | undefined }): ReactElement {
  const { clock } = useServices();
  const form = useFormContext<MomentForm>();
  const { value: name, setValue: setName, errorMessage, registerInput } = useFormField('name');
  const [initialName] = useState(name);
  const [isChoosingDrink, setIsChoosingDrink] = useState(name === '');
  const [selectedDrink, setSelectedDrink] = useState<Drink>();
  const sourceDrink = selectedDrink ?? prefill;

  function setFields(fields: Partial<MomentForm>): void {
    form.setValues(fields, { shouldValidate: form.formState.isSubmitted });
  }

  function changeName(text: string): void {
    setName(text);
    // Clearing the name, or typing over all of it, starts another drink.
    if (text.length <= 1) {
      if (selectedDrink) setFields(clearCopiedFields(form.getValues(), selectedDrink));
      setSelectedDrink(undefined);
      setIsChoosingDrink(true);
    }
    setFields(inferFormFields({ ...form.getValues(), name: text }, getCurrentYear(clock)));
  }

  function selectDrink(drink: Drink): void {
    setFields({ ...toDrinkForm(drink), manualFields: getManualFields(drink) });
    setSelectedDrink(drink);
    setIsChoosingDrink(false);
    Keyboard.dismiss();
  }

  return (
    <>
      <View>
        <Text variant="caption" color="textSecondary" aria-hidden>
          Drink name
        </Text>
        <TextInput
          ref={registerInput}
          accessibilityLabel="Drink name"
          placeholder="What are you drinking?"
          variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'lead'}
          autoCapitalize="words"
          autoFocus={initialName === ''}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          value={name}
          onChangeText={changeName}
          style={styles.nameInput}
        />
        <FieldError message={errorMessage} />
        {(sourceDrink || name !== initialName) && <FilledValues sourceDrink={sourceDrink} />}
      </View>
      {isChoosingDrink && <DrinkSuggestions typedName={name} onSelect={selectDrink} />}
    </>
  );
}

const styles = StyleSheet.create({
  nameInput: { paddingTop: 6, paddingBottom: 6 },
});
