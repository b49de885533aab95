import type { Account, AccountFunds, AccountKey, Environment } from './account';
import type { FundingRate } from './costs/funding-rate';
import type { Cover } from './cover/cover';
import type { Position, TypedPrice, WorkingOrder } from './deal';
import type { MarketDetails } from './market';
import type { Notice } from './notice';
import type { Plan } from './plan/plan';
import type { SavedScenario } from './stress/scenario';
import { DEFAULT_SETTINGS, IG_THRESHOLDS, type Settings, type Thresholds } from './settings';
import type { Timestamp } from './time';
import type { Transaction } from './transaction';

/** The result of the last complete sync of an account. */
export interface AccountSnapshot {
  account: Account;
  funds: AccountFunds;
  positions: Position[];
  orders: WorkingOrder[];
  marketDetails: MarketDetails[];
  /** Rows of the last response that failed validation. */
  unreadablePositionCount: number;
  unreadableOrderCount: number;
}

/** Copies of IG's data. Disconnect deletes them. */
export interface BrokerData {
  snapshot: AccountSnapshot | null;
  syncedAt: Timestamp | null;
  detailsFetchedAtByEpic: Record<string, Timestamp>;
  /** The earlier details of markets whose margin-rate alert is still to be shown. */
  supersededDetails: MarketDetails[];
  transactions: Transaction[];
  transactionsFetchedAt: Timestamp | null;
  /** Rows of the transaction history that failed validation. */
  unreadableTransactionCount: number;
  notices: Notice[];
}

/** Data that IG cannot give back. Disconnect keeps it, and a backup holds it. */
export interface UserData {
  covers: Cover[];
  plans: Plan[];
  fundingRates: FundingRate[];
  typedPrices: TypedPrice[];
  thresholds: Thresholds;
}

export interface AccountData extends BrokerData, UserData {}

export interface Connection {
  environment: Environment;
  /** The spread-bet and CFD accounts of the login. */
  accounts: Account[];
  /** Null until the user has picked one of several accounts. */
  selectedAccountId: string | null;
}

/** Everything in the database. It is immutable: a change replaces the objects on its path. */
export interface StoredData {
  hasSeenWelcome: boolean;
  connection: Connection | null;
  settings: Settings;
  scenarios: SavedScenario[];
  /** When each alert was last shown, by throttle key. */
  alertTimes: Record<string, Timestamp>;
  accounts: Record<AccountKey, AccountData>;
}

export const EMPTY_BROKER_DATA: BrokerData = {
  snapshot: null,
  syncedAt: null,
  detailsFetchedAtByEpic: {},
  supersededDetails: [],
  transactions: [],
  transactionsFetchedAt: null,
  unreadableTransactionCount: 0,
  notices: [],
};

export const EMPTY_ACCOUNT_DATA: AccountData = {
  ...EMPTY_BROKER_DATA,
  covers: [],
  plans: [],
  fundingRates: [],
  typedPrices: [],
  thresholds: IG_THRESHOLDS,
};

export const EMPTY_STORED_DATA: StoredData = {
  hasSeenWelcome: false,
  connection: null,
  settings: DEFAULT_SETTINGS,
  scenarios: [],
  alertTimes: {},
  accounts: {},
};

export function getAccountData(data: StoredData, accountKey: AccountKey): AccountData {
  return data.accounts[accountKey] ?? EMPTY_ACCOUNT_DATA;
}

export function replaceAccountData(
  data: StoredData,
  accountKey: AccountKey,
  accountData: AccountData,
): StoredData {
  return { ...data, accounts: { ...data.accounts, [accountKey]: accountData } };
}
