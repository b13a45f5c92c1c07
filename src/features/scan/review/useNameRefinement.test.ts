import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestServices';
import {
  createRefiningServices,
  mockFetch,
  mockUnansweredFetch,
} from '../../../../test/refinementSteps';
import {
  advanceTime,
  getButton,
  pressButton,
  renderApp,
  setSwitch,
  typeText,
} from '../../../../test/renderApp';
import { getReviewLines, openReview } from '../../../../test/scanSteps';
import { createHttpNameRefiner } from '../../../services/httpNameRefiner';

const MENU = ['Mosel Rieslinq Kabinet 2021 $13', 'Alta Malbec 2020 $11'];
const LINES = ['Mosel Rieslinq Kabinet 2021', 'Alta Malbec 2020'];
const SUGGESTION = 'Mosel Riesling Kabinett 2021';

function installHttpRefiner(services) {
  return {
    ...services,
    nameRefiner: createHttpNameRefiner('https://refiner.test', services.clock),
  };
}

async function refineMenu(services) {
  await openReview(MENU, [], services);
  await pressButton('Refine names');
}

test('"Refine names" appears once the setting is turned on', async () => {
  await openReview(MENU);
  expect(screen.queryByText('Refine names')).not.toBeOnTheScreen();
  await pressButton('Back');
  await pressButton('Settings');

  await setSwitch('Name refinement', true);

  await pressButton('Scan');
  await pressButton(/Not matched yet/);
  expect(getButton('Refine names')).toBeOnTheScreen();
});

test('"Refine names" disappears when the device goes offline', async () => {
  const services = await openReview(MENU, [], await createRefiningServices());
  expect(getButton('Refine names')).toBeOnTheScreen();

  await act(() => services.network.setOnline(false));

  expect(screen.queryByText('Refine names')).not.toBeOnTheScreen();
});

test('a build without a server has no setting', async () => {
  await renderApp({}, { ...(await createTestServices()), nameRefiner: undefined });

  await pressButton('Settings');

  expect(screen.queryByText('Name refinement')).not.toBeOnTheScreen();
});

test('a suggestion leaves its line unchanged until it is accepted', async () => {
  await refineMenu(await createRefiningServices());

  expect(screen.getByText('1 suggestion to review')).toBeOnTheScreen();
  expect(getReviewLines()).toEqual(LINES);
});

test('accepting a suggestion corrects the line and keeps its vintage and price', async () => {
  await refineMenu(await createRefiningServices());

  await pressButton(`Use ${SUGGESTION}`);

  expect(getReviewLines()).toEqual([SUGGESTION, LINES[1]]);
  expect(screen.getByText('$13')).toBeOnTheScreen();
  expect(screen.queryByText('Use')).not.toBeOnTheScreen();
});

test('dismissing a suggestion keeps the line', async () => {
  await refineMenu(await createRefiningServices());

  await pressButton(`Dismiss ${SUGGESTION}`);

  expect(getReviewLines()).toEqual(LINES);
  expect(screen.queryByText(SUGGESTION)).not.toBeOnTheScreen();
});

test('a late reply offers nothing for a line that was edited meanwhile', async () => {
  const services = await createRefiningServices();
  const { refine } = services.nameRefiner;
  services.nameRefiner.refine = (lines) =>
    new Promise((resolve) => services.clock.startTimer(() => resolve(refine(lines)), 1000));
  await refineMenu(services);
  await typeText('Drink 1', 'Falk Riesling');

  await advanceTime(services, 1000);

  expect(getReviewLines()).toEqual(['Falk Riesling', LINES[1]]);
  expect(screen.queryByText(SUGGESTION)).not.toBeOnTheScreen();
  expect(screen.getByText('No corrections to suggest')).toBeOnTheScreen();
});

test('a request times out after 5 seconds', async () => {
  mockUnansweredFetch();
  const services = installHttpRefiner(await createRefiningServices());
  await refineMenu(services);
  await advanceTime(services, 4999);
  expect(getButton('Refine names')).toBeBusy();

  await advanceTime(services, 1);

  expect(screen.getByText('Refinement unavailable')).toBeOnTheScreen();
  expect(getButton('Refine names')).toBeEnabled();
});

test.each([
  ['a refusal', () => ({ message: 'Rate limit exceeded' }), 429],
  ['a reply of the wrong shape', () => ({ results: [[{ id: 1 }], []] }), 200],
  ['a reply that is not JSON', () => JSON.parse('<html>'), 200],
])(
  '%s keeps the lines and says that refinement is unavailable',
  async (_label, getBody, status) => {
    mockFetch(getBody, status);

    await refineMenu(installHttpRefiner(await createRefiningServices()));

    expect(screen.getByText('Refinement unavailable')).toBeOnTheScreen();
    expect(getReviewLines()).toEqual(LINES);
  },
);

test('the request holds the text of the lines and nothing else', async () => {
  const fetchMock = mockFetch(() => ({ results: [[], []] }));

  await refineMenu(installHttpRefiner(await createRefiningServices()));

  expect(fetchMock.mock.calls).toEqual([
    [
      'https://refiner.test/v1/refine',
      {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ lines: LINES }),
        credentials: 'omit',
        signal: expect.any(AbortSignal),
      },
    ],
  ]);
});

test('with default settings, scanning, logging and browsing make no network request', async () => {
  const services = installHttpRefiner(await createTestServices());
  const openConnection = jest.fn();
  Object.assign(globalThis, {
    fetch: openConnection,
    XMLHttpRequest: openConnection,
    WebSocket: openConnection,
  });

  await openReview(MENU, [], services);
  for (const label of [
    'Match',
    /^Quick-log Alta/,
    'Back',
    'Back',
    'Journal',
    'Profile',
    'Settings',
  ]) {
    await pressButton(label);
  }
  await advanceTime(services, 60_000);

  expect(openConnection).not.toHaveBeenCalled();
});
