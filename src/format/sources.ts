import { parseISO } from 'date-fns/parseISO';
import type { UnknownReason } from '../domain/figure';
import type { CurrencyCode } from '../domain/money';
import type { Timestamp } from '../domain/time';
import type { ExchangeRate } from '../domain/valuation/exchange-rate';
import type { PositionPrice } from '../domain/valuation/price';
import { formatDate, formatFullDate } from './dates';
import { formatNumber } from './digits';
import { getCurrencySymbol } from './money';

const RATE_SIGNIFICANT_DIGITS = 5;

/** "£1 = $1.25" */
export function formatExchangeRate(
  { inverse }: ExchangeRate,
  dealCurrency: CurrencyCode,
  accountCurrency: CurrencyCode,
): string {
  const quotedRate = formatNumber(inverse.precision(RATE_SIGNIFICANT_DIGITS), {
    minDecimals: 2,
    maxDecimals: 10,
    symbol: getCurrencySymbol(dealCurrency),
  });
  return `${getCurrencySymbol(accountCurrency)}1 = ${quotedRate}`;
}

/** "IG’s rate", "Built-in rate from 31 Dec 2026", or null when nothing is converted. */
export function formatExchangeRateSource(rate: ExchangeRate): string | null {
  switch (rate.source) {
    case 'accountCurrency':
      return null;
    case 'broker':
      return 'IG’s rate';
    case 'bundled':
      // `parseISO` reads a date without a time as local, so the day is the same in every time zone.
      return `Built-in rate from ${formatFullDate(parseISO(rate.date).getTime())}`;
  }
}

/** Names a fallback price, such as "Last price from 8 Jan". Returns null for a live price. */
export function formatPriceSource(price: PositionPrice, now: Timestamp): string | null {
  switch (price.source) {
    case 'live':
      return null;
    case 'stored':
      return `Last price from ${formatDate(price.recordedAt, now)}`;
    case 'typed':
      return `Your price from ${formatDate(price.recordedAt, now)}`;
    case 'opening':
      return 'Opening price';
  }
}

const PHRASE_BY_REASON: Record<UnknownReason, string> = {
  marketDetailsUnavailable: 'Market details unavailable',
  priceUnavailable: 'No price from IG',
  exchangeRateUnavailable: 'No exchange rate',
  contractSizeUnavailable: 'Contract size unavailable',
  notLinear: 'Not calculated for this product',
  orderMarginUnknown: 'An order’s margin is unknown',
  positionsLeftOut: 'Some positions are left out',
  fundingRateMissing: 'No funding rate yet',
};

export function formatUnknownReason(reason: UnknownReason): string {
  return PHRASE_BY_REASON[reason];
}
