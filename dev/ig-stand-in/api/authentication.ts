import { randomUUID } from 'node:crypto';
import type { AccountState, EnvironmentState, Session } from '../state';
import type { IgRequest } from './messages';

const SESSION_IDLE_TIMEOUT_MS = 12 * 60 * 60 * 1000;

export interface Authentication {
  account: AccountState;
  session: Session;
}

type AuthenticationResult = Authentication | { errorCode: string };

export const createToken = () => randomUUID().replaceAll('-', '');

export const findAccount = (environment: EnvironmentState, accountId: string | undefined) =>
  environment.accounts.find(({ account }) => account.accountId === accountId);

export function createSession(environment: EnvironmentState, accountId: string, timeMs: number) {
  const session: Session = {
    clientToken: createToken(),
    accountToken: createToken(),
    accountId,
    lastUseTimeMs: timeMs,
  };
  environment.sessions.push(session);
  return session;
}

export const getTokenHeaders = (session: Session) => ({
  CST: session.clientToken,
  'X-SECURITY-TOKEN': session.accountToken,
});

export function authenticateRequest(
  environment: EnvironmentState,
  request: IgRequest,
): AuthenticationResult {
  const clientToken = request.getHeader('CST');
  if (!clientToken) return { errorCode: 'error.security.client-token-missing' };
  const session = environment.sessions.find((candidate) => candidate.clientToken === clientToken);
  if (!session || request.timeMs - session.lastUseTimeMs >= SESSION_IDLE_TIMEOUT_MS) {
    return { errorCode: 'error.security.client-token-invalid' };
  }

  const accountToken = request.getHeader('X-SECURITY-TOKEN');
  if (!accountToken) return { errorCode: 'error.security.account-token-missing' };
  const account = findAccount(environment, session.accountId);
  if (!account || accountToken !== session.accountToken) {
    return { errorCode: 'error.security.account-token-invalid' };
  }
  return { account, session };
}
