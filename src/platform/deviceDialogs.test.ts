import { ActionSheetIOS, Alert, type AlertButton } from 'react-native';
import { deviceDialogs } from './deviceDialogs';

// On iOS, `Alert.alert` delegates to `Alert.prompt`.
const showPrompt = jest.spyOn(Alert, 'prompt').mockImplementation();
const showSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();

const DELETE_REQUEST = { title: 'Delete tag?', confirmLabel: 'Delete', isDestructive: true };
const RENAME_REQUEST = { title: 'Rename tag', confirmLabel: 'Save', defaultValue: 'Picnic' };
const editAction = { label: 'Edit', onSelect: jest.fn() };
const deleteAction = { label: 'Delete', isDestructive: true, onSelect: jest.fn() };

function findAlertButton(label: string) {
  const buttons = showPrompt.mock.lastCall![2] as AlertButton[];
  return buttons.find((button) => button.text === label)!;
}

/** iOS passes the field's text to every button, Cancel included. */
function pressAlertButton(label: string, text = '') {
  findAlertButton(label).onPress!(text);
}

function pressSheetButton(label: string) {
  const [{ options }, onPress] = showSheet.mock.lastCall!;
  onPress(options.indexOf(label));
}

beforeEach(() => jest.clearAllMocks());

test('an alert resolves when OK is pressed', async () => {
  const dismissal = deviceDialogs.showAlert({ title: 'Saved' });

  pressAlertButton('OK');

  await expect(dismissal).resolves.toBeUndefined();
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves a confirmation to %s', async (label, expectedAnswer) => {
  const answer = deviceDialogs.requestConfirmation(DELETE_REQUEST);

  pressAlertButton(label);

  expect(await answer).toBe(expectedAnswer);
});

test('a destructive confirmation is not the preferred button', () => {
  deviceDialogs.requestConfirmation(DELETE_REQUEST);

  expect(findAlertButton('Delete')).toMatchObject({ style: 'destructive', isPreferred: false });
});

test('cancelLabel names the cancel button', () => {
  deviceDialogs.requestConfirmation({ ...DELETE_REQUEST, cancelLabel: 'Keep' });

  expect(findAlertButton('Keep').style).toBe('cancel');
});

test('a text prompt starts with defaultValue', () => {
  deviceDialogs.requestText(RENAME_REQUEST);

  expect(showPrompt.mock.lastCall!.slice(3)).toEqual(['plain-text', 'Picnic']);
});

test.each([
  ['Save', 'Beach'],
  ['Cancel', undefined],
])('pressing %s resolves a text prompt to %s', async (label, expectedText) => {
  const text = deviceDialogs.requestText(RENAME_REQUEST);

  pressAlertButton(label, 'Beach');

  expect(await text).toBe(expectedText);
});

test('an action sheet lists its actions and then Cancel', () => {
  deviceDialogs.showActionSheet({ actions: [editAction, deleteAction] });

  expect(showSheet.mock.lastCall![0]).toEqual({
    options: ['Edit', 'Delete', 'Cancel'],
    destructiveButtonIndex: [1],
    cancelButtonIndex: 2,
  });
});

test('an action sheet runs only the pressed action', () => {
  deviceDialogs.showActionSheet({ actions: [editAction, deleteAction] });

  pressSheetButton('Delete');

  expect(deleteAction.onSelect).toHaveBeenCalledTimes(1);
  expect(editAction.onSelect).not.toHaveBeenCalled();
});

test('a cancelled action sheet runs no action', () => {
  deviceDialogs.showActionSheet({ actions: [deleteAction] });

  pressSheetButton('Cancel');

  expect(deleteAction.onSelect).not.toHaveBeenCalled();
});
