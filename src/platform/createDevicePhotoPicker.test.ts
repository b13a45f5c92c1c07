import { Image } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { createNativeError } from '../../test/mocks/createNativeError';
import { mockAvailableDiskSpace } from '../../test/mocks/mockAvailableDiskSpace';
import type { PickRequest } from '../services/photoPicker';
import { createDevicePhotoPicker } from './createDevicePhotoPicker';
import { PRESENTATION_TIMEOUT_MS } from './createPickerGuard';

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
  openCropper: jest.fn(),
}));

const { openCamera, openPicker, openCropper } = jest.mocked(ImageCropPicker);

const CAMERA_REQUEST: PickRequest = { source: 'camera', purpose: 'moment', maxCount: 6 };
const LIBRARY_REQUEST: PickRequest = { source: 'library', purpose: 'moment', maxCount: 6 };
const NATIVE_IMAGE = { path: '/tmp/A.jpg', width: 800, height: 600, size: 9, mime: 'image/jpeg' };
const PICKED_RESULT = {
  kind: 'picked',
  images: [{ uri: 'file:///tmp/A.jpg', width: 800, height: 600 }],
};

beforeEach(() => {
  openCamera.mockReset().mockResolvedValue(NATIVE_IMAGE);
  openCropper.mockReset().mockResolvedValue(NATIVE_IMAGE);
  openPicker
    .mockReset()
    .mockImplementation(async ({ multiple }) => (multiple ? [NATIVE_IMAGE] : NATIVE_IMAGE));
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 3024, height: 4032 });
});

afterEach(() => jest.restoreAllMocks());

function pickImages(request: PickRequest) {
  return createDevicePhotoPicker().pickImages(request);
}

test('the camera returns one image with a file URI', async () => {
  expect(await pickImages(CAMERA_REQUEST)).toEqual(PICKED_RESULT);
});

test.each([1, 6])('the library returns a list when maxCount is %i', async (maxCount) => {
  expect(await pickImages({ ...LIBRARY_REQUEST, maxCount })).toEqual(PICKED_RESULT);
});

test('the library offers at most maxCount photos', async () => {
  await pickImages(LIBRARY_REQUEST);

  expect(openPicker.mock.lastCall).toMatchObject([{ mediaType: 'photo', maxFiles: 6 }]);
});

test('a multiple pick is re-encoded, which removes location metadata', async () => {
  await pickImages(LIBRARY_REQUEST);

  expect(openPicker.mock.lastCall).toMatchObject([{ multiple: true, forceJpg: true }]);
});

test.each([
  ['moment', 2048],
  ['scan', 4096],
] as const)('a %s photo is limited to %i pixels a side', async (purpose, pixelCount) => {
  await pickImages({ ...CAMERA_REQUEST, purpose });

  expect(openCamera.mock.lastCall).toMatchObject([
    { compressImageMaxWidth: pixelCount, compressImageMaxHeight: pixelCount },
  ]);
});

test('fractional dimensions are rounded', async () => {
  openCamera.mockResolvedValue({ ...NATIVE_IMAGE, width: 2047.9999, height: 1365.33 });

  const result = await pickImages(CAMERA_REQUEST);

  expect(result).toMatchObject({ images: [{ width: 2048, height: 1365 }] });
});

test('a pick with an empty image fails', async () => {
  openPicker.mockResolvedValue([NATIVE_IMAGE, { ...NATIVE_IMAGE, size: 0 }]);

  expect(await pickImages(LIBRARY_REQUEST)).toEqual({ kind: 'failed' });
});

test.each([
  ['E_PICKER_CANCELLED', { kind: 'cancelled' }],
  ['E_NO_CAMERA_PERMISSION', { kind: 'denied', source: 'camera' }],
  ['E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR', { kind: 'failed' }],
])('the camera error %s gives %j', async (code, expectedResult) => {
  openCamera.mockRejectedValue(createNativeError(code));

  expect(await pickImages(CAMERA_REQUEST)).toEqual(expectedResult);
});

test.each([
  ['E_NO_LIBRARY_PERMISSION', { kind: 'denied', source: 'library' }],
  ['E_NO_IMAGE_DATA_FOUND', { kind: 'failed' }],
  ['E_CANNOT_SAVE_IMAGE', { kind: 'failed' }],
])('the library error %s gives %j', async (code, expectedResult) => {
  openPicker.mockRejectedValue(createNativeError(code));

  expect(await pickImages(LIBRARY_REQUEST)).toEqual(expectedResult);
});

test('a failed save with little free space is reported as full storage', async () => {
  mockAvailableDiskSpace(2_000_000);
  openPicker.mockRejectedValue(createNativeError('E_CANNOT_SAVE_IMAGE'));

  expect(await pickImages(LIBRARY_REQUEST)).toEqual({ kind: 'storageFull' });
});

test('the library still works after camera access is denied', async () => {
  const picker = createDevicePhotoPicker();
  openCamera.mockRejectedValue(createNativeError('E_NO_CAMERA_PERMISSION'));
  await picker.pickImages(CAMERA_REQUEST);

  expect(await picker.pickImages(LIBRARY_REQUEST)).toEqual(PICKED_RESULT);
});

test('a call made while a picker is open is cancelled', async () => {
  const picker = createDevicePhotoPicker();

  const results = await Promise.all([
    picker.pickImages(CAMERA_REQUEST),
    picker.cropImage('file:///menu.jpg', 'scan'),
  ]);

  expect(results).toEqual([PICKED_RESULT, { kind: 'cancelled' }]);
  expect(openCropper).not.toHaveBeenCalled();
});

test('the library still opens after a picker that never settled', async () => {
  const getTimeMs = jest.spyOn(performance, 'now').mockReturnValue(0);
  const picker = createDevicePhotoPicker();
  openCamera.mockReturnValue(new Promise(() => undefined));
  picker.pickImages(CAMERA_REQUEST);

  getTimeMs.mockReturnValue(PRESENTATION_TIMEOUT_MS);

  expect(await picker.pickImages(LIBRARY_REQUEST)).toEqual(PICKED_RESULT);
});

test("the cropper makes a free-form selection at the source's size", async () => {
  await createDevicePhotoPicker().cropImage('file:///menu.jpg', 'scan');

  expect(openCropper.mock.lastCall).toMatchObject([
    { path: 'file:///menu.jpg', width: 3024, height: 4032, freeStyleCropEnabled: true },
  ]);
});

test('a crop returns the new file', async () => {
  const result = await createDevicePhotoPicker().cropImage('file:///menu.jpg', 'scan');

  expect(result).toEqual(PICKED_RESULT);
});

test('cropping an unreadable file fails', async () => {
  jest.spyOn(Image, 'getSize').mockRejectedValue(createNativeError('E_GET_SIZE_FAILURE'));

  const result = await createDevicePhotoPicker().cropImage('file:///missing.jpg', 'scan');

  expect(result).toEqual({ kind: 'failed' });
});
