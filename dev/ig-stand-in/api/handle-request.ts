import { STAND_IN_CREDENTIALS } from '../credentials';
import type { EnvironmentState } from '../state';
import { getAccounts, getApplication, getPositions, getWorkingOrders } from './accounts';
import { authenticateRequest } from './authentication';
import { getMarketDetails, searchMarkets } from './markets';
import { createErrorResponse, type IgRequest, type IgResponse, type RouteName } from './messages';
import { getSession, signOut, switchAccount } from './session';
import { refreshOauthToken, signIn } from './sign-in';
import { getTransactions } from './transactions';

const ALLOWANCE_WINDOW_MS = 60_000;

const SUPPORTED_VERSIONS: Partial<Record<RouteName, number[]>> = {
  signIn: [2, 3],
  positions: [1, 2],
  workingOrders: [1, 2],
  marketDetails: [2, 3, 4],
  transactions: [2],
};

const AUTHENTICATED_HANDLERS = {
  session: getSession,
  switchAccount,
  signOut,
  accounts: getAccounts,
  positions: getPositions,
  workingOrders: getWorkingOrders,
  marketDetails: getMarketDetails,
  marketSearch: searchMarkets,
  transactions: getTransactions,
  application: getApplication,
};

/** Returns false when the allowance is exhausted. A refused request is not counted. */
function consumeAllowance(environment: EnvironmentState, timeMs: number) {
  if (environment.requestsPerMinute === null) return true;
  environment.requestTimesMs = environment.requestTimesMs.filter(
    (requestTimeMs) => timeMs - requestTimeMs < ALLOWANCE_WINDOW_MS,
  );
  if (environment.requestTimesMs.length >= environment.requestsPerMinute) return false;
  environment.requestTimesMs.push(timeMs);
  return true;
}

export function handleRequest(environment: EnvironmentState, request: IgRequest): IgResponse {
  const { route } = request;
  if (route === 'dealing') return createErrorResponse(403, 'stand-in.dealing-refused');
  if (route === 'unknown' || !(SUPPORTED_VERSIONS[route] ?? [1]).includes(request.version)) {
    return createErrorResponse(404, 'invalid.url');
  }

  const apiKey = request.getHeader('X-IG-API-KEY');
  if (!apiKey) return createErrorResponse(400, 'error.security.api-key-missing');
  if (apiKey !== STAND_IN_CREDENTIALS[request.environment].apiKey) {
    return createErrorResponse(403, 'error.security.api-key-invalid');
  }
  if (!consumeAllowance(environment, request.timeMs)) {
    return createErrorResponse(403, 'error.public-api.exceeded-account-allowance');
  }

  if (route === 'signIn') return signIn(environment, request);
  if (route === 'refreshToken') return refreshOauthToken(environment, request);

  const authentication = authenticateRequest(environment, request);
  if ('errorCode' in authentication) return createErrorResponse(401, authentication.errorCode);
  if (authentication.session) authentication.session.lastUseTimeMs = request.timeMs;
  if (authentication.account.account.accountType === 'PHYSICAL') {
    return createErrorResponse(403, 'error.public-api.failure.stockbroking-not-supported');
  }
  return AUTHENTICATED_HANDLERS[route]({ ...authentication, environment, request });
}
