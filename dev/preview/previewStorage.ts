import { createStore, del, entries, get, set } from 'idb-keyval';
import type { Database } from '../../src/services/database';
import { createMemoryFileSystem, type MemoryFileSystem } from '../stand-ins/memoryFileSystem';
import { createSqlJsDatabase } from '../stand-ins/sqlJsDatabase';

/** Keeps the database file in IndexedDB, so that it survives a reload. */
export async function openPreviewDatabase(storageName: string): Promise<Database> {
  const database = await createSqlJsDatabase(await get<Uint8Array>(storageName));
  return {
    ...database,
    async executeScript(sql) {
      await database.executeScript(sql);
      if (sql === 'COMMIT') await set(storageName, database.exportBytes());
    },
  };
}

/** Keeps the files in IndexedDB, and serves images from object URLs. */
export async function openPreviewFileSystem(storageName: string): Promise<MemoryFileSystem> {
  const store = createStore(`${storageName}-files`, 'files');
  const objectUrls = new Map<string, string>();
  const fileSystem = createMemoryFileSystem({
    files: new Map(await entries<string, Uint8Array>(store)),
    onChange: (uri, bytes) => (bytes ? set(uri, bytes, store) : del(uri, store)),
  });
  return {
    ...fileSystem,
    resolveImageUri(uri) {
      const objectUrl =
        objectUrls.get(uri) ??
        URL.createObjectURL(new Blob([new Uint8Array(fileSystem.files.get(uri) ?? [])]));
      objectUrls.set(uri, objectUrl);
      return objectUrl;
    },
  };
}
