import type { Database } from '../../src/services/database';
import { StorageFullError } from '../../src/services/errors';
import type { FileSystem } from '../../src/services/fileSystem';

/** Makes the writes of a database and a file system fail as they do on a full disk. */
export class StorageFaults {
  isStorageFull = false;
  /** Counts the attempted writes. */
  writeCount = 0;
  private failingWriteNumber: number | undefined;

  /** Fails one write: the next for a `skipCount` of 0, the one after it for 1, and so on. */
  failWriteAfter(skipCount: number): void {
    this.failingWriteNumber = this.writeCount + skipCount + 1;
  }

  wrapDatabase<T extends Database>(database: T): T {
    const commit = this.wrapWrite(database.executeScript);
    return {
      ...database,
      runStatement: this.wrapWrite(database.runStatement),
      executeScript: (sql) => (sql === 'COMMIT' ? commit(sql) : database.executeScript(sql)),
    };
  }

  wrapFileSystem<T extends FileSystem>(fileSystem: T): T {
    return {
      ...fileSystem,
      writeFile: this.wrapWrite(fileSystem.writeFile),
      copyFile: this.wrapWrite(fileSystem.copyFile),
      moveFile: this.wrapWrite(fileSystem.moveFile),
      openWriter: this.wrapWrite(async (uri: string) => {
        const writer = await fileSystem.openWriter(uri);
        return { ...writer, writeBytes: this.wrapWrite(writer.writeBytes) };
      }),
    };
  }

  private wrapWrite<Parameters extends unknown[], Result>(
    write: (...parameters: Parameters) => Promise<Result>,
  ): (...parameters: Parameters) => Promise<Result> {
    return async (...parameters) => {
      this.writeCount += 1;
      if (this.isStorageFull || this.writeCount === this.failingWriteNumber) {
        throw new StorageFullError();
      }
      return write(...parameters);
    };
  }
}
