import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

export async function findViolations(page: Page) {
  return (await new AxeBuilder({ page }).analyze()).violations;
}

export function findSmallTargets(page: Page) {
  return page
    .locator('button, [role=tab], [role=radio], [role=switch]')
    .filter({ visible: true })
    .evaluateAll(
      (targets, minSize) =>
        targets
          .filter(
            target =>
              Math.min(target.clientWidth, target.clientHeight) < minSize,
          )
          .map(target => target.outerHTML),
      MIN_TARGET_SIZE,
    );
}
