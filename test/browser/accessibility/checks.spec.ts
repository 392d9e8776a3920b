import type { Page } from '@playwright/test';
import { pressWithKeyboard } from '../support/keyboard';
import { expect, test } from '../support/test';
import { findAxeViolations } from './checks/findAxeViolations';
import { findFocusLeaks } from './checks/findFocusLeaks';
import { findSmallTargets } from './checks/findSmallTargets';
import { findLayoutFaults, findUnmirroredText } from './checks/layoutFaults';
import { measureText } from './checks/measureText';
import { readColorlessAppearance } from './checks/readColorlessAppearance';
import { recordSpokenChanges } from './checks/recordSpokenChanges';

// Each check is given a faulty page, to show that it can fail.

async function measureHtml(page: Page, html: string) {
  await page.setContent(html);
  return measureText(page);
}

const LAYOUT_FAULTS = [
  {
    name: 'an ellipsis',
    html: '<p dir=auto style="width: 40px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis">Use anyway',
    expectedFault: 'out of bounds: Use anyway',
  },
  {
    name: 'a line below a fixed height',
    html: '<div style="width: 60px; height: 20px; overflow: hidden"><div dir=auto>Use anyway',
    expectedFault: 'out of bounds: Use anyway',
  },
  {
    name: 'text outside the window',
    html: '<p dir=auto style="position: fixed; left: 380px">Takeout',
    expectedFault: 'out of bounds: Takeout',
  },
  {
    name: 'a line break inside an amount',
    html: '<p dir=auto style="width: 40px; overflow-wrap: break-word">$1,000.00',
    expectedFault: 'split word: $1,000.00',
  },
  {
    name: 'overlapping text',
    html: '<div dir=auto style="height: 4px">Takeout</div><div dir=auto>Ready',
    expectedFault: 'overlap: Takeout and Ready',
  },
];

for (const { name, html, expectedFault } of LAYOUT_FAULTS) {
  test(`findLayoutFaults reports ${name}`, async ({ page }) => {
    expect(findLayoutFaults(await measureHtml(page, html))).toEqual([
      expectedFault,
    ]);
  });
}

test('findUnmirroredText reports text that stays on the left', async ({
  page,
}) => {
  const leftToRight = await measureHtml(
    page,
    '<p dir=auto>Fixed<p dir=auto>Mirrored',
  );
  const rightToLeft = await measureHtml(
    page,
    '<p dir=auto>Fixed<p dir=auto style="text-align: right">Mirrored',
  );

  expect(
    findUnmirroredText(leftToRight, rightToLeft, page.viewportSize()!.width),
  ).toEqual(['Fixed']);
});

test('findAxeViolations reports low contrast', async ({ page }) => {
  await page.setContent('<p style="color: #ccc">Takeout');

  expect(await findAxeViolations(page)).toContainEqual(
    expect.stringContaining('color-contrast'),
  );
});

test('findSmallTargets reports a button of 43 points', async ({ page }) => {
  await page.setContent('<button style="width: 90px; height: 43px">Wait');

  expect(await findSmallTargets(page)).toEqual(['Wait']);
});

test('findFocusLeaks reports a dialog without a focus trap', async ({
  page,
}) => {
  await page.setContent(
    '<input><div aria-modal=true><button>Wait</button></div><input>',
  );

  expect(await findFocusLeaks(page)).toHaveLength(3);
});

test('pressWithKeyboard rejects a control outside the focus order', async ({
  page,
}) => {
  await page.setContent('<input><button tabindex=-1>Wait');

  await expect(pressWithKeyboard(page.getByText('Wait'))).rejects.toThrow(
    'has no focus',
  );
});

test('readColorlessAppearance does not distinguish red from green', async ({
  page,
}) => {
  await page.setContent(
    '<p style="background: red">21<p style="background: green">21',
  );
  const days = page.getByText('21');

  expect(await readColorlessAppearance(days.first())).toEqual(
    await readColorlessAppearance(days.last()),
  );
});

test('recordSpokenChanges reports a ticking label, live region and plain text', async ({
  page,
}) => {
  await page.setContent(
    '<button aria-label=Takeout><p aria-live=polite>9s</p></button><p>9s',
  );

  const changes = await recordSpokenChanges(page, () =>
    page.evaluate(() => {
      document.querySelector('button')!.ariaLabel = 'label';
      document.querySelector('button > p')!.textContent = 'live region';
      document.querySelector('body > p')!.textContent = 'text';
    }),
  );

  expect(changes).toEqual(['label', 'live region', 'text']);
});
