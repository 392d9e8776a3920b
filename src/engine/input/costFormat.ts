export const HUNDREDTHS_PER_UNIT = 100;
export const MAX_FRACTION_DIGITS = 2;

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
