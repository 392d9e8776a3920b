import type { Locator, Page } from '@playwright/test';
import { ROOT_KEY } from '../../../../src/database/keys';
import type { AppDriver } from '../../support/AppDriver';
import type { BrowserServices } from '../../../../dev/browser/Device';
import { pressWithKeyboard, typeWithKeyboard } from '../../support/keyboard';
import { getTopLayer } from '../../support/topLayer';

export interface InputDevice {
  press(control: Locator): Promise<void>;
  type(field: Locator, text: string): Promise<void>;
}

export const KEYBOARD: InputDevice = {
  press: pressWithKeyboard,
  type: typeWithKeyboard,
};

export const POINTER: InputDevice = {
  press: control => control.click(),
  type: (field, text) => field.fill(text),
};

export interface StepContext {
  app: AppDriver;
  page: Page;
  pageErrors: string[];
  input: InputDevice;
}

export type Step = (context: StepContext) => Promise<unknown>;

export async function runSteps(context: StepContext, steps: Step[] = []) {
  await context.app.waitUntilIdle();
  for (const runStep of steps) {
    await runStep(context);
    await context.app.waitUntilIdle();
  }
}

/** A string `name` must match the whole accessible name. */
export function pressControl(
  role: 'button' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Step {
  return ({ page, input }) =>
    input.press(
      getTopLayer(page)
        .getByRole(role, { name, exact: true, disabled: false })
        .first(),
    );
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export function typeText(name: string, text: string): Step {
  return ({ page, input }) =>
    input.type(page.getByRole('textbox', { name }), text);
}

/** `callback` runs in the page, so it cannot capture variables. */
export function configureFakes(
  callback: (services: BrowserServices) => void,
): Step {
  return ({ app }) => app.evaluateServices(callback);
}

/** `localTime` has the form `2027-01-06T12:00`. */
export function pickTime(localTime: string): Step {
  return ({ page }) => page.getByLabel('Date and time of use').fill(localTime);
}

export function pickBackup(filePath: string): Step {
  return async context => {
    const fileChooser = context.page.waitForEvent('filechooser');
    await pressButton('Restore from a file')(context);
    await (await fileChooser).setFiles(filePath);
  };
}

export async function receiveUnwarnedWatchUse({ app }: StepContext) {
  await app.evaluateServices(({ clock, watch }) => {
    const { items } = JSON.parse(watch.state.snapshot!);
    watch.receiveMessage(
      JSON.stringify({
        version: 1,
        type: 'use',
        id: 'watch-use',
        itemId: items.find(item => item.name === 'Takeout').id,
        tappedAt: clock.now(),
        warned: false,
      }),
    );
  });
}

export async function relaunchWithCorruptLogs({ app }: StepContext) {
  await app.evaluateServices(({ storage }) => {
    const [key] = [...storage.entries].find(([, json]) =>
      json.startsWith('[['),
    )!;
    storage.setString(key, '[[');
  });
  await app.relaunch();
}

export async function relaunchWithNewerFormat({ app }: StepContext) {
  await app.evaluateServices(
    ({ storage }, key) => storage.setString(key, '{"formatVersion":999}'),
    ROOT_KEY,
  );
  await app.relaunch();
}

/** Starts in Use Confirm. Removes the error that it causes from `pageErrors`. */
export async function causeRenderError(context: StepContext) {
  await context.app.evaluateServices(services => {
    Object.assign(services, {
      DateTimePicker: () => {
        throw new Error('Simulated render error');
      },
    });
  });
  const consoleError = context.page.waitForEvent(
    'console',
    message => message.type() === 'error',
  );
  await pressControl('radio', 'Earlier')(context);
  await consoleError;
  context.pageErrors.pop();
}
