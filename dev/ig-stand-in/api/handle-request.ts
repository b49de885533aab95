import { STAND_IN_CREDENTIALS } from '../credentials';
import type { EnvironmentState } from '../state';
import { getAccounts, getPositions, getWorkingOrders } from './accounts';
import { authenticateRequest } from './authentication';
import { getMarketDetails, searchMarkets } from './markets';
import { createErrorResponse, type IgRequest, type IgResponse, type RouteName } from './messages';
import { signOut, switchAccount } from './session';
import { signIn } from './sign-in';
import { getTransactions } from './transactions';

const ALLOWANCE_WINDOW_MS = 60_000;

/** Other routes have version 1. IG's other versions have other shapes, so they are not served. */
const VERSION_2_ROUTES: RouteName[] = [
  'signIn',
  'positions',
  'workingOrders',
  'marketDetails',
  'transactions',
];

const AUTHENTICATED_HANDLERS = {
  switchAccount,
  signOut,
  accounts: getAccounts,
  positions: getPositions,
  workingOrders: getWorkingOrders,
  marketDetails: getMarketDetails,
  marketSearch: searchMarkets,
  transactions: getTransactions,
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
  const servedVersion = VERSION_2_ROUTES.includes(route) ? 2 : 1;
  if (route === 'unknown' || request.version !== servedVersion) {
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

  const authentication = authenticateRequest(environment, request);
  if ('errorCode' in authentication) return createErrorResponse(401, authentication.errorCode);
  authentication.session.lastUseTimeMs = request.timeMs;
  if (authentication.account.account.accountType === 'PHYSICAL') {
    return createErrorResponse(403, 'error.public-api.failure.stockbroking-not-supported');
  }
  return AUTHENTICATED_HANDLERS[route]({ ...authentication, environment, request });
}
