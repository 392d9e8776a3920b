import { useSyncExternalStore } from 'react';
import type { WindowPreset } from './windowPresets';

/** The panel, the stage's padding and the bezel. */
const RESERVED_WIDTH = 400;
const RESERVED_HEIGHT = 56;

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** Returns the factor, at most 1, at which `preset` fits the browser window. */
export function useFitScale({ width, height }: WindowPreset): number {
  return useSyncExternalStore(subscribeToResize, () =>
    Math.min(
      1,
      (window.innerWidth - RESERVED_WIDTH) / width,
      (window.innerHeight - RESERVED_HEIGHT) / height,
    ),
  );
}
