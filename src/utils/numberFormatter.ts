import {
  HUNDREDTHS_PER_UNIT,
  MAX_FRACTION_DIGITS,
  type CostFormat,
} from '../engine/input/costFormat';
import { normalizeNumberText } from '../engine/input/normalizeNumberText';
import type { Money } from '../engine/records';
import { i18n } from '../locales/i18n';
import { memoizeByKey } from './memoizeByKey';

export interface NumberFormatter {
  /** `$1,250.00`, `¥500`. */
  formatMoney(money: Money): string;
  /** `$25`, `$6.50`. */
  formatShortMoney(money: Money): string;
  /** `1250.00`, for prefilling a cost field. */
  formatEditableAmount(money: Money): string;
  /** `$`, or the code where the locale has no symbol. */
  getCurrencySymbol(currency: string): string;
  /** The format in which `parseCost` reads a field prefilled with `money`. */
  getCostFormat(money: Money): CostFormat;
  /** `86%` for 86, and `—` for null. */
  formatPercent(percent: number | null): string;
  /** `1,250`. */
  formatCount(count: number): string;
}

interface CurrencyFormats {
  readonly whole: Intl.NumberFormat;
  readonly fractional: Intl.NumberFormat;
  readonly fractionDigits: number;
}

const PERCENT_SCALE = 100;
// Hermes on iOS lacks `formatToParts`, so separators are read from formatted samples.
const GROUPED_SAMPLE = 1_000_000;
const FRACTIONAL_SAMPLE = 1.5;

function createFixedFormat(
  locale: string,
  fractionDigits: number,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  return new Intl.NumberFormat(locale, {
    ...options,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

function createCurrencyFormats(
  locale: string,
  currency: string,
): CurrencyFormats {
  const options = { style: 'currency', currency } as const;
  const defaults = new Intl.NumberFormat(locale, options).resolvedOptions();
  return {
    whole: createFixedFormat(locale, 0, options),
    fractional: createFixedFormat(locale, MAX_FRACTION_DIGITS, options),
    fractionDigits: defaults.maximumFractionDigits ?? MAX_FRACTION_DIGITS,
  };
}

function findFirstSeparator(formatted: string): string {
  return /\d(\D)\d/.exec(normalizeNumberText(formatted))?.[1] ?? '';
}

function hasFraction({ amount }: Money): boolean {
  return amount % HUNDREDTHS_PER_UNIT !== 0;
}

function formatAmount(format: Intl.NumberFormat, { amount }: Money): string {
  return format.format(amount / HUNDREDTHS_PER_UNIT);
}

export function createNumberFormatter(locale: string): NumberFormatter {
  const getCurrencyFormats = memoizeByKey((currency: string) =>
    createCurrencyFormats(locale, currency),
  );
  const getEditableFormat = memoizeByKey((fractionDigits: number) =>
    createFixedFormat(locale, fractionDigits, { useGrouping: false }),
  );
  const getStyleFormat = memoizeByKey((style: 'decimal' | 'percent') =>
    createFixedFormat(locale, 0, { style }),
  );

  /** An item relabelled from $6.50 to yen keeps its decimals, so that totals still add up. */
  function getFractionDigits(money: Money): number {
    const { fractionDigits } = getCurrencyFormats(money.currency);
    return hasFraction(money)
      ? Math.max(fractionDigits, MAX_FRACTION_DIGITS)
      : fractionDigits;
  }

  function getCurrencySymbol(currency: string): string {
    const formattedZero = getCurrencyFormats(currency).whole.format(0);
    const symbol = normalizeNumberText(formattedZero).replace('0', '').trim();
    return symbol === '' ? currency : symbol;
  }

  return {
    formatMoney(money: Money): string {
      const { whole, fractional } = getCurrencyFormats(money.currency);
      const format = getFractionDigits(money) > 0 ? fractional : whole;
      return formatAmount(format, money);
    },
    formatShortMoney(money: Money): string {
      const { whole, fractional } = getCurrencyFormats(money.currency);
      return formatAmount(hasFraction(money) ? fractional : whole, money);
    },
    formatEditableAmount(money: Money): string {
      const digits = Math.min(getFractionDigits(money), MAX_FRACTION_DIGITS);
      return formatAmount(getEditableFormat(digits), money);
    },
    getCurrencySymbol,
    getCostFormat(money: Money): CostFormat {
      const { whole } = getCurrencyFormats(money.currency);
      const editable = getEditableFormat(MAX_FRACTION_DIGITS);
      return {
        symbol: getCurrencySymbol(money.currency),
        decimalMark: findFirstSeparator(editable.format(FRACTIONAL_SAMPLE)),
        groupMark: findFirstSeparator(whole.format(GROUPED_SAMPLE)),
        fractionDigits: getFractionDigits(money),
      };
    },
    formatPercent(percent: number | null): string {
      return percent === null
        ? i18n.t('format.noValue')
        : getStyleFormat('percent').format(percent / PERCENT_SCALE);
    },
    formatCount(count: number): string {
      return getStyleFormat('decimal').format(count);
    },
  };
}
