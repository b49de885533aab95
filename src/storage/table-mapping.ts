import * as v from 'valibot';
import type { AccountKey } from '../domain/account';
import { getFundingRateKey } from '../domain/costs/funding-rate';
import {
  EMPTY_BROKER_DATA,
  EMPTY_STORED_DATA,
  type AccountData,
  type AccountSnapshot,
  type StoredData,
  type UserData,
} from '../domain/stored-data';
import { AccountBrokerFieldsSchema } from './broker-payloads';
import type { TableName } from './schema';
import type { ListSource, StoredList } from './stored-list';

const NO_ACCOUNT_KEY = '';

type AppStatePayload = Omit<StoredData, 'scenarios' | 'accounts'>;

type AccountPayload = Omit<
  AccountData,
  'snapshot' | 'covers' | 'plans' | 'fundingRates' | 'typedPrices' | 'transactions' | 'notices'
> & { snapshot: Omit<AccountSnapshot, 'positions' | 'orders' | 'marketDetails'> | null };

export type StoredLists = ReadonlyMap<string, StoredList>;

export function getListId({ table, accountKey }: Pick<StoredList, 'table' | 'accountKey'>): string {
  return `${table}/${accountKey}`;
}

function bindListSource(accountKey: string) {
  return <T>(table: TableName, items: readonly T[], getKey: (item: T) => string): ListSource => ({
    table,
    accountKey,
    items,
    getKeys: () => items.map(getKey),
  });
}

function splitAccountData(accountKey: string, accountData: AccountData): ListSource[] {
  const createSource = bindListSource(accountKey);
  const { snapshot, covers, plans, fundingRates, typedPrices, transactions, notices, ...fields } =
    accountData;
  const sources = [
    createSource('covers', covers, ({ dealId }) => dealId),
    createSource('plans', plans, ({ id }) => id),
    createSource('funding_rates', fundingRates, getFundingRateKey),
    createSource('typed_prices', typedPrices, ({ dealId }) => dealId),
    createSource('transactions', transactions, (row) => `${row.occurredAt}:${row.reference}`),
    createSource('notices', notices, ({ dealId }) => dealId),
  ];
  if (!snapshot) return [...sources, createSource('accounts', [{ ...fields, snapshot }], () => '')];

  const { positions, orders, marketDetails, ...snapshotFields } = snapshot;
  return [
    ...sources,
    createSource('accounts', [{ ...fields, snapshot: snapshotFields }], () => ''),
    createSource('positions', positions, ({ dealId }) => dealId),
    createSource('orders', orders, ({ dealId }) => dealId),
    createSource('market_details', marketDetails, ({ instrument }) => instrument.epic),
  ];
}

export function splitStoredData({ scenarios, accounts, ...appState }: StoredData): ListSource[] {
  const createSource = bindListSource(NO_ACCOUNT_KEY);
  return [
    createSource('app_state', [appState], () => ''),
    createSource('scenarios', scenarios, ({ id }) => id),
    ...Object.entries(accounts).flatMap(([key, data]) => splitAccountData(key, data)),
  ];
}

function getItems<T>(lists: StoredLists, table: TableName, accountKey: string): T[] {
  return (lists.get(getListId({ table, accountKey }))?.items ?? []) as T[];
}

function isBrokerDataReadable(lists: StoredLists, accountKey: string, payload: unknown): boolean {
  const hasCorruptList = [...lists.values()].some(
    (list) => list.accountKey === accountKey && list.isCorrupt,
  );
  return !hasCorruptList && v.is(AccountBrokerFieldsSchema, payload);
}

function joinAccountData(lists: StoredLists, accountKey: string): AccountData {
  const [payload] = getItems<AccountPayload>(lists, 'accounts', accountKey);
  if (!payload) throw new Error('Table "accounts" has no row for an account that has records');
  const userData: UserData = {
    thresholds: payload.thresholds,
    covers: getItems(lists, 'covers', accountKey),
    plans: getItems(lists, 'plans', accountKey),
    fundingRates: getItems(lists, 'funding_rates', accountKey),
    typedPrices: getItems(lists, 'typed_prices', accountKey),
  };
  // Figures from part of a snapshot would be wrong, so all of IG's data is downloaded again.
  if (!isBrokerDataReadable(lists, accountKey, payload))
    return { ...EMPTY_BROKER_DATA, ...userData };
  return {
    ...payload,
    ...userData,
    snapshot: payload.snapshot && {
      ...payload.snapshot,
      positions: getItems(lists, 'positions', accountKey),
      orders: getItems(lists, 'orders', accountKey),
      marketDetails: getItems(lists, 'market_details', accountKey),
    },
    transactions: getItems(lists, 'transactions', accountKey),
    notices: getItems(lists, 'notices', accountKey),
  };
}

export function joinStoredData(lists: StoredLists): StoredData {
  if (lists.size === 0) return EMPTY_STORED_DATA;

  const [appState] = getItems<AppStatePayload>(lists, 'app_state', NO_ACCOUNT_KEY);
  if (!appState) throw new Error('Table "app_state" has no row in a database that has records');

  const accountKeys = new Set(Array.from(lists.values(), ({ accountKey }) => accountKey));
  accountKeys.delete(NO_ACCOUNT_KEY);
  const accounts: Record<AccountKey, AccountData> = Object.fromEntries(
    Array.from(accountKeys, (key) => [key, joinAccountData(lists, key)]),
  );
  return { ...appState, scenarios: getItems(lists, 'scenarios', NO_ACCOUNT_KEY), accounts };
}
