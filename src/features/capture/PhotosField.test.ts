import { screen } from '@testing-library/react-native';
import {
  answerDialog,
  loadStoredMoments,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/renderApp';

async function openCaptureWithName() {
  const services = await renderApp();
  await pressButton('Add moment');
  await typeText('Drink name', 'Nina');
  return services;
}

test('the sixth photo hides the camera and library buttons', async () => {
  await openCaptureWithName();

  for (let photoCount = 0; photoCount < 6; photoCount += 1) await pressButton('Library');

  expect(screen.getByText('6 of 6')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Camera|Library/ })).not.toBeOnTheScreen();
});

test('a removed photo is not saved', async () => {
  const services = await openCaptureWithName();
  await pressButton('Camera');
  await pressButton('Photo 1');

  await answerDialog(services, 'Remove photo');
  await pressButton('Save');

  expect((await loadStoredMoments(services))[0].photos).toEqual([]);
});

test('after a crop and a save, the cropped photo is the only file', async () => {
  const services = await openCaptureWithName();
  const { fileSystem, photoPicker } = services;
  await pressButton('Camera');
  await pressButton('Photo 1');
  await answerDialog(services, 'Crop');
  const { images } = await photoPicker.cropImage.mock.results[0].value;
  const croppedBytes = await fileSystem.readFile(images[0].uri);

  await pressButton('Save');

  expect([...fileSystem.files.values()]).toEqual([croppedBytes]);
});

test('a cancelled pick changes nothing', async () => {
  const services = await openCaptureWithName();
  services.photoPicker.pickImages.mockResolvedValue({ kind: 'cancelled' });

  await pressButton('Library');

  expect(screen.getByText('Up to 6 photos')).toBeOnTheScreen();
  expect(services.dialogs.openDialogs).toEqual([]);
});

test('a denied camera offers the Settings app', async () => {
  const services = await openCaptureWithName();
  services.photoPicker.pickImages.mockResolvedValue({ kind: 'denied', source: 'camera' });
  await pressButton('Camera');

  await answerDialog(services, 'Open Settings');

  expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
});
