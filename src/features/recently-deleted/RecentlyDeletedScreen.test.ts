import { screen } from '@testing-library/react-native';
import { buildMoment, buildMoments, buildPhoto } from '../../../test/builders';
import { TEST_NOW } from '../../../test/fakes/fakeClock';
import {
  answerDialog,
  getButton,
  loadStoredMoments,
  pressButton,
  renderApp,
} from '../../../test/renderApp';

const BAROLO = buildMoment({
  name: 'Barolo',
  photos: [buildPhoto()],
  deletedAt: '2027-01-06T12:00:00.000Z',
});

async function renderRecentlyDeleted(moments = [BAROLO]) {
  const services = await renderApp({ moments });
  await pressButton('Settings');
  await pressButton(/^Recently Deleted/);
  return services;
}

test('a row shows the photo and the days left', async () => {
  await renderRecentlyDeleted();

  expect(getButton('Barolo, Jun 15, 2026, 28 days left')).toContainElement(
    screen.getByTestId('photo'),
  );
});

test('Restore returns the moment to the journal', async () => {
  const services = await renderRecentlyDeleted();

  await pressButton(/^Barolo/);
  await answerDialog(services, 'Restore');

  expect(screen.getByText('Restored “Barolo”')).toBeOnTheScreen();
  expect(await loadStoredMoments(services)).toMatchObject([
    { name: 'Barolo', photos: BAROLO.photos },
  ]);
});

test('"Delete now" erases the moment and its photo after a confirmation', async () => {
  const services = await renderRecentlyDeleted();

  await pressButton(/^Barolo/);
  await answerDialog(services, 'Delete now');
  await answerDialog(services, 'Delete now');

  expect(screen.getByText('No deleted moments')).toBeOnTheScreen();
  expect(services.fileSystem.files.size).toBe(0);
});

test('cancelling "Delete all now" keeps every moment', async () => {
  const services = await renderRecentlyDeleted(buildMoments(3, { deletedAt: TEST_NOW }));

  await pressButton('Restore or delete all');
  await answerDialog(services, 'Delete all now');
  const dialog = await answerDialog(services, 'Cancel');

  expect(dialog.title).toBe('Delete 3 moments for good?');
  expect(screen.getAllByText('30 days left')).toHaveLength(3);
});

test('"Restore all" restores every moment', async () => {
  const services = await renderRecentlyDeleted(buildMoments(3, { deletedAt: TEST_NOW }));

  await pressButton('Restore or delete all');
  await answerDialog(services, 'Restore all');

  expect(await loadStoredMoments(services)).toHaveLength(3);
});

test('a restore on a full disk is reported, and the moment stays in the list', async () => {
  const services = await renderRecentlyDeleted();
  services.faults.isStorageFull = true;

  await pressButton(/^Barolo/);
  await answerDialog(services, 'Restore');

  expect((await answerDialog(services, 'OK')).title).toBe('Your iPhone’s storage is full');
  expect(getButton(/^Barolo/)).toBeOnTheScreen();
});
