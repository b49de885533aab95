import { createErrorResponse, ROUTE_NAMES, type RouteName } from '../api/messages';
import type { Fault } from './fault';

const SIGN_IN: RouteName[] = ['signIn'];
const AUTHENTICATED = ROUTE_NAMES.filter((route) => route !== 'signIn');

const SECURITY = 'error.security.';
const API = 'error.public-api.';
const FAILURE = 'error.public-api.failure.';

function createErrorFault(status: number, errorCode: string, routes?: RouteName[]): Fault {
  return {
    label: `${status} ${errorCode}`,
    routes,
    respond: () => createErrorResponse(status, errorCode),
  };
}

const createSignInFault = (errorCode: string) => createErrorFault(401, errorCode, SIGN_IN);
const createTokenFault = (errorCode: string) => createErrorFault(401, errorCode, AUTHENTICATED);

/** One fault per `errorCode` that IG is known to send. */
// prettier-ignore
export const ERROR_FAULTS = {
  'invalid-identifier': createErrorFault(400, 'validation.pattern.invalid.authenticationRequest.identifier', SIGN_IN),
  'encryption-required': createErrorFault(400, `${FAILURE}encryption.required`, SIGN_IN),
  'api-key-missing': createErrorFault(400, `${SECURITY}api-key-missing`),
  'invalid-input': createErrorFault(400, 'invalid.input'),
  'invalid-date-range': createErrorFault(400, 'error.request.invalid.date-range', ['transactions']),

  'client-token-invalid': createTokenFault(`${SECURITY}client-token-invalid`),
  'client-token-missing': createTokenFault(`${SECURITY}client-token-missing`),
  'account-token-invalid': createTokenFault(`${SECURITY}account-token-invalid`),
  'account-token-missing': createTokenFault(`${SECURITY}account-token-missing`),
  'oauth-token-invalid': createTokenFault(`${SECURITY}oauth-token-invalid`),

  'invalid-details': createSignInFault(`${SECURITY}invalid-details`),
  'missing-credentials': createSignInFault(`${FAILURE}missing.credentials`),
  'too-many-failed-attempts': createSignInFault(`${SECURITY}too-many-failed-attempts`),
  'kyc-required': createSignInFault(`${FAILURE}kyc.required`),
  'pending-agreements': createSignInFault(`${FAILURE}pending.agreements.required`),
  'preferred-account-disabled': createSignInFault(`${FAILURE}preferred.account.disabled`),
  'preferred-account-not-set': createSignInFault(`${FAILURE}preferred.account.not.set`),
  'account-suspended': createSignInFault(`${SECURITY}account-suspended`),
  'client-suspended': createSignInFault(`${SECURITY}client-suspended`),
  'all-accounts-suspended': createSignInFault(`${SECURITY}all-accounts-suspended`),
  'all-accounts-pending': createSignInFault(`${SECURITY}all-accounts-pending`),
  'account-not-yet-activated': createSignInFault(`${SECURITY}account-not-yet-activated`),
  'account-access-denied': createSignInFault(`${SECURITY}account-access-denied`),
  'account-migrated': createSignInFault(`${SECURITY}account-migrated`),
  'invalid-website': createSignInFault(`${SECURITY}invalid-website`),
  'invalid-application': createSignInFault(`${SECURITY}invalid-application`),
  'security-generic': createSignInFault(`${SECURITY}generic`),
  'not-a-client-account': createSignInFault('authentication.failure.not-a-client-account'),
  'repeat-sign-in': createSignInFault('service.security.authentication.failure-invalid-client-security-token'),

  'api-key-allowance': createErrorFault(403, `${API}exceeded-api-key-allowance`),
  'account-allowance': createErrorFault(403, `${API}exceeded-account-allowance`),
  'trading-allowance': createErrorFault(403, `${API}exceeded-account-trading-allowance`),
  'historical-data-allowance': createErrorFault(403, `${API}exceeded-account-historical-data-allowance`),
  'api-key-invalid': createErrorFault(403, `${SECURITY}api-key-invalid`),
  'api-key-disabled': createErrorFault(403, `${SECURITY}api-key-disabled`),
  'api-key-revoked': createErrorFault(403, `${SECURITY}api-key-revoked`),
  'api-key-restricted': createErrorFault(403, `${SECURITY}api-key-restricted`),
  'endpoint-unavailable': createErrorFault(403, 'endpoint.unavailable.for.api-key'),

  'epic-not-found': createErrorFault(404, `${API}epic-not-found`, ['marketDetails']),
  'invalid-url': createErrorFault(404, 'invalid.url', ['marketDetails']),
  'switch-to-active-account': createErrorFault(412, 'error.switch.accountId-must-be-different', ['switchAccount']),
  'system-error': createErrorFault(500, 'system.error'),
  'session-timeout': createErrorFault(504, `${SECURITY}get.session.timeout`),
  'authentication-timeout': createErrorFault(504, `${SECURITY}authentication.timeout`),

  // No status is documented for these codes.
  'invalid-account-id': createErrorFault(400, 'error.switch.invalid-accountId', ['switchAccount']),
  'too-many-epics': createErrorFault(400, `${API}too-many-epics`, ['marketDetails']),
  'notional-details-null': createErrorFault(500, 'error.service.marketdata.position.notional.details.null.error', ['positions']),
};
