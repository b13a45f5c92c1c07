import { ICloudDocumentsModule } from '../../modules/icloud-documents/ICloudDocumentsModule';
import { createNativeError } from '../../test/mocks/createNativeError';
import { StorageFullError } from '../services/errors';
import { createDeviceCloudStorage } from './createDeviceCloudStorage';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name: string) =>
    name === 'ICloudDocuments'
      ? {
          getIdentityToken: jest.fn(),
          listItems: jest.fn(),
          stopQuery: jest.fn(),
          copyToContainer: jest.fn(),
          copyFromContainer: jest.fn(),
          addListener: jest.fn(() => ({ remove: jest.fn() })),
        }
      : jest.requireActual('expo').requireNativeModule(name),
}));

const nativeModule = jest.mocked(ICloudDocumentsModule);
const cloudStorage = createDeviceCloudStorage();

async function listOneFile(overrides) {
  nativeModule.listItems.mockResolvedValue([
    {
      name: 'photo-1.jpg',
      byteCount: 12,
      isCurrent: true,
      isUploaded: true,
      hasConflicts: false,
      errors: [],
      ...overrides,
    },
  ]);
  return (await cloudStorage.listFiles())[0];
}

test('a device that is signed out has no account id', async () => {
  nativeModule.getIdentityToken.mockResolvedValue(null);

  expect(await cloudStorage.getAccountId('known')).toBeUndefined();
});

test('the known account id reaches the native comparison', async () => {
  nativeModule.getIdentityToken.mockImplementation(async (knownToken) => knownToken);

  expect(await cloudStorage.getAccountId('known')).toBe('known');
});

test('a stale copy is not downloaded', async () => {
  expect(await listOneFile({ isCurrent: false })).toMatchObject({ isDownloaded: false });
});

test.each([-1, 0])('the size %d is unknown', async (byteCount) => {
  expect((await listOneFile({ byteCount })).byteCount).toBeUndefined();
});

test.each([
  ['NSCocoaErrorDomain', 4354, 'quotaExceeded'],
  ['NSFileProviderErrorDomain', -1003, 'quotaExceeded'],
  ['NSCocoaErrorDomain', 4355, 'unavailable'],
  ['NSURLErrorDomain', -1003, 'unavailable'],
])('the transfer error %s %d is %s', async (domain, code, expected) => {
  expect((await listOneFile({ errors: [{ domain, code }] })).transferError).toBe(expected);
});

test.each([
  ['copyToCloud', 'copyToContainer'],
  ['copyFromCloud', 'copyFromContainer'],
])('%s reports a full disk as StorageFullError', async (method, nativeMethod) => {
  const error = createNativeError('ERR_UNEXPECTED', 'There isn’t enough space.');
  nativeModule[nativeMethod].mockRejectedValue(error);

  await expect(cloudStorage[method]('source', 'destination')).rejects.toThrow(StorageFullError);
});

test('unsubscribing stops the metadata query', () => {
  const unsubscribe = cloudStorage.subscribe(jest.fn());

  unsubscribe();

  expect(nativeModule.stopQuery).toHaveBeenCalledTimes(1);
});
