import type { ItemInput } from '../../src/engine/records';
import type { Reminder } from '../../src/engine/reminder';
import type { Runtime } from '../../src/runtime/createRuntime';
import type { Services } from '../../src/services/Services';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeCloud } from '../fakes/FakeCloud';
import type { SampleName } from '../samples/createSample';
import type { ThemeName } from './parameters';

export type BrowserServices = Omit<FakeServices, 'files'> &
  Pick<Services, 'files'>;

/** The handle through which the panel and browser tests control one running app. */
export interface Device {
  readonly services: BrowserServices;
  readonly runtime: Runtime;
  /** The pending reminders, soonest first. */
  reminders(): Pick<Reminder, 'itemId' | 'kind' | 'fireAt'>[];
  addItem(input: ItemInput): void;
  advanceTime(durationMs: number): void;
  setTheme(theme: ThemeName): void;
  /** Replaces the records and relaunches. */
  loadSample(name: SampleName): Promise<void>;
  relaunchApp(): void;
  /** Closes the app and erases every fake's state. Only `installApp` works afterwards. */
  uninstallApp(): Promise<void>;
  /** Replaces `window.bide` with a new device for the query string `search`, without a page load. */
  installApp(search: string): Promise<void>;
}

/** Also the `name` of each phone's iframe. An unframed app is the first phone. */
export const FIRST_DEVICE_ID = 'phone-1';
export const SECOND_DEVICE_ID = 'phone-2';

/** Dispatched on a phone's iframe element once its `window.bide` is set. */
export const DEVICE_LAUNCH_EVENT = 'devicelaunch';

declare global {
  interface Window {
    /** Undefined until the runtime has started. */
    bide: Device;
    /** Set by the preview page for the phones in its iframes. */
    sharedCloud?: FakeCloud;
  }
}
