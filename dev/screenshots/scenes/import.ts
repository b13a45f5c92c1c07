import type { UploadedFile } from '../../browser/PreviewPage';
import type { Scene, SceneContext } from '../scene';

const FIXTURE_DIRECTORY = 'test/fixtures/import';
const SCROLL_DISTANCE = 2000;

const UNTIDY_SPREADSHEET = `My tastings

Flasche;Weingut;Datum;Punkte;Notizen
Riesling Kabinett;Weingut Falk;03/04/2024;8,5;${'Slate and lime. '.repeat(300)}
Spätburgunder Alte Reben vom Muschelkalk Großes Gewächs;Hof Lind;05/06/2024;sehr gut;
Silvaner;Hof Lind;2019;7;
Scheurebe;Hof Lind;01/02/2023;6;Grapefruit;a little sweet`;

const REFUSED_FILES = {
  workbook: `PK\x03\x04${'\0'.repeat(26)}[Content_Types].xml`,
  zip: `PK\x03\x04${'\0'.repeat(26)}full_wine_list.csv`,
  'web-page': '<html>Sign in</html>',
  empty: '',
  'invalid-json': '[{"beer_name":',
  'unterminated-quote': 'Wine,Note\nBarolo,"Tar and roses\nChablis,Flinty',
  inventory: 'iWine,Wine\n1,Barolo',
  'too-large': ' '.repeat(20_000_001),
  backup: 'WJBACKUP',
};

function createUpload(text: string): UploadedFile {
  return { name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

async function openGuide({ app }: SceneContext): Promise<void> {
  await app.pressControl('Settings');
  await app.pressControl(/^Import from another app/);
}

async function saveScrolledScreenshots(context: SceneContext, name: string): Promise<void> {
  await context.saveScreenshot(name);
  await context.app.scrollDown(SCROLL_DISTANCE);
  await context.saveScreenshot(`${name}-scrolled`);
}

export const scenes: Scene[] = [
  {
    path: '/',
    async runScene(context) {
      const { app, saveScreenshot } = context;
      await openGuide(context);
      for (const source of ['Untappd', 'CellarTracker', 'Spreadsheet', 'Vivino']) {
        await app.pressControl(source);
        await saveScreenshot(`import-guide-${source.toLowerCase()}`);
      }
      await app.chooseFile('Choose file', `${FIXTURE_DIRECTORY}/vivino-16-columns.csv`);
      await app.waitForText('Import 4 moments');
      await saveScrolledScreenshots(context, 'import-preview');
      await app.configureServices(({ faults }) => faults.failWriteAfter(0));
      await app.pressControl('Import 4 moments');
      await saveScreenshot('import-storage-full');
      await app.pressControl('OK');
      await app.pressControl('Import 4 moments');
      await app.waitForText('4 moments imported');
      await saveScreenshot('import-done');
      await app.pressControl('Open journal');
      await saveScreenshot('import-journal');
      await app.pressControl('Settings');
      await app.scrollDown(SCROLL_DISTANCE);
      await saveScreenshot('import-settings');

      await openGuide(context);
      await app.chooseFile('Choose file', `${FIXTURE_DIRECTORY}/vivino-16-columns.csv`);
      await app.waitForText('Nothing new to import');
      await saveScreenshot('import-nothing-new');
      await app.pressControl('Back');
      await app.scrollDown(SCROLL_DISTANCE);
      await saveScreenshot('import-guide-last-import');
      await app.pressControl('Undo last import');
      await saveScreenshot('import-undo-confirmation');
      await app.pressControl('Remove');
      await saveScreenshot('import-undone');
    },
  },
  {
    path: '/',
    async runScene(context) {
      const { app, saveScreenshot } = context;
      await openGuide(context);
      await app.chooseFile('Choose file', createUpload(UNTIDY_SPREADSHEET));
      await app.waitForText('Match your columns');
      await saveScreenshot('import-columns-without-name');
      await app.pressControl(/^Name/);
      await saveScreenshot('import-column-choices');
      await app.pressControl(/^Flasche/);
      await app.pressControl('Continue');
      await saveScreenshot('import-date-order');
      await app.pressControl(/Day first$/);
      await saveScrolledScreenshots(context, 'import-warnings');
      await app.pressControl('Back');
      await app.pressControl('Back');

      await app.chooseFile('Choose file', `${FIXTURE_DIRECTORY}/spreadsheet-whisky-norwegian.csv`);
      await app.waitForText('Match your columns');
      await saveScrolledScreenshots(context, 'import-columns');
      await app.pressControl('Continue');
      await saveScreenshot('import-preview-spreadsheet');
      await app.configureServices(
        ({ database }) => (database.runStatement = () => new Promise(() => undefined)),
      );
      await app.pressControl('Import 5 moments');
      await saveScreenshot('import-saving');
    },
  },
  {
    path: '/',
    async runScene(context) {
      const { app, saveScreenshot } = context;
      await openGuide(context);
      for (const [name, text] of Object.entries(REFUSED_FILES)) {
        await app.chooseFile('Choose file', createUpload(text));
        await app.waitForText(/^(Choose another file|Import as a backup)$/);
        await saveScreenshot(`import-refused-${name}`);
        await app.pressControl('Back');
      }
      await app.configureServices(
        ({ fileSystem }) => (fileSystem.readFile = () => Promise.reject(new Error('Read failed'))),
      );
      await app.chooseFile('Choose file', createUpload(UNTIDY_SPREADSHEET));
      await saveScreenshot('import-refused-unreadable');
      await app.configureServices(
        ({ fileSystem }) => (fileSystem.readFile = () => new Promise(() => undefined)),
      );
      await app.chooseFile('Choose another file', createUpload(UNTIDY_SPREADSHEET));
      await saveScreenshot('import-reading');
    },
  },
];
