import { DAYS_PER_WEEK } from '../../src/engine/timeUnits';
import type { Unsubscribe } from '../../src/services/Subscribable';
import type { Preferences } from '../../src/services/SystemPreferences';
import type { BrowserServices } from './Device';

/** Not yet in TypeScript's library. `firstDay` is 1 for Monday and 7 for Sunday. */
interface LocaleWithWeekInfo extends Intl.Locale {
  getWeekInfo?(): { firstDay: number };
}

const reduceMotionQuery = window.matchMedia('(prefers-reduced-motion: reduce)');

export function readTimeZoneId(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function readPreferences(): Partial<Preferences> {
  const { locale, hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  const localeInfo: LocaleWithWeekInfo = new Intl.Locale(locale);
  return {
    locale,
    uses24HourClock: hour12 === false,
    firstWeekday: (localeInfo.getWeekInfo?.().firstDay ?? 0) % DAYS_PER_WEEK,
    isReduceMotionEnabled: reduceMotionQuery.matches,
  };
}

export function followBrowserSettings({
  clock,
  lifecycle,
  systemPreferences,
}: BrowserServices): Unsubscribe {
  const controller = new AbortController();
  const { signal } = controller;
  const updatePreferences = (): void =>
    systemPreferences.setPreferences(readPreferences());
  const updateVisibility = (): void => {
    if (clock.getTimeZone().id !== readTimeZoneId()) {
      clock.setTimeZone(readTimeZoneId());
    }
    lifecycle.setForeground(!document.hidden);
  };
  reduceMotionQuery.addEventListener('change', updatePreferences, { signal });
  window.addEventListener('languagechange', updatePreferences, { signal });
  document.addEventListener('visibilitychange', updateVisibility, { signal });
  return () => controller.abort();
}
