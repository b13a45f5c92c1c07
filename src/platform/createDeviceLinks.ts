import {
  addAppIntentListener,
  getPendingInvocationsAsync,
  removePendingInvocationAsync,
  type AppIntentInvocation,
} from 'expo-app-intents';
import { Linking } from 'react-native';
import { createLinkQueue, type Links } from '../services/links';

/** The development client's commands have its host or one of its reserved query parameters. */
const DEVELOPMENT_CLIENT_URL = /:\/\/expo-development-client\b|[?&]__expo_/;

/** The native side discards a queue that it cannot read. The app then opens as without a link. */
function ignoreQueueError(): void {}

/** Calls `listener` with the `url` parameter that each intent in `app-intents/` dispatches. */
function subscribeToIntents(listener: (url: string) => void): void {
  // An invocation during launch can arrive both as an event and from the pending queue.
  const handledIds = new Set<string>();

  function handleInvocation({ id, params }: AppIntentInvocation): void {
    if (handledIds.has(id)) return;
    handledIds.add(id);
    removePendingInvocationAsync(id).catch(ignoreQueueError);
    if (typeof params.url === 'string') listener(params.url);
  }

  addAppIntentListener(handleInvocation);
  getPendingInvocationsAsync().then(
    (invocations) => invocations.forEach(handleInvocation),
    ignoreQueueError,
  );
}

/** Call once per process: the listeners are never removed, and each call reads the launch URL. */
export function createDeviceLinks(): Links {
  const { receiveLink, subscribe } = createLinkQueue();

  function handleUrl(url: string | null | undefined): void {
    if (url && !DEVELOPMENT_CLIENT_URL.test(url)) receiveLink(url);
  }

  void Linking.getInitialURL().then(handleUrl);
  Linking.addEventListener('url', (event) => handleUrl(event.url));
  subscribeToIntents(receiveLink);
  return { subscribe };
}
