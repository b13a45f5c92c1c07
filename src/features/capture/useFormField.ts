import { useController, useFormContext, type RefCallBack } from 'react-hook-form';
import { INFERABLE_FIELDS, type MomentForm } from '../../domain/capture/momentForm';

interface FormField<Value> {
  value: Value;
  /** Records the drinker's own input, which typing a name never overwrites. */
  setValue: (value: Value) => void;
  errorMessage: string | undefined;
  /** Lets a failed validation focus the input. */
  registerInput: RefCallBack;
}

export function useFormField<Name extends keyof MomentForm>(
  name: Name,
): FormField<MomentForm[Name]> {
  const form = useFormContext<MomentForm>();
  const { field, fieldState } = useController<MomentForm>({ name });

  function setValue(value: MomentForm[Name]): void {
    const manualFields = form.getValues('manualFields');
    form.setValue(
      'manualFields',
      INFERABLE_FIELDS.filter((other) => other === name || manualFields.includes(other)),
    );
    field.onChange(value);
  }

  return {
    value: field.value as MomentForm[Name],
    setValue,
    errorMessage: fieldState.error?.message,
    registerInput: field.ref,
  };
}
