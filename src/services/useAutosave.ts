import { useEffect } from 'react';
import { useServices } from './useServices';

export const AUTOSAVE_DELAY_MS = 500;

/**
 * Calls `save` once, after its identity has stopped changing for `AUTOSAVE_DELAY_MS`, or sooner if
 * the app leaves the foreground, where the system may end it. Pass `undefined` to save nothing.
 */
export function useAutosave(save: (() => void) | undefined): void {
  const { clock, lifecycle } = useServices();
  useEffect(() => {
    if (save === undefined) return;
    const cancelTimer = clock.startTimer(saveOnce, AUTOSAVE_DELAY_MS);
    const unsubscribe = lifecycle.subscribe(saveOnce);

    function cancelSave(): void {
      cancelTimer();
      unsubscribe();
    }

    function saveOnce(): void {
      cancelSave();
      save?.();
    }

    return cancelSave;
  }, [clock, lifecycle, save]);
}
