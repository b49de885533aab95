import {
  buildAdminFee,
  buildCharge,
  buildFundingRate,
  CHARGED_AT,
} from '../../../test/builders/costs';
import {
  buildInstrument,
  buildMarketDetails,
  buildPosition,
  buildValuation,
  serializeMoney,
} from '../../../test/builders/domain';
import { DAY_MS, HOUR_MS } from '../time';
import { deriveFundingRates } from './derive-funding-rates';
import { calculateHoldingCost } from './holding-cost';

const NO_QUOTE = { bid: null, offer: null };
const APPLE = buildInstrument({ epic: 'AAPL', name: 'Apple Inc', type: 'SHARES' });
const GSK = buildInstrument({ epic: 'GSK', name: 'GSK PLC', type: 'SHARES' });
const GOLD = buildInstrument({ epic: 'GOLD', name: 'Spot Gold', type: 'CURRENCIES' });
const MARKET_DETAILS = [
  buildMarketDetails(),
  buildMarketDetails({ instrument: APPLE, country: 'US' }),
  buildMarketDetails({ instrument: GSK }),
];

function deriveRates(transactions, { storedRates = [], ...snapshot } = {}) {
  const valuation = buildValuation({ marketDetails: MARKET_DETAILS, ...snapshot });
  return deriveFundingRates(valuation, transactions, storedRates);
}

const derivePercents = (transactions, options) =>
  deriveRates(transactions, options).map((rate) => rate.ratePercent);
const deriveEpics = (transactions, options) =>
  deriveRates(transactions, options).map((rate) => rate.epic);
const buildTwoPositions = (overrides) => [
  buildPosition(),
  buildPosition({ dealId: 'POSITION2', ...overrides }),
];
const buildClosedTrade = (description, occurredAt = CHARGED_AT + HOUR_MS) =>
  buildCharge({ type: 'DEAL', description, occurredAt });

describe('from a row that names a market', () => {
  test('derives the yearly rate of the held direction', () => {
    expect(deriveRates([buildCharge()])).toEqual([
      buildFundingRate({ ratePercent: '7.3', source: 'charge', effectiveAt: CHARGED_AT }),
    ]);
  });

  test('does not triple the rate for a Friday charge', () => {
    const description = 'Daily FX Interest for 3 day FTSE 100';
    expect(derivePercents([buildCharge({ description, amount: '-6' })])).toEqual(['7.3']);
  });

  test('divides the financing and the admin fee each by its own nights', () => {
    const description = 'Daily Admin Fee - FX Interest for 3 day FTSE 100';
    expect(derivePercents([buildCharge(), buildAdminFee({ description, amount: '-3' })])).toEqual([
      '10.95',
    ]);
  });

  test('uses only the latest night', () => {
    const olderCharge = buildCharge({ occurredAt: CHARGED_AT - DAY_MS, amount: '-9' });
    expect(derivePercents([olderCharge, buildCharge()])).toEqual(['7.3']);
  });

  test('uses the latest row however old it is', () => {
    const deposit = buildCharge({
      description: 'Bank Deposit',
      occurredAt: CHARGED_AT + 20 * DAY_MS,
    });
    expect(derivePercents([deposit, buildCharge()])).toEqual(['7.3']);
  });

  test('adds an admin fee from before the position opened', () => {
    const adminFee = buildAdminFee({ occurredAt: CHARGED_AT - 2 * DAY_MS });
    const positions = [buildPosition({ createdAt: CHARGED_AT - DAY_MS })];
    expect(derivePercents([buildCharge(), adminFee], { positions })).toEqual(['10.95']);
  });

  test('derives a rate from an admin fee alone', () => {
    expect(derivePercents([buildAdminFee()])).toEqual(['3.65']);
  });

  test('accepts a fallback price', () => {
    const positions = [buildPosition({ quote: NO_QUOTE })];
    expect(derivePercents([buildCharge()], { positions })).toEqual(['7.3']);
  });

  test('rounds a daily cost of exactly half a penny away from zero', () => {
    const valuation = buildValuation({ positions: [buildPosition({ size: '3' })] });
    const charge = buildCharge({
      description: 'Daily FX Interest for 2 day FTSE 100',
      amount: '-0.25',
    });
    const [rate] = deriveFundingRates(valuation, [charge], []);
    expect(serializeMoney(calculateHoldingCost(valuation.positions[0], rate).daily)).toBe('0.13');
  });

  test('adds two financing rows of one night', () => {
    const positions = buildTwoPositions({});
    expect(derivePercents([buildCharge(), buildCharge()], { positions })).toEqual(['7.3']);
  });

  test('derives a negative rate from a credit', () => {
    expect(derivePercents([buildCharge({ type: 'DEPO', amount: '2' })])).toEqual(['-7.3']);
  });

  test('reproduces the charge as the daily cost of a large position', () => {
    const valuation = buildValuation({ positions: [buildPosition({ size: '98765.43' })] });
    const [rate] = deriveFundingRates(valuation, [buildCharge({ amount: '-123456.78' })], []);
    expect(serializeMoney(calculateHoldingCost(valuation.positions[0], rate).daily)).toBe(
      '123456.78',
    );
  });

  test('leaves out a position opened after the cut-off but before the row was posted', () => {
    const positions = buildTwoPositions({ createdAt: CHARGED_AT - HOUR_MS });
    expect(derivePercents([buildCharge()], { positions })).toEqual(['7.3']);
  });

  test('leaves out a dated contract with the same name', () => {
    const instrument = buildInstrument({ epic: 'FUTURE', expiry: 'MAR-27' });
    const positions = buildTwoPositions({ instrument, direction: 'sell' });
    expect(derivePercents([buildCharge()], { positions })).toEqual(['7.3']);
  });

  test('ignores a deal closed before the cut-off', () => {
    const closedTrade = buildClosedTrade('FTSE 100', CHARGED_AT - 9 * HOUR_MS);
    expect(derivePercents([buildCharge(), closedTrade])).toEqual(['7.3']);
  });

  test.each([
    ['both directions are held', buildTwoPositions({ direction: 'sell' })],
    ['every position is newer than the charge', [buildPosition({ createdAt: CHARGED_AT + 1 })]],
    ['an opening time is unknown', buildTwoPositions({ createdAt: null })],
    ['a notional is unknown', buildTwoPositions({ currency: 'JPY' })],
  ])('derives nothing when %s', (_name, positions) => {
    expect(deriveRates([buildCharge()], { positions })).toEqual([]);
  });

  test.each([
    ['a deal in the market closed since', [buildCharge(), buildClosedTrade('FTSE 100')]],
    ['a row is in another currency', [buildCharge(), buildAdminFee({ currencySymbol: '$' })]],
  ])('derives nothing when %s', (_name, transactions) => {
    expect(deriveRates(transactions)).toEqual([]);
  });
});

describe('with a stored rate', () => {
  test('does not derive the rate again when the price moves', () => {
    const storedRates = deriveRates([buildCharge()]);
    const positions = [buildPosition({ quote: { bid: '9000', offer: '9001' } })];
    expect(deriveRates([buildCharge()], { storedRates, positions })).toBe(storedRates);
  });

  test('adds an admin fee that posts after its financing', () => {
    const storedRates = deriveRates([buildCharge()]);
    const adminFee = buildAdminFee({ occurredAt: CHARGED_AT + 2 * HOUR_MS });
    expect(derivePercents([adminFee, buildCharge()], { storedRates })).toEqual(['10.95']);
  });

  test('replaces a rate that the user entered before the charge', () => {
    expect(derivePercents([buildCharge()], { storedRates: [buildFundingRate()] })).toEqual(['7.3']);
  });

  test('keeps a rate that the user entered after the charge', () => {
    const storedRates = [buildFundingRate({ effectiveAt: CHARGED_AT + 1 })];
    expect(deriveRates([buildCharge()], { storedRates })).toBe(storedRates);
  });

  test('replaces a newer pooled estimate', () => {
    const storedRates = [buildFundingRate({ source: 'pooledCharge', effectiveAt: CHARGED_AT + 1 })];
    expect(derivePercents([buildCharge()], { storedRates })).toEqual(['7.3']);
  });

  test.each(['Long-Zinsen für 07/01/27', 'Ad hoc adjustment FTSE 100'])(
    'changes no rate for the unrecognised row "%s"',
    (description) => {
      const storedRates = [buildFundingRate({ source: 'pooledCharge' })];
      expect(deriveRates([buildCharge({ description })], { storedRates })).toBe(storedRates);
    },
  );
});

describe('from a pooled row', () => {
  const pooledCharge = buildCharge({ description: 'Long Interest for 07/01/27' });

  test('gives every position in the pool a blended estimate', () => {
    const rates = deriveRates([pooledCharge], {
      positions: buildTwoPositions({ instrument: GSK }),
    });
    const expected = { ratePercent: '3.65', source: 'pooledCharge' };
    expect(rates).toMatchObject([expected, expected]);
  });

  test('applies a US and Canadian row to those shares only', () => {
    const charge = buildCharge({ description: 'Long Interest for US/Can shares 07/01/27' });
    expect(deriveEpics([charge], { positions: buildTwoPositions({ instrument: APPLE }) })).toEqual([
      'AAPL',
    ]);
  });

  test.each([
    ['a US share', { instrument: APPLE }],
    ['the other direction', { instrument: GSK, direction: 'sell' }],
    ['a market that is no share or index', { instrument: GOLD }],
    ['a dated contract', { instrument: { ...GSK, expiry: 'MAR-27' } }],
  ])('leaves %s out of the pool', (_name, overrides) => {
    expect(derivePercents([pooledCharge], { positions: buildTwoPositions(overrides) })).toEqual([
      '7.3',
    ]);
  });

  test('leaves a market that another row names out of the pool', () => {
    const positions = buildTwoPositions({ instrument: GSK });
    expect(deriveRates([pooledCharge, buildCharge()], { positions })).toMatchObject([
      { source: 'charge' },
      { epic: 'GSK', ratePercent: '7.3' },
    ]);
  });

  test('leaves the borrow fee out of the rate', () => {
    const transactions = [
      buildCharge({ description: 'Short Interest for 07/01/27', type: 'DEPO', amount: '2' }),
      buildCharge({ description: 'Stock Borrowing for 07/01/27', amount: '-1' }),
    ];
    const quote = { bid: '9999', offer: '10000' };
    const positions = [buildPosition({ instrument: GSK, direction: 'sell', quote })];
    expect(derivePercents(transactions, { positions })).toEqual(['-7.3']);
  });

  test('accepts a fallback price', () => {
    const positions = [buildPosition({ quote: NO_QUOTE })];
    expect(derivePercents([pooledCharge], { positions })).toEqual(['7.3']);
  });

  test("never replaces the user's rate", () => {
    const storedRates = [buildFundingRate()];
    expect(deriveRates([pooledCharge], { storedRates })).toBe(storedRates);
  });

  test('gives the estimate to a position that opened after the charge', () => {
    const positions = buildTwoPositions({ instrument: GSK, createdAt: CHARGED_AT + HOUR_MS });
    expect(derivePercents([pooledCharge], { positions })).toEqual(['7.3', '7.3']);
  });

  test("derives nothing when a deal in one of the pool's markets closed since", () => {
    expect(deriveRates([pooledCharge, buildClosedTrade('FTSE 100')])).toEqual([]);
  });

  test('ignores a deal that closed in another market', () => {
    expect(derivePercents([pooledCharge, buildClosedTrade('EUR/USD')])).toEqual(['7.3']);
  });

  test('derives nothing while a share has no market details', () => {
    const positions = buildTwoPositions({ instrument: APPLE });
    expect(deriveRates([pooledCharge], { positions, marketDetails: [] })).toEqual([]);
  });
});
