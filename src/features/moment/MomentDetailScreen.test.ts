import { fireEvent, screen } from '@testing-library/react-native';
import { buildLabel, buildMoment, buildPhoto } from '../../../test/builders';
import {
  answerDialog,
  flushPromises,
  getRowTitles,
  loadStoredMoments,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

async function openMoment(fields = {}, records = {}) {
  const moments = [buildMoment({ name: 'Nina', ...fields }), ...(records.moments ?? [])];
  const services = await renderApp({ ...records, moments });
  await pressButton(/^Nina.*Jun 15/);
  return services;
}

/** Touches the stars at each position in turn, measured in stars from the left edge. */
async function touchStars(positions, { finalEvent = 'responderRelease', verticalStep = 0 } = {}) {
  const control = screen.getByLabelText('Rating');
  const starWidth = control.props.style[1].width / 5;
  const events = positions.map((position, index) => ({
    nativeEvent: {
      locationX: position * starWidth,
      pageX: position * starWidth,
      pageY: index * verticalStep,
    },
  }));
  await fireEvent(control, 'responderGrant', events[0]);
  for (const event of events) await fireEvent(control, 'responderMove', event);
  await fireEvent(control, finalEvent, events.at(-1));
  await flushPromises();
}

function getStatusBarStyle() {
  return screen.container.queryAll(({ type }) => type === 'RNSScreen').at(-1).props.statusBarStyle;
}

test('every field is shown', async () => {
  const [tag, person] = [buildLabel({ label: 'Floral' }), buildLabel({ label: 'Sam' })];
  const texts = {
    producer: 'Rovere',
    style: 'Red',
    region: 'Langhe',
    venue: 'Osteria',
    price: '€9',
    note: 'Roses',
  };

  await openMoment(
    { ...texts, vintage: 2018, grapes: ['Nebbiolo'], tagIds: [tag.id], personIds: [person.id] },
    { tags: [tag], people: [person] },
  );

  for (const text of [...Object.values(texts), '2018', 'Nebbiolo', 'Floral', 'Sam']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a moment that has only a date shows no time', async () => {
  await openMoment({ isDateOnly: true });

  expect(screen.getByText('Wine · Mon, June 15, 2026')).toBeOnTheScreen();
});

test.each([
  ['a tap on the center of a star', [3.5], 4],
  ['a tap on the left of a star', [3.2], 3.5],
  ['a tap on the current rating', [1.8], undefined],
  ['a drag', [0.5, 3, 9], 5],
  ['a drag back to the current rating', [4.5, 1.8], 2],
  ['a drag off the left edge', [2.5, -1], undefined],
])('%s changes a rating of 2 as expected', async (_description, positions, expected) => {
  const services = await openMoment({ rating: 2 });

  await touchStars(positions);

  expect((await loadStoredMoments(services))[0].rating).toBe(expected);
});

test('a scroll that starts on the stars does not rate', async () => {
  const services = await openMoment({ rating: 2 });

  await touchStars([4.5], { finalEvent: 'responderTerminate' });

  expect((await loadStoredMoments(services))[0].rating).toBe(2);
});

test('a scroll that drifts onto the next half star does not rate', async () => {
  const services = await openMoment({ rating: 2 });

  await touchStars([4.35, 4.45, 4.6], { verticalStep: 20 });

  expect((await loadStoredMoments(services))[0].rating).toBe(2);
});

test.each([
  ['light', 'a photo', [buildPhoto()]],
  ['auto', 'a glass', []],
])('the status bar is %s above %s', async (expectedStyle, _header, photos) => {
  await openMoment({ photos });

  expect(getStatusBarStyle()).toBe(expectedStyle);
});

test('the status bar is light in the photo viewer', async () => {
  await openMoment({ photos: [buildPhoto()] });

  await pressButton('Photo 1 of 1');

  expect(getStatusBarStyle()).toBe('light');
});

test('the heart toggles the favorite mark', async () => {
  const services = await openMoment();

  await pressButton('Favorite');

  expect((await loadStoredMoments(services))[0].favorite).toBe(true);
});

test('a confirmed deletion returns to the Journal without the moment', async () => {
  const services = await openMoment();
  await pressButton('Delete');

  await answerDialog(services, 'Delete');

  expect(screen.getByText('Log your first drink')).toBeOnTheScreen();
});

test('a failed write is reported', async () => {
  const services = await openMoment();
  services.faults.isStorageFull = true;

  await pressButton('Favorite');

  expect(services.dialogs.openDialogs[0].title).toMatch(/storage is full/);
});

test('"Other times" opens another moment of the same drink', async () => {
  const earlier = buildMoment({
    name: 'nina',
    occurredAt: '2025-03-02T12:00:00.000Z',
    note: 'First try',
  });
  await openMoment({}, { moments: [earlier] });

  await pressButton(/^Mar 2, 2025/);

  expect(screen.getByText('First try')).toBeOnTheScreen();
});

test('a photo opens the full-screen viewer', async () => {
  await openMoment({ photos: [buildPhoto(), buildPhoto()] });

  await pressButton('Photo 2 of 2');

  expect(screen.getByRole('image', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

test('a photo whose file has not arrived shows a placeholder', async () => {
  const services = await renderApp({ moments: [buildMoment({ photos: [buildPhoto()] })] });
  services.fileSystem.files.clear();
  await restartApp(services);

  await pressButton(/^House Pour/);

  expect(screen.getByText(/hasn’t arrived/)).toBeOnTheScreen();
});

test.each([
  ['tags', 'tagIds'],
  ['people', 'personIds'],
])('tapping one of the %s lists its moments', async (kind, field) => {
  const label = buildLabel({ label: 'Robin' });
  const fields = { [field]: [label.id] };
  const moments = [buildMoment({ name: 'Pinta', ...fields }), buildMoment()];
  await openMoment(fields, { [kind]: [label], moments });

  await pressButton('Robin');

  expect(getRowTitles()).toEqual(['Nina', 'Pinta']);
});
