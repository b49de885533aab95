import { bundledFxRates } from './bundled-fx-rates';

describe('bundledFxRates', () => {
  it('returns the published rate from the euro', () => {
    expect(bundledFxRates.getRate('EUR', 'GBP').rates.GBP).toBe('0.833');
  });

  it('rounds a cross rate up at 24 decimal places', () => {
    expect(bundledFxRates.getRate('USD', 'GBP').rates.GBP).toBe('0.786962683042040623523855');
  });

  it('returns the date of the table', () => {
    expect(bundledFxRates.getRate('JPY', 'EUR').date).toBe('2026-12-31');
  });

  it.each([
    ['TWD', 'GBP'],
    ['GBP', 'TWD'],
    ['constructor', 'GBP'],
  ])('returns null from %s to %s, which the table lacks', (from, to) => {
    expect(bundledFxRates.getRate(from, to)).toBeNull();
  });

  it('calculates the rates of a currency once', () => {
    const { rates } = bundledFxRates.getRate('CHF', 'GBP');

    expect(bundledFxRates.getRate('CHF', 'GBP').rates).toBe(rates);
  });
});
