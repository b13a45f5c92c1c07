import type { Unsubscribe } from './subscription';

/** The URLs that open the app: from the widget, a Shortcut or another app. */
export interface Links {
  /** Delivers each URL once. A URL that arrived without a subscriber, as at launch, is kept for it. */
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}

export interface LinkQueue extends Links {
  receiveLink: (url: string) => void;
}

/** Has one subscriber at a time. While it has none, the latest URL waits. */
export function createLinkQueue(): LinkQueue {
  let pendingUrl: string | undefined;
  let currentListener: ((url: string) => void) | undefined;

  function receiveLink(url: string): void {
    pendingUrl = currentListener ? undefined : url;
    currentListener?.(url);
  }

  return {
    receiveLink,
    subscribe(listener) {
      currentListener = listener;
      if (pendingUrl !== undefined) receiveLink(pendingUrl);
      return () => (currentListener = undefined);
    },
  };
}
