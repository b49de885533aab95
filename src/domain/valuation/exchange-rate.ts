import { Decimal, ONE, type DecimalString } from '../decimal';
import { createKnown, createUnknown, type Figure } from '../figure';
import type { MarketDetails } from '../market';
import type { CurrencyCode } from '../money';

export interface FxRates {
  /** Returns `rates[to]`, the units of `to` per 1 unit of `from`, or null without a rate. */
  getRate(
    from: CurrencyCode,
    to: CurrencyCode,
  ): { date: string; rates: Record<CurrencyCode, DecimalString> } | null;
}

export type ExchangeRate = {
  /** Units of the account currency per 1 unit of the deal currency. */
  value: Decimal;
  /** Units of the deal currency per 1 unit of the account currency. */
  inverse: Decimal;
} & ({ source: 'accountCurrency' | 'broker' } | { source: 'bundled'; date: string });

// A reciprocal is rounded up, so that an amount that is exactly a tie still rounds away from zero.
export const RoundedUpDecimal = Decimal.clone({
  DECIMAL_PLACES: 24,
  ROUNDING_MODE: Decimal.ROUND_UP,
});

function calculateReciprocal(value: DecimalString): Decimal {
  return new Decimal(new RoundedUpDecimal(1).dividedBy(value));
}

export function findExchangeRate(
  dealCurrency: CurrencyCode,
  accountCurrency: CurrencyCode,
  details: MarketDetails | null,
  fxRates: FxRates,
): Figure<ExchangeRate> {
  if (dealCurrency === accountCurrency) {
    return createKnown({ value: ONE, inverse: ONE, source: 'accountCurrency' });
  }

  const brokerRate = details?.currencies.find(
    ({ code }) => code === dealCurrency,
  )?.baseExchangeRate;
  if (brokerRate) {
    const value = calculateReciprocal(brokerRate);
    return createKnown({ value, inverse: new Decimal(brokerRate), source: 'broker' });
  }

  const table = fxRates.getRate(dealCurrency, accountCurrency);
  const bundledRate = table?.rates[accountCurrency];
  if (!table || !bundledRate) return createUnknown('exchangeRateUnavailable');
  return createKnown({
    value: new Decimal(bundledRate),
    inverse: calculateReciprocal(bundledRate),
    source: 'bundled',
    date: table.date,
  });
}
