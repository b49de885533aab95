// Rows in the shape that IG sends. An override of `undefined` removes the field from the JSON.

export function buildAccountRow(overrides = {}) {
  return {
    accountId: 'BET01',
    accountName: 'Spread bet',
    accountAlias: null,
    accountType: 'SPREADBET',
    status: 'ENABLED',
    preferred: true,
    currency: 'GBP',
    balance: { balance: 9000, deposit: 1200.5, profitLoss: -106, available: 7693.5 },
    ...overrides,
  };
}

export function buildMarketSummary(overrides = {}) {
  return {
    epic: 'IX.D.FTSE.DAILY.IP',
    instrumentName: 'FTSE 100',
    instrumentType: 'INDICES',
    expiry: 'DFB',
    lotSize: 10,
    scalingFactor: 1,
    bid: 10000.5,
    offer: 10001.5,
    marketStatus: 'TRADEABLE',
    ...overrides,
  };
}

export function buildPositionRow(positionOverrides = {}, marketOverrides = {}) {
  return {
    position: {
      dealId: 'DEAL1',
      direction: 'BUY',
      size: 2.5,
      level: 9900,
      currency: 'GBP',
      contractSize: 1,
      controlledRisk: false,
      createdDateUTC: '2026-07-01T09:30:00',
      stopLevel: 9500,
      limitLevel: null,
      ...positionOverrides,
    },
    market: buildMarketSummary(marketOverrides),
  };
}

export function buildOrderRow(overrides = {}) {
  return {
    workingOrderData: {
      dealId: 'ORDER1',
      epic: 'IX.D.FTSE.DAILY.IP',
      direction: 'SELL',
      orderSize: 1,
      orderLevel: 10200,
      orderType: 'LIMIT',
      currencyCode: 'GBP',
      guaranteedStop: true,
      createdDateUTC: '2026-07-02T11:00:00',
      stopDistance: 150,
      ...overrides,
    },
    marketData: buildMarketSummary(),
  };
}

export function buildMarketDetailsRow(instrumentOverrides = {}, snapshotOverrides = {}) {
  return {
    instrument: {
      epic: 'CS.D.EURUSD.MINI.IP',
      name: 'EUR/USD Mini ',
      type: 'CURRENCIES',
      expiry: '-',
      lotSize: 1,
      contractSize: '10000',
      unit: 'CONTRACTS',
      marketId: 'EURUSD',
      country: null,
      currencies: [{ code: 'USD', baseExchangeRate: 1.25, exchangeRate: 0.66, isDefault: false }],
      marginDepositBands: [
        { min: 0, max: 115, margin: 3.33, currency: 'USD' },
        { min: 115, max: null, margin: 15, currency: 'USD' },
      ],
      limitedRiskPremium: { value: 1.2, unit: 'POINTS' },
      ...instrumentOverrides,
    },
    dealingRules: { minDealSize: { unit: 'POINTS', value: 0.1 } },
    snapshot: { bid: 1.11663, offer: 1.11669, scalingFactor: 10000, ...snapshotOverrides },
  };
}

export function buildTransactionRow(overrides = {}) {
  return {
    dateUtc: '2026-07-03T01:12:07',
    instrumentName: 'Daily FX Interest for 1 day EUR/GBP',
    profitAndLoss: '£-2.40',
    transactionType: 'WITH',
    reference: 'REF1',
    currency: '£',
    size: '-',
    ...overrides,
  };
}

export function buildTransactionsBody(transactions, totalPages = 1) {
  return { transactions, metadata: { pageData: { pageNumber: 1, pageSize: 500, totalPages } } };
}
