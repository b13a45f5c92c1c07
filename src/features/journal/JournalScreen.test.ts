import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  buildLabel,
  buildMoment,
  buildMoments,
  buildPhoto,
  buildPreset,
} from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import {
  answerDialog,
  getButton,
  getRowLabels,
  getRowTitles,
  pressButton,
  renderApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';

test('two moments of one name from different producers have different rows', async () => {
  await renderApp({
    moments: ['Finca Alta', 'Bodega Sur'].map((producer) =>
      buildMoment({ name: 'Malbec', producer }),
    ),
  });

  expect(screen.getByText('Finca Alta')).toBeOnTheScreen();
  expect(screen.getByText('Bodega Sur')).toBeOnTheScreen();
});

test('a moment logged on 1 January in Auckland keeps its date in Los Angeles', async () => {
  const services = await createTestServices();
  services.clock.setTime('2026-12-31T11:30:00.000Z');
  services.clock.setUtcOffset(13 * 60);
  await renderApp({}, services);
  await pressButton('Add moment');
  await typeText('Drink name', 'Midnight Fizz');
  await pressButton('Save');
  services.clock.setTime('2027-01-08T00:00:00.000Z');
  services.clock.setUtcOffset(-8 * 60);

  await restartApp(services);

  expect(screen.getByRole('header', { name: 'January' })).toBeOnTheScreen();
  expect(getRowLabels()[0]).toMatch(/Jan 1$/);
});

test('an undated moment is listed last, under "No date"', async () => {
  await renderApp({
    moments: [
      buildMoment({ name: 'Undated', occurredAt: undefined }),
      buildMoment({ name: 'Dated' }),
    ],
  });

  expect(getRowTitles()).toEqual(['Dated', 'Undated']);
  expect(screen.getByRole('header', { name: 'No date' })).toBeOnTheScreen();
});

test('a recycled row without a photo shows none', async () => {
  await renderApp({
    moments: [
      buildMoment({ name: 'Pictured', photos: [buildPhoto()] }),
      buildMoment({ name: 'Bare' }),
    ],
  });
  await typeText('Search', 'pictured');
  expect(screen.getByTestId('photo')).toBeOnTheScreen();

  await typeText('Search', 'bare');

  expect(screen.queryByTestId('photo')).not.toBeOnTheScreen();
});

test('a search without results offers to show all moments', async () => {
  await renderApp({ moments: buildMoments(2) });
  await typeText('Search', 'retsina');

  await pressButton('Show all moments');

  expect(getRowTitles()).toHaveLength(2);
});

test('the filter sheet filters by tag', async () => {
  const tag = buildLabel({ label: 'Smoky' });
  await renderApp({
    tags: [tag],
    moments: [buildMoment({ name: 'Tagged', tagIds: [tag.id] }), buildMoment()],
  });
  await pressButton('Filters');
  await pressButton('Smoky');

  await pressButton('Apply, 1 moment');

  expect(getRowTitles()).toEqual(['Tagged']);
});

test('a cleared filter stays cleared after a visit to another tab', async () => {
  await renderApp({ moments: [buildMoment({ category: 'beer' }), buildMoment()] });
  for (const name of ['Filters', 'Beer', /^Apply/, 'Clear 1 filter']) await pressButton(name);

  await pressButton('Settings');
  await pressButton('Journal');

  expect(getRowTitles()).toHaveLength(2);
});

test('a preset name of 41 characters is asked for again, with the typed text', async () => {
  const services = await renderApp({ moments: buildMoments(1) });
  await pressButton('Filters');
  await pressButton('Save as preset');

  await answerDialog(services, 'Save', 'x'.repeat(41));

  expect(services.dialogs.openDialogs).toMatchObject([
    { message: 'Use a name of 1 to 40 characters.', initialText: 'x'.repeat(41) },
  ]);
});

test('a long press renames a preset', async () => {
  const services = await renderApp({
    moments: buildMoments(1),
    presets: [buildPreset({ name: 'Old' })],
  });
  await fireEvent(getButton('Old'), 'longPress');
  await answerDialog(services, 'Rename');

  await answerDialog(services, 'Rename', 'New');

  expect(getButton('New')).toBeOnTheScreen();
});

test('an accessibility action deletes a preset', async () => {
  await renderApp({ moments: buildMoments(1), presets: [buildPreset({ name: 'Old' })] });

  await fireEvent(getButton('Old'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });

  expect(screen.queryByRole('button', { name: 'Old' })).not.toBeOnTheScreen();
});

test('"On this day" opens a moment from an earlier year', async () => {
  const moment = buildMoment({ occurredAt: '2025-01-08T12:00:00.000Z', note: 'Snow outside' });
  await renderApp({ moments: [moment] });

  await pressButton(/^On this day · 2 years ago/);

  expect(screen.getByText('Snow outside')).toBeOnTheScreen();
});

test('a journal of 10,000 moments mounts a bounded number of rows', async () => {
  await renderApp({ moments: buildMoments(10_000) });

  expect(screen.getByText('10,000 moments')).toBeOnTheScreen();
  expect(getRowLabels().length).toBeLessThan(30);
});

test('toggling a favorite re-renders one row', async () => {
  // A host element gets a new props object each time that its row renders.
  const getTitleProps = () =>
    screen.getAllByTestId('moment-row').map((row) => within(row).getByText(/^Drink/).props);
  await renderApp({ moments: buildMoments(5) });
  const previousProps = getTitleProps();

  for (const name of [/^Drink 3/, 'Favorite', 'Back']) await pressButton(name);

  const changedProps = getTitleProps().filter((props) => !previousProps.includes(props));
  expect(changedProps.map((props) => props.children)).toEqual(['Drink 3']);
});

test('a long list of tags starts with the most used ones', async () => {
  const tags = [...'ABCDEFGHIJKLMZ'].map((letter) => buildLabel({ label: `Tag ${letter}` }));
  await renderApp({ tags, moments: [buildMoment({ tagIds: [tags.at(-1).id] })] });

  await pressButton('Filters');

  expect(screen.getByRole('button', { name: 'Tag Z' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '2 more' })).toBeOnTheScreen();
});
