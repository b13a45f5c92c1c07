import { buildId } from '../../../test/builders';
import { createPickedPhoto, openTestJournal } from '../../../test/testJournal';
import { saveScan } from './scans';

test('the 21st scan removes the oldest one and its photo', async () => {
  const { journal, services } = await openTestJournal();
  const scanIds = Array.from({ length: 21 }, buildId);

  for (const [index, id] of scanIds.entries()) {
    const { sourceUri, ...photo } = createPickedPhoto(services.fileSystem);
    const scan = { id, createdAt: new Date(index).toISOString(), photos: [photo] };
    await saveScan(journal, scan, { photoId: photo.id, sourceUri });
  }

  expect(journal.records.getRecords('scans').map((scan) => scan.id)).toEqual(scanIds.slice(1));
  expect(services.fileSystem.files.size).toBe(20);
});

test('saving an unchanged scan writes nothing', async () => {
  const { journal, services } = await openTestJournal();
  const scan = { id: buildId(), createdAt: new Date(0).toISOString(), photos: [] };
  await saveScan(journal, scan);
  const { writeCount } = services.faults;

  await saveScan(journal, scan);

  expect(services.faults.writeCount).toBe(writeCount);
});
