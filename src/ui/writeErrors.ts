import { useCallback } from 'react';
import { ValidationError } from '../domain/ValidationError';
import { StorageFullError } from '../services/errors';
import { useServices } from '../services/useServices';

export interface ErrorDescription {
  title: string;
  message: string;
}

export const STORAGE_FULL_ERROR: ErrorDescription = {
  title: 'Your iPhone’s storage is full',
  message: 'Nothing was changed. Free up some space, then try again.',
};

/** Describes a rejected command. A command that fails changes nothing. */
export function describeWriteError(error: unknown): ErrorDescription {
  if (error instanceof StorageFullError) return STORAGE_FULL_ERROR;
  return {
    title: 'That wasn’t saved',
    message: error instanceof ValidationError ? error.message : 'Nothing was changed. Try again.',
  };
}

/** Returns a rejection handler for commands that explains the failure in an alert. */
export function useWriteErrorAlert(): (error: unknown) => void {
  const { dialogs, haptics } = useServices();
  return useCallback(
    (error) => {
      haptics.playFeedback('error');
      void dialogs.showAlert(describeWriteError(error));
    },
    [dialogs, haptics],
  );
}
