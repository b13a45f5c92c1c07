import { createMemoryFileSystem } from '../dev/stand-ins/memoryFileSystem';
import { createSqlJsDatabase } from '../dev/stand-ins/sqlJsDatabase';
import { StorageFaults } from '../dev/stand-ins/StorageFaults';
import { webRandom } from '../dev/stand-ins/webRandom';
import type { JournalRecords } from '../src/domain/journalRecords';
import { hasContent } from '../src/domain/moment';
import type { FileSystem } from '../src/services/fileSystem';
import { Journal } from '../src/store/Journal';
import { putJournalRecords } from '../src/store/journalRecords';
import { buildJournalRecords, buildPhoto } from './builders';
import { createFakeClock } from './fakes/fakeClock';

/** The services that a `Journal` needs. Open a second journal on them to simulate a restart. */
export async function createStorageServices(databaseBytes?: Uint8Array) {
  const faults = new StorageFaults();
  return {
    faults,
    clock: createFakeClock(),
    database: faults.wrapDatabase(await createSqlJsDatabase(databaseBytes)),
    fileSystem: faults.wrapFileSystem(createMemoryFileSystem()),
    random: webRandom,
  };
}

/** Distinct bytes for each `photoId`. */
export function buildPhotoBytes(photoId: string) {
  return new Uint8Array(new TextEncoder().encode(`JPEG ${photoId}`));
}

/** Returns a photo as the picker leaves it: in a temporary file. */
export function createPickedPhoto(fileSystem: { files: Map<string, Uint8Array> }) {
  const photo = buildPhoto();
  const sourceUri = `file:///container/tmp/${photo.id}/IMG_0001.jpg`;
  fileSystem.files.set(sourceUri, buildPhotoBytes(photo.id));
  return { ...photo, sourceUri };
}

/** Stores `records` as they are, with a file of `buildPhotoBytes` for each photo. */
export async function seedJournal(
  journal: Journal,
  fileSystem: FileSystem,
  records: Partial<JournalRecords>,
) {
  const photos = (records.moments ?? []).filter(hasContent).flatMap((moment) => moment.photos);
  for (const { id } of photos) {
    await fileSystem.writeFile(journal.momentPhotos.getPhotoUri(id), buildPhotoBytes(id));
  }
  await journal.runCommand((transaction) =>
    putJournalRecords(transaction, buildJournalRecords(records)),
  );
}

export async function openTestJournal(records: Partial<JournalRecords> = {}) {
  const services = await createStorageServices();
  const journal = await Journal.open(services);
  await seedJournal(journal, services.fileSystem, records);
  return { journal, services };
}
