import type { Page } from '@playwright/test';
import { getControls } from '../../support/topLayer';

const MIN_TARGET_SIZE = 44;

/** Returns the names of the controls that are narrower or shorter than 44 points. */
export function findSmallTargets(page: Page) {
  return getControls(page).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(
          control =>
            Math.min(control.offsetWidth, control.offsetHeight) < minSize,
        )
        .map(control => control.ariaLabel ?? control.textContent),
    MIN_TARGET_SIZE,
  );
}
