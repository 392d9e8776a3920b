import type { Locator, Page } from '@playwright/test';
import {
  createRandom,
  pickElement,
  type Random,
} from '../../../dev/samples/createRandom';
import { TIERS } from '../../../src/engine/tiers';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/engine/timeUnits';
import type { AppDriver } from '../support/AppDriver';
import { getControls } from '../support/topLayer';

const NUMBER_INPUTS = [
  '1',
  '2',
  '25',
  '500',
  '12,50',
  '0.07',
  '999999.99',
  '0',
  '',
  '-3',
  '1,234',
  'abc',
];
const TEXT_INPUTS = [
  'Takeout',
  'euro',
  'yen',
  "Ben & Jerry's",
  '{{count}}',
  '<b>$t(x)',
  ' Кофе ☕ ',
  '👨‍👩‍👧‍👦',
  '',
  'x'.repeat(201),
];
const JUMP_HOURS = [0.5, 1, 24, 72, 168, 744, -2, -100];
const TIME_ZONES = ['Asia/Tokyo', 'Pacific/Honolulu', 'Europe/Berlin'];
const WINDOW_WIDTHS = [320, 390, 820, 1280];
const DOUBLE_TAP_PROBABILITY = 0.1;

/** Controls that finish a flow or open another screen are picked more often. */
const FAVORED_NAME =
  /^(Save|Use now|Use anyway|Log use|Confirm|Undo|Edit|Add Item|Home|Stats|Settings|Name|Cost per use)$/;
const FAVORED_WEIGHT = 3;

/** Acts on the app in an order that `seed` determines. Each action returns its description. */
export class RandomUser {
  private readonly app: AppDriver;
  private readonly page: Page;
  private readonly random: Random;

  constructor(app: AppDriver, page: Page, seed: number) {
    this.app = app;
    this.page = page;
    this.random = createRandom(seed);
  }

  performAction(): Promise<string> {
    const actions = [
      ...Array(40).fill(() => this.operateControl()),
      ...Array(4).fill(() => this.jumpInTime()),
      () => this.pressEscape(),
      () => this.relaunchApp(),
      () => this.changeTimeZone(),
      () => this.changeTier(),
      () => this.resizeWindow(),
      () => this.openHomeLink(),
    ];
    return pickElement(this.random, actions)();
  }

  private async operateControl() {
    const controls = await getControls(this.page).evaluateAll(
      (elements: HTMLInputElement[]) =>
        elements.map((element, index) => ({
          index,
          name: element.ariaLabel ?? element.textContent!,
          isField: element.matches('input, textarea'),
          inputKind: element.inputMode || element.type,
        })),
    );
    const { index, name, isField, inputKind } = pickElement(
      this.random,
      controls.flatMap(control =>
        Array(FAVORED_NAME.test(control.name) ? FAVORED_WEIGHT : 1).fill(
          control,
        ),
      ),
    );
    const control = getControls(this.page).nth(index);
    if (isField) {
      const text = await this.pickInput(inputKind);
      await control.fill(text);
      return `type "${text}" into ${name}`;
    }
    const clickCount = this.random(0, 1) < DOUBLE_TAP_PROBABILITY ? 2 : 1;
    await this.tapCenter(control, clickCount);
    return `tap ${name} with clickCount=${clickCount}`;
  }

  /** Like a finger, hits whatever covers `control`. */
  private async tapCenter(control: Locator, clickCount: number) {
    const { x, y, width, height } = await control.evaluate(async element => {
      // A sheet's buttons briefly ignore taps after its step changes.
      while (getComputedStyle(element).pointerEvents === 'none') {
        await new Promise(requestAnimationFrame);
      }
      element.scrollIntoView({ block: 'nearest' });
      return element.getBoundingClientRect().toJSON();
    });
    await this.page.mouse.click(x + width / 2, y + height / 2, { clickCount });
  }

  private async pickInput(inputKind: string) {
    if (inputKind === 'datetime-local') {
      const now = await this.app.evaluateServices(({ clock }) => clock.now());
      const date = new Date(now + this.random(-20, 1) * MS_PER_DAY);
      return date.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
    }
    const isNumeric = inputKind === 'decimal' || inputKind === 'numeric';
    return pickElement(this.random, isNumeric ? NUMBER_INPUTS : TEXT_INPUTS);
  }

  private async jumpInTime() {
    const hourCount = pickElement(this.random, JUMP_HOURS);
    await this.app.advanceTime(hourCount * MS_PER_HOUR);
    return `move the clock by ${hourCount} hours`;
  }

  private async pressEscape() {
    await this.page.keyboard.press('Escape');
    return 'press Escape';
  }

  private async relaunchApp() {
    await this.app.relaunch();
    await this.app.disableNoticeTimeout();
    return 'relaunch';
  }

  private async changeTimeZone() {
    const timeZone = pickElement(this.random, TIME_ZONES);
    await this.app.evaluateServices(
      ({ clock }, id) => clock.setTimeZone(id),
      timeZone,
    );
    return `set the time zone to ${timeZone}`;
  }

  private async changeTier() {
    const tier = pickElement(this.random, TIERS);
    await this.app.evaluateServices(
      ({ billing }, value) => billing.setTier(value),
      tier,
    );
    return `set the tier to ${tier}`;
  }

  private async resizeWindow() {
    const width = pickElement(this.random, WINDOW_WIDTHS);
    await this.page.setViewportSize({ ...this.page.viewportSize()!, width });
    return `set the window width to ${width}`;
  }

  private async openHomeLink() {
    await this.app.evaluateServices(({ homeLink }) =>
      homeLink.notifyListeners(),
    );
    return 'open the home link';
  }
}
