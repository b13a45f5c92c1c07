import { screen } from '@testing-library/react-native';
import { buildMoments } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { TEST_NOW } from '../../../test/fakes/fakeClock';
import { getButton, pressButton, renderApp, restartApp } from '../../../test/renderApp';
import { LAST_BACKUP_AT } from '../../backup/backupValues';
import { saveValue } from '../../store/commands/values';
import { Journal } from '../../store/Journal';
import { ICLOUD_SYNC_ENABLED } from '../../sync/syncValues';

const REMINDER = /^Back up your journal/;

test('nine moments show no reminder', async () => {
  await renderApp({ moments: buildMoments(9) });

  expect(screen.queryByText(REMINDER)).not.toBeOnTheScreen();
});

test('ten moments show a reminder that opens the export', async () => {
  await renderApp({ moments: buildMoments(10) });

  await pressButton(REMINDER);

  expect(getButton('Create backup')).toBeOnTheScreen();
});

test('a dismissed reminder stays hidden after a restart', async () => {
  const services = await renderApp({ moments: buildMoments(10) });

  await pressButton('Dismiss backup reminder');
  await restartApp(services);

  expect(screen.queryByText(REMINDER)).not.toBeOnTheScreen();
});

test.each([
  ['a backup', LAST_BACKUP_AT, TEST_NOW],
  ['sync on', ICLOUD_SYNC_ENABLED, true],
])('a journal with %s shows no reminder', async (_, storedValue, value) => {
  const services = await createTestServices();
  await saveValue(await Journal.open(services), storedValue, value);

  await renderApp({ moments: buildMoments(10) }, services);

  expect(screen.queryByText(REMINDER)).not.toBeOnTheScreen();
});
