import { useSyncExternalStore } from 'react';
import type { LocalDate } from '../domain/localTime';
import { getToday } from './clock';
import { useServices } from './useServices';

/** Returns the device's date, and renders again if the app returns to the foreground a day later. */
export function useToday(): LocalDate {
  const { clock, lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, () => getToday(clock));
}
