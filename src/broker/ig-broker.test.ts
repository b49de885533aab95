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

test('signs in with version 2, the API key and the credentials', async () => {
  await server.createBroker().signIn(CREDENTIALS);

  expect(server.requests).toMatchObject([
    {
      route: 'POST /session',
      headers: { version: '2', 'x-ig-api-key': CREDENTIALS.apiKey },
      body: '{"identifier":"secret-username","password":"secret-password"}',
    },
  ]);
});

test('uses the base URL of the environment', async () => {
  await server.createBroker().signIn({ ...CREDENTIALS, environment: 'live' });

  expect(server.requests[0].route).toBe('POST /live/session');
});

test('sends no earlier token with a second sign-in', async () => {
  const broker = server.createBroker();
  await broker.signIn(CREDENTIALS);
  await broker.signIn(CREDENTIALS);

  expect(JSON.stringify(server.requests[1])).not.toContain('token');
});

test.each(['', 'key\nX-Injected: 1', 'key\u200b', 'clé', 'two words'])(
  'rejects the API key %j without a request',
  async (apiKey) => {
    const signIn = server.createBroker().signIn({ ...CREDENTIALS, apiKey });

    await expect(signIn).rejects.toMatchObject({ kind: 'invalidApiKey' });
    expect(server.requests).toEqual([]);
  },
);

test.each(Object.keys(TOKEN_HEADERS))('rejects a sign-in response with only %s', async (name) => {
  server.setHandler(respondWith(200, { currentAccountId: 'BET01' }, { [name]: 'token' }));

  await expect(server.createBroker().signIn(CREDENTIALS)).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});

test('counts successful and failed requests across sessions', async () => {
  const broker = server.createBroker();
  await broker.signIn(CREDENTIALS);
  const session = await broker.signIn(CREDENTIALS);
  server.setHandler(respondWith(500));
  await session.getAccounts().catch(() => null);

  expect(broker.getRequestCount()).toBe(3);
});
