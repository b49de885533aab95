import limitConcurrency from 'p-limit';
import type { AccountKey } from '../domain/account';
import type { Timestamp } from '../domain/time';
import type { BrokerSession, Credentials, TransactionPage } from '../services';

/** A download of the transaction history. It resumes after the pages that it already has. */
export interface TransactionDownload {
  from: Timestamp;
  to: Timestamp;
  pages: TransactionPage[];
}

export interface MarketDetailsSchedule {
  /** The epics held at the last sync, including those that IG has no details for. */
  heldEpics: Set<string>;
  /** When the details of every held market are next requested. */
  dueAt: Timestamp;
  consecutiveFailureCount: number;
}

export interface SyncProgress {
  runningSync: Promise<void> | null;
  detailsSchedule: MarketDetailsSchedule;
  transactionDownload: TransactionDownload | null;
  transactionRetryAt: Timestamp;
}

/** The in-memory state of one connection to IG, from connect or launch until disconnect. */
export interface BrokerLink {
  /** Set on disconnect. Responses that arrive for a closed link are discarded. */
  isClosed: boolean;
  session: BrokerSession | null;
  /** Held from an unlock until IG accepts or refuses them, so that a retry does not prompt. */
  unlockedCredentials: Credentials | null;
  /** The session has one active account, so tasks must not overlap. */
  runExclusiveTask: <T>(task: () => Promise<T>) => Promise<T>;
  progressByAccountKey: Map<AccountKey, SyncProgress>;
}

export function createBrokerLink(session: BrokerSession | null = null): BrokerLink {
  return {
    isClosed: false,
    session,
    unlockedCredentials: null,
    runExclusiveTask: limitConcurrency(1),
    progressByAccountKey: new Map(),
  };
}

export function closeBrokerLink(link: BrokerLink): void {
  void link.session?.signOut();
  link.isClosed = true;
  link.session = null;
  link.unlockedCredentials = null;
}

export function getSyncProgress(link: BrokerLink, accountKey: AccountKey): SyncProgress {
  const progress = link.progressByAccountKey.get(accountKey) ?? {
    runningSync: null,
    detailsSchedule: { heldEpics: new Set(), dueAt: 0, consecutiveFailureCount: 0 },
    transactionDownload: null,
    transactionRetryAt: 0,
  };
  link.progressByAccountKey.set(accountKey, progress);
  return progress;
}
