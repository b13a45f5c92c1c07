import type { Network } from '../../src/services/network';

export function createBrowserNetwork(): Network {
  return {
    isOnline: () => navigator.onLine,
    subscribe(listener) {
      const controller = new AbortController();
      window.addEventListener('online', listener, { signal: controller.signal });
      window.addEventListener('offline', listener, { signal: controller.signal });
      return () => controller.abort();
    },
  };
}
