import type { Page } from '@playwright/test';
import type axe from 'axe-core';
import { getTopLayer } from '../../support/topLayer';

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

/** Checks the open sheet or dialog, or else the whole document. */
export async function findAxeViolations(page: Page) {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  return getTopLayer(page).evaluate(async layer => {
    const { violations } = await window.axe!.run(
      layer === document.body ? document : layer,
      { resultTypes: ['violations'], selectors: false },
    );
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}`),
    );
  });
}
