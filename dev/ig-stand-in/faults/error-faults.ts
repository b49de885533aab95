import { createErrorResponse, ROUTE_NAMES, type RouteName } from '../api/messages';
import type { Fault } from './fault';

const SIGN_IN_ROUTES: RouteName[] = ['signIn'];
const AUTHENTICATED_ROUTES = ROUTE_NAMES.filter((route) => route !== 'signIn');

const SECURITY_PREFIX = 'error.security.';
const API_PREFIX = 'error.public-api.';
const FAILURE_PREFIX = 'error.public-api.failure.';

function createErrorFault(status: number, errorCode: string, routes?: RouteName[]): Fault {
  return {
    label: `${status} ${errorCode}`,
    routes,
    respond: () => createErrorResponse(status, errorCode),
  };
}

const createSignInFault = (errorCode: string) => createErrorFault(401, errorCode, SIGN_IN_ROUTES);
const createTokenFault = (errorCode: string) =>
  createErrorFault(401, errorCode, AUTHENTICATED_ROUTES);

/** One fault per `errorCode` that IG is known to send. */
export const ERROR_FAULTS = {
  'invalid-identifier': createErrorFault(
    400,
    'validation.pattern.invalid.authenticationRequest.identifier',
    SIGN_IN_ROUTES,
  ),
  'encryption-required': createErrorFault(
    400,
    `${FAILURE_PREFIX}encryption.required`,
    SIGN_IN_ROUTES,
  ),
  'api-key-missing': createErrorFault(400, `${SECURITY_PREFIX}api-key-missing`),
  'invalid-input': createErrorFault(400, 'invalid.input'),
  'invalid-date-range': createErrorFault(400, 'error.request.invalid.date-range', ['transactions']),

  'client-token-invalid': createTokenFault(`${SECURITY_PREFIX}client-token-invalid`),
  'client-token-missing': createTokenFault(`${SECURITY_PREFIX}client-token-missing`),
  'account-token-invalid': createTokenFault(`${SECURITY_PREFIX}account-token-invalid`),
  'account-token-missing': createTokenFault(`${SECURITY_PREFIX}account-token-missing`),
  'oauth-token-invalid': createTokenFault(`${SECURITY_PREFIX}oauth-token-invalid`),

  'invalid-details': createSignInFault(`${SECURITY_PREFIX}invalid-details`),
  'missing-credentials': createSignInFault(`${FAILURE_PREFIX}missing.credentials`),
  'too-many-failed-attempts': createSignInFault(`${SECURITY_PREFIX}too-many-failed-attempts`),
  'kyc-required': createSignInFault(`${FAILURE_PREFIX}kyc.required`),
  'pending-agreements': createSignInFault(`${FAILURE_PREFIX}pending.agreements.required`),
  'preferred-account-disabled': createSignInFault(`${FAILURE_PREFIX}preferred.account.disabled`),
  'preferred-account-not-set': createSignInFault(`${FAILURE_PREFIX}preferred.account.not.set`),
  'account-suspended': createSignInFault(`${SECURITY_PREFIX}account-suspended`),
  'client-suspended': createSignInFault(`${SECURITY_PREFIX}client-suspended`),
  'all-accounts-suspended': createSignInFault(`${SECURITY_PREFIX}all-accounts-suspended`),
  'all-accounts-pending': createSignInFault(`${SECURITY_PREFIX}all-accounts-pending`),
  'account-not-yet-activated': createSignInFault(`${SECURITY_PREFIX}account-not-yet-activated`),
  'account-access-denied': createSignInFault(`${SECURITY_PREFIX}account-access-denied`),
  'account-migrated': createSignInFault(`${SECURITY_PREFIX}account-migrated`),
  'invalid-website': createSignInFault(`${SECURITY_PREFIX}invalid-website`),
  'invalid-application': createSignInFault(`${SECURITY_PREFIX}invalid-application`),
  'security-generic': createSignInFault(`${SECURITY_PREFIX}generic`),
  'not-a-client-account': createSignInFault('authentication.failure.not-a-client-account'),
  'repeat-sign-in': createSignInFault(
    'service.security.authentication.failure-invalid-client-security-token',
  ),

  'share-dealing-default': createErrorFault(
    403,
    `${FAILURE_PREFIX}stockbroking-not-supported`,
    SIGN_IN_ROUTES,
  ),
  'api-key-allowance': createErrorFault(403, `${API_PREFIX}exceeded-api-key-allowance`),
  'account-allowance': createErrorFault(403, `${API_PREFIX}exceeded-account-allowance`),
  'trading-allowance': createErrorFault(403, `${API_PREFIX}exceeded-account-trading-allowance`),
  'historical-data-allowance': createErrorFault(
    403,
    `${API_PREFIX}exceeded-account-historical-data-allowance`,
  ),
  'api-key-invalid': createErrorFault(403, `${SECURITY_PREFIX}api-key-invalid`),
  'api-key-disabled': createErrorFault(403, `${SECURITY_PREFIX}api-key-disabled`),
  'api-key-revoked': createErrorFault(403, `${SECURITY_PREFIX}api-key-revoked`),
  'api-key-restricted': createErrorFault(403, `${SECURITY_PREFIX}api-key-restricted`),
  'endpoint-unavailable': createErrorFault(403, 'endpoint.unavailable.for.api-key'),

  'epic-not-found': createErrorFault(404, `${API_PREFIX}epic-not-found`, ['marketDetails']),
  'invalid-url': createErrorFault(404, 'invalid.url', ['marketDetails']),
  'switch-to-active-account': createErrorFault(412, 'error.switch.accountId-must-be-different', [
    'switchAccount',
  ]),
  'system-error': createErrorFault(500, 'system.error'),
  'session-timeout': createErrorFault(504, `${SECURITY_PREFIX}get.session.timeout`),
  'authentication-timeout': createErrorFault(504, `${SECURITY_PREFIX}authentication.timeout`),

  // No status is documented for these codes.
  'invalid-account-id': createErrorFault(400, 'error.switch.invalid-accountId', ['switchAccount']),
  'too-many-epics': createErrorFault(400, `${API_PREFIX}too-many-epics`, ['marketDetails']),
  'notional-details-null': createErrorFault(
    500,
    'error.service.marketdata.position.notional.details.null.error',
    ['positions'],
  ),
};
