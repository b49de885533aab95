import { convertMoneyToDecimal, getCurrencyCode, getMinorUnitDigits } from '../../src/domain/money';
import { valueAccount } from '../../src/domain/valuation/account-valuation';

export const NOW = Date.parse('2027-01-11T14:30:00Z');

/** 1 USD is 0.8 GBP. No other pair has a rate. */
export const fakeFxRates = {
  getRate: (from, to) =>
    from === 'USD' && to === 'GBP' ? { date: '2026-12-31', rates: { GBP: '0.8' } } : null,
};

export function buildAccount(overrides = {}) {
  return {
    accountId: 'ABC12',
    name: 'Spread bet',
    type: 'spreadBet',
    currency: 'GBP',
    ...overrides,
  };
}

export function buildInstrument(overrides = {}) {
  return {
    epic: 'IX.D.FTSE.DAILY.IP',
    name: 'FTSE 100',
    type: 'INDICES',
    expiry: 'DFB',
    lotSize: '10',
    scalingFactor: '1',
    ...overrides,
  };
}

/** FTSE 100 with one 5% margin tier. */
export function buildMarketDetails(overrides = {}) {
  return {
    instrument: buildInstrument(),
    marketId: 'FT100',
    country: 'GB',
    sizeUnit: 'amount',
    minDealSize: '0.01',
    currencies: [{ code: 'GBP', baseExchangeRate: '1', isDefault: false }],
    marginBands: [{ maxSize: null, marginPercent: '5', currency: 'GBP' }],
    guaranteedStopPremium: { value: '1', unit: 'points' },
    ...overrides,
  };
}

function buildDeal() {
  return {
    instrument: buildInstrument(),
    quote: { bid: '10000', offer: '10001' },
    direction: 'buy',
    size: '1',
    currency: 'GBP',
    createdAt: Date.parse('2026-12-01T09:30:00Z'),
    isStopGuaranteed: false,
  };
}

/** A buy of £1 a point at 10,000: notional 10,000, margin 500, no profit or loss. */
export function buildPosition(overrides = {}) {
  return {
    ...buildDeal(),
    dealId: 'POSITION1',
    level: '10000',
    stopLevel: null,
    limitLevel: null,
    lastPrice: null,
    ...overrides,
  };
}

/** An order to buy £1 a point at 9,000: margin 450. */
export function buildOrder(overrides = {}) {
  return {
    ...buildDeal(),
    dealId: 'ORDER1',
    level: '9000',
    stopDistancePoints: null,
    ...overrides,
  };
}

/** Derives `available` from the other three figures, as IG does. */
export function buildFunds({ balance = 5000, profitLoss = 0, marginUsed = 500 } = {}) {
  return {
    balance: String(balance),
    profitLoss: String(profitLoss),
    marginUsed: String(marginUsed),
    available: (balance + profitLoss - marginUsed).toFixed(2),
  };
}

export function buildSnapshot(overrides = {}) {
  return {
    account: buildAccount(),
    funds: buildFunds(),
    positions: [buildPosition()],
    orders: [],
    marketDetails: [buildMarketDetails()],
    unreadablePositionCount: 0,
    unreadableOrderCount: 0,
    ...overrides,
  };
}

export function buildValuation(snapshotOverrides = {}, typedPrices = []) {
  return valueAccount(buildSnapshot(snapshotOverrides), typedPrices, fakeFxRates);
}

export function buildCover(overrides = {}) {
  const { epic, name, expiry } = buildInstrument();
  return {
    dealId: 'POSITION1',
    amount: '2000',
    updatedAt: Date.parse('2026-12-01T10:00:00Z'),
    position: { epic, name, expiry, marketId: 'FT100', direction: 'buy', size: '1' },
    releasedAt: null,
    rollCandidateDealIds: [],
    ...overrides,
  };
}

/** Converts money to a string with every minor digit, such as "4350.00". */
export function serializeMoney(money) {
  return convertMoneyToDecimal(money).toFixed(getMinorUnitDigits(getCurrencyCode(money)));
}

/** Converts a money figure to its amount, or to the reason that it is unknown. */
export function serializeMoneyFigure(figure) {
  return figure.isKnown ? serializeMoney(figure.value) : figure.reason;
}
