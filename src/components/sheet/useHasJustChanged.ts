import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** True for `DOUBLE_TAP_INTERVAL_MS` after `value` changes, including from `initialValue`. */
export function useHasJustChanged<Value>(
  value: Value,
  initialValue = value,
): boolean {
  const [stableValue, setStableValue] = useState(initialValue);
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
