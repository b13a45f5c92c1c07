import { fireEvent, screen } from '@testing-library/react-native';
import { listTemporaryUris } from '../../../test/backupSteps';
import { buildMoments } from '../../../test/builders';
import { readFixture } from '../../../test/importFiles';
import { chooseFile, openImportGuide, renderImport } from '../../../test/importSteps';
import {
  answerDialog,
  getButton,
  getRowTitles,
  loadStoredMoments,
  loadStoredRecords,
  openLink,
  pressButton,
  renderApp,
  setSwitch,
  typeText,
} from '../../../test/renderApp';
import { getMomentDate } from '../../domain/localTime';
import { SCAN_UNLOCKED_AT } from '../../store/storedValues';

const VIVINO_FILE = readFixture('vivino-16-columns.csv');

async function importMoments(services) {
  await pressButton(/^Import \d+ moment/);
  return loadStoredMoments(services);
}

async function renderImportedRieslings() {
  const rows = Array.from({ length: 10 }, (_, index) => `Riesling No. ${index},5`);
  const services = await renderImport(['Wine,Rating', ...rows].join('\n'));
  await pressButton('Continue');
  await importMoments(services);
  return services;
}

test('the preview of a Vivino file explains its wish-list and shop-scan rows', async () => {
  await renderImport(VIVINO_FILE);

  expect(screen.getByLabelText('Listed, but not tasted: 1. Barolo')).toBeOnTheScreen();
  expect(screen.getByLabelText('Scanned, but not rated: 1. Riesling Trocken')).toBeOnTheScreen();
});

test('the preview writes nothing', async () => {
  const services = await renderImport(VIVINO_FILE);

  expect(await loadStoredMoments(services)).toEqual([]);
});

test('the tasted wines appear in the journal, the undated one last', async () => {
  await renderImport(VIVINO_FILE);

  await pressButton('Import 4 moments');
  await pressButton('Open journal');

  expect(getRowTitles()).toEqual([
    'Saint-Estèphe 2016',
    'Pét-Nat Rosé 2022',
    'Saint-Estèphe 2016',
    'Crémant de Loire Brut',
  ]);
  expect(screen.getByRole('header', { name: 'No date' })).toBeOnTheScreen();
});

test('a switch includes unrated scans', async () => {
  await renderImport(VIVINO_FILE);

  await setSwitch('Include unrated scans', true);

  expect(getButton('Import 5 moments')).toBeOnTheScreen();
});

test('imported moments unlock Scan', async () => {
  const services = await renderImportedRieslings();

  expect((await loadStoredRecords(services)).getValue(SCAN_UNLOCKED_AT)).toBeDefined();
});

test('imported moments count toward the profile', async () => {
  await renderImportedRieslings();

  await pressButton('See your taste profile');

  expect(getButton(/^Riesling/)).toBeOnTheScreen();
});

test('Undo empties the journal and returns to the preview', async () => {
  const services = await renderImport(VIVINO_FILE);
  await pressButton('Import 4 moments');

  await pressButton('Undo import');
  await answerDialog(services, 'Remove');

  expect(await loadStoredMoments(services)).toEqual([]);
  expect(getButton('Import 4 moments')).toBeOnTheScreen();
});

test('a file that was already imported offers nothing new', async () => {
  const services = await renderImport(VIVINO_FILE);
  await pressButton('Import 4 moments');
  await pressButton('Back');

  await chooseFile(services, VIVINO_FILE);

  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Already in your journal: 4/)).toBeOnTheScreen();
});

test('an import that fails on full storage says so, and can be repeated', async () => {
  const services = await renderImport(VIVINO_FILE);
  services.faults.failWriteAfter(0);

  await pressButton('Import 4 moments');

  expect((await answerDialog(services, 'OK')).title).toBe('Your iPhone’s storage is full');
  expect(await importMoments(services)).toHaveLength(4);
});

test('the chosen column, scale and category are applied', async () => {
  const services = await renderImport('Flasche,Punkte\nKellerpils,4');
  expect(getButton('Continue')).toBeDisabled();

  await pressButton('Name, No column');
  await answerDialog(services, 'Flasche: Kellerpils');
  await fireEvent.press(screen.getByRole('radio', { name: '10' }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Beer' }));
  await pressButton('Continue');

  expect(await importMoments(services)).toMatchObject([
    { name: 'Kellerpils', rating: 2, category: 'beer' },
  ]);
});

test.each(['Change columns', 'Back'])('"%s" shows the earlier column choices', async (name) => {
  const services = await renderImport('Wine,Rating\nBarolo,4');
  await pressButton(/^Rating/);
  await answerDialog(services, 'No column');
  await pressButton('Continue');

  await pressButton(name);

  expect(getButton('Rating, No column')).toBeOnTheScreen();
});

test('the columns that are left out are named, and can join the note', async () => {
  const services = await renderImport('Wine,Notes,Food\nBarolo,Tar,Risotto');
  await pressButton('Continue');
  expect(screen.getByText('Left out: Food')).toBeOnTheScreen();

  await setSwitch('Add other columns to notes', true);

  expect(await importMoments(services)).toMatchObject([{ note: 'Tar\n\nFood: Risotto' }]);
});

test.each([
  [/April 3, 2024, Day first/, '2024-04-03'],
  [/March 4, 2024, Month first/, '2024-03-04'],
])('the answer %s reads 03/04/2024 as %s', async (answer, expected) => {
  const services = await renderImport('beer_name,brewery_name,created_at\nPils,Lind,03/04/2024');

  await pressButton(answer);

  expect((await importMoments(services)).map(getMomentDate)).toEqual([expected]);
});

test.each([
  ['1 rating doesn’t fit the scale', 'Barolo,superb,'],
  ['1 note will be cut short', `Barolo,4,${'x'.repeat(4001)}`],
  ['Some accents are already lost', 'Ch\ufffdteau,4,'],
])('the preview warns "%s"', async (title, row) => {
  await renderImport(`Wine,Rating,Notes\n${row}`);

  await pressButton('Continue');

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a refused file names its cause, and another can be chosen', async () => {
  const services = await renderImport('Wine,Notes\nBarolo,"Tar');
  expect(screen.getByText(/^It opens on line 2/)).toBeOnTheScreen();

  await chooseFile(services, VIVINO_FILE, 'Choose another file');

  expect(getButton('Import 4 moments')).toBeOnTheScreen();
});

test.each([
  ['read', VIVINO_FILE],
  ['refused', '<html>'],
])('the copy of a file is deleted once it is %s', async (_outcome, content) => {
  expect(listTemporaryUris(await renderImport(content))).toEqual([]);
});

test('Back from the date question returns to the columns', async () => {
  await renderImport('Wine,Date\nBarolo,03/04/2024');
  await pressButton('Continue');

  await pressButton('Back');

  expect(screen.getByText('Match your columns')).toBeOnTheScreen();
});

test('a link leaves the preview of a spreadsheet', async () => {
  const services = await renderImport('Wine,Rating\nBarolo,4');
  await pressButton('Continue');

  await openLink(services, 'winejournal://scan');

  expect(screen.getByText('0 of 10 moments logged')).toBeOnTheScreen();
});

test('"Open journal" clears a search that would hide the imported moments', async () => {
  const services = await renderApp({ moments: buildMoments(1) });
  await typeText('Search', 'retsina');
  await openImportGuide();
  await chooseFile(services, VIVINO_FILE);
  await importMoments(services);

  await pressButton('Open journal');

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});
