import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { inferFormFields, listInferredValues } from '../../domain/capture/inferFormFields';
import { getManualFields, toDrinkForm, type MomentForm } from '../../domain/capture/momentForm';
import type { Drink } from '../../domain/drink';
import { getCurrentYear } from '../../services/clock';
import { useServices } from '../../services/useServices';
import { Card } from '../../ui/Card';
import { CategoryPicker } from '../../ui/category';
import { FavoriteButton } from '../../ui/FavoriteButton';
import { FieldError } from '../../ui/FieldError';
import { joinParts } from '../../ui/format/formatText';
import { layout } from '../../ui/layout';
import { RatingInput } from '../../ui/RatingInput';
import { Text } from '../../ui/Text';
import { TextInput } from '../../ui/TextInput';
import { LONG_NAME_LENGTH, useColors } from '../../ui/theme';
import { DrinkSuggestions } from './DrinkSuggestions';
import { useFormField } from './useFormField';

/** The inferred fields are below the keyboard while the name is typed, so this repeats them. */
function InferredValues(): ReactElement | null {
  const colors = useColors();
  const text = useWatch({ compute: (form: MomentForm) => joinParts(listInferredValues(form)) });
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

/** The name, category, rating and favorite mark: all that a quick entry needs. */
export function DrinkCard(): ReactElement {
  const { clock } = useServices();
  const form = useFormContext<MomentForm>();
  const { value: name, setValue: setName, errorMessage, registerInput } = useFormField('name');
  const category = useFormField('category');
  const rating = useFormField('rating');
  const favorite = useFormField('favorite');
  const [isChoosingDrink, setIsChoosingDrink] = useState(name === '');

  function setFields(fields: Partial<MomentForm>): void {
    form.setValues(fields, { shouldValidate: form.formState.isSubmitted });
  }

  function changeName(text: string): void {
    setName(text);
    setFields(inferFormFields({ ...form.getValues(), name: text }, getCurrentYear(clock)));
    if (text === '') setIsChoosingDrink(true);
  }

  function selectDrink(drink: Drink): void {
    setFields({ ...toDrinkForm(drink), manualFields: getManualFields(drink) });
    setIsChoosingDrink(false);
    Keyboard.dismiss();
  }

  return (
    <Card>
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
          autoFocus={isChoosingDrink}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          value={name}
          onChangeText={changeName}
          style={styles.nameInput}
        />
        <FieldError message={errorMessage} />
        <InferredValues />
      </View>
      {isChoosingDrink && <DrinkSuggestions typedName={name} onSelect={selectDrink} />}
      <CategoryPicker value={category.value} onChange={category.setValue} />
      <View style={[layout.row, styles.ratingRow]}>
        <RatingInput accessibilityLabel="Rating" rating={rating.value} onChange={rating.setValue} />
        <FavoriteButton
          isFavorite={favorite.value}
          onToggle={() => favorite.setValue(!favorite.value)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  nameInput: { paddingTop: 6, paddingBottom: 6 },
  ratingRow: { justifyContent: 'space-between' },
});
