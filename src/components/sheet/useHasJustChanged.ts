import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** True for the length of a double tap after `value` changes. */
export function useHasJustChanged(value: string): boolean {
  const [stableValue, setStableValue] = useState(value);
  useEffect(() => {
    if (value === stableValue) {
      return undefined;
    }
    const timer = setTimeout(
      () => setStableValue(value),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [value, stableValue]);
  return value !== stableValue;
}
