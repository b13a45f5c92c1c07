import { fireEvent, screen } from '@testing-library/react-native';
import { readFixture } from '../../../../test/importFiles';
import { openImportGuide, renderImport } from '../../../../test/importSteps';
import {
  answerDialog,
  getButton,
  loadStoredMoments,
  pressButton,
  renderApp,
  restartApp,
} from '../../../../test/renderApp';

test.each(['Settings', 'Scan', 'Restore or import a journal'])(
  'a fresh install reaches the guide through "%s"',
  async (buttonName) => {
    await renderApp();

    await pressButton(new RegExp(`^${buttonName}`));
    await pressButton(/^Import from another app/);

    expect(getButton('Choose file')).toBeOnTheScreen();
  },
);

test('choosing an app shows how to get its file', async () => {
  await renderApp();
  await openImportGuide();

  await fireEvent.press(screen.getByRole('radio', { name: 'Untappd' }));

  expect(screen.getByText(/^Sign in at untappd\.com/)).toBeOnTheScreen();
});

test('the last import can be undone after a restart', async () => {
  const services = await renderImport(readFixture('untappd-32-columns.csv'));
  await pressButton('Import 6 moments');
  await restartApp(services);
  await openImportGuide();

  await pressButton('Undo last import');
  await answerDialog(services, 'Remove');

  expect(await loadStoredMoments(services)).toEqual([]);
  expect(screen.queryByText('Last import')).toBeNull();
});
