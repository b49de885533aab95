import {
  convertMoneyToDecimal,
  getCurrencyCode,
  getMinorUnitDigits,
  type CurrencyCode,
  type Money,
} from '../domain/money';
import { formatNumber, type DigitOptions } from './digits';

/** No two currencies share a symbol. */
const SYMBOL_BY_CURRENCY: ReadonlyMap<CurrencyCode, string> = new Map([
  ['GBP', '£'],
  ['EUR', '€'],
  ['USD', '$'],
  ['JPY', '¥'],
  ['AUD', 'A$'],
  ['CAD', 'C$'],
  ['HKD', 'HK$'],
  ['NZD', 'NZ$'],
  ['SGD', 'S$'],
]);

/** Returns the text before the digits: "£", or a code and a no-break space, such as "CHF ". */
export function getCurrencySymbol(code: CurrencyCode): string {
  return SYMBOL_BY_CURRENCY.get(code) ?? `${code}\u00A0`;
}

function formatAmount(money: Money, overrides: Partial<DigitOptions>): string {
  const code = getCurrencyCode(money);
  const decimals = getMinorUnitDigits(code);
  return formatNumber(convertMoneyToDecimal(money), {
    minDecimals: decimals,
    maxDecimals: decimals,
    symbol: getCurrencySymbol(code),
    ...overrides,
  });
}

/** "£4,210.54", "−£136.20" */
export function formatMoney(money: Money): string {
  return formatAmount(money, {});
}

/** "+£552.00", "−£136.20", "£0.00" */
export function formatSignedMoney(money: Money): string {
  return formatAmount(money, { hasPlusSign: true });
}

/** "£4,000", "£4,000.50": exact, without the minor units of a whole amount. */
export function formatTrimmedMoney(money: Money): string {
  return convertMoneyToDecimal(money).isInteger() ? formatShortMoney(money) : formatMoney(money);
}

/** "4,000.50": the text of an amount field, which draws the symbol itself. */
export function formatAmountEntry(money: Money): string {
  return formatTrimmedMoney(money).replace(getCurrencySymbol(getCurrencyCode(money)), '');
}

/** "£4,210": rounded towards negative infinity, so that funds are never overstated. */
export function formatShortMoney(money: Money): string {
  return formatAmount(money, { minDecimals: 0, maxDecimals: 0, rounding: 'floor' });
}

export interface MoneyParts {
  /** "+£552" */
  major: string;
  /** ".00", or "" in a currency without minor units. */
  minor: string;
}

export function formatMoneyParts(money: Money, { hasPlusSign = false } = {}): MoneyParts {
  const text = formatAmount(money, { hasPlusSign });
  const pointIndex = text.includes('.') ? text.indexOf('.') : text.length;
  return { major: text.slice(0, pointIndex), minor: text.slice(pointIndex) };
}
