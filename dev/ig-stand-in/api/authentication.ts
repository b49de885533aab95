import { randomUUID } from 'node:crypto';
import type { AccountState, EnvironmentState, OauthGrant, Session } from '../state';
import type { IgRequest } from './messages';

const SESSION_IDLE_TIMEOUT_MS = 12 * 60 * 60 * 1000;
const ACCESS_TOKEN_LIFETIME_MS = 60_000;

export interface Authentication {
  account: AccountState;
  /** Absent for a request with an OAuth token. */
  session?: Session;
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

export function issueOauthToken(environment: EnvironmentState, timeMs: number) {
  const grant: OauthGrant = {
    accessToken: createToken(),
    refreshToken: createToken(),
    issueTimeMs: timeMs,
  };
  environment.oauthGrants.push(grant);
  return {
    access_token: grant.accessToken,
    refresh_token: grant.refreshToken,
    scope: 'profile',
    token_type: 'Bearer',
    expires_in: String(ACCESS_TOKEN_LIFETIME_MS / 1000),
  };
}

function authenticateOauth(environment: EnvironmentState, request: IgRequest) {
  const grant = environment.oauthGrants.find(
    ({ accessToken }) => request.getHeader('Authorization') === `Bearer ${accessToken}`,
  );
  if (!grant || request.timeMs - grant.issueTimeMs >= ACCESS_TOKEN_LIFETIME_MS) {
    return { errorCode: 'error.security.oauth-token-invalid' };
  }
  const account = findAccount(environment, request.getHeader('IG-ACCOUNT-ID'));
  return account ? { account } : { errorCode: 'error.security.account-access-denied' };
}

export function authenticateRequest(
  environment: EnvironmentState,
  request: IgRequest,
): AuthenticationResult {
  if (request.getHeader('Authorization')) return authenticateOauth(environment, request);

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
