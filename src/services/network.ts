import type { Unsubscribe } from './subscription';

export interface Network {
  /** False until a connection is known. A captive portal counts as online. */
  isOnline: () => boolean;
  subscribe: (listener: () => void) => Unsubscribe;
}
