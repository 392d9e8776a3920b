import { useEffect, useState } from 'react';

/**
 * Starts as `initialValue` and follows `value` one frame late. A `useDeferredValue` render
 * finishes later, and React can discard it, which leaves a FlashList with invalid indexes.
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
