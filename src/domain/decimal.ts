import BigNumber from 'bignumber.js';

/** The stored form of an exact number: plain digits with no exponent, such as "9862.5". */
export type DecimalString = string;

export type Decimal = BigNumber;

/** An exact decimal. Ties round away from zero, and `toString` never uses an exponent. */
export const Decimal = BigNumber.clone({
  DECIMAL_PLACES: 20,
  ROUNDING_MODE: BigNumber.ROUND_HALF_UP,
  EXPONENTIAL_AT: 1e9,
});

export const ZERO = new Decimal(0);
export const ONE = new Decimal(1);

const ONE_PERCENT = new Decimal('0.01');

export function applyPercent(value: Decimal, percent: Decimal | DecimalString): Decimal {
  return value.times(percent).times(ONE_PERCENT);
}
