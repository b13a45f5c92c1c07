import { render, screen } from '@testing-library/react-native';
import { buildMoment, buildPhoto } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { flushPromises, getRowTitles, pressButton, renderApp } from '../../test/renderApp';
import { App } from './App';

async function launchWithReadError() {
  const services = await renderApp({
    moments: [buildMoment({ name: 'Nina', photos: [buildPhoto()] })],
  });
  await screen.unmount();
  jest.spyOn(services.database, 'selectRows').mockRejectedValueOnce(new Error('disk I/O error'));
  const writeCount = services.faults.writeCount;
  await render(<App services={services} />);
  await flushPromises();
  return { services, writeCount };
}

test('a failed load shows the recovery screen, and writes and deletes nothing', async () => {
  const { services, writeCount } = await launchWithReadError();

  expect(screen.getByText('Your journal couldn’t be opened')).toBeOnTheScreen();
  expect(services.faults.writeCount).toBe(writeCount);
  expect(services.fileSystem.files.size).toBe(1);
});

test('"Try again" opens the journal after a passing load error', async () => {
  await launchWithReadError();

  await pressButton('Try again');

  expect(getRowTitles()).toEqual(['Nina']);
});

test('"Try again" returns to the journal after a render error', async () => {
  const services = await createTestServices();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  services.DatePicker = () => {
    throw new Error('Render failed');
  };
  await renderApp({ moments: [buildMoment({ name: 'Nina' })] }, services);
  await pressButton('Add moment');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(getRowTitles()).toEqual(['Nina']);
});

test('the splash screen stays until the journal has loaded', async () => {
  const services = await createTestServices();
  let finishOpening;
  jest
    .spyOn(services.database, 'executeScript')
    .mockReturnValueOnce(new Promise((resolve) => (finishOpening = resolve)));
  await render(<App services={services} />);
  await flushPromises();
  expect(services.splashScreen.hideSplash).not.toHaveBeenCalled();

  finishOpening();
  await flushPromises();

  expect(services.splashScreen.hideSplash).toHaveBeenCalled();
});
