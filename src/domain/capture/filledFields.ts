import type { Drink } from '../drink';
import { toDrinkForm, type DrinkForm, type MomentForm } from './momentForm';

const DETAIL_FIELDS = ['producer', 'vintage', 'grapes', 'style', 'region'] as const;
const COPYABLE_FIELDS = ['category', ...DETAIL_FIELDS] as const;

type CopyableField = (typeof COPYABLE_FIELDS)[number];

function getFieldTexts(form: DrinkForm, field: CopyableField): string[] {
  return field === 'grapes' ? form.grapes.tokens : [form[field]];
}

function listCopiedFields(form: MomentForm, sourceDrink: Drink): CopyableField[] {
  const sourceForm = toDrinkForm(sourceDrink);
  return COPYABLE_FIELDS.filter(
    (field) => getFieldTexts(form, field).join() === getFieldTexts(sourceForm, field).join(),
  );
}

/** Returns the values that came from the name or from `sourceDrink`, and not from the drinker. */
export function listFilledValues(form: MomentForm, sourceDrink: Drink | undefined): string[] {
  const copiedFields = sourceDrink ? listCopiedFields(form, sourceDrink) : [];
  const isInferred = (field: CopyableField): boolean =>
    field !== 'producer' && !form.manualFields.includes(field);
  return DETAIL_FIELDS.filter((field) => isInferred(field) || copiedFields.includes(field))
    .flatMap((field) => getFieldTexts(form, field))
    .filter((text) => text !== '');
}

/** Returns the changes that reset each field which still has its value from `sourceDrink`. */
export function clearCopiedFields(form: MomentForm, sourceDrink: Drink): Partial<MomentForm> {
  const copiedFields = listCopiedFields(form, sourceDrink);
  const emptyForm = toDrinkForm({});
  return {
    ...Object.fromEntries(copiedFields.map((field) => [field, emptyForm[field]])),
    manualFields: form.manualFields.filter((field) => !copiedFields.includes(field)),
  };
}
