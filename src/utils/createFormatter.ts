import type { TimeZone } from '../engine/calendar';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { durationFormatter, type DurationFormatter } from './durationFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';

export interface FormatterOptions {
  readonly locale: string;
  readonly uses24HourClock: boolean;
  readonly zone: TimeZone;
}

/** No method reads `this`, so all of them can be destructured. */
export type Formatter = NumberFormatter & DurationFormatter & DateFormatter;

export function createFormatter({
  locale,
  uses24HourClock,
  zone,
}: FormatterOptions): Formatter {
  return {
    ...createNumberFormatter(locale),
    ...durationFormatter,
    ...createDateFormatter(locale, uses24HourClock, zone),
  };
}
