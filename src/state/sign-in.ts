import { convertToProblem, needsUserAction, ProblemError } from '../domain/problem';
import type { BrokerSession, Credentials, Services } from '../services';
import type { AppStore } from './app-store';
import type { BrokerLink } from './broker-link';

export async function unlockDevice({ deviceLock }: Services, promptMessage: string): Promise<void> {
  const result = await deviceLock.requestUnlock(promptMessage);
  if (result === 'cancelled') throw new ProblemError('unlockCancelled');
  if (result === 'noPasscode') throw new ProblemError('noPasscode');
}

export function throwCredentialStoreFailure(): never {
  throw new ProblemError('credentialStoreFailed');
}

export function assertLinkIsOpen(link: BrokerLink): void {
  if (link.isClosed) throw new ProblemError('disconnected');
}

/** Signs in. An unrecognised refusal may be about the password, so it stops automatic retries. */
export async function signIn(
  { broker }: Services,
  credentials: Credentials,
): Promise<BrokerSession> {
  try {
    return await broker.signIn(credentials);
  } catch (error) {
    const { kind, errorCode } = convertToProblem(error);
    throw kind === 'requestRefused' ? new ProblemError('signInRefused', errorCode) : error;
  }
}

async function readCredentials({ services, state }: AppStore): Promise<Credentials> {
  await unlockDevice(services, 'Unlock to refresh from IG');
  const credentials = await services.credentialStore.read().catch(throwCredentialStoreFailure);
  // An interrupted connect can leave the other environment's login, which has the same account ids.
  if (!credentials || credentials.environment !== state.getState().data.connection?.environment) {
    throw new ProblemError('credentialsMissing');
  }
  return credentials;
}

/** Returns the link's session, signing in with the stored credentials if it has none. */
export async function getSession(app: AppStore, link: BrokerLink): Promise<BrokerSession> {
  const { services } = app;
  if (link.session) return link.session;
  const credentials = link.unlockedCredentials ?? (await readCredentials(app));
  assertLinkIsOpen(link);
  link.unlockedCredentials = null;

  let session: BrokerSession;
  try {
    session = await signIn(services, credentials);
  } catch (error) {
    assertLinkIsOpen(link);
    const problem = convertToProblem(error);
    if (!needsUserAction(problem)) link.unlockedCredentials = credentials;
    // Deleting a rejected password stops later launches from trying it and locking the account.
    if (problem.kind === 'invalidCredentials') {
      await services.credentialStore.clear().catch(() => undefined);
    }
    throw error;
  }
  if (link.isClosed) void session.signOut();
  assertLinkIsOpen(link);
  link.session = session;
  return session;
}
