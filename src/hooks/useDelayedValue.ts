import { useEffect, useState } from 'react';

/**
 * Follows `value` one frame late, and is null in the first frame. React can discard a
 * `useDeferredValue` render, which leaves a FlashList with indexes into data it never gets.
 */
export function useDelayedValue<Value>(value: Value): Value | null {
  const [delayedValue, setDelayedValue] = useState<Value | null>(null);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return delayedValue;
}
