import { screen } from '@testing-library/react-native';
import {
  enterNewPassword,
  openExportScreen,
  openImportScreen,
  shareBackup,
  submitExportForm,
  submitPassword,
} from '../backupSteps';
import { buildMoments, buildPhoto } from '../builders';
import { getRowTitles, loadStoredMoments, pressButton, renderApp } from '../renderApp';
import { buildPhotoBytes } from '../testJournal';

test('check 9: after the app data is deleted, only the right password restores 5 moments with their photos', async () => {
  const moments = buildMoments(5).map((moment) => ({
    ...moment,
    photos: [buildPhoto(), buildPhoto()],
  }));
  const oldInstall = await renderApp({ moments });
  await openExportScreen();
  await enterNewPassword('correct horse');
  await submitExportForm();
  const backupBytes = await shareBackup(oldInstall);
  await screen.unmount();
  const services = await renderApp();
  await openImportScreen(services, backupBytes);

  await submitPassword('wrong horse');

  expect(screen.getByText('Incorrect password')).toBeOnTheScreen();
  expect(await loadStoredMoments(services)).toEqual([]);

  await submitPassword('correct horse');
  await pressButton('Restore journal');
  await pressButton('Open journal');

  expect(getRowTitles()).toHaveLength(5);
  expect(await loadStoredMoments(services)).toEqual(moments);
  const { files, documentDirectoryUri } = services.fileSystem;
  for (const { id } of moments.flatMap(({ photos }) => photos)) {
    expect(files.get(`${documentDirectoryUri}/photos/${id}.jpg`)).toEqual(buildPhotoBytes(id));
  }
});
