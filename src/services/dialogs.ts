export interface AlertRequest {
  title: string;
  message?: string;
}

export interface ConfirmationRequest extends AlertRequest {
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface TextPromptRequest extends AlertRequest {
  confirmLabel: string;
  defaultValue?: string;
}

export interface SheetAction {
  label: string;
  isDestructive?: boolean;
  onSelect: () => void;
}

export interface ActionSheetRequest {
  title?: string;
  message?: string;
  /** A Cancel button is appended. */
  actions: SheetAction[];
}

/** The system's alerts and action sheets. */
export interface Dialogs {
  showAlert: (request: AlertRequest) => Promise<void>;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  /** Resolves to `undefined` on cancellation. */
  requestText: (request: TextPromptRequest) => Promise<string | undefined>;
  showActionSheet: (request: ActionSheetRequest) => void;
}
