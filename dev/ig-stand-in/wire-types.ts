/** IG's response rows, limited to the fields that the stand-in reads or writes. */

export type Direction = 'BUY' | 'SELL';

export interface Quote {
  bid: number | null;
  offer: number | null;
}

export interface AccountRow {
  accountId: string;
  accountName: string;
  accountAlias: string | null;
  status: string;
  accountType: string;
  preferred: boolean;
  currency: string;
  balance: { balance: number; deposit: number; profitLoss: number; available: number };
}

export interface MarketRow extends Quote {
  epic: string;
  instrumentName: string;
  instrumentType: string;
  expiry: string;
  lotSize: number;
  scalingFactor: number;
  high: number | null;
  low: number | null;
  netChange: number;
  percentageChange: number;
  updateTime: string;
  updateTimeUTC: string;
  delayTime: number;
  streamingPricesAvailable: boolean;
  marketStatus: string;
}

export interface PositionRow {
  position: {
    dealId: string;
    createdDateUTC: string;
    contractSize: number | null;
    size: number;
    direction: Direction;
    level: number;
    currency: string;
    controlledRisk: boolean;
    stopLevel: number | null;
    limitLevel: number | null;
    trailingStep: number | null;
    trailingStopDistance: number | null;
    limitedRiskPremium: number | null;
  };
  market: MarketRow;
}

export interface OrderRow {
  workingOrderData: {
    dealId: string;
    createdDateUTC: string;
    epic: string;
    orderSize: number;
    direction: Direction;
    orderLevel: number;
    orderType: 'LIMIT' | 'STOP';
    currencyCode: string;
    timeInForce: string;
    goodTillDateISO: string | null;
    guaranteedStop: boolean;
    stopDistance: number | null;
    limitDistance: number | null;
    limitedRiskPremium: number | null;
  };
  marketData: MarketRow;
}

export interface MarginBand {
  min: number;
  max: number | null;
  /** Percentage of the notional. */
  margin: number;
  currency: string;
}

interface DealingRule {
  unit: string;
  value: number;
}

export interface MarketDetails {
  instrument: {
    epic: string;
    expiry: string;
    name: string;
    lotSize: number;
    unit: string;
    type: string;
    marketId: string;
    country: string | null;
    currencies: {
      code: string;
      baseExchangeRate: number;
      exchangeRate: number;
      isDefault: boolean;
    }[];
    marginDepositBands: MarginBand[];
    marginFactor: number;
    marginFactorUnit: string;
    limitedRiskPremium: DealingRule;
    contractSize: string | null;
  };
  dealingRules: Record<string, DealingRule>;
  snapshot: Quote & {
    marketStatus: string;
    delayTime: number;
    decimalPlacesFactor: number;
    scalingFactor: number;
  };
}

export interface TransactionRow {
  date: string;
  dateUtc: string;
  openDateUtc: string;
  instrumentName: string;
  period: string;
  profitAndLoss: string;
  reference: string;
  transactionType: string;
  openLevel: string;
  closeLevel: string;
  size: string;
  currency: string;
  cashTransaction: boolean;
}

export interface FixtureAccount {
  account: AccountRow;
  positions: PositionRow[];
  workingOrders: OrderRow[];
  marketDetails: MarketDetails[];
  transactions: TransactionRow[];
  /** Epics of `marketDetails` that search lists but the details routes treat as unknown. */
  epicsWithoutDetails?: string[];
}

/** The format of the files in `cases/`. The stand-in serves only `accounts`. */
export interface Fixture {
  description?: string;
  currentTime?: string;
  accounts: FixtureAccount[];
  covers?: Record<string, string>;
}
