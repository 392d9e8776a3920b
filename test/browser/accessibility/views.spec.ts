import { expect, test } from '../support/test';
import { getTopLayer } from '../support/topLayer';
import { findAxeViolations } from './checks/findAxeViolations';
import { findFocusLeaks } from './checks/findFocusLeaks';
import { findSmallTargets } from './checks/findSmallTargets';
import { findLayoutFaults, findUnmirroredText } from './checks/layoutFaults';
import { measureText } from './checks/measureText';
import { SCREENS } from './views/screens';
import { SHEETS } from './views/sheets';
import { KEYBOARD, runSteps, type StepContext } from './views/steps';
import type { View } from './views/View';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TALL_WINDOW_HEIGHT = 1400;

function getViewport(view: View, phone: typeof PHONE, fontScale = 1) {
  return view.isTall
    ? { ...phone, height: TALL_WINDOW_HEIGHT * fontScale }
    : phone;
}

function expectNoFaults(checkName: string, faults: unknown[]) {
  expect.soft(faults, checkName).toEqual([]);
}

async function waitForView({ app, page }: StepContext, view: View) {
  await expect(
    getTopLayer(page).getByText(view.expectedText).filter({ visible: true }),
  ).not.toHaveCount(0);
  await app.waitUntilIdle();
}

async function openView(context: StepContext, view: View) {
  const { app, page } = context;
  await page.setViewportSize(getViewport(view, PHONE));
  await app.open({ ...view.launch, theme: 'light' });
  await app.disableNoticeTimeout();
  await runSteps(context, view.steps);
  await waitForView(context, view);
}

async function checkThemes({ app, page }: StepContext) {
  expectNoFaults('axe in light', await findAxeViolations(page));
  await page.evaluate(() => window.bide.setTheme('dark'));
  await app.waitUntilIdle();
  expectNoFaults('axe in dark', await findAxeViolations(page));
}

async function checkSmallPhone(
  context: StepContext,
  view: View,
  fontScale: number,
) {
  const { app, page } = context;
  await page.setViewportSize(getViewport(view, SMALL_PHONE, fontScale));
  await app.setPreferences({ fontScale, isRightToLeft: false });
  await waitForView(context, view);
  expectNoFaults(
    `targets at fontScale=${fontScale}`,
    await findSmallTargets(page),
  );
  expectNoFaults(
    `layout at fontScale=${fontScale}`,
    findLayoutFaults(await measureText(page)),
  );
}

async function checkRightToLeft({ app, page }: StepContext) {
  const { width } = page.viewportSize()!;
  const leftToRight = await measureText(page);
  await app.setPreferences({ isRightToLeft: true });
  await app.waitUntilIdle();
  const rightToLeft = await measureText(page);
  expectNoFaults(
    'mirroring',
    findUnmirroredText(leftToRight, rightToLeft, width),
  );
  expectNoFaults('right-to-left layout', findLayoutFaults(rightToLeft));
}

async function checkFocus({ page }: StepContext, { openerName }: View) {
  expectNoFaults('focus trap', await findFocusLeaks(page));
  if (openerName !== undefined) {
    const opener = page.getByRole('button', { name: openerName, exact: true });
    await page.keyboard.press('Escape');
    await expect(opener.and(page.locator(':focus'))).toBeAttached();
  }
}

// The checks of a view share one launch, and are soft so that a run reports all that fail.
for (const view of [...SCREENS, ...SHEETS]) {
  test(`accessible: ${view.name}`, async ({ app, page, pageErrors }) => {
    const context = { app, page, pageErrors, input: KEYBOARD };
    await openView(context, view);

    await checkThemes(context);
    await checkSmallPhone(context, view, 1);
    await checkRightToLeft(context);
    await checkSmallPhone(context, view, 2);
    if (SHEETS.includes(view)) {
      await checkFocus(context, view);
    }
  });
}
