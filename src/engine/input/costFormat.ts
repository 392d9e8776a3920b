export const HUNDREDTHS_PER_UNIT = 100;
export const MAX_FRACTION_DIGITS = 2;
/** Longer text is rejected before any pattern runs on it. */
export const MAX_NUMBER_TEXT_LENGTH = 200;

/** How the user's locale writes a number. */
export interface NumberFormat {
  readonly decimalMark: string;
  readonly groupMark: string;
  /** The customary number of decimals: 0 for yen, 3 for dinars. At most two are stored. */
  readonly fractionDigits: number;
}

/** How the user's locale writes an amount of one currency. */
export interface CostFormat extends NumberFormat {
  readonly symbol: string;
}
