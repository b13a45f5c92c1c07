import { toTimestamp, type Timestamp } from '../domain/syncedRecord';
import { getToday } from '../services/clock';
import { openArchiveOutput } from './archiveFile';
import {
  BACKUP_FILE_EXTENSION,
  CHECKSUMS_ENTRY_NAME,
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
} from './archiveLayout';
import type { BackupSession, TransferOptions } from './BackupSession';
import { ChecksumList } from './ChecksumList';
import { getBackupContents } from './getBackupContents';
import { serializeManifest, type Manifest } from './manifest';
import { writeTar, type WriteEntry } from './writeTar';

export interface ExportedBackup {
  /** Valid until the session closes. */
  uri: string;
  /** The file name without its extension. */
  baseName: string;
  byteCount: number;
  createdAt: Timestamp;
  isEncrypted: boolean;
  missingPhotoCount: number;
}

async function writeEntries(
  { journal, services, signal }: BackupSession,
  manifest: Manifest,
  writeEntry: WriteEntry,
  onProgress: TransferOptions['onProgress'],
): Promise<void> {
  const checksums = manifest.hasChecksums ? new ChecksumList(services.crypto) : undefined;

  async function addFile(name: string, bytes: Uint8Array): Promise<void> {
    signal.throwIfAborted();
    await checksums?.addEntry(name, bytes);
    await writeEntry(name, bytes);
  }

  await addFile(MANIFEST_ENTRY_NAME, serializeManifest(manifest));
  for (const [photoIndex, photoId] of manifest.photoIds.entries()) {
    const bytes = await services.fileSystem.readFile(journal.momentPhotos.getPhotoUri(photoId));
    await addFile(getPhotoEntryName(photoId), bytes);
    onProgress?.((photoIndex + 1) / manifest.photoIds.length);
  }
  if (checksums)
    await writeEntry(CHECKSUMS_ENTRY_NAME, new TextEncoder().encode(checksums.getText()));
}

/** Writes the journal to one file in the staging directory of `session`. */
export function exportBackup(
  session: BackupSession,
  { password, onProgress }: TransferOptions = {},
): Promise<ExportedBackup> {
  const { journal, services } = session;
  const { clock, fileSystem } = services;
  return session.runTask(async () => {
    const { records, photoIds, missingPhotoCount } = getBackupContents(journal);
    const createdAt = toTimestamp(clock.getTimeMs());
    const isEncrypted = password !== undefined;
    // Encryption already authenticates every byte, several times faster than SHA-256 would.
    const manifest = { createdAt, hasChecksums: !isEncrypted, photoIds, records };

    const baseName = `Journal-${getToday(clock)}`;
    const uri = `${session.directoryUri}/${baseName}${BACKUP_FILE_EXTENSION}`;
    const file = await fileSystem.openWriter(uri);
    try {
      const output = await openArchiveOutput(services, file, password);
      await writeTar(output, (writeEntry) =>
        writeEntries(session, manifest, writeEntry, onProgress),
      );
    } finally {
      file.close();
    }
    const byteCount = fileSystem.getFileSize(uri);
    return { uri, baseName, byteCount, createdAt, isEncrypted, missingPhotoCount };
  });
}
