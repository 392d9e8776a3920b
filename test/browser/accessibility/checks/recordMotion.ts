import type { Page } from '@playwright/test';

/** A value that changes more often than this during one action is being animated. */
const MAX_STATIC_CHANGE_COUNT = 5;
const OBSERVATION_MS = 1000;

/** Runs in the page. */
function observeMotion(maxChangeCount: number) {
  const motions = new Set<string>();
  const valuesByNode = new Map<Node, Record<string, Set<string | null>>>();

  function recordCssAnimation(animation: Animation) {
    if (!(animation instanceof CSSTransition)) {
      motions.add('CSS animation');
    } else if (!animation.transitionProperty.endsWith('color')) {
      motions.add(`CSS transition of ${animation.transitionProperty}`);
    }
  }

  new MutationObserver(mutations => {
    document.getAnimations().forEach(recordCssAnimation);
    for (const { target, oldValue, attributeName } of mutations) {
      const property = attributeName ?? 'text';
      const values = valuesByNode.get(target) ?? {};
      valuesByNode.set(target, values);
      values[property] ??= new Set();
      values[property].add(oldValue);
      if (values[property].size > maxChangeCount) {
        motions.add(property);
      }
    }
  }).observe(document.body, {
    subtree: true,
    attributeOldValue: true,
    characterDataOldValue: true,
  });
  return motions;
}

/**
 * Returns what `performAction` animates. Requires a paused `page.clock`, which it steps
 * through every frame, so that a busy machine drops none.
 */
export async function recordMotion(
  page: Page,
  performAction: () => Promise<unknown>,
) {
  await page.clock.runFor(OBSERVATION_MS);
  const motions = await page.evaluateHandle(
    observeMotion,
    MAX_STATIC_CHANGE_COUNT,
  );
  await performAction();
  await page.clock.runFor(OBSERVATION_MS);
  return motions.evaluate(values => [...values]);
}
