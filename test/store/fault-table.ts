export const CHARGES_PREFIX = 'Charges: ';
export const UNREADABLE_ROW_CHECK = 'Check: unreadable row';

/** A fault that stops a sync. `recovery` is what it takes to resume once the fault has passed. */
const failSync = (message, recovery = 'timer', options = {}) => ({
  message,
  recovery,
  isStale: true,
  ...options,
});
const refuseSignIn = (message, recovery = 'refresh') =>
  failSync(message, recovery, { needsSignIn: true });
/** A fault that leaves the account's figures current. */
const tolerateFault = (message = null, options = {}) => ({
  message,
  recovery: 'timer',
  isStale: false,
  ...options,
});

const UNREADABLE = 'IG’s answer couldn’t be read';
const SERVER_ERROR = 'IG is having problems';
const RATE_LIMITED = failSync('IG’s request limit was reached');
const EXPIRED = failSync('IG has signed the app out', 'refresh');
const BAD_LOGIN = refuseSignIn('IG didn’t accept the username or password', 'reconnect');
const BAD_KEY = failSync('IG doesn’t recognise the API key', 'reconnect');
const DISABLED_KEY = failSync('The API key is switched off or restricted', 'refresh');
const ACTION_REQUIRED = refuseSignIn('IG needs something from you');
const NO_DEFAULT_ACCOUNT = refuseSignIn('Your default IG account isn’t available');
const SUSPENDED = refuseSignIn('IG isn’t letting this account sign in');
const SIGN_IN_REFUSED = refuseSignIn('IG refused the sign-in');

/** What the user sees when each fault of the stand-in meets a connected app. */
export const EXPECTED_BY_FAULT = {
  offline: failSync('Can’t reach IG'),
  hang: failSync('IG is taking too long to answer', 'timer', { timeoutMs: 2000 }),
  'bad-gateway': failSync(SERVER_ERROR),
  'forbidden-without-code': RATE_LIMITED,
  'truncated-body': failSync(UNREADABLE),
  'truncated-json': failSync(UNREADABLE),
  'caching-proxy': tolerateFault(),
  'sign-in-rejects-old-tokens': tolerateFault(null, { needsSignIn: true }),
  'share-dealing-default': refuseSignIn('Your default IG account is for share dealing'),
  'missing-token-headers': refuseSignIn(UNREADABLE, 'timer'),

  'malformed-row': tolerateFault(UNREADABLE_ROW_CHECK),
  'row-without-deal-id': tolerateFault(UNREADABLE_ROW_CHECK),
  'malformed-order-row': tolerateFault(UNREADABLE_ROW_CHECK),
  'null-market': tolerateFault(UNREADABLE_ROW_CHECK),
  'null-balance': failSync(UNREADABLE),
  'null-instrument-fields': tolerateFault(),
  'foreign-transaction': tolerateFault(),
  'unknown-epic-fails-batch': tolerateFault(),

  'invalid-identifier': refuseSignIn('IG didn’t accept the username', 'reconnect'),
  'encryption-required': refuseSignIn('Your IG region isn’t supported', 'reconnect'),
  'api-key-missing': BAD_KEY,
  'invalid-input': failSync('IG refused the request'),
  'invalid-date-range': tolerateFault(`${CHARGES_PREFIX}IG refused the request`),

  'client-token-invalid': EXPIRED,
  'client-token-missing': EXPIRED,
  'account-token-invalid': EXPIRED,
  'account-token-missing': EXPIRED,
  'oauth-token-invalid': EXPIRED,

  'invalid-details': BAD_LOGIN,
  'missing-credentials': BAD_LOGIN,
  'too-many-failed-attempts': refuseSignIn('IG has locked your login'),
  'kyc-required': ACTION_REQUIRED,
  'pending-agreements': ACTION_REQUIRED,
  'all-accounts-pending': ACTION_REQUIRED,
  'account-not-yet-activated': ACTION_REQUIRED,
  'preferred-account-disabled': NO_DEFAULT_ACCOUNT,
  'preferred-account-not-set': NO_DEFAULT_ACCOUNT,
  'account-suspended': SUSPENDED,
  'client-suspended': SUSPENDED,
  'all-accounts-suspended': SUSPENDED,
  'account-access-denied': SIGN_IN_REFUSED,
  'account-migrated': SIGN_IN_REFUSED,
  'invalid-website': SIGN_IN_REFUSED,
  'invalid-application': SIGN_IN_REFUSED,
  'security-generic': SIGN_IN_REFUSED,
  'not-a-client-account': SIGN_IN_REFUSED,
  'repeat-sign-in': refuseSignIn(SERVER_ERROR, 'timer'),

  'api-key-allowance': RATE_LIMITED,
  'account-allowance': RATE_LIMITED,
  'trading-allowance': RATE_LIMITED,
  'historical-data-allowance': RATE_LIMITED,
  'api-key-invalid': BAD_KEY,
  'api-key-disabled': DISABLED_KEY,
  'api-key-revoked': DISABLED_KEY,
  'api-key-restricted': DISABLED_KEY,
  'endpoint-unavailable': DISABLED_KEY,

  'epic-not-found': tolerateFault(),
  'invalid-url': tolerateFault(),
  'too-many-epics': tolerateFault(),
  'switch-to-active-account': tolerateFault(null, { needsLostSwitch: true }),
  'system-error': failSync(SERVER_ERROR),
  'session-timeout': failSync(SERVER_ERROR),
  'authentication-timeout': failSync(SERVER_ERROR),
  'notional-details-null': failSync(SERVER_ERROR),
  'invalid-account-id': failSync('This account is no longer available at IG', 'refresh', {
    needsLostSwitch: true,
  }),
};
