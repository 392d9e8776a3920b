import type { TimeZone } from '../../src/engine/calendar';
import type { Timestamp } from '../../src/engine/records';
import type { Clock } from '../../src/services/Clock';
import { createTimeZone } from './createTimeZone';
import { StatefulFake } from './StatefulFake';

export const START_TIME: Timestamp = Date.parse('2027-01-21T09:41:00-05:00');
export const START_TIME_ZONE = 'America/New_York';

interface FakeClockOptions {
  readonly now?: Timestamp;
  readonly timeZone?: string;
  /** If true, the clock advances with real time. By default it is fixed. */
  readonly isRunning?: boolean;
}

interface ClockState {
  isRunning: boolean;
  /** Relative to real time while running, and to the epoch while fixed. */
  offsetMs: number;
}

function getBaseTime(isRunning: boolean): Timestamp {
  return isRunning ? Date.now() : 0;
}

export class FakeClock extends StatefulFake<ClockState> implements Clock {
  private timeZone: TimeZone;

  constructor({
    now = START_TIME,
    timeZone = START_TIME_ZONE,
    isRunning = false,
  }: FakeClockOptions = {}) {
    super({ isRunning, offsetMs: now - getBaseTime(isRunning) });
    this.timeZone = createTimeZone(timeZone);
  }

  now(): Timestamp {
    return getBaseTime(this.state.isRunning) + this.state.offsetMs;
  }

  getTimeZone(): TimeZone {
    return this.timeZone;
  }

  setTime(now: Timestamp): void {
    this.advanceTime(now - this.now());
  }

  /** Notifies like a change of the system time, since real timers do not follow this clock. */
  advanceTime(durationMs: number): void {
    this.advanceTimeSilently(durationMs);
    this.notifyListeners();
  }

  /** Simulates time that passes before the app has observed it. */
  advanceTimeSilently(durationMs: number): void {
    this.setState({ offsetMs: this.state.offsetMs + durationMs });
  }

  setRunning(isRunning: boolean): void {
    this.setState({ isRunning, offsetMs: this.now() - getBaseTime(isRunning) });
  }

  setTimeZone(id: string): void {
    this.timeZone = createTimeZone(id);
    this.notifyListeners();
  }
}
