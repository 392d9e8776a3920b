import type { Page } from '@playwright/test';

/** The topmost sheet or dialog, or the body when none is open. */
export function getTopLayer(page: Page) {
  return page.locator('body, [aria-modal]').last();
}

/** Everything in the top layer that can be tapped or typed into. */
export function getControls(page: Page) {
  return getTopLayer(page)
    .locator(
      ':is(button, input, textarea, [role=link], [role=radio], [role=switch], [role=tab]):not([aria-disabled=true])',
    )
    .filter({ visible: true });
}
