import { createAccountKey, type Environment } from '../domain/account';
import { convertToProblem, needsUserAction, ProblemError } from '../domain/problem';
import {
  EMPTY_BROKER_DATA,
  EMPTY_STORED_DATA,
  type Connection,
  type StoredData,
} from '../domain/stored-data';
import type { BrokerSession, Credentials } from '../services';
import { commitData, type AppStore } from './app-store';
import { closeBrokerLink, createBrokerLink, type BrokerLink } from './broker-link';
import { isPaused, startPause } from './broker-task';
import { assertLinkIsOpen, signIn, throwCredentialStoreFailure, unlockDevice } from './sign-in';
import { syncAccount } from './sync/sync-account';

function replaceLink(app: AppStore, session: BrokerSession | null): void {
  app.link = createBrokerLink(session);
  // A stored connection without a new session is what a failed connect or disconnect leaves.
  const isLoginMissing = session === null && app.state.getState().data.connection !== null;
  app.state.setState({
    isSyncing: false,
    problem: isLoginMissing ? { kind: 'credentialsMissing', errorCode: null } : null,
    chargesProblem: null,
  });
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

async function fetchConnection(
  session: BrokerSession,
  environment: Environment,
): Promise<Connection> {
  const accounts = (await session.getAccounts()).map((listing) => listing.account);
  const [firstAccount] = accounts;
  if (!firstAccount) throw new ProblemError('noSupportedAccount');
  const selectedAccountId = accounts.length === 1 ? firstAccount.accountId : null;
  return { environment, accounts, selectedAccountId };
}

async function storeConnection(
  app: AppStore,
  session: BrokerSession,
  credentials: Credentials,
  connection: Connection,
): Promise<void> {
  const { credentialStore } = app.services;
  // The closed link stays in place until both writes end, so that no sync can start.
  closeBrokerLink(app.link);
  try {
    await credentialStore.write(credentials).catch(throwCredentialStoreFailure);
    await commitData(app, (data) => replaceConnection(data, connection));
  } catch (error) {
    await credentialStore.clear().catch(() => undefined);
    replaceLink(app, null);
    throw error;
  }
  replaceLink(app, session);
}

async function openConnection(app: AppStore, replacedLink: BrokerLink, credentials: Credentials) {
  const session = await signIn(app.services, credentials);
  try {
    const connection = await fetchConnection(session, credentials.environment);
    await app.runExclusiveConnectionChange(() => {
      assertLinkIsOpen(replacedLink);
      return storeConnection(app, session, credentials, connection);
    });
  } catch (error) {
    void session.signOut();
    throw error;
  }
}

/**
 * Signs in and stores the credentials. With several accounts, none is selected afterwards.
 * Rejects with `disconnected` if the connection is ended or replaced meanwhile.
 */
export async function connectBroker(app: AppStore, credentials: Credentials): Promise<void> {
  if (isPaused(app)) throw new ProblemError('rateLimited');
  const { link } = app;
  await unlockDevice(app.services, 'Unlock to keep your IG login on this phone');
  try {
    await openConnection(app, link, credentials);
  } catch (error) {
    if (convertToProblem(error).kind === 'rateLimited') startPause(app);
    throw error;
  }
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
function endConnection(app: AppStore, update: (data: StoredData) => StoredData): Promise<void> {
  return app.runExclusiveConnectionChange(async () => {
    closeBrokerLink(app.link);
    const results = await Promise.allSettled([
      app.services.credentialStore.clear().catch(throwCredentialStoreFailure),
      commitData(app, update),
    ]);
    replaceLink(app, null);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  });
}

/** Deletes the credentials, the session and IG's figures. Covers, plans and rates stay. */
export function disconnectBroker(app: AppStore): Promise<void> {
  return endConnection(app, (data) => replaceConnection(data, null));
}

export function eraseAllData(app: AppStore): Promise<void> {
  return endConnection(app, () => ({ ...EMPTY_STORED_DATA, hasSeenWelcome: true }));
}
