import type { Dialogs } from '../../src/services/dialogs';

/** An alert, a prompt or an action sheet, reduced to what it shows. */
export interface Dialog {
  title?: string;
  message?: string;
  /** The initial text of its text field, if it has one. */
  initialText?: string;
  buttons: { label: string; isDestructive?: boolean; onSelect?: (text: string) => void }[];
}

export function createDialogs(showDialog: (dialog: Dialog) => void): Dialogs {
  return {
    showAlert: (request) =>
      new Promise((resolve) =>
        showDialog({ ...request, buttons: [{ label: 'OK', onSelect: () => resolve() }] }),
      ),
    requestConfirmation: ({ confirmLabel, cancelLabel = 'Cancel', isDestructive, ...request }) =>
      new Promise((resolve) =>
        showDialog({
          ...request,
          buttons: [
            { label: confirmLabel, isDestructive, onSelect: () => resolve(true) },
            { label: cancelLabel, onSelect: () => resolve(false) },
          ],
        }),
      ),
    requestText: ({ confirmLabel, defaultValue = '', ...request }) =>
      new Promise((resolve) =>
        showDialog({
          ...request,
          initialText: defaultValue,
          buttons: [
            { label: confirmLabel, onSelect: resolve },
            { label: 'Cancel', onSelect: () => resolve(undefined) },
          ],
        }),
      ),
    showActionSheet: ({ actions, ...request }) =>
      showDialog({ ...request, buttons: [...actions, { label: 'Cancel' }] }),
  };
}
