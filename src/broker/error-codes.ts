import type { BrokerErrorKind } from '../domain/broker-error';

export const ACCOUNT_ALREADY_ACTIVE_CODE = 'error.switch.accountId-must-be-different';

/** Codes with which IG refuses a whole market batch because of one epic in it. */
export const UNKNOWN_EPIC_CODES = ['error.public-api.epic-not-found', 'invalid.url'];

const ERROR_CODE_GROUPS: [BrokerErrorKind, string[]][] = [
  [
    'sessionExpired',
    [
      'error.security.client-token-invalid',
      'error.security.client-token-missing',
      'error.security.account-token-invalid',
      'error.security.account-token-missing',
      'error.security.oauth-token-invalid',
      'service.security.authentication.failure-invalid-client-security-token',
    ],
  ],
  [
    'rateLimited',
    [
      'error.public-api.exceeded-api-key-allowance',
      'error.public-api.exceeded-account-allowance',
      'error.public-api.exceeded-account-trading-allowance',
      'error.public-api.exceeded-account-historical-data-allowance',
    ],
  ],
  [
    'serverError',
    [
      'system.error',
      'error.security.get.session.timeout',
      'error.security.authentication.timeout',
      'error.service.marketdata.position.notional.details.null.error',
    ],
  ],
  [
    'invalidCredentials',
    ['error.security.invalid-details', 'error.public-api.failure.missing.credentials'],
  ],
  ['invalidUsername', ['validation.pattern.invalid.authenticationRequest.identifier']],
  ['invalidApiKey', ['error.security.api-key-invalid', 'error.security.api-key-missing']],
  [
    'apiKeyDisabled',
    [
      'error.security.api-key-disabled',
      'error.security.api-key-revoked',
      'error.security.api-key-restricted',
      'endpoint.unavailable.for.api-key',
    ],
  ],
  ['accountLocked', ['error.security.too-many-failed-attempts']],
  [
    'accountSuspended',
    [
      'error.security.account-suspended',
      'error.security.client-suspended',
      'error.security.all-accounts-suspended',
    ],
  ],
  [
    'actionRequiredAtIg',
    [
      'error.public-api.failure.kyc.required',
      'error.public-api.failure.pending.agreements.required',
      'error.security.all-accounts-pending',
      'error.security.account-not-yet-activated',
    ],
  ],
  [
    'defaultAccountUnavailable',
    [
      'error.public-api.failure.preferred.account.disabled',
      'error.public-api.failure.preferred.account.not.set',
    ],
  ],
  ['shareDealingDefault', ['error.public-api.failure.stockbroking-not-supported']],
  ['encryptionRequired', ['error.public-api.failure.encryption.required']],
  ['accountUnavailable', ['error.switch.invalid-accountId']],
  [
    'requestRefused',
    [
      'error.security.account-access-denied',
      'error.security.account-migrated',
      'error.security.invalid-website',
      'error.security.invalid-application',
      'error.security.generic',
      'authentication.failure.not-a-client-account',
      'error.request.invalid.date-range',
      'error.public-api.too-many-epics',
      'invalid.input',
      ...UNKNOWN_EPIC_CODES,
    ],
  ],
];

export const KIND_BY_ERROR_CODE = new Map(
  ERROR_CODE_GROUPS.flatMap(([kind, codes]) => codes.map((code) => [code, kind] as const)),
);
