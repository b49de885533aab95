import type { DecimalString } from '../domain/decimal';
import type { CurrencyCode } from '../domain/money';
import { RoundedUpDecimal, type FxRates } from '../domain/valuation/exchange-rate';
import referenceTable from './ecb-reference-rates.json';

type CrossRates = Record<CurrencyCode, DecimalString>;

const UNITS_PER_EURO = new Map(
  Object.entries({ [referenceTable.base]: '1', ...referenceTable.rates }),
);

const crossRateCache = new Map<CurrencyCode, CrossRates>();

function calculateCrossRates(fromUnitsPerEuro: DecimalString): CrossRates {
  return Object.fromEntries(
    [...UNITS_PER_EURO].map(([code, unitsPerEuro]) => [
      code,
      new RoundedUpDecimal(unitsPerEuro).dividedBy(fromUnitsPerEuro).toString(),
    ]),
  );
}

/** Cross rates derived from the European Central Bank's euro reference rates. */
export const bundledFxRates: FxRates = {
  getRate(from, to) {
    const fromUnitsPerEuro = UNITS_PER_EURO.get(from);
    if (!fromUnitsPerEuro || !UNITS_PER_EURO.has(to)) return null;

    const rates = crossRateCache.get(from) ?? calculateCrossRates(fromUnitsPerEuro);
    crossRateCache.set(from, rates);
    return { date: referenceTable.date, rates };
  },
};
