import { HUNDREDTHS_PER_UNIT } from '../input/costFormat';
import { MAX_COST } from '../limits';
import type { Hundredths } from '../records';
import { getPriceScale } from './currencies';

/** Two-digit mantissas from this value upwards round to a multiple of `COARSE_STEP`. */
const COARSE_MANTISSA = 20;
const COARSE_STEP = 5;

/** Converts a US price to a round local one: 25 dollars is ¥2,500, £20 or ₹550. */
export function scaleCost(dollars: number, currency: string): Hundredths {
  const exact = Math.round(
    dollars * getPriceScale(currency) * HUNDREDTHS_PER_UNIT,
  );
  const magnitude = 10 ** (String(exact).length - 2);
  const step =
    exact / magnitude < COARSE_MANTISSA ? magnitude : magnitude * COARSE_STEP;
  return Math.min(Math.round(exact / step) * step, MAX_COST);
}
