import fc from 'fast-check';
import { serializeMoney } from '../../../test/builders/domain';
import { calculateTestPlan } from '../../../test/builders/plan';
import { Decimal } from '../decimal';

const OPTIONS = { seed: 4, numRuns: 400 };

const generateHundredths = (min, max) =>
  fc.integer({ min, max }).map((value) => (value / 100).toFixed(2));

const planOptions = fc.record({
  amount: fc.oneof(generateHundredths(1, 20_000), generateHundredths(1, 10_000_000)),
  leverage: generateHundredths(100, 4000),
  coverPercent: fc.option(generateHundredths(100, 10_000), { freq: 2 }),
  typedPrice: fc.oneof(generateHundredths(1, 1000), generateHundredths(1, 5_000_000)),
  details: fc.record({
    sizeUnit: fc.constantFrom('amount', 'shares'),
    minDealSize: fc.constantFrom(null, '0.001', '0.5', '1', '25'),
    currencies: generateHundredths(50, 20_000).map((baseExchangeRate) => [
      { code: 'USD', baseExchangeRate, isDefault: true },
    ]),
    marginBands: fc
      .tuple(generateHundredths(50, 2000), generateHundredths(2000, 10_000))
      .map(([firstPercent, lastPercent]) => [
        { maxSize: '30', marginPercent: firstPercent, currency: 'USD' },
        { maxSize: null, marginPercent: lastPercent, currency: 'USD' },
      ]),
  }),
});

/** Compares products only, so that the expected value has no rounding of its own. */
function isSizeAffordable(size, { amount, leverage, coverPercent, typedPrice, details }) {
  const exposure = size.times(typedPrice).times(coverPercent ?? 1);
  const budget = new Decimal(amount)
    .times(details.currencies[0].baseExchangeRate)
    .times(coverPercent ? 100 : leverage);
  return exposure.isLessThanOrEqualTo(budget);
}

test('gives the largest size in whole steps that the amount pays for', () => {
  const property = fc.property(planOptions, (options) => {
    const { preview } = calculateTestPlan(options);
    fc.pre(preview !== undefined);
    const sizes = [preview.size, preview.size.plus(preview.terms.sizeStep)];
    expect(sizes.map((size) => isSizeAffordable(size, options))).toEqual([true, false]);
  });
  fc.assert(property, OPTIONS);
});

test('accepts the amount and leverage that any refusal suggests', () => {
  const property = fc.property(planOptions, (options) => {
    const { refusal } = calculateTestPlan(options);
    fc.pre(refusal !== undefined);
    const { requiredAmount, maxLeverage } = refusal;
    const result = calculateTestPlan({
      ...options,
      ...(requiredAmount && { amount: serializeMoney(requiredAmount) }),
      ...(maxLeverage && { leverage: maxLeverage.toString(), coverPercent: null }),
    });
    expect(result.refusal).toBeUndefined();
  });
  fc.assert(property, OPTIONS);
});
