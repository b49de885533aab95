import { convertToProblem, ProblemError } from '../../domain/problem';
import { replaceAccountData, getAccountData, type AccountData } from '../../domain/stored-data';
import type { BrokerSession } from '../../services';
import { selectAccountKey, type AccountSelection } from '../app-state';
import { commitData, type AppStore } from '../app-store';
import type { BrokerLink, SyncProgress } from '../broker-link';
import { runBrokerTask } from '../broker-task';
import { assertLinkIsOpen } from '../sign-in';

/** Fixes the account and link of one sync, so that a switch or a disconnect cannot redirect it. */
export interface SyncContext extends AccountSelection {
  app: AppStore;
  link: BrokerLink;
  progress: SyncProgress;
}

export function isStillSelected({ app, link, accountKey }: SyncContext): boolean {
  return !link.isClosed && selectAccountKey(app.state.getState()) === accountKey;
}

export function readAccountData({ app, accountKey }: SyncContext): AccountData {
  return getAccountData(app.state.getState().data, accountKey);
}

export function requestFromBroker<T>(
  { app, link, account }: SyncContext,
  task: (session: BrokerSession) => Promise<T>,
): Promise<T> {
  return runBrokerTask(app, link, account.accountId, task);
}

/**
 * For a request that follows the figures. IG has just accepted the session, so a 401 counts as a
 * refusal of this route and prompts for no sign-in. The next sync detects a real expiry.
 */
export function requestWithoutRenewal<T>(
  context: SyncContext,
  task: (session: BrokerSession) => Promise<T>,
): Promise<T> {
  return requestFromBroker(context, (session) =>
    task(session).catch((error: unknown) => {
      const { kind, errorCode } = convertToProblem(error);
      throw kind === 'sessionExpired' ? new ProblemError('requestRefused', errorCode) : error;
    }),
  );
}

export function commitSyncResult(
  { app, link, accountKey }: SyncContext,
  update: (data: AccountData) => AccountData,
): Promise<void> {
  return commitData(app, (data) => {
    assertLinkIsOpen(link);
    return replaceAccountData(data, accountKey, update(getAccountData(data, accountKey)));
  });
}
