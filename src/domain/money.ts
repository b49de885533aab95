import { dinero, subtract, toSnapshot, type Dinero, type DineroCurrency } from 'dinero.js';
import * as currencies from 'dinero.js/currencies';
import { Decimal, type DecimalString } from './decimal';

/** An amount in whole minor units. Never multiply one: dinero's scale overflows silently. */
export type Money = Dinero<number>;

/** An ISO 4217 code, such as "GBP". */
export type CurrencyCode = string;

const CURRENCY_BY_CODE = new Map<CurrencyCode, DineroCurrency<number>>(Object.entries(currencies));

export function isSupportedCurrency(code: CurrencyCode): boolean {
  return CURRENCY_BY_CODE.has(code);
}

function getCurrency(code: CurrencyCode): DineroCurrency<number> {
  const currency = CURRENCY_BY_CODE.get(code);
  if (!currency) throw new RangeError(`code must be an ISO 4217 currency, received "${code}"`);
  return currency;
}

export function getMinorUnitDigits(code: CurrencyCode): number {
  return getCurrency(code).exponent;
}

export function createMoneyFromMinorUnits(minorUnits: number, code: CurrencyCode): Money {
  // Adding 0 converts -0, which would be formatted as a loss, to 0.
  return dinero({ amount: minorUnits + 0, currency: getCurrency(code) });
}

/** Rounds `value` half away from zero to the minor unit of the currency. */
export function createMoney(value: Decimal | DecimalString | number, code: CurrencyCode): Money {
  const digits = new Decimal(value).toFixed(getMinorUnitDigits(code)).replace('.', '');
  return createMoneyFromMinorUnits(Number(digits), code);
}

export function getMinorUnits(money: Money): number {
  return toSnapshot(money).amount;
}

export function getCurrencyCode(money: Money): CurrencyCode {
  return toSnapshot(money).currency.code;
}

export function convertMoneyToDecimal(money: Money): Decimal {
  const { amount, scale } = toSnapshot(money);
  return new Decimal(`${amount}e-${scale}`);
}

/** Converts to major units for projections and chart geometry. The result is never stored. */
export function convertMoneyToNumber(money: Money): number {
  const { amount, scale } = toSnapshot(money);
  return amount / 10 ** scale;
}

/** Adds minor units directly, because dinero's `add` is too slow for a sum on each keystroke. */
export function sumMoney(amounts: readonly Money[], code: CurrencyCode): Money {
  let totalMinorUnits = 0;
  for (const money of amounts) {
    const { amount, currency } = toSnapshot(money);
    if (currency.code !== code) {
      throw new RangeError(`amounts must all be in ${code}, received ${currency.code}`);
    }
    totalMinorUnits += amount;
  }
  return createMoneyFromMinorUnits(totalMinorUnits, code);
}

export function negateMoney(money: Money): Money {
  return createMoneyFromMinorUnits(-getMinorUnits(money), getCurrencyCode(money));
}

/** Returns `max(0, money)`. */
export function clampToZero(money: Money): Money {
  return getMinorUnits(money) < 0 ? subtract(money, money) : money;
}
