import type { Options } from './ChoiceProps';

/** Values are milliseconds per call. */
export const LATENCY_OPTIONS: Options<number> = [
  [0, 'Instant'],
  [3000, 'Slow'],
];
