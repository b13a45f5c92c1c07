import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  answerDialog,
  getButton,
  loadStoredRecords,
  pressButton,
  restartApp,
} from '../../../../test/renderApp';
import {
  getReviewLines,
  openReview,
  openUnlockedScan,
  setNextMenu,
} from '../../../../test/scanSteps';

test('a denied camera offers the Settings app', async () => {
  const services = await openUnlockedScan();
  services.photoPicker.pickImages.mockResolvedValueOnce({ kind: 'denied', source: 'camera' });
  await pressButton('Take photo');

  await pressButton('Open Settings');

  expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
});

test('the library still works after the camera is denied', async () => {
  const services = await openUnlockedScan();
  services.photoPicker.pickImages.mockResolvedValueOnce({ kind: 'denied', source: 'camera' });
  await pressButton('Take photo');
  setNextMenu(services, ['Alta Malbec $11']);

  await pressButton('Choose from library');

  expect(getReviewLines()).toEqual(['Alta Malbec']);
});

test('a photo that cannot be read shows an error and leaves no file', async () => {
  const services = await openUnlockedScan();
  services.textRecognizer.recognizeText.mockRejectedValue(new Error('Unreadable image'));

  await pressButton('Take photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be read/);
  expect(services.fileSystem.files.size).toBe(0);
});

test('a photo of more than 1,000 lines is refused with the limit', async () => {
  await openReview(Array(1001).fill('Alta Malbec $11'));

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 1,000 lines/);
});

test('a matched scan reopens on its verdict after a restart', async () => {
  const services = await openReview(['Alta Malbec $11']);
  await pressButton('Match');
  await restartApp(services);
  await pressButton('Scan');

  await pressButton(/Had 0 · Matches 0 · New 1/);

  expect(getButton('Log Alta Malbec')).toBeOnTheScreen();
});

test('a scan reopens after the system has evicted its photo', async () => {
  const services = await openReview(['Alta Malbec $11']);
  services.fileSystem.files.clear();
  await restartApp(services);
  await pressButton('Scan');

  await pressButton(/Not matched yet/);

  expect(getReviewLines()).toEqual(['Alta Malbec']);
});

test('clearing the history deletes the scans and their photos', async () => {
  const services = await openReview(['Alta Malbec $11']);
  for (const name of ['Back', 'Settings', /^Clear scan history/]) await pressButton(name);

  await answerDialog(services, 'Clear');
  await advanceTime(services, 60_000);

  expect((await loadStoredRecords(services)).getRecords('scans')).toEqual([]);
  expect(services.fileSystem.files.size).toBe(0);
});
