import { Decimal, type DecimalString } from '../domain/decimal';

/** An exact value, or a float from a projection. */
export type Numeric = Decimal | DecimalString | number;

const MINUS_SIGN = '−';

const ROUNDING_MODES = {
  nearest: Decimal.ROUND_HALF_UP,
  floor: Decimal.ROUND_FLOOR,
  ceiling: Decimal.ROUND_CEIL,
};

export interface DigitOptions {
  minDecimals?: number;
  maxDecimals: number;
  rounding?: keyof typeof ROUNDING_MODES;
  /** Written between the sign and the digits. */
  symbol?: string;
  hasPlusSign?: boolean;
}

/** Digits of a float beyond this are rounding error: 3.9999999999 must not be floored to 3.9. */
const FLOAT_DECIMALS = 9;

export function convertToDecimal(value: Numeric): Decimal {
  if (typeof value !== 'number') return new Decimal(value);
  if (!Number.isFinite(value)) throw new RangeError(`value must be finite, received ${value}`);
  return new Decimal(value.toFixed(FLOAT_DECIMALS));
}

export function roundNumber(value: Numeric, options: DigitOptions): Decimal {
  const { maxDecimals, rounding = 'nearest' } = options;
  return convertToDecimal(value).decimalPlaces(maxDecimals, ROUNDING_MODES[rounding]);
}

function formatSign(value: Decimal, hasPlusSign: boolean): string {
  if (value.isZero()) return '';
  if (value.isNegative()) return MINUS_SIGN;
  return hasPlusSign ? '+' : '';
}

/** Writes British digits with a true minus sign. A value that rounds to 0 has no sign. */
export function formatNumber(value: Numeric, options: DigitOptions): string {
  const { minDecimals = 0, symbol = '', hasPlusSign = false } = options;
  const rounded = roundNumber(value, options);
  const digits = rounded.abs().toFormat([minDecimals, null]);
  return `${formatSign(rounded, hasPlusSign)}${symbol}${digits}`;
}

/** "7136.4", "-2.5": ungrouped ASCII, for the clipboard and for the text of a field being edited. */
export function formatPlainNumber(value: Numeric, maxDecimals = 8): string {
  return roundNumber(value, { maxDecimals }).toFixed();
}
