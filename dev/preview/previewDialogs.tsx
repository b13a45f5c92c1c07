import {
  createRef,
  useImperativeHandle,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import type { Dialogs } from '../../src/services/dialogs';
import { createDialogs } from '../stand-ins/dialogs';
import { DialogView, type PreviewDialog } from './DialogView';

export interface PreviewDialogs extends Dialogs {
  /** Must be mounted for a dialog to show. */
  DialogHost: ComponentType;
  showDialog: (dialog: PreviewDialog) => void;
}

export function createPreviewDialogs(): PreviewDialogs {
  const setDialogRef = createRef<(dialog: PreviewDialog) => void>();

  function DialogHost(): ReactNode {
    const [dialog, setDialog] = useState<PreviewDialog>();
    useImperativeHandle(setDialogRef, () => setDialog);
    return (
      dialog && (
        <DialogView key={dialog.title} dialog={dialog} onClose={() => setDialog(undefined)} />
      )
    );
  }

  function showDialog(dialog: PreviewDialog): void {
    setDialogRef.current?.(dialog);
  }

  return { ...createDialogs(showDialog), DialogHost, showDialog };
}
