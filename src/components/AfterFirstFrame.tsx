import type { PropsWithChildren, ReactNode } from 'react';
import { useDelayedValue } from '../hooks/useDelayedValue';
import { usePreferences } from '../hooks/usePreferences';

/**
 * Mounts its children one frame late, so that a screen or sheet starts to open while they
 * render. A screen reader gets them at once, because it picks its focus as a view opens.
 */
export function AfterFirstFrame({ children }: PropsWithChildren): ReactNode {
  const { isScreenReaderEnabled } = usePreferences();
  const isMounted = useDelayedValue(true, isScreenReaderEnabled);
  return isMounted ? children : null;
}
