import { ActionSheetIOS, Alert } from 'react-native';
import type {
  ActionSheetRequest,
  AlertRequest,
  ConfirmationRequest,
  Dialogs,
  TextPromptRequest,
} from '../services/dialogs';

const CANCEL_LABEL = 'Cancel';

function showAlert({ title, message }: AlertRequest): Promise<void> {
  return new Promise((resolve) => {
    Alert.alert(title, message, [{ text: 'OK', onPress: () => resolve() }]);
  });
}

function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = CANCEL_LABEL, isDestructive } = request;
  return new Promise((resolve) => {
    Alert.alert(title, message, [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: isDestructive ? 'destructive' : 'default',
        isPreferred: !isDestructive,
        onPress: () => resolve(true),
      },
    ]);
  });
}

function requestText(request: TextPromptRequest): Promise<string | undefined> {
  const { title, message, confirmLabel, defaultValue } = request;
  return new Promise((resolve) => {
    Alert.prompt(
      title,
      message,
      [
        { text: CANCEL_LABEL, style: 'cancel', onPress: () => resolve(undefined) },
        { text: confirmLabel, isPreferred: true, onPress: resolve },
      ],
      'plain-text',
      defaultValue,
    );
  });
}

function showActionSheet({ title, message, actions }: ActionSheetRequest): void {
  ActionSheetIOS.showActionSheetWithOptions(
    {
      title,
      message,
      options: [...actions.map((action) => action.label), CANCEL_LABEL],
      cancelButtonIndex: actions.length,
      destructiveButtonIndex: actions.flatMap((action, index) =>
        action.isDestructive ? [index] : [],
      ),
    },
    (buttonIndex) => actions[buttonIndex]?.onSelect(),
  );
}

export const deviceDialogs: Dialogs = {
  showAlert,
  requestConfirmation,
  requestText,
  showActionSheet,
};
