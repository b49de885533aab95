import * as v from 'valibot';
import { STAND_IN_CREDENTIALS } from '../credentials';
import type { EnvironmentState } from '../state';
import { getCurrencySymbol } from '../wire-rows';
import type { AccountRow } from '../wire-types';
import { createSession, getTokenHeaders } from './authentication';
import { createErrorResponse, createJsonResponse, type IgRequest } from './messages';

// IG publishes neither value.
const MAX_FAILED_SIGN_IN_COUNT = 5;
const LOCK_DURATION_MS = 15 * 60 * 1000;

const IDENTIFIER_PATTERN = /^[A-Za-z0-9\-_]{1,30}$/;

const CLIENT_FIELDS = {
  clientId: '100000001',
  timezoneOffset: 0,
  lightstreamerEndpoint: 'https://streaming.invalid',
};

export const CAPABILITY_FLAGS = {
  dealingEnabled: true,
  hasActiveDemoAccounts: true,
  hasActiveLiveAccounts: true,
  trailingStopsEnabled: false,
};

const SignInSchema = v.object({
  identifier: v.string(),
  password: v.pipe(v.string(), v.nonEmpty()),
});

function findCredentialsError(environment: EnvironmentState, request: IgRequest) {
  if (!v.is(SignInSchema, request.body)) {
    return createErrorResponse(401, 'error.public-api.failure.missing.credentials');
  }
  const { identifier, password } = request.body;
  if (!IDENTIFIER_PATTERN.test(identifier)) {
    return createErrorResponse(400, 'validation.pattern.invalid.authenticationRequest.identifier');
  }
  if (request.timeMs < environment.lockEndTimeMs) {
    return createErrorResponse(401, 'error.security.too-many-failed-attempts');
  }
  const { username } = STAND_IN_CREDENTIALS[request.environment];
  if (identifier === username && password === environment.password) {
    environment.failedSignInCount = 0;
    return undefined;
  }
  environment.failedSignInCount += 1;
  if (environment.failedSignInCount >= MAX_FAILED_SIGN_IN_COUNT) {
    environment.lockEndTimeMs = request.timeMs + LOCK_DURATION_MS;
  }
  return createErrorResponse(401, 'error.security.invalid-details');
}

function buildSignInBody(environment: EnvironmentState, currentAccount: AccountRow) {
  return {
    ...CLIENT_FIELDS,
    ...CAPABILITY_FLAGS,
    currentAccountId: currentAccount.accountId,
    accountType: currentAccount.accountType,
    accountInfo: currentAccount.balance,
    currencyIsoCode: currentAccount.currency,
    currencySymbol: getCurrencySymbol(currentAccount.currency),
    reroutingEnvironment: null,
    accounts: environment.accounts.map(({ account }) => ({
      accountId: account.accountId,
      accountName: account.accountName,
      preferred: account.preferred,
      accountType: account.accountType,
    })),
  };
}

export function signIn(environment: EnvironmentState, request: IgRequest) {
  const credentialsError = findCredentialsError(environment, request);
  if (credentialsError) return credentialsError;

  const account = environment.accounts.find((state) => state.account.preferred)?.account;
  if (!account) {
    return createErrorResponse(401, 'error.public-api.failure.preferred.account.not.set');
  }
  if (account.accountType === 'PHYSICAL') {
    return createErrorResponse(403, 'error.public-api.failure.stockbroking-not-supported');
  }
  const session = createSession(environment, account.accountId, request.timeMs);
  return createJsonResponse(buildSignInBody(environment, account), getTokenHeaders(session));
}
