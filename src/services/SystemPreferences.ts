import type { Subscribable } from './Subscribable';

export interface Preferences {
  /** BCP 47 tag for numbers and dates. */
  readonly locale: string;
  /** ISO 4217 code of the device's region. */
  readonly currency: string;
  readonly uses24HourClock: boolean;
  /** 0 is Sunday. */
  readonly firstWeekday: number;
  readonly isRightToLeft: boolean;
  /** The factor that the system applies to text. Layouts read it to stack rows. */
  readonly fontScale: number;
  readonly isScreenReaderEnabled: boolean;
  readonly isReduceMotionEnabled: boolean;
}

export interface SystemPreferences extends Subscribable {
  getPreferences(): Preferences;
}
