import { inferDrinkFields } from '../dictionary/inferDrinkFields';
import { toDrinkForm, type DrinkForm, type InferableField, type MomentForm } from './momentForm';

/** Returns what `form.name` implies, with the drinker's own value for each of `manualFields`. */
export function inferFormFields(
  form: MomentForm,
  currentYear: number,
): Pick<DrinkForm, InferableField> {
  const chosenCategory = form.manualFields.includes('category') ? form.category : undefined;
  const inferredForm = toDrinkForm(inferDrinkFields(form.name, currentYear, chosenCategory));

  function selectValue<Field extends InferableField>(field: Field): DrinkForm[Field] {
    return form.manualFields.includes(field) ? form[field] : inferredForm[field];
  }

  return {
    category: selectValue('category'),
    vintage: selectValue('vintage'),
    grapes: selectValue('grapes'),
    style: selectValue('style'),
    region: selectValue('region'),
  };
}
