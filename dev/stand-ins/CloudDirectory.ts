import type { FileSystem } from '../../src/services/fileSystem';
import type { Unsubscribe } from '../../src/services/subscription';

/** Stands in for iCloud's servers, with one directory per account. Devices can share one. */
export class CloudDirectory {
  private readonly listeners = new Set<() => void>();

  constructor(private readonly fileSystem: FileSystem) {}

  /** Returns the size of each file, by name. */
  async listFiles(accountId: string): Promise<Map<string, number>> {
    const names = await this.fileSystem.listFileNames(this.getAccountUri(accountId));
    return new Map(
      names
        .filter((name) => this.hasFile(accountId, name))
        .map((name) => [name, this.fileSystem.getFileSize(this.getFileUri(accountId, name))]),
    );
  }

  hasFile(accountId: string, name: string): boolean {
    return this.fileSystem.hasFile(this.getFileUri(accountId, name));
  }

  /** Returns `undefined` for a missing file. */
  async readFile(accountId: string, name: string): Promise<Uint8Array | undefined> {
    if (!this.hasFile(accountId, name)) return undefined;
    return this.fileSystem.readFile(this.getFileUri(accountId, name));
  }

  async writeFile(accountId: string, name: string, bytes: Uint8Array): Promise<void> {
    await this.fileSystem.writeFile(this.getFileUri(accountId, name), bytes);
    this.listeners.forEach((listener) => listener());
  }

  async deleteFile(accountId: string, name: string): Promise<void> {
    await this.fileSystem.deleteFile(this.getFileUri(accountId, name));
    this.listeners.forEach((listener) => listener());
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private getAccountUri(accountId: string): string {
    return `${this.fileSystem.documentDirectoryUri}/icloud/${accountId}`;
  }

  private getFileUri(accountId: string, name: string): string {
    return `${this.getAccountUri(accountId)}/${name}`;
  }
}
