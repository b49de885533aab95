import type { CurrencyCode } from '../money';
import type { Transaction } from '../transaction';

/** IG's spellings of each currency, besides its ISO code. */
const SYMBOLS_BY_CURRENCY = new Map<CurrencyCode, string[]>([
  ['GBP', ['£', '#.']],
  ['USD', ['$', '$.']],
  ['EUR', ['E', 'E.', '€']],
  ['JPY', ['¥', 'Y.']],
  ['AUD', ['A$']],
  ['CAD', ['CD', 'C$']],
  ['ZAR', ['SR']],
  ['CHF', ['SF']],
  ['SEK', ['SK']],
  ['SGD', ['SD', 'S$']],
]);

/** An unrecognised symbol is never taken to be `currency`. */
export function isInCurrency({ currencySymbol }: Transaction, currency: CurrencyCode): boolean {
  const symbol = currencySymbol.trim();
  return symbol === currency || (SYMBOLS_BY_CURRENCY.get(currency)?.includes(symbol) ?? false);
}
