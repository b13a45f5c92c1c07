import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { drawMenuPhoto } from '../../dev/browser/drawMenuPhoto';
import { launchChromium } from '../../dev/browser/launchChromium';
import { PreviewPage } from '../../dev/browser/PreviewPage';
import { startPreviewServer } from '../../dev/browser/startPreviewServer';

const DRINK_NAMES = [
  'Falk Riesling',
  'Lenz Riesling',
  'Kern Riesling',
  'Roth Riesling',
  'Old Vine Zinfandel',
  'Alta Malbec',
  'Night Shift Stout',
  'Keller Pils',
  'Tres Cerros Mezcal',
  'Cane Hollow Bourbon',
];

let browser;
let server;
let app;

// A new user logs ten drinks and reloads. The tests continue from there, in order.
before(async () => {
  browser = await launchChromium();
  server = await startPreviewServer();
  app = await PreviewPage.open(browser, server.url);
  for (const name of DRINK_NAMES) {
    await app.pressControl('Add moment');
    await app.fillField('Drink name', name);
    await app.pressControl('Save');
    await app.getControl('Search').waitFor();
  }
  await app.page.reload();
});

after(async () => {
  server?.stopServer();
  await browser?.close();
});

test('logged drinks survive a reload', async () => {
  const count = await app.page.getByText(/^\d+ moments$/).textContent();

  assert.equal(count, '10 moments');
});

test('OCR reads a menu photo into a verdict with three groups', async () => {
  await app.pressControl('Scan');
  await app.chooseFile('Choose from library', await drawMenuPhoto(browser));
  await app.pressControl('Match');
  await app.pressControl('Share verdict');

  const verdict = await app.page.getByRole('alertdialog').textContent();

  assert.match(verdict, /Had 1 · Matches [1-9] · New [1-9] — picks: Mosel Riesling/);
});

test('OCR reads a photo offline', async (context) => {
  for (const label of ['OK', 'Back', 'Back']) await app.pressControl(label);
  await app.page.context().setOffline(true);
  context.after(() => app.page.context().setOffline(false));

  await app.chooseFile('Choose from library', await drawMenuPhoto(browser));

  assert.match(await app.getControl('Drink 1').inputValue(), /^Mosel Riesling/);
});

test('a covered Journal mounts a bounded number of rows', async () => {
  const rows = Array.from({ length: 300 }, (_, index) => `Cuvée ${index},4`);
  const buffer = Buffer.from(['Wine,Rating', ...rows].join('\n'));
  for (const label of ['Back', 'Settings', /^Import from another app/])
    await app.pressControl(label);
  await app.chooseFile('Choose file', { name: 'wines.csv', mimeType: 'text/csv', buffer });
  for (const label of ['Continue', 'Import 300 moments']) await app.pressControl(label);
  await app.waitForText('300 moments imported');

  const rowCount = await app.page.getByTestId('moment-row').count();

  assert.ok(rowCount < 50, `rowCount is ${rowCount}`);
});

test('the preview requests nothing from another host', () => {
  const origins = new Set(app.requestedUrls.map((url) => new URL(url).origin));

  assert.deepEqual([...origins], [server.url]);
});

test('the preview logs no error', () => {
  assert.deepEqual(app.errors, []);
});
