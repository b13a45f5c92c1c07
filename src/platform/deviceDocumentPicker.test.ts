import { getDocumentAsync } from 'expo-document-picker';
import { createNativeError } from '../../test/mocks/createNativeError';
import { deviceDocumentPicker } from './deviceDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const getDocument = jest.mocked(getDocumentAsync);

test('a picked document has the URI of its copy and its original name', async () => {
  const expectedDocument = { uri: 'file:///tmp/Inbox/My%20wines.csv', name: 'My wines.csv' };
  getDocument.mockResolvedValue({
    canceled: false,
    assets: [{ ...expectedDocument, size: 12, lastModified: 0 }],
  });

  expect(await deviceDocumentPicker.pickDocument()).toEqual(expectedDocument);
});

test('cancellation resolves to undefined', async () => {
  getDocument.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickDocument()).toBeUndefined();
});

test('a double tap opens one picker', async () => {
  getDocument.mockReset().mockResolvedValue({ canceled: true, assets: null });

  await Promise.all([deviceDocumentPicker.pickDocument(), deviceDocumentPicker.pickDocument()]);

  expect(getDocument).toHaveBeenCalledTimes(1);
});

test('a native failure rejects instead of looking like a cancellation', async () => {
  const error = createNativeError('ERR_INVALID_FILE');
  getDocument.mockRejectedValue(error);

  await expect(deviceDocumentPicker.pickDocument()).rejects.toBe(error);
});
