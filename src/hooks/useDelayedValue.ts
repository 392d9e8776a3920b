import { useEffect, useState } from 'react';

/**
 * Starts as `initialValue` and follows `value` one frame late. React can discard a
 * `useDeferredValue` render, which leaves a FlashList with indexes into data it never gets.
 */
export function useDelayedValue<Value>(
  value: Value,
  initialValue = value,
): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return delayedValue;
}
