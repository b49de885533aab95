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

function sendPartialBody(response, onSent) {
  response.writeHead(200, { ...TOKEN_HEADERS, 'Content-Length': 1000 }).write('{"cur', onSent);
}

test('times out when no response arrives', async () => {
  server.setHandler(() => {});

  await expect(server.createBroker({ timeoutMs: 50 }).signIn(CREDENTIALS)).rejects.toMatchObject({
    kind: 'timeout',
  });
});

test('times out when the body stalls after the headers', async () => {
  server.setHandler((_request, response) => sendPartialBody(response));

  await expect(server.createBroker({ timeoutMs: 300 }).signIn(CREDENTIALS)).rejects.toMatchObject({
    kind: 'timeout',
  });
});

test('reports a truncated body as an invalid response', async () => {
  server.setHandler((_request, response) => sendPartialBody(response, () => response.socket.end()));

  await expect(server.createBroker().signIn(CREDENTIALS)).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});

test('reports a connection failure as offline', async () => {
  server.setHandler((_request, response) => response.destroy());

  await expect(server.createBroker().signIn(CREDENTIALS)).rejects.toMatchObject({
    kind: 'offline',
  });
});

test.each([
  ['a 503', respondWith(503, '', { 'Retry-After': '0' })],
  ['a connection failure', (_request, response) => response.destroy()],
  ['a redirect', respondWith(307, '', { Location: '/redirected' })],
])('sends no second request after %s', async (_name, handler) => {
  const session = await server.createSession();
  server.setHandler(handler);
  await session.getPositions().catch(() => null);

  expect(server.requests.map(({ route }) => route)).toEqual(['GET /positions']);
});

test('asks caches neither to serve nor to store a response', async () => {
  await server.createBroker().signIn(CREDENTIALS);

  expect(server.requests[0].headers['cache-control']).toBe('no-cache, no-store');
});
