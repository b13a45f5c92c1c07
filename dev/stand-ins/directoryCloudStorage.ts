import type { CloudStorage } from '../../src/services/cloudStorage';
import { createId } from '../../src/services/random';
import type { Services } from '../../src/services/services';
import { getChangesetName } from '../../src/sync/cloudFileNames';
import { CloudDirectory } from './CloudDirectory';
import { hasPrefix, NO_CLOUD_FAULTS, type CloudFaults } from './cloudFaults';
import { CloudReplica } from './CloudReplica';

export const DEFAULT_ACCOUNT_ID = 'default';

export interface DirectoryCloudStorage extends CloudStorage {
  directory: CloudDirectory;
  /** Adds a file to the current account, as another device would. */
  addRemoteFile: (name: string, text: string) => Promise<void>;
  addRemoteChangeset: (text: string) => Promise<void>;
  /** Replaces the active faults; `{}` clears them. */
  setFaults: (faults: Partial<CloudFaults>) => void;
  /** Signs in to `accountId`, or to a new account. Files that await upload are lost. */
  switchAccount: (accountId?: string) => void;
}

/** One device's iCloud. Pass one `directory` to several devices to connect them. */
export function createDirectoryCloudStorage(
  { fileSystem, clock, random }: Pick<Services, 'fileSystem' | 'clock' | 'random'>,
  directory = new CloudDirectory(fileSystem),
): DirectoryCloudStorage {
  const listeners = new Set<() => void>();
  let faults = NO_CLOUD_FAULTS;
  let currentReplica = new CloudReplica(directory, DEFAULT_ACCOUNT_ID);

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  async function delayResponse(): Promise<void> {
    if (faults.responseDelayMs === 0) return;
    await new Promise<void>((resolve) => clock.startTimer(resolve, faults.responseDelayMs));
  }

  async function openReplica(): Promise<CloudReplica> {
    if (faults.isSignedOut) throw new Error('No iCloud account is signed in');
    const replica = currentReplica;
    await delayResponse();
    return replica;
  }

  async function changeReplica(change: (replica: CloudReplica) => unknown): Promise<void> {
    const replica = await openReplica();
    await change(replica);
    await replica.transferFiles(faults);
  }

  function addRemoteFile(name: string, text: string): Promise<void> {
    return directory.writeFile(currentReplica.accountId, name, new TextEncoder().encode(text));
  }

  directory.subscribe(() => {
    if (faults.connection === 'online') notifyListeners();
  });

  return {
    directory,
    addRemoteFile,
    addRemoteChangeset: (text) => addRemoteFile(getChangesetName(createId(random)), text),
    setFaults(activeFaults) {
      faults = { ...NO_CLOUD_FAULTS, ...activeFaults };
      notifyListeners();
    },
    switchAccount(accountId = createId(random)) {
      currentReplica = new CloudReplica(directory, accountId);
      notifyListeners();
    },
    async getAccountId() {
      await delayResponse();
      return faults.isSignedOut ? undefined : currentReplica.accountId;
    },
    async listFiles() {
      const replica = await openReplica();
      await replica.transferFiles(faults);
      return replica.listFiles(faults);
    },
    async startDownloads(names) {
      await changeReplica((replica) =>
        names.forEach((name) => replica.updateFile(name, { isDownloadRequested: true })),
      );
      const hasDownload = names.some((name) => !hasPrefix(name, faults.undownloadedPrefix));
      if (hasDownload && faults.connection === 'online') notifyListeners();
    },
    copyToCloud: (sourceUri, name) =>
      changeReplica(async (replica) => replica.addFile(name, await fileSystem.readFile(sourceUri))),
    async copyFromCloud(name, destinationUri) {
      const bytes = (await openReplica()).readFile(name);
      const byteCount = hasPrefix(name, faults.truncatedPrefix) ? bytes.length / 2 : bytes.length;
      await fileSystem.writeFile(destinationUri, bytes.subarray(0, byteCount));
    },
    deleteFile: (name) => changeReplica((replica) => replica.deleteFile(name)),
    discardConflicts: (name) =>
      changeReplica((replica) => replica.updateFile(name, { hasConflicts: false })),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
