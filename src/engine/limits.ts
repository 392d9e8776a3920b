import type { Hundredths, Timestamp } from './records';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from './timeUnits';

export const MAX_NAME_GRAPHEMES = 40;
export const MAX_NOTE_GRAPHEMES = 200;
export const MIN_COOLDOWN_SECONDS = SECONDS_PER_HOUR;
export const MAX_COOLDOWN_SECONDS = 365 * SECONDS_PER_DAY;
export const MAX_COST: Hundredths = 1_000_000 * 100;
export const MIN_TIMESTAMP: Timestamp = 0;
export const MAX_TIMESTAMP: Timestamp = Date.UTC(9999, 11, 31);
