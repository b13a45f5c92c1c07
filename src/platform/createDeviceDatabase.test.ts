import { openDatabaseAsync } from 'expo-sqlite';
import { createNativeError } from '../../test/mocks/createNativeError';
import { StorageFullError } from '../services/errors';
import { createDeviceDatabase } from './createDeviceDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const openDatabase = openDatabaseAsync as jest.Mock;
const connection = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };

function createSqliteError(code: number, message: string) {
  return createNativeError('ERR_INTERNAL_SQLITE_ERROR', `Error code ${code}: ${message}`);
}

beforeEach(() => {
  jest.clearAllMocks();
  openDatabase.mockResolvedValue(connection);
});

test('the database is not opened before its first use', () => {
  createDeviceDatabase();

  expect(openDatabase).not.toHaveBeenCalled();
});

test('the calls of a transaction share one connection', async () => {
  const database = createDeviceDatabase();

  await database.executeScript('BEGIN');
  await database.executeScript('COMMIT');

  expect(openDatabase).toHaveBeenCalledTimes(1);
  expect(connection.execAsync.mock.calls).toEqual([['BEGIN'], ['COMMIT']]);
});

test('the database is opened again after a failed open', async () => {
  const database = createDeviceDatabase();
  openDatabase.mockRejectedValueOnce(new Error('Could not open database'));
  await expect(database.executeScript('BEGIN')).rejects.toThrow('Could not open database');

  await expect(database.executeScript('BEGIN')).resolves.toBeUndefined();
});

test('a statement passes its parameters as bound values', async () => {
  await createDeviceDatabase().runStatement('INSERT INTO t VALUES (?, ?)', ["d'Asti", null]);

  expect(connection.runAsync).toHaveBeenCalledWith('INSERT INTO t VALUES (?, ?)', ["d'Asti", null]);
});

test('a query returns its rows', async () => {
  connection.getAllAsync.mockResolvedValueOnce([{ user_version: 1 }]);

  const rows = await createDeviceDatabase().selectRows('PRAGMA user_version');

  expect(rows).toEqual([{ user_version: 1 }]);
});

test('a commit on a full disk rejects with StorageFullError', async () => {
  connection.execAsync.mockRejectedValueOnce(createSqliteError(13, 'database or disk is full'));

  await expect(createDeviceDatabase().executeScript('COMMIT')).rejects.toThrow(StorageFullError);
});

test('a statement on a full disk rejects with StorageFullError', async () => {
  connection.runAsync.mockRejectedValueOnce(createSqliteError(13, 'database or disk is full'));

  const insertion = createDeviceDatabase().runStatement('INSERT INTO t VALUES (?)', [1]);

  await expect(insertion).rejects.toThrow(StorageFullError);
});

test('a corrupt database rejects with the SQLite error', async () => {
  const error = createSqliteError(11, 'database disk image is malformed');
  connection.getAllAsync.mockRejectedValueOnce(error);

  await expect(createDeviceDatabase().selectRows('SELECT * FROM t')).rejects.toBe(error);
});
