import { useCallback, useState } from 'react';

/** Holds progress as a whole percentage, so that any number of photos causes at most 100 renders. */
export function useProgress(): [percent: number, setFraction: (fraction: number) => void] {
  const [percent, setPercent] = useState(0);
  return [percent, useCallback((fraction) => setPercent(Math.floor(fraction * 100)), [])];
}
