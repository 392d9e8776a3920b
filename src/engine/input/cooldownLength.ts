import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../timeUnits';

export const COOLDOWN_UNITS = ['hour', 'day', 'week', 'month'] as const;
export type CooldownUnit = (typeof COOLDOWN_UNITS)[number];

export interface CooldownLength {
  readonly count: number;
  readonly unit: CooldownUnit;
}

const UNIT_SECONDS: Record<CooldownUnit, number> = {
  hour: SECONDS_PER_HOUR,
  day: SECONDS_PER_DAY,
  week: 7 * SECONDS_PER_DAY,
  month: 30 * SECONDS_PER_DAY,
};

export const DEFAULT_COOLDOWN_SECONDS = UNIT_SECONDS.week;

export const PRESET_COOLDOWN_SECONDS: readonly number[] = [
  3 * UNIT_SECONDS.day,
  UNIT_SECONDS.week,
  UNIT_SECONDS.month,
];

export function getCooldownSeconds({ count, unit }: CooldownLength): number {
  return Math.round(count * UNIT_SECONDS[unit]);
}

/** Uses the largest unit that divides `seconds`, or else hours with two decimals. */
export function getCooldownLength(seconds: number): CooldownLength {
  const exactUnits = COOLDOWN_UNITS.filter(
    candidate => seconds % UNIT_SECONDS[candidate] === 0,
  );
  const unit = exactUnits.at(-1) ?? 'hour';
  return { count: Number((seconds / UNIT_SECONDS[unit]).toFixed(2)), unit };
}
