/** A picker covers the button that opened it within this time. */
export const PRESENTATION_TIMEOUT_MS = 3000;

type PickerGuard = <Result>(openPicker: () => Promise<Result>) => Promise<Result | undefined>;

/**
 * Returns a function that calls `openPicker`, or resolves to `undefined` for a double tap.
 * It needs the timeout: a link that opens Capture dismisses a picker, which then never settles.
 */
export function createPickerGuard(): PickerGuard {
  let blockedUntilMs = 0;
  return async function runPicker(openPicker) {
    if (performance.now() < blockedUntilMs) return undefined;
    blockedUntilMs = performance.now() + PRESENTATION_TIMEOUT_MS;
    try {
      return await openPicker();
    } finally {
      blockedUntilMs = 0;
    }
  };
}
