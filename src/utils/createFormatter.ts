import type { TimeZone } from '../engine/calendar';
import { i18n } from '../locales/i18n';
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

/** Dates stand inside sentences, so they take the app's language and only the region of `locale`. */
function getDateLocale(locale: string): string {
  const regionSuffix = /-[A-Z]{2}\b/.exec(locale)?.[0] ?? '';
  return i18n.language + regionSuffix;
}

export function createFormatter({
  locale,
  uses24HourClock,
  zone,
}: FormatterOptions): Formatter {
  return {
    ...createNumberFormatter(locale),
    ...durationFormatter,
    ...createDateFormatter(getDateLocale(locale), uses24HourClock, zone),
  };
}
