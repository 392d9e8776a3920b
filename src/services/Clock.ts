import type { TimeZone } from '../engine/calendar';
import type { Timestamp } from '../engine/records';
import type { Subscribable } from './Subscribable';

/** Notifies when the system time is set or the zone changes, not as time passes. */
export interface Clock extends Subscribable {
  now(): Timestamp;
  getTimeZone(): TimeZone;
}
