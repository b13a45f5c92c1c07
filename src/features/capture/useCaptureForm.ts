import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { CommonActions, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { hasFormChanged, toMomentInput, type MomentForm } from '../../domain/capture/momentForm';
import { createMomentFormSchema } from '../../domain/capture/momentFormSchema';
import type { CaptureParams } from '../../navigation/routes';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { getCurrentYear } from '../../services/clock';
import { useAutosave } from '../../services/useAutosave';
import { useServices } from '../../services/useServices';
import { deleteDraft, saveDraft } from '../../store/commands/drafts';
import { saveMoment } from '../../store/commands/moments';
import { useJournal } from '../../store/hooks/useJournal';
import { getInitialForm } from './getInitialForm';
import { useLogConfirmation } from './useLogConfirmation';

type CaptureStatus =
  | { kind: 'editing'; saveError?: unknown }
  | { kind: 'saving' }
  | { kind: 'closing'; action: NavigationAction };

interface CaptureForm {
  form: UseFormReturn<MomentForm>;
  isNewMoment: boolean;
  status: CaptureStatus;
  submitForm: () => Promise<void>;
}

/** Owns the Capture form: its draft, its save, and the confirmation before discarding it. */
export function useCaptureForm(params: CaptureParams = {}): CaptureForm {
  const { clock, dialogs, haptics } = useServices();
  const journal = useJournal();
  const navigation = useRootNavigation();
  const confirmLog = useLogConfirmation();
  const { records } = journal;

  const [momentId] = useState(() => params.momentId ?? journal.createId());
  const [isNewMoment] = useState(() => records.getActiveMoment(momentId) === undefined);
  const [initialForm] = useState(() => getInitialForm(records, clock, momentId, params.prefill));
  const [schema] = useState(() => createMomentFormSchema(getCurrentYear(clock)));
  const [status, setStatus] = useState<CaptureStatus>({ kind: 'editing' });

  const form = useForm<MomentForm>({
    defaultValues: records.getRecord('drafts', momentId) ?? initialForm,
    resolver: standardSchemaResolver(schema),
  });
  const values = useWatch({ control: form.control }) as MomentForm;
  const hasChanged = hasFormChanged(values, initialForm);

  const storeDraft = useCallback(() => {
    const command = hasChanged
      ? saveDraft(journal, { ...values, id: momentId })
      : deleteDraft(journal, momentId);
    // The form still holds everything, and Save reports the same failure.
    command.catch(() => undefined);
  }, [hasChanged, journal, momentId, values]);
  useAutosave(status.kind === 'editing' ? storeDraft : undefined);

  async function saveForm(validForm: MomentForm): Promise<void> {
    setStatus({ kind: 'saving' });
    try {
      const input = toMomentInput(validForm);
      await saveMoment(journal, momentId, input);
      haptics.playFeedback('success');
      if (isNewMoment) confirmLog(input.name);
      setStatus({ kind: 'closing', action: CommonActions.goBack() });
    } catch (saveError) {
      haptics.playFeedback('error');
      setStatus({ kind: 'editing', saveError });
    }
  }

  async function confirmDiscard(action: NavigationAction): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: isNewMoment ? 'Discard this moment?' : 'Discard your changes?',
      message: 'What you entered won’t be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) setStatus({ kind: 'closing', action });
  }

  // Covers Cancel, the swipe-down gesture and a deep link.
  usePreventRemove(hasChanged && status.kind !== 'closing', ({ data }) => {
    if (status.kind === 'editing') void confirmDiscard(data.action);
  });

  useEffect(() => {
    if (status.kind !== 'closing') return;
    // If this fails, the draft reopens at the next launch and can be discarded then.
    deleteDraft(journal, momentId).catch(() => undefined);
    navigation.dispatch(status.action);
  }, [journal, momentId, navigation, status]);

  const submitForm = form.handleSubmit(saveForm, () => haptics.playFeedback('error'));
  return { form, isNewMoment, status, submitForm };
}
