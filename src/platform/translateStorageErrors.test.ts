import { mockAvailableDiskSpace } from '../../test/mocks/mockAvailableDiskSpace';
import { StorageFullError } from '../services/errors';
import { translateStorageErrors } from './translateStorageErrors';

afterEach(() => jest.restoreAllMocks());

function translateError(error: Error) {
  return translateStorageErrors(() => Promise.reject(error));
}

test.each([
  'Error code 13: database or disk is full',
  'You can’t save the file “a.jpg” because the volume “User” is out of space.',
  'The file couldn’t be saved because there isn’t enough space.',
  'The operation couldn’t be completed. No space left on device',
])('"%s" becomes a StorageFullError', async (message) => {
  await expect(translateError(new Error(message))).rejects.toThrow(StorageFullError);
});

test('an unspecific failure becomes a StorageFullError when no space is free', async () => {
  mockAvailableDiskSpace(0);
  const error = new Error('Error code 10: disk I/O error');

  await expect(translateError(error)).rejects.toThrow(StorageFullError);
});

test('an unspecific failure is rethrown when space is free', async () => {
  const error = new Error('Error code 10: disk I/O error');

  await expect(translateError(error)).rejects.toBe(error);
});

test('a StorageFullError keeps the native error as its cause', async () => {
  const error = new Error('No space left on device');

  await expect(translateError(error)).rejects.toHaveProperty('cause', error);
});
