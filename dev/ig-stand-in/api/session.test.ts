import { createRawClient, setUpStandIn } from '../../../test/stand-in/raw-client';
import { STAND_IN_CREDENTIALS } from '../credentials';

const context = setUpStandIn();

test('a repeat sign-in starts on the default account', async () => {
  await context.client.switchAccount('CFD34');
  expect((await context.client.signIn()).body.currentAccountId).toBe('ABC12');
});

test('exposes the token headers to a browser', async () => {
  const { headers } = await context.client.signIn();
  expect(headers.get('Access-Control-Expose-Headers')).toBe('CST,X-SECURITY-TOKEN');
});

test('a switch selects the positions of the new account', async () => {
  await context.client.switchAccount('CFD34');
  const { positions } = await context.client.getBody('/positions', 2);
  expect(positions[0].position.dealId).toBe('CFDPOSITION1');
});

test('a switch invalidates the previous account token', async () => {
  const previousTokens = { ...context.client.tokens };
  await context.client.switchAccount('CFD34');
  expect(await context.client.getBody('/accounts', 1, previousTokens)).toEqual({
    errorCode: 'error.security.account-token-invalid',
  });
});

test('a switch to the active account returns 412 without a token', async () => {
  const { status, headers } = await context.client.switchAccount('ABC12');
  expect([status, headers.get('X-SECURITY-TOKEN')]).toEqual([412, null]);
});

test('live refuses the demo API key', async () => {
  const headers = { 'X-IG-API-KEY': STAND_IN_CREDENTIALS.demo.apiKey };
  expect(await context.client.getBody('/accounts', 1, headers)).toEqual({
    errorCode: 'error.security.api-key-invalid',
  });
});

test('demo refuses live tokens', async () => {
  const body = await createRawClient(context.standIn, 'demo').getBody(
    '/accounts',
    1,
    context.client.tokens,
  );
  expect(body.errorCode).toBe('error.security.client-token-invalid');
});

test('refuses an email address as the identifier', async () => {
  const { body } = await context.client.signIn({ identifier: 'trader@example.com' });
  expect(body.errorCode).toBe('validation.pattern.invalid.authenticationRequest.identifier');
});

test('refuses the correct password after five wrong ones', async () => {
  for (let attempt = 0; attempt < 5; attempt += 1)
    await context.client.signIn({ password: 'wrong' });
  expect((await context.client.signIn()).body.errorCode).toBe(
    'error.security.too-many-failed-attempts',
  );
});

test('tokens expire after 12 idle hours', async () => {
  context.timeMs += 12 * 60 * 60 * 1000;
  expect((await context.client.getBody('/accounts')).errorCode).toBe(
    'error.security.client-token-invalid',
  );
});

describe('with the allowance used up', () => {
  beforeEach(() => context.controls.setAllowance({ requestsPerMinute: 1 }));

  test('refuses a request within the minute', async () => {
    context.timeMs += 59_999;
    expect((await context.client.getBody('/accounts')).errorCode).toBe(
      'error.public-api.exceeded-account-allowance',
    );
  });

  test('accepts a request after the minute', async () => {
    context.timeMs += 60_000;
    expect((await context.client.getBody('/accounts')).accounts).toHaveLength(3);
  });
});
