import type { Page } from '@playwright/test';

/** Runs in the page. */
function observeSpokenChanges() {
  const changes: string[] = [];
  new MutationObserver(mutations => {
    for (const { type, target } of mutations) {
      const element =
        target instanceof Element ? target : target.parentElement!;
      const isLive = element.closest('[aria-live], [role=alert]') !== null;
      const isExposed =
        element.closest(
          '[aria-hidden=true], [aria-label]:not([aria-modal])',
        ) === null;
      if (type === 'attributes') {
        changes.push(element.ariaLabel!);
      } else if (isLive || isExposed) {
        changes.push(element.textContent!);
      }
    }
  }).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-label'],
  });
  return changes;
}

/** Returns the labels and text that `performAction` changes and a screen reader would speak again. */
export async function recordSpokenChanges(
  page: Page,
  performAction: () => Promise<unknown>,
) {
  const changes = await page.evaluateHandle(observeSpokenChanges);
  await performAction();
  return changes.jsonValue();
}
