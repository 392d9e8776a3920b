import type { Frame, Page } from '@playwright/test';
import {
  FIRST_DEVICE_ID,
  SECOND_DEVICE_ID,
  type BrowserServices,
} from '../../../dev/browser/Device';
import type { AddressParameters } from '../../../dev/browser/parameters';
import { START_TIME } from '../../../dev/fakes/FakeClock';
import type { Preferences } from '../../../src/services/SystemPreferences';

const IDLE_FRAME_COUNT = 3;

export type OpenOptions = Partial<AddressParameters>;

/** Opens the app in a page and controls its fakes. */
export class AppDriver {
  private readonly page: Page;
  private openedMode: 'bare' | 'preview' | null = null;

  constructor(page: Page) {
    this.page = page;
  }

  /** By default opens the bare app, with the clock frozen at `START_TIME`. */
  async open({ now = START_TIME, ...options }: OpenOptions = {}) {
    const parameters = {
      bare: true,
      frozen: true,
      now: new Date(now).toISOString(),
      ...options,
    };
    const entries = Object.entries(parameters)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, String(value)]);
    const search = `?${new URLSearchParams(entries)}`;
    if (
      this.openedMode === null &&
      parameters.bare &&
      (await this.hasDevice())
    ) {
      await this.page.evaluate(value => window.bide.installApp(value), search);
    } else {
      await this.page.goto(`/${search}`);
      await this.waitForLaunch();
    }
    this.openedMode = parameters.bare ? 'bare' : 'preview';
  }

  /** Leaves the bundle loaded for the next test. Returns false unless this driver opened the bare app. */
  async tryUninstallApp() {
    const canUninstall = this.openedMode === 'bare' && (await this.hasDevice());
    if (canUninstall) {
      await this.page.evaluate(() => window.bide.uninstallApp());
    }
    return canUninstall;
  }

  /** Kills the app and starts it again on the same device. */
  async relaunch() {
    await this.page.reload();
    await this.waitForLaunch();
  }

  async setPreferences(changes: Partial<Preferences>) {
    await this.page.evaluate(
      value => window.bide.services.systemPreferences.setPreferences(value),
      changes,
    );
  }

  /** Under a screen reader a notice stays until it is dismissed. */
  async disableNoticeTimeout() {
    await this.setPreferences({ isScreenReaderEnabled: true });
  }

  /** Waits until the DOM has not changed for several frames, then finishes CSS transitions. */
  async waitUntilIdle() {
    await this.page.evaluate(async requiredFrameCount => {
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => {
        idleFrameCount = 0;
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      while (idleFrameCount < requiredFrameCount) {
        idleFrameCount += 1;
        await new Promise(requestAnimationFrame);
        await new Promise(resolve => setTimeout(resolve));
      }
      observer.disconnect();
      const transitions = document
        .getAnimations()
        .filter(animation => animation instanceof CSSTransition);
      transitions.forEach(transition => transition.finish());
    }, IDLE_FRAME_COUNT);
  }

  async advanceTime(durationMs: number) {
    await this.page.evaluate(
      duration => window.bide.advanceTime(duration),
      durationMs,
    );
  }

  getReminders() {
    return this.page.evaluate(() => window.bide.reminders());
  }

  /** `callback` runs in the page, so it cannot capture variables: pass them as `argument`. */
  async evaluateServices<Result, Argument = undefined>(
    callback: (
      services: BrowserServices,
      argument: Argument,
    ) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const services = await this.page.evaluateHandle(() => window.bide.services);
    return services.evaluate<Result, any>(callback, argument);
  }

  /** Returns a phone's iframe. Requires `bare: false` and a viewport wide enough for the panel. */
  getPhoneFrame(phoneNumber: 1 | 2): Frame {
    const name = phoneNumber === 1 ? FIRST_DEVICE_ID : SECOND_DEVICE_ID;
    const frame = this.page.frame(name);
    if (frame === null) {
      throw new Error(`The page has no iframe with name=${name}`);
    }
    return frame;
  }

  private hasDevice() {
    return this.page.evaluate(() => window.bide !== undefined);
  }

  private async waitForLaunch() {
    await this.page.waitForFunction(() => window.bide !== undefined);
  }
}
