import type { Locator } from '@playwright/test';

const MAX_TAB_PRESSES = 60;

async function focusWithTab(target: Locator) {
  const element = await target.elementHandle();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await element!.evaluate(node => node === document.activeElement)) {
      return;
    }
    await target.page().keyboard.press('Tab');
  }
  throw new Error(
    `${target} has no focus after ${MAX_TAB_PRESSES} Tab presses`,
  );
}

export async function pressWithKeyboard(target: Locator, key = 'Enter') {
  await focusWithTab(target);
  await target.page().keyboard.press(key);
}

/** Replaces the text of `field`. */
export async function typeWithKeyboard(field: Locator, text: string) {
  await focusWithTab(field);
  await field.page().keyboard.press('ControlOrMeta+A');
  await field.page().keyboard.insertText(text);
}
