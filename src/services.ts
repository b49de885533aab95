import type { Account, AccountFunds, Environment } from './domain/account';
import type { DealList, Position, WorkingOrder } from './domain/deal';
import type { MarketSearchResult, QuotedMarket } from './domain/market';
import type { StoredData } from './domain/stored-data';
import type { Timestamp } from './domain/time';
import type { Transaction } from './domain/transaction';
import type { FxRates } from './domain/valuation/exchange-rate';
import type { WidgetSnapshot } from './domain/widget-snapshot';

export interface Credentials {
  environment: Environment;
  username: string;
  password: string;
  apiKey: string;
}

export interface AccountListing {
  account: Account;
  /** Null when IG sends no balance for the account. */
  funds: AccountFunds | null;
}

export interface TransactionPage {
  transactions: Transaction[];
  unreadableCount: number;
  pageCount: number;
}

/** A signed-in session. Every method rejects with a `BrokerError`, and none retries. */
export interface BrokerSession {
  /** Lists the spread-bet and CFD accounts of the login. */
  getAccounts(): Promise<AccountListing[]>;
  /** Makes later calls read `accountId`. Sends nothing if that account is already active. */
  selectAccount(accountId: string): Promise<void>;
  getPositions(): Promise<DealList<Position>>;
  getOrders(): Promise<DealList<WorkingOrder>>;
  /** Requests `epics` in batches. Epics that IG does not know are absent from the result. */
  getMarkets(epics: readonly string[]): Promise<QuotedMarket[]>;
  searchMarkets(searchTerm: string): Promise<MarketSearchResult[]>;
  /** `pageNumber` starts at 1. */
  getTransactionPage(from: Timestamp, to: Timestamp, pageNumber: number): Promise<TransactionPage>;
  /** Discards the tokens at once, then asks IG to end the session. Never rejects. */
  signOut(): Promise<void>;
}

export interface Broker {
  signIn(credentials: Credentials): Promise<BrokerSession>;
  /** Counts every request sent so far, for pacing against IG's allowance. */
  getRequestCount(): number;
}

export interface Repository {
  /** Opens the database. A rejection leaves the file untouched, and the call can be repeated. */
  load(): Promise<StoredData>;
  /** Writes what differs from the last loaded or saved data, in one transaction. */
  save(data: StoredData): Promise<void>;
}

export interface CredentialStore {
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

export type UnlockResult = 'unlocked' | 'cancelled' | 'noPasscode';

/** The biometric or passcode prompt, which precedes every use of the credential store's contents. */
export interface DeviceLock {
  requestUnlock(promptMessage: string): Promise<UnlockResult>;
}

export type AlertTarget = ({ screen: 'home' } | { screen: 'position'; dealId: string }) & {
  /** The account that raised the alert. Absent when the notification's data is unreadable. */
  accountKey?: string;
};

export interface AlertMessage {
  title: string;
  body: string;
  target: AlertTarget;
}

export type Unsubscribe = () => void;

export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  showAlert(message: AlertMessage): Promise<void>;
  /** Also reports the alert whose tap launched the app. */
  subscribeToAlertTaps(listener: (target: AlertTarget) => void): Unsubscribe;
}

export interface WidgetWriter {
  /** Null, for a connection with no figures yet, shows what precedes the first write. */
  writeSnapshot(snapshot: WidgetSnapshot | null): Promise<void>;
}

export interface Clock {
  getTime(): Timestamp;
  /** Calls `callback` once after `delayMs`, and returns a function that cancels the call. */
  scheduleCallback(callback: () => void, delayMs: number): () => void;
}

export interface AppLifecycle {
  /** False only in the background. A system prompt over the app still counts as foreground. */
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileExchange {
  /** Offers a JSON file through the share sheet. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Haptics {
  playStep(): void;
  playSuccess(): void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Services {
  broker: Broker;
  repository: Repository;
  credentialStore: CredentialStore;
  deviceLock: DeviceLock;
  notifier: Notifier;
  widgetWriter: WidgetWriter;
  fxRates: FxRates;
  clock: Clock;
  appLifecycle: AppLifecycle;
  fileExchange: FileExchange;
  haptics: Haptics;
  clipboard: Clipboard;
  links: Links;
}
