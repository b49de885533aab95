import {
  createMoneyFromMinorUnits,
  getMinorUnitDigits,
  type CurrencyCode,
  type Money,
} from '../money';

/** Two fractional moves that differ by less than this are the same move. */
export const MOVE_TOLERANCE = 1e-10;

/** An amount in major units below this is floating-point error. */
export const AMOUNT_TOLERANCE = 1e-6;

const DENOISE_FACTOR = 1e7;

/** Rounds to 7 decimals, so that 7.499999999999 is not rounded down to 7.4 for display. */
export function removeFloatError(value: number): number {
  // Adding 0 converts -0 to 0.
  return Math.round(value * DENOISE_FACTOR) / DENOISE_FACTOR + 0;
}

/** Rounds half away from zero. It avoids exact decimals, because a slider step calls it per row. */
export function roundProjectedAmount(amount: number, currency: CurrencyCode): Money {
  const minorUnits = removeFloatError(Math.abs(amount) * 10 ** getMinorUnitDigits(currency));
  return createMoneyFromMinorUnits(Math.sign(amount) * Math.round(minorUnits), currency);
}
