import type { FileSystem } from '../services/fileSystem';
import { openArchiveInput } from './archiveFile';
import {
  CHECKSUMS_ENTRY_NAME,
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
  MAX_MANIFEST_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
} from './archiveLayout';
import { BackupError } from './BackupError';
import type { BackupSession, TransferOptions } from './BackupSession';
import { ChecksumList } from './ChecksumList';
import { concatenateBytes } from './concatenateBytes';
import { parseManifest, type Manifest } from './manifest';
import { TarReader } from './TarReader';

function getPhotoDirectoryUri(session: BackupSession): string {
  return `${session.directoryUri}/photos`;
}

/** `photoId` comes from a validated manifest, so it is a UUID and cannot hold a path. */
export function getStagedPhotoUri(session: BackupSession, photoId: string): string {
  return `${getPhotoDirectoryUri(session)}/${photoId}`;
}

async function writeChunks(
  fileSystem: FileSystem,
  uri: string,
  chunks: Uint8Array[],
): Promise<void> {
  const file = await fileSystem.openWriter(uri);
  try {
    for (const chunk of chunks) await file.writeBytes(chunk);
  } finally {
    file.close();
  }
}

async function readEntries(
  session: BackupSession,
  tar: TarReader,
  onProgress: TransferOptions['onProgress'],
): Promise<Manifest> {
  const { journal, services, signal } = session;
  const manifestBytes = concatenateBytes(
    await tar.readEntry(MANIFEST_ENTRY_NAME, MAX_MANIFEST_BYTE_COUNT),
  );
  const manifest = parseManifest(manifestBytes);
  const checksums = manifest.hasChecksums ? new ChecksumList(services.crypto) : undefined;
  await checksums?.addEntry(MANIFEST_ENTRY_NAME, manifestBytes);

  for (const [photoIndex, photoId] of manifest.photoIds.entries()) {
    signal.throwIfAborted();
    const entryName = getPhotoEntryName(photoId);
    const chunks = await tar.readEntry(entryName, MAX_PHOTO_BYTE_COUNT);
    await checksums?.addEntry(entryName, concatenateBytes(chunks));
    // Photos are immutable, so one that the journal has needs no second copy. If it is purged
    // before the import commits, the import fails on the missing file and changes nothing.
    if (!journal.momentPhotos.hasPhoto(photoId)) {
      await writeChunks(services.fileSystem, getStagedPhotoUri(session, photoId), chunks);
    }
    onProgress?.((photoIndex + 1) / manifest.photoIds.length);
  }

  if (checksums) {
    const chunks = await tar.readEntry(CHECKSUMS_ENTRY_NAME, MAX_MANIFEST_BYTE_COUNT);
    if (new TextDecoder().decode(concatenateBytes(chunks)) !== checksums.getText()) {
      throw new BackupError('damaged', `The entries do not match ${CHECKSUMS_ENTRY_NAME}`);
    }
  }
  await tar.readEndMarker();
  return manifest;
}

/**
 * Verifies the whole backup at `sourceUri` and extracts its photos to the staging directory,
 * without changing the journal. Rejects with a `BackupError` if the file is at fault.
 * The file moves into the session; call again with the same `sourceUri` to retry.
 */
export function stageBackup(
  session: BackupSession,
  sourceUri: string,
  { password, onProgress }: TransferOptions = {},
): Promise<Manifest> {
  const { crypto, fileSystem } = session.services;
  return session.runTask(async () => {
    const file = await fileSystem.openReader(await session.acquireInputFile(sourceUri));
    try {
      const tar = new TarReader(await openArchiveInput(crypto, file, password));
      return await readEntries(session, tar, onProgress).finally(() => tar.close());
    } catch (error) {
      // These files may be what filled the disk, so they do not wait for the session to close.
      await fileSystem.deleteDirectory(getPhotoDirectoryUri(session));
      throw error;
    } finally {
      file.close();
    }
  });
}
