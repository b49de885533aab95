import type {
  Direction,
  FixtureAccount,
  MarketDetails,
  MarketRow,
  OrderRow,
  PositionRow,
  TransactionRow,
} from './wire-types';

const CURRENCY_SYMBOLS: Record<string, string> = { GBP: '£', USD: '$', EUR: 'E', JPY: '¥' };

export const getCurrencySymbol = (currency: string) => CURRENCY_SYMBOLS[currency] ?? currency;

/** IG sends UTC timestamps without a zone designator. */
export const formatTimestamp = (timeMs: number) => new Date(timeMs).toISOString().slice(0, 19);

export const roundTo = (value: number, decimalCount: number) => Number(value.toFixed(decimalCount));

export const getSign = (direction: Direction) => (direction === 'BUY' ? 1 : -1);

export function buildMarketRow({ instrument, snapshot }: MarketDetails): MarketRow {
  return {
    instrumentName: instrument.name,
    expiry: instrument.expiry,
    epic: instrument.epic,
    instrumentType: instrument.type,
    lotSize: instrument.lotSize,
    high: snapshot.offer,
    low: snapshot.bid,
    percentageChange: 0,
    netChange: 0,
    bid: snapshot.bid,
    offer: snapshot.offer,
    updateTime: '14:29:58',
    updateTimeUTC: '14:29:58',
    delayTime: snapshot.delayTime,
    streamingPricesAvailable: instrument.type !== 'SHARES',
    marketStatus: snapshot.marketStatus,
    scalingFactor: snapshot.scalingFactor,
  };
}

/** One row per epic that the account holds, has an order in or has details for. */
export function listMarkets(account: FixtureAccount): MarketRow[] {
  const markets = [
    ...account.marketDetails.map(buildMarketRow),
    ...account.workingOrders.map((row) => row.marketData),
    ...account.positions.map((row) => row.market),
  ];
  return [...new Map(markets.map((market) => [market.epic, market])).values()];
}

type PositionFields = PositionRow['position'];
type RequiredPositionField = 'dealId' | 'createdDateUTC' | 'size' | 'direction' | 'level';

export function buildPositionRow(
  market: MarketRow,
  fields: Pick<PositionFields, RequiredPositionField | 'currency'> & Partial<PositionFields>,
): PositionRow {
  return {
    position: {
      contractSize: market.expiry === '-' ? market.lotSize * market.scalingFactor : 1,
      controlledRisk: false,
      stopLevel: null,
      limitLevel: null,
      trailingStep: null,
      trailingStopDistance: null,
      limitedRiskPremium: null,
      ...fields,
    },
    market: { ...market },
  };
}

type OrderFields = OrderRow['workingOrderData'];
type RequiredOrderField = 'dealId' | 'createdDateUTC' | 'orderSize' | 'direction' | 'orderLevel';

export function buildOrderRow(
  market: MarketRow,
  fields: Pick<OrderFields, RequiredOrderField | 'currencyCode'> & Partial<OrderFields>,
): OrderRow {
  const distance = fields.orderLevel - (market.bid ?? fields.orderLevel);
  return {
    workingOrderData: {
      epic: market.epic,
      orderType: distance * getSign(fields.direction) > 0 ? 'STOP' : 'LIMIT',
      timeInForce: 'GOOD_TILL_CANCELLED',
      goodTillDateISO: null,
      guaranteedStop: false,
      stopDistance: null,
      limitDistance: null,
      limitedRiskPremium: null,
      ...fields,
    },
    marketData: { ...market },
  };
}

interface TransactionInput {
  instrumentName: string;
  /** Negative for a charge. */
  amount: number;
  currency: string;
  timeMs: number;
  transactionType?: string;
}

export function buildTransactionRow(input: TransactionInput): TransactionRow {
  const timestamp = formatTimestamp(input.timeMs);
  const date = timestamp.slice(0, 10);
  const symbol = getCurrencySymbol(input.currency);
  const amountText = input.amount.toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
  return {
    date,
    dateUtc: timestamp,
    openDateUtc: timestamp,
    instrumentName: input.instrumentName,
    period: '-',
    profitAndLoss: `${symbol}${amountText}`,
    reference: `R${date.replaceAll('-', '')}`,
    transactionType: input.transactionType ?? (input.amount < 0 ? 'WITH' : 'DEPO'),
    openLevel: '-',
    closeLevel: '0',
    size: '-',
    currency: symbol,
    cashTransaction: false,
  };
}

/** The account currency where the market offers it, otherwise the market's first currency. */
export function getDealCurrency({ account, marketDetails }: FixtureAccount, epic: string) {
  const details = marketDetails.find(({ instrument }) => instrument.epic === epic);
  const codes = details?.instrument.currencies.map(({ code }) => code) ?? [];
  return codes.includes(account.currency) ? account.currency : (codes[0] ?? account.currency);
}
