import { setImmediate } from 'node:timers/promises';
import {
  addAppIntentListener,
  getPendingInvocationsAsync,
  removePendingInvocationAsync,
  type AppIntentInvocation,
} from 'expo-app-intents';
import { Linking } from 'react-native';
import { createDeviceLinks } from './createDeviceLinks';

jest.mock('expo-app-intents', () => ({
  addAppIntentListener: jest.fn(),
  getPendingInvocationsAsync: jest.fn(),
  removePendingInvocationAsync: jest.fn(),
}));

const CAPTURE_URL = 'winejournal://capture';
const INVOCATION = { id: 'first', name: 'openLink', params: { url: CAPTURE_URL }, createdAt: 0 };

/** The native queue, which keeps an invocation across launches until it is removed. */
let pendingInvocations: AppIntentInvocation[];

beforeEach(() => {
  pendingInvocations = [];
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(getPendingInvocationsAsync).mockImplementation(async () => pendingInvocations);
  jest.mocked(removePendingInvocationAsync).mockImplementation(async (id) => {
    pendingInvocations = pendingInvocations.filter((invocation) => invocation.id !== id);
  });
});

/** Subscribes after the launch, as the app does, and returns the growing list of received URLs. */
async function collectUrls(links = createDeviceLinks()) {
  await setImmediate();
  const urls: string[] = [];
  links.subscribe((url) => urls.push(url));
  return urls;
}

function emitUrl(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  listener({ url });
}

function emitInvocation(invocation: AppIntentInvocation) {
  const [listener] = jest.mocked(addAppIntentListener).mock.lastCall!;
  listener(invocation);
}

test('a launch from the app icon delivers nothing', async () => {
  expect(await collectUrls()).toEqual([]);
});

test('the launch URL is delivered', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(CAPTURE_URL);

  expect(await collectUrls()).toEqual([CAPTURE_URL]);
});

test('the launch URL is not delivered to a second subscriber', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(CAPTURE_URL);
  const links = createDeviceLinks();
  await collectUrls(links);

  expect(await collectUrls(links)).toEqual([]);
});

test('a URL is delivered each time it opens the running app', async () => {
  const urls = await collectUrls();

  emitUrl(CAPTURE_URL);
  emitUrl(CAPTURE_URL);

  expect(urls).toEqual([CAPTURE_URL, CAPTURE_URL]);
});

test.each([
  'exp+private-wine-journal://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
  'winejournal://expo-development-client',
  'exp+private-wine-journal://?__expo_url=http%3A%2F%2Flocalhost%3A8081',
])("the development client's URL %s is ignored", async (url) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const urls = await collectUrls();

  emitUrl(url);

  expect(urls).toEqual([]);
});

test('a Shortcut that launches the app delivers its URL', async () => {
  pendingInvocations = [INVOCATION];

  expect(await collectUrls()).toEqual([CAPTURE_URL]);
});

test('a Shortcut delivers its URL each time it runs', async () => {
  const urls = await collectUrls();

  emitInvocation(INVOCATION);
  emitInvocation({ ...INVOCATION, id: 'second' });

  expect(urls).toEqual([CAPTURE_URL, CAPTURE_URL]);
});

test('an invocation that is both pending and emitted is delivered once', async () => {
  pendingInvocations = [INVOCATION];
  const listener = jest.fn();
  createDeviceLinks().subscribe(listener);

  emitInvocation(INVOCATION);
  await setImmediate();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('an invocation is not delivered again at the next launch', async () => {
  pendingInvocations = [INVOCATION];
  await collectUrls();

  expect(await collectUrls()).toEqual([]);
});

test('an invocation without a URL is discarded', async () => {
  pendingInvocations = [{ ...INVOCATION, params: {} }];

  expect(await collectUrls()).toEqual([]);
  expect(pendingInvocations).toEqual([]);
});

test('a Shortcut works although the pending queue is unreadable', async () => {
  const error = new Error('The queue could not be decoded');
  jest.mocked(getPendingInvocationsAsync).mockRejectedValue(error);
  jest.mocked(removePendingInvocationAsync).mockRejectedValue(error);
  const urls = await collectUrls();

  emitInvocation(INVOCATION);

  expect(urls).toEqual([CAPTURE_URL]);
});
