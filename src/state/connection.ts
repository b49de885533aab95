import { createAccountKey, type Account } from '../domain/account';
import { convertToProblem, needsUserAction, ProblemError } from '../domain/problem';
import {
  EMPTY_BROKER_DATA,
  EMPTY_STORED_DATA,
  type Connection,
  type StoredData,
} from '../domain/stored-data';
import type { BrokerSession, Credentials } from '../services';
import { commitData, type AppStore } from './app-store';
import { closeBrokerLink, createBrokerLink } from './broker-link';
import { isPaused, startPause } from './broker-task';
import { signIn, throwCredentialStoreFailure, unlockDevice } from './sign-in';
import { syncAccount } from './sync/sync-account';

function replaceLink(app: AppStore, session: BrokerSession | null): void {
  closeBrokerLink(app.link);
  app.link = createBrokerLink(session);
  app.state.setState({ isSyncing: false, problem: null, chargesProblem: null });
}

/** Sets `connection` and deletes the broker data of every account that is not part of it. */
function replaceConnection(data: StoredData, connection: Connection | null): StoredData {
  const connectedKeys = new Set<string>(
    connection?.accounts.map(({ accountId }) =>
      createAccountKey(connection.environment, accountId),
    ),
  );
  const accounts = Object.entries(data.accounts).map(
    ([key, account]) =>
      [key, connectedKeys.has(key) ? account : { ...account, ...EMPTY_BROKER_DATA }] as const,
  );
  return { ...data, hasSeenWelcome: true, connection, accounts: Object.fromEntries(accounts) };
}

async function openSession(app: AppStore, credentials: Credentials) {
  try {
    const session = await signIn(app.services, credentials);
    const accounts = (await session.getAccounts()).map((listing) => listing.account);
    if (accounts.length === 0) throw new ProblemError('noSupportedAccount');
    return { session, accounts };
  } catch (error) {
    if (convertToProblem(error).kind === 'rateLimited') startPause(app);
    throw error;
  }
}

function findOnlyAccountId(accounts: readonly Account[]): string | null {
  return accounts.length === 1 ? (accounts[0]?.accountId ?? null) : null;
}

/** Signs in and stores the credentials. With several accounts, none is selected afterwards. */
export async function connectBroker(app: AppStore, credentials: Credentials): Promise<void> {
  if (isPaused(app)) throw new ProblemError('rateLimited');
  await unlockDevice(app.services, 'Unlock to keep your IG login on this phone');
  const { session, accounts } = await openSession(app, credentials);

  const { credentialStore } = app.services;
  const { environment } = credentials;
  const connection = { environment, accounts, selectedAccountId: findOnlyAccountId(accounts) };
  // The stored credentials must never belong to another connection than the stored one, even if
  // the app stops between two of these writes. Otherwise demo figures could be stored as live.
  await credentialStore.clear().catch(throwCredentialStoreFailure);
  closeBrokerLink(app.link);
  try {
    await commitData(app, (data) => replaceConnection(data, connection));
    await credentialStore.write(credentials).catch(throwCredentialStoreFailure);
  } catch (error) {
    void session.signOut();
    replaceLink(app, null);
    throw error;
  }
  replaceLink(app, session);
  void syncAccount(app);
}

export async function switchAccount(app: AppStore, accountId: string): Promise<void> {
  await commitData(app, (data) =>
    data.connection && data.connection.selectedAccountId !== accountId
      ? { ...data, connection: { ...data.connection, selectedAccountId: accountId } }
      : data,
  );
  const { problem } = app.state.getState();
  const isLoginProblem = needsUserAction(problem) && problem?.kind !== 'accountUnavailable';
  app.state.setState({
    isSyncing: false,
    chargesProblem: null,
    problem: isLoginProblem || isPaused(app) ? problem : null,
  });
  void syncAccount(app);
}

/** Ends the connection and applies `update`. Both deletions are attempted even if one fails. */
async function endConnection(app: AppStore, update: (data: StoredData) => StoredData) {
  // The closed link stays in place until the data is deleted, so that no sync can start.
  closeBrokerLink(app.link);
  const results = await Promise.allSettled([
    app.services.credentialStore.clear().catch(throwCredentialStoreFailure),
    commitData(app, update),
  ]);
  replaceLink(app, null);
  const failure = results.find((result) => result.status === 'rejected');
  if (!failure) return;
  if (app.state.getState().data.connection) {
    app.state.setState({ problem: { kind: 'credentialsMissing', errorCode: null } });
  }
  throw failure.reason;
}

/** Deletes the credentials, the session and IG's figures. Covers, plans and rates stay. */
export function disconnectBroker(app: AppStore): Promise<void> {
  return endConnection(app, (data) => replaceConnection(data, null));
}

export function eraseAllData(app: AppStore): Promise<void> {
  return endConnection(app, () => ({ ...EMPTY_STORED_DATA, hasSeenWelcome: true }));
}
