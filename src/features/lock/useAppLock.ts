import { useEffect, useState } from 'react';
import type { Clock } from '../../services/clock';
import type { LifecycleState } from '../../services/lifecycle';
import { useServices } from '../../services/useServices';
import { useStoredValue } from '../../store/hooks/useRecords';
import { APP_LOCK_ENABLED } from '../../store/storedValues';

const LOCK_TIMEOUT_MS = 60_000;

/**
 * Returns a function that tells whether the timeout has passed since this call. The wall clock can
 * be set back and the monotonic clock can pause while the device sleeps, so either one decides.
 */
function startLockTimeout(clock: Clock): () => boolean {
  const wallStartMs = clock.getTimeMs();
  const monotonicStartMs = clock.getMonotonicTimeMs();
  return () => {
    const wallElapsedMs = clock.getTimeMs() - wallStartMs;
    const monotonicElapsedMs = clock.getMonotonicTimeMs() - monotonicStartMs;
    return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
  };
}

interface AppLock {
  isEnabled: boolean;
  isLocked: boolean;
  /** False from a locked launch until the first unlock. */
  hasBeenUnlocked: boolean;
  lifecycleState: LifecycleState;
  unlockApp: () => void;
}

export function useAppLock(): AppLock {
  const { clock, lifecycle } = useServices();
  const isEnabled = useStoredValue(APP_LOCK_ENABLED);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isEnabled);
  const [lifecycleState, setLifecycleState] = useState(lifecycle.getState);

  useEffect(() => {
    let hasTimedOut: (() => boolean) | undefined;
    // One listener sets both states, so no render sees an active app that is not yet locked.
    function handleState(state: LifecycleState): void {
      if (isEnabled && hasTimedOut?.()) setIsLocked(true);
      if (state === 'background') hasTimedOut ??= startLockTimeout(clock);
      if (state === 'active') hasTimedOut = undefined;
      setLifecycleState(state);
    }
    // At launch, the state can change between the first render and this effect.
    handleState(lifecycle.getState());
    return lifecycle.subscribe(handleState);
  }, [clock, isEnabled, lifecycle]);

  function unlockApp(): void {
    setIsLocked(false);
    setHasBeenUnlocked(true);
  }

  return { isEnabled, isLocked, hasBeenUnlocked, lifecycleState, unlockApp };
}
