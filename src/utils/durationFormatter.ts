import { splitTimeLeft } from '../engine/countdown';
import { getCooldownLength } from '../engine/input/cooldownLength';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../engine/timeUnits';
import { i18n } from '../locales/i18n';

export interface DurationFormatter {
  /** `2d 4h`, `42m 10s`. */
  formatTimeLeft(remainingMs: number): string;
  /** `2 days 4 hours`. */
  formatSpokenTimeLeft(remainingMs: number): string;
  /** `1 week`, `36 hours`. */
  formatCooldown(cooldownSeconds: number): string;
  /** `every week`, `every 2 weeks`. */
  formatFrequency(cooldownSeconds: number): string;
  /** One rounded unit: `9 days`, `30 hours`, `5 minutes`. */
  formatApproximateDuration(durationMs: number): string;
}

const MINUTES_PER_HOUR = 60;
const MAX_APPROXIMATE_HOURS = 47;

function joinTimeLeft(remainingMs: number, width: 'short' | 'long'): string {
  return splitTimeLeft(remainingMs)
    .map(({ unit, count }) => i18n.t(`format.${width}.${unit}`, { count }))
    .join(' ');
}

export const durationFormatter: DurationFormatter = {
  formatTimeLeft(remainingMs: number): string {
    return joinTimeLeft(remainingMs, 'short');
  },
  formatSpokenTimeLeft(remainingMs: number): string {
    return joinTimeLeft(remainingMs, 'long');
  },
  formatCooldown(cooldownSeconds: number): string {
    const { unit, count } = getCooldownLength(cooldownSeconds);
    return i18n.t(`format.long.${unit}`, { count });
  },
  formatFrequency(cooldownSeconds: number): string {
    const { unit, count } = getCooldownLength(cooldownSeconds);
    return i18n.t(`format.frequency.${unit}`, { count });
  },
  formatApproximateDuration(durationMs: number): string {
    const minutes = Math.max(1, Math.round(durationMs / MS_PER_MINUTE));
    if (minutes < MINUTES_PER_HOUR) {
      return i18n.t('format.long.minute', { count: minutes });
    }
    const hours = Math.round(durationMs / MS_PER_HOUR);
    if (hours <= MAX_APPROXIMATE_HOURS) {
      return i18n.t('format.long.hour', { count: hours });
    }
    const days = Math.round(durationMs / MS_PER_DAY);
    return i18n.t('format.long.day', { count: days });
  },
};
