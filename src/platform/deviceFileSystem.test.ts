import { File } from 'expo-file-system';
import { createNativeError } from '../../test/mocks/createNativeError';
import { StorageFullError } from '../services/errors';
import { deviceFileSystem as fileSystem } from './deviceFileSystem';

// jest-expo backs expo-file-system with the in-memory native module that the library ships.
const DIRECTORY_URI = `${fileSystem.documentDirectoryUri}/photos`;
const SOURCE_URI = `${DIRECTORY_URI}/source.jpg`;
const NESTED_URI = `${DIRECTORY_URI}/outer/inner/nested.jpg`;
const SOURCE_BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const OUT_OF_SPACE_ERROR = createNativeError(
  'ERR_UNEXPECTED',
  'The file couldn’t be saved because there isn’t enough space.',
);

/** Returns the handle that the next `File.open` call will return. */
function interceptFileHandle() {
  const handle = new File(SOURCE_URI).open();
  jest.spyOn(File.prototype, 'open').mockReturnValueOnce(handle);
  return handle;
}

beforeEach(() => fileSystem.writeFile(SOURCE_URI, SOURCE_BYTES));

afterEach(async () => {
  jest.restoreAllMocks();
  await fileSystem.deleteDirectory(DIRECTORY_URI);
});

test('the root directory URIs have no trailing slash', () => {
  expect(fileSystem).toMatchObject({
    documentDirectoryUri: 'file:///mock/document',
    cacheDirectoryUri: 'file:///mock/cache',
  });
});

test('a file size is counted in bytes', () => {
  expect(fileSystem.getFileSize(SOURCE_URI)).toBe(5);
});

test('a write creates missing parent directories', async () => {
  await fileSystem.writeFile(NESTED_URI, SOURCE_BYTES);

  expect(await fileSystem.readFile(NESTED_URI)).toEqual(SOURCE_BYTES);
});

test('a write replaces a longer file completely', async () => {
  await fileSystem.writeFile(SOURCE_URI, Uint8Array.of(9));

  expect(await fileSystem.readFile(SOURCE_URI)).toEqual(Uint8Array.of(9));
});

test('a writer stores its chunks in order', async () => {
  const writer = await fileSystem.openWriter(NESTED_URI);

  await writer.writeBytes(Uint8Array.of(7, 8));
  await writer.writeBytes(Uint8Array.of(9));
  writer.close();

  expect(await fileSystem.readFile(NESTED_URI)).toEqual(Uint8Array.of(7, 8, 9));
});

test('opening a writer on a full disk rejects with StorageFullError', async () => {
  jest.spyOn(File.prototype, 'write').mockRejectedValue(OUT_OF_SPACE_ERROR);

  await expect(fileSystem.openWriter(NESTED_URI)).rejects.toThrow(StorageFullError);
});

test('a write that fills the disk rejects with StorageFullError', async () => {
  jest.spyOn(interceptFileHandle(), 'writeBytes').mockRejectedValue(OUT_OF_SPACE_ERROR);

  await expect(fileSystem.writeFile(SOURCE_URI, SOURCE_BYTES)).rejects.toThrow(StorageFullError);
});

test('a failed write closes its handle', async () => {
  const handle = interceptFileHandle();
  jest.spyOn(handle, 'writeBytes').mockRejectedValue(OUT_OF_SPACE_ERROR);
  jest.spyOn(handle, 'close');

  await expect(fileSystem.writeFile(SOURCE_URI, SOURCE_BYTES)).rejects.toThrow();

  expect(handle.close).toHaveBeenCalled();
});

test('a reader completes short native reads', async () => {
  const handle = interceptFileHandle();
  jest.spyOn(handle, 'readBytes').mockImplementation(async () => handle.readBytesSync(1));
  const reader = await fileSystem.openReader(SOURCE_URI);

  expect(await reader.readBytes(3)).toEqual(Uint8Array.of(1, 2, 3));
});

test('a reader returns the remaining bytes at the end of the file, and then none', async () => {
  const reader = await fileSystem.openReader(SOURCE_URI);
  await reader.readBytes(3);

  expect(await reader.readBytes(3)).toEqual(Uint8Array.of(4, 5));
  expect(await reader.readBytes(3)).toHaveLength(0);
});

test('opening a reader on a missing file rejects', async () => {
  await expect(fileSystem.openReader(NESTED_URI)).rejects.toThrow('does not exist');
});

const TRANSFER_METHODS = ['copyFile', 'moveFile'] as const;

test.each(TRANSFER_METHODS)('%s creates missing parent directories', async (method) => {
  await fileSystem[method](SOURCE_URI, NESTED_URI);

  expect(await fileSystem.readFile(NESTED_URI)).toEqual(SOURCE_BYTES);
});

test.each(TRANSFER_METHODS)('%s replaces an existing destination', async (method) => {
  await fileSystem.writeFile(NESTED_URI, Uint8Array.of(9));

  await fileSystem[method](SOURCE_URI, NESTED_URI);

  expect(await fileSystem.readFile(NESTED_URI)).toEqual(SOURCE_BYTES);
});

test('a copy keeps its source', async () => {
  await fileSystem.copyFile(SOURCE_URI, NESTED_URI);

  expect(fileSystem.hasFile(SOURCE_URI)).toBe(true);
});

test('a move removes its source', async () => {
  await fileSystem.moveFile(SOURCE_URI, NESTED_URI);

  expect(fileSystem.hasFile(SOURCE_URI)).toBe(false);
});

test('a copy on a full disk rejects with StorageFullError', async () => {
  jest.spyOn(File.prototype, 'copy').mockRejectedValue(OUT_OF_SPACE_ERROR);

  await expect(fileSystem.copyFile(SOURCE_URI, NESTED_URI)).rejects.toThrow(StorageFullError);
});

/** On iOS, unlike in the library's mock, `overwrite` deletes the destination first. */
function mockNativeOverwrite() {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async function (this: File, destination) {
    destination.delete();
    this.copySync(destination);
  });
}

test('a copy from a missing source keeps the destination', async () => {
  mockNativeOverwrite();

  await expect(fileSystem.copyFile(NESTED_URI, SOURCE_URI)).rejects.toThrow('does not exist');

  expect(await fileSystem.readFile(SOURCE_URI)).toEqual(SOURCE_BYTES);
});

test('a copy onto itself keeps the file', async () => {
  mockNativeOverwrite();

  await fileSystem.copyFile(SOURCE_URI, SOURCE_URI);

  expect(await fileSystem.readFile(SOURCE_URI)).toEqual(SOURCE_BYTES);
});

test('a listing names files and omits directories', async () => {
  await fileSystem.writeFile(NESTED_URI, SOURCE_BYTES);

  expect(await fileSystem.listFileNames(DIRECTORY_URI)).toEqual(['source.jpg']);
});

test('a missing directory has an empty listing', async () => {
  expect(await fileSystem.listFileNames(`${DIRECTORY_URI}/missing`)).toEqual([]);
});

test('a deleted file no longer exists', async () => {
  await fileSystem.deleteFile(SOURCE_URI);

  expect(fileSystem.hasFile(SOURCE_URI)).toBe(false);
});

test('deleting a directory deletes its nested files', async () => {
  await fileSystem.writeFile(NESTED_URI, SOURCE_BYTES);

  await fileSystem.deleteDirectory(DIRECTORY_URI);

  expect(fileSystem.hasFile(NESTED_URI)).toBe(false);
});

test.each(['deleteFile', 'deleteDirectory'] as const)(
  '%s ignores a missing path',
  async (method) => {
    await expect(fileSystem[method](`${DIRECTORY_URI}/missing`)).resolves.toBeUndefined();
  },
);
