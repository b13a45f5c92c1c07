import { TextRecognitionModule } from '../../modules/text-recognition/TextRecognitionModule';
import { createNativeError } from '../../test/mocks/createNativeError';
import { deviceTextRecognizer } from './deviceTextRecognizer';

jest.mock('expo', () => ({ requireNativeModule: () => ({ recognizeText: jest.fn() }) }));

const recognizeText = jest.mocked(TextRecognitionModule.recognizeText);

beforeEach(() => {
  recognizeText.mockResolvedValue({
    pixelWidth: 30,
    pixelHeight: 40,
    exifOrientation: 1,
    lines: [],
  });
});

test('a photo without text gives an empty page', async () => {
  const page = await deviceTextRecognizer.recognizeText('file:///wall.jpg');

  expect(page).toEqual({ width: 30, height: 40, lines: [] });
});

test('the minimum text height admits 7-point type on an A3 page', async () => {
  const a3HeightPoints = 1191;

  await deviceTextRecognizer.recognizeText('file:///menu.jpg');

  const [, options] = recognizeText.mock.lastCall!;
  expect(options.minimumTextHeight).toBeLessThan(7 / a3HeightPoints);
});

test('an unreadable image rejects', async () => {
  const error = createNativeError('ERR_UNREADABLE_IMAGE');
  recognizeText.mockRejectedValue(error);

  await expect(deviceTextRecognizer.recognizeText('file:///missing.jpg')).rejects.toBe(error);
});
