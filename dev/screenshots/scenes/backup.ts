import { readFile } from 'node:fs/promises';
import type { PreviewPage, UploadedFile } from '../../browser/PreviewPage';
import type { Scene } from '../scene';

const PASSWORD = 'correct horse';

function createUpload(buffer: Buffer): UploadedFile {
  return { name: 'Journal-2027-01-08.winejournal', mimeType: 'application/octet-stream', buffer };
}

/** Presses "Save or share", which the preview turns into a download. */
async function downloadBackup(app: PreviewPage): Promise<Buffer> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressControl('Save or share'),
  ]);
  return readFile(await download.path());
}

async function deleteFirstMoment(app: PreviewPage): Promise<void> {
  await app.openMoment(0);
  await app.pressControl(/^Delete/);
  await app.pressControl('Delete');
}

async function openExport(app: PreviewPage): Promise<void> {
  await app.pressControl('Settings');
  await app.pressControl(/^Export backup/);
}

/** The preview keeps a separate, empty journal at `/`. */
async function openFreshInstall(app: PreviewPage): Promise<void> {
  await app.page.goto(new URL('/', app.page.url()).href);
  await app.pressControl('Settings');
}

/** Stops a plain export or import partway through its photos, until the page reloads. */
function suspendChecksums(app: PreviewPage): Promise<void> {
  return app.configureServices(({ crypto }) => {
    const { computeSha256 } = crypto;
    let callCount = 0;
    crypto.computeSha256 = (bytes) => {
      callCount += 1;
      return callCount === 6 ? new Promise(() => undefined) : computeSha256(bytes);
    };
  });
}

export const scenes: Scene[] = [
  {
    path: '/?sample',
    async runScene({ app, saveScreenshot }) {
      await saveScreenshot('backup-reminder');
      await openExport(app);
      await saveScreenshot('backup-export');
      await app.pressControl('Protect with a password');
      await saveScreenshot('backup-export-password');
      await app.fillField('Password', PASSWORD);
      await app.fillField('Repeat password', 'correct hose');
      await app.pressControl('Create backup');
      await saveScreenshot('backup-export-invalid');
      await app.fillField('Repeat password', PASSWORD);
      await app.configureServices(({ faults }) => (faults.isStorageFull = true));
      await app.pressControl('Create backup');
      await saveScreenshot('backup-export-storage-full');
      await app.configureServices(({ faults }) => (faults.isStorageFull = false));
      await app.pressControl('Try again');
      await app.waitForText('Your backup is ready');
      await saveScreenshot('backup-export-ready');
      const backup = await downloadBackup(app);
      await saveScreenshot('backup-export-shared');
      await app.pressControl('Yes, it’s saved');
      await saveScreenshot('backup-settings');

      await openFreshInstall(app);
      await app.chooseFile('Import backup', createUpload(backup));
      await app.waitForText('This backup is locked');
      await saveScreenshot('backup-import-locked');
      await app.fillField('Password', 'wrong horse');
      await app.pressControl('Open backup');
      await app.waitForText('Incorrect password');
      await saveScreenshot('backup-import-incorrect-password');
      await app.fillField('Password', PASSWORD);
      await app.pressControl('Open backup');
      await app.waitForText('Restore journal');
      await saveScreenshot('backup-import-restore');
      await app.configureServices(
        ({ database }) => (database.runStatement = () => new Promise(() => undefined)),
      );
      await app.pressControl('Restore journal');
      await saveScreenshot('backup-import-saving');
    },
  },
  {
    path: '/?sample=overflow',
    async runScene({ app, saveScreenshot }) {
      await openExport(app);
      await app.pressControl('Create backup');
      const backup = await downloadBackup(app);
      await app.pressControl('Yes, it’s saved');
      await app.pressControl('Journal');
      await deleteFirstMoment(app);
      await app.openMoment(0);
      await app.pressControl(/^Favorite/);
      await app.pressControl('Back');
      await app.pressControl('Add moment');
      await app.fillField('Drink name', 'Etna Rosso 2021');
      await app.pressControl('Save');
      await app.pressControl('Settings');
      await app.chooseFile('Import backup', createUpload(backup));
      await app.waitForText('Merge into journal');
      await saveScreenshot('backup-import-merge');
      await app.pressControl('Replace');
      await saveScreenshot('backup-import-replace');
      await app.pressControl('Replace journal');
      await saveScreenshot('backup-import-confirmation');
      await app.pressControl('Replace');
      await app.waitForText('Backup imported');
      await saveScreenshot('backup-import-done');
    },
  },
  {
    path: '/?sample',
    async runScene({ app, saveScreenshot }) {
      await app.configureServices(async ({ fileSystem }) => {
        const directoryUri = `${fileSystem.documentDirectoryUri}/photos`;
        for (const fileName of (await fileSystem.listFileNames(directoryUri)).slice(0, 2)) {
          await fileSystem.deleteFile(`${directoryUri}/${fileName}`);
        }
      });
      await app.page.reload();
      await openExport(app);
      await saveScreenshot('backup-export-missing-photos');
      await suspendChecksums(app);
      await app.pressControl('Create backup');
      await saveScreenshot('backup-export-progress');
      await app.pressControl('Cancel');
      await app.pressControl('Create backup');
      const backup = await downloadBackup(app);

      await openFreshInstall(app);
      await app.chooseFile('Import backup', createUpload(Buffer.from('Shopping list')));
      await saveScreenshot('backup-import-not-backup');
      await app.chooseFile('Choose another file', createUpload(backup.subarray(0, 5000)));
      await saveScreenshot('backup-import-damaged');
      const newerText = backup.toString('latin1').replace('"version":1', '"version":2');
      await app.chooseFile('Choose another file', createUpload(Buffer.from(newerText, 'latin1')));
      await saveScreenshot('backup-import-newer-format');
      await app.chooseFile('Choose another file', createUpload(backup));
      await app.waitForText('Restore journal');
      await saveScreenshot('backup-import-missing-photos');
      await app.configureServices(({ faults }) => faults.failWriteAfter(0));
      await app.pressControl('Restore journal');
      await saveScreenshot('backup-import-storage-full');
      await suspendChecksums(app);
      await app.pressControl('Try again');
      await saveScreenshot('backup-import-progress');
    },
  },
  {
    path: '/?sample=overflow',
    async runScene({ app, saveScreenshot }) {
      for (let deletedCount = 0; deletedCount < 4; deletedCount += 1) {
        await deleteFirstMoment(app);
        await app.configureServices(({ clock }) => {
          const { getTimeMs } = clock;
          const weekMs = 7 * 24 * 60 * 60 * 1000;
          clock.getTimeMs = () => getTimeMs() + weekMs;
        });
      }
      await app.pressControl('Settings');
      await app.pressControl(/^Recently Deleted/);
      await saveScreenshot('recently-deleted');
      await app.pressControl(/^Harbor Light.*left$/);
      await saveScreenshot('recently-deleted-actions');
      await app.pressControl('Delete now');
      await saveScreenshot('recently-deleted-confirmation');
      await app.pressControl('Cancel');
      await app.pressControl('Restore or delete all');
      await app.pressControl('Restore all');
      await saveScreenshot('recently-deleted-empty');
    },
  },
];
