import { packTar, unpackTar } from 'modern-tar';
import { webCrypto } from '../dev/stand-ins/webCrypto';
import { BackupSession } from '../src/backup/BackupSession';
import { exportBackup } from '../src/backup/exportBackup';
import { importBackup, type ImportMode } from '../src/backup/importBackup';
import { stageBackup } from '../src/backup/stageBackup';
import type { JournalRecords } from '../src/domain/journalRecords';
import { buildMoment, buildPhoto } from './builders';
import { openTestJournal } from './testJournal';

export const PASSWORD = 'correct horse';
export const PICKED_URI = 'file:///container/tmp/picked';

export type Device = Awaited<ReturnType<typeof openTestJournal>>;

const derivedKeys = new Map();

/** Derives each key once, so that a test can open thousands of variants of one file. */
const cachingCrypto = {
  ...webCrypto,
  deriveKey(derivation) {
    const cacheKey = JSON.stringify(derivation);
    if (!derivedKeys.has(cacheKey)) derivedKeys.set(cacheKey, webCrypto.deriveKey(derivation));
    return derivedKeys.get(cacheKey);
  },
};

export function openSession({ journal, services }: Device) {
  return new BackupSession(journal, { ...services, crypto: cachingCrypto });
}

/** Opens a journal whose moments have one photo each; photo N is filled with the byte N. */
export async function openPhotoJournal(photoCount: number, photoByteCount: number) {
  const photos = Array.from({ length: photoCount }, () => buildPhoto());
  const device = await openTestJournal({
    moments: photos.map((photo) => buildMoment({ photos: [photo] })),
  });
  for (const [index, { id }] of photos.entries()) {
    const bytes = new Uint8Array(photoByteCount).fill(index + 1);
    device.services.fileSystem.files.set(device.journal.momentPhotos.getPhotoUri(id), bytes);
  }
  return device;
}

export async function exportBytes(device: Device, password?: string) {
  const session = openSession(device);
  try {
    const { uri } = await exportBackup(session, { password });
    return await device.services.fileSystem.readFile(uri);
  } finally {
    await session.close();
  }
}

export async function createBackupBytes(records: Partial<JournalRecords>, password?: string) {
  return exportBytes(await openTestJournal(records), password);
}

export async function importBytes(
  device: Device,
  bytes: Uint8Array,
  { mode = 'merge', password }: { mode?: ImportMode; password?: string } = {},
) {
  device.services.fileSystem.files.set(PICKED_URI, bytes);
  const session = openSession(device);
  try {
    return await importBackup(session, await stageBackup(session, PICKED_URI, { password }), mode);
  } finally {
    await session.close();
  }
}

/** Returns each file's SHA-256 by its URI. Jest compares large byte arrays slowly. */
export async function hashFiles({ fileSystem }: Pick<Device['services'], 'fileSystem'>) {
  const hashesByUri = {};
  for (const [uri, bytes] of fileSystem.files) {
    hashesByUri[uri] = Buffer.from(await webCrypto.computeSha256(bytes)).toString('hex');
  }
  return hashesByUri;
}

/** Returns a backup without checksums, whose manifest has `overrides` and precedes `entries`. */
export async function buildArchive(overrides: object, entries: Record<string, string> = {}) {
  const [manifestEntry] = await unpackTar(await createBackupBytes({}));
  const manifest = JSON.parse(new TextDecoder().decode(manifestEntry.data));
  const manifestText = JSON.stringify({ ...manifest, hasChecksums: false, ...overrides });
  return packTar(
    Object.entries({ 'manifest.json': manifestText, ...entries }).map(([name, body]) => ({
      header: { name, size: Buffer.byteLength(body) },
      body,
    })),
  );
}
