import { inspect } from 'node:util';
import {
  CREDENTIALS,
  respondWith,
  startScriptedIgServer,
  TOKEN_HEADERS,
} from '../../test/fakes/scripted-ig-server';

let server;
beforeEach(async () => {
  server = await startScriptedIgServer();
});
afterEach(() => server.stop());

function getSignInError(handler, options = {}) {
  server.setHandler(handler);
  return server
    .createBroker(options)
    .signIn(CREDENTIALS)
    .catch((error) => error);
}

async function getReadError(handler) {
  const session = await server.createSession();
  server.setHandler(handler);
  return session.getPositions().catch((error) => error);
}

const TOKEN_ERROR_CODES = [
  'error.security.client-token-invalid',
  'error.security.client-token-missing',
  'error.security.account-token-invalid',
  'error.security.account-token-missing',
  'error.security.oauth-token-invalid',
  'service.security.authentication.failure-invalid-client-security-token',
];

test.each([
  [400, 'validation.pattern.invalid.authenticationRequest.identifier', 'invalidUsername'],
  [400, 'error.public-api.failure.encryption.required', 'encryptionRequired'],
  [400, 'error.security.api-key-missing', 'invalidApiKey'],
  [401, 'error.security.invalid-details', 'invalidCredentials'],
  [401, 'error.public-api.failure.missing.credentials', 'invalidCredentials'],
  [401, 'error.security.too-many-failed-attempts', 'accountLocked'],
  [401, 'error.public-api.failure.kyc.required', 'actionRequiredAtIg'],
  [401, 'error.public-api.failure.pending.agreements.required', 'actionRequiredAtIg'],
  [401, 'error.public-api.failure.preferred.account.disabled', 'defaultAccountUnavailable'],
  [401, 'error.public-api.failure.preferred.account.not.set', 'defaultAccountUnavailable'],
  [401, 'error.security.account-suspended', 'accountSuspended'],
  [401, 'error.security.client-suspended', 'accountSuspended'],
  [401, 'error.security.all-accounts-suspended', 'accountSuspended'],
  [401, 'error.security.all-accounts-pending', 'actionRequiredAtIg'],
  [401, 'error.security.account-not-yet-activated', 'actionRequiredAtIg'],
  [401, 'error.security.account-access-denied', 'requestRefused'],
  [401, 'error.security.account-migrated', 'requestRefused'],
  [401, 'error.security.invalid-website', 'requestRefused'],
  [401, 'error.security.invalid-application', 'requestRefused'],
  [401, 'error.security.generic', 'requestRefused'],
  [401, 'authentication.failure.not-a-client-account', 'requestRefused'],
  [401, 'error.unlisted', 'requestRefused'],
  [403, 'error.security.api-key-invalid', 'invalidApiKey'],
  [403, 'error.security.api-key-disabled', 'apiKeyDisabled'],
  [403, 'error.security.api-key-revoked', 'apiKeyDisabled'],
  [403, 'error.security.api-key-restricted', 'apiKeyDisabled'],
  [403, 'endpoint.unavailable.for.api-key', 'apiKeyDisabled'],
  [403, 'error.public-api.failure.stockbroking-not-supported', 'shareDealingDefault'],
  [500, 'error.security.get.session.timeout', 'serverError'],
  [504, 'error.security.authentication.timeout', 'serverError'],
  ...TOKEN_ERROR_CODES.map((errorCode) => [401, errorCode, 'serverError']),
])('a sign-in answered with %i %s is %s', async (status, errorCode, kind) => {
  expect(await getSignInError(respondWith(status, { errorCode }))).toMatchObject({
    kind,
    errorCode,
  });
});

test('a sign-in answered with a bare 401 is refused, so that it is not retried', async () => {
  expect(await getSignInError(respondWith(401))).toMatchObject({ kind: 'requestRefused' });
});

test.each([
  ...TOKEN_ERROR_CODES.map((errorCode) => [401, errorCode, 'sessionExpired']),
  [400, 'invalid.input', 'requestRefused'],
  [400, 'error.request.invalid.date-range', 'requestRefused'],
  [400, 'error.public-api.too-many-epics', 'requestRefused'],
  [400, 'error.service.marketdata.position.notional.details.null.error', 'serverError'],
  [401, 'error.security.account-suspended', 'accountSuspended'],
  [401, 'error.unlisted', 'sessionExpired'],
  [403, 'error.public-api.exceeded-api-key-allowance', 'rateLimited'],
  [403, 'error.public-api.exceeded-account-allowance', 'rateLimited'],
  [403, 'error.public-api.exceeded-account-trading-allowance', 'rateLimited'],
  [403, 'error.public-api.exceeded-account-historical-data-allowance', 'rateLimited'],
  [403, 'error.unlisted', 'requestRefused'],
  [500, 'system.error', 'serverError'],
  [500, 'error.unlisted', 'serverError'],
])('a read answered with %i %s is %s', async (status, errorCode, kind) => {
  expect(await getReadError(respondWith(status, { errorCode }))).toMatchObject({ kind, errorCode });
});

test.each([
  [200, 'invalidResponse'],
  [302, 'invalidResponse'],
  [401, 'sessionExpired'],
  [403, 'rateLimited'],
  [404, 'invalidResponse'],
  [429, 'rateLimited'],
  [502, 'serverError'],
])('a read answered with %i and HTML is %s', async (status, kind) => {
  expect(await getReadError(respondWith(status, '<html></html>'))).toMatchObject({
    kind,
    errorCode: null,
  });
});

describe('an error holds no secret', () => {
  const { username, password, apiKey } = CREDENTIALS;
  const serializeError = (error) => inspect(error, { showHidden: true, depth: null });

  test.each([
    ['times out', () => {}],
    ['loses its connection', (_request, response) => response.destroy()],
    ['gets an invalid body', respondWith(200, `"${password}"`, TOKEN_HEADERS)],
    ['is echoed as free text', respondWith(400, { errorCode: `Bad value: ${password}` })],
    ...[username, password, apiKey].map((secret) => [
      `has ${secret} echoed in a code`,
      respondWith(400, { errorCode: `error.${secret}` }),
    ]),
  ])('when a sign-in %s', async (_name, handler) => {
    const error = await getSignInError(handler, { timeoutMs: 500 });

    expect(error.name).toBe('BrokerError');
    expect(serializeError(error)).not.toContain('secret-');
  });

  test.each([apiKey, ...Object.values(TOKEN_HEADERS)])(
    'when a read has %s echoed in a code',
    async (secret) => {
      const error = await getReadError(respondWith(400, { errorCode: `error.${secret}` }));

      expect(error.name).toBe('BrokerError');
      expect(serializeError(error)).not.toContain('secret-');
    },
  );
});
