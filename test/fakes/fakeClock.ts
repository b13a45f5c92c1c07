export const TEST_NOW = '2027-01-08T20:42:00.000Z';

/** A clock that moves only when a test moves it. */
export function createFakeClock(startTime = TEST_NOW) {
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  let monotonicTimeMs = 0;
  let wallOriginMs = Date.parse(startTime);
  let utcOffsetMinutes = 0;

  function findNextTimer(untilMs: number) {
    return [...timers]
      .filter((timer) => timer.dueMs <= untilMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];
  }

  return {
    getTimeMs: () => wallOriginMs + monotonicTimeMs,
    getMonotonicTimeMs: () => monotonicTimeMs,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    startTimer(callback: () => void, delayMs: number) {
      const timer = { dueMs: monotonicTimeMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Lets time pass, and runs the timers that become due. */
    advanceTime(durationMs: number) {
      const endMs = monotonicTimeMs + durationMs;
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        monotonicTimeMs = timer.dueMs;
        timer.callback();
      }
      monotonicTimeMs = endMs;
    },
    /** Sets the wall clock, as the user can. Monotonic time and timers are unaffected. */
    setTime(timestamp: string) {
      wallOriginMs = Date.parse(timestamp) - monotonicTimeMs;
    },
    setUtcOffset(minutes: number) {
      utcOffsetMinutes = minutes;
    },
  };
}
