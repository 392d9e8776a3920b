import { usePreferences } from './usePreferences';

/** Follows the system setting, which Reanimated's hook of this name reads only at launch. */
export function useReducedMotion(): boolean {
  return usePreferences().isReduceMotionEnabled;
}
