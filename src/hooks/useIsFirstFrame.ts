import { useDelayedValue } from './useDelayedValue';

/** True until the caller has been drawn once. A screen opens sooner by omitting its heavy parts meanwhile. */
export function useIsFirstFrame(): boolean {
  return useDelayedValue(true) === null;
}
