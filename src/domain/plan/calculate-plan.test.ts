import { buildFundingRate } from '../../../test/builders/costs';
import {
  buildAccount,
  buildFunds,
  buildInstrument,
  buildOrder,
  buildPosition,
  buildValuation,
  NOW,
  serializeMoney,
} from '../../../test/builders/domain';
import { buildPlan, calculateTestPlan } from '../../../test/builders/plan';
import { calculateAccountRisk } from '../risk/account-risk';
import { IG_THRESHOLDS } from '../settings';
import { createPlan } from './create-plan';

const previewPlan = (options) => calculateTestPlan(options).preview;
const getSize = (options) => previewPlan(options).size.toString();
const getRefusal = (options) => calculateTestPlan(options).refusal;
const buildCurrency = (code, baseExchangeRate = null, isDefault = false) => ({
  code,
  baseExchangeRate,
  isDefault,
});

describe('size', () => {
  test('is exactly 0.29 for 580 at 4× and 8,000', () => {
    expect(getSize({ amount: '580' })).toBe('0.29');
  });

  test('is never rounded up', () => {
    expect(getSize({ amount: '579.99' })).toBe('0.28');
  });

  test('uses a cover % without rounding it to a leverage', () => {
    expect(getSize({ amount: '2400', coverPercent: '30' })).toBe('1');
  });

  test('uses the bid for a sell', () => {
    expect(getSize({ direction: 'sell', quote: { bid: '4000', offer: '8000' } })).toBe('1');
  });

  test('uses a typed price instead of the quote', () => {
    expect(getSize({ typedPrice: '2000' })).toBe('2');
  });

  test("is exact with IG's exchange rate", () => {
    expect(getSize({ details: { currencies: [buildCurrency('USD', '1.3')] } })).toBe('0.65');
  });

  test('is exact with a bundled exchange rate', () => {
    expect(getSize({ amount: '1600', details: { currencies: [buildCurrency('USD')] } })).toBe('1');
  });

  test('is a whole number of shares for a share CFD quoted in pence', () => {
    const instrument = buildInstrument({ type: 'SHARES', lotSize: '0.01' });
    const snapshot = { account: buildAccount({ type: 'cfd' }) };
    expect(
      getSize({ typedPrice: '1503', details: { instrument, sizeUnit: 'shares' }, snapshot }),
    ).toBe('266');
  });
});

test.each([
  ['the account currency', [buildCurrency('USD', '1.3', true), buildCurrency('GBP')], 'GBP'],
  ['the default currency', [buildCurrency('EUR', '1.2'), buildCurrency('USD', '1.3', true)], 'USD'],
  ['the first currency', [buildCurrency('EUR', '1.2'), buildCurrency('USD', '1.3')], 'EUR'],
])('deals in %s', (_name, currencies, expected) => {
  expect(previewPlan({ details: { currencies } }).terms.currency).toBe(expected);
});

describe('preview', () => {
  test('gives the exposure of the rounded size', () => {
    expect(serializeMoney(previewPlan({ amount: '1019' }).exposure)).toBe('4000.00');
  });

  test('gives the price at which the cover ends', () => {
    expect(previewPlan().coverEndPrice.value.toString()).toBe('6000');
  });

  test('takes margin from the tiers that positions and orders leave', () => {
    const marginBands = [
      { maxSize: '2.25', marginPercent: '5', currency: 'GBP' },
      { maxSize: null, marginPercent: '10', currency: 'GBP' },
    ];
    const { margin } = previewPlan({
      details: { marginBands },
      snapshot: { orders: [buildOrder()] },
    });
    expect(serializeMoney(margin)).toBe('300.00');
  });

  test('deducts the amount from free to trade', () => {
    const { freeFundsBefore, freeFundsAfter } = previewPlan();
    expect([freeFundsBefore, freeFundsAfter].map(serializeMoney)).toEqual(['4500.00', '3500.00']);
  });

  test('does not warn when the amount equals free to trade', () => {
    expect(previewPlan({ amount: '4500' }).amountAboveFreeFunds).toBeNull();
  });

  test('warns by how much the amount exceeds free to trade', () => {
    expect(serializeMoney(previewPlan({ amount: '5000' }).amountAboveFreeFunds)).toBe('500.00');
  });

  test('adds the amount to an existing shortfall', () => {
    const snapshot = { funds: buildFunds({ balance: 400 }) };
    expect(serializeMoney(previewPlan({ snapshot }).shortfallAfter)).toBe('1100.00');
  });

  test('gives the daily cost at the rate of its own direction', () => {
    const fundingRates = [
      buildFundingRate({ direction: 'sell' }),
      buildFundingRate({ ratePercent: '7.3' }),
    ];
    expect(serializeMoney(previewPlan({ fundingRates }).holdingCost.daily)).toBe('0.80');
  });

  test('gives the margin-call distance that the account has once the position opens', () => {
    const quote = { bid: '10000', offer: '10010' };
    const { marginCallDistance } = previewPlan({ amount: '2502.5', quote });
    const openedValuation = buildValuation({
      positions: [buildPosition(), buildPosition({ dealId: 'POSITION2', level: '10010', quote })],
      funds: buildFunds({ profitLoss: -10, marginUsed: 1000.5 }),
    });
    const expected = calculateAccountRisk(openedValuation, IG_THRESHOLDS).distances.marginCall;
    expect(marginCallDistance.after.percent).toBeCloseTo(expected.percent, 8);
  });
});

describe('refusal', () => {
  test('gives the amount that the minimum size needs, rounded up', () => {
    const refusal = getRefusal({ leverage: '6', details: { minDealSize: '1' } });
    expect([refusal.kind, serializeMoney(refusal.requiredAmount), refusal.maxLeverage]).toEqual([
      'belowMinSize',
      '1333.34',
      null,
    ]);
  });

  test('gives the highest leverage when the margin is above the amount', () => {
    const refusal = getRefusal({ leverage: '30' });
    expect([refusal.kind, refusal.maxLeverage.toString(), refusal.requiredAmount]).toEqual([
      'marginAboveAmount',
      '20',
      null,
    ]);
  });

  test('gives both an amount and a leverage when neither is enough alone', () => {
    const refusal = getRefusal({ amount: '100', leverage: '30', details: { minDealSize: '1' } });
    expect([serializeMoney(refusal.requiredAmount), refusal.maxLeverage.toString()]).toEqual([
      '400.00',
      '20',
    ]);
  });

  test.each([
    ['priceUnavailable', { quote: { bid: null, offer: null } }],
    ['priceUnavailable', { typedPrice: '0' }],
    ['marketDetailsUnavailable', { details: { marginBands: [] } }],
    ['notLinear', { details: { instrument: buildInstrument({ type: 'OPT_INDICES' }) } }],
    ['exchangeRateUnavailable', { details: { currencies: [buildCurrency('JPY')] } }],
  ])('names the reason %s', (reason, options) => {
    expect(getRefusal(options)).toEqual({ kind: 'unavailable', reason });
  });

  test.each([
    ['amountNotPositive', { amount: '0' }],
    ['invalidRatio', { leverage: '0.5' }],
    ['invalidRatio', { coverPercent: '0' }],
    ['exposureAboveLimit', { amount: '100000000000', leverage: '20' }],
  ])('is %s for %j', (kind, options) => {
    expect(getRefusal(options).kind).toBe(kind);
  });
});

test('stores the amount unchanged in an open plan', () => {
  const record = { id: 'PLAN1', createdAt: NOW, existingDealIds: ['POSITION1'] };
  expect(createPlan(previewPlan({ amount: '2010.5' }), record)).toEqual(
    buildPlan({ ...record, amount: '2010.5' }),
  );
});
