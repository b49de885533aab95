import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createIgBroker } from '../../src/broker/ig-broker';

export const CREDENTIALS = {
  environment: 'demo',
  username: 'secret-username',
  password: 'secret-password',
  apiKey: 'secret-api-key',
};

export const TOKEN_HEADERS = {
  CST: 'secret-client-token',
  'X-SECURITY-TOKEN': 'secret-account-token',
};

/** Returns a handler that sends a string `body` as it is, and any other `body` as JSON. */
export function respondWith(status, body = '', headers = {}) {
  return (_request, response) =>
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
}

/**
 * Starts a loopback server that records requests and answers with the handler last given to
 * `setHandler`. Unlike the IG stand-in, it can send any response, however malformed.
 */
export async function startScriptedIgServer() {
  const requests = [];
  let handleRequest = respondWith(200, { currentAccountId: 'BET01' }, TOKEN_HEADERS);
  const server = createServer(async (message, response) => {
    const url = new URL(message.url, 'http://127.0.0.1');
    const request = {
      route: `${message.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: message.headers,
      body: await text(message),
    };
    requests.push(request);
    handleRequest(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const origin = `http://127.0.0.1:${server.address().port}`;
  const baseUrls = { live: `${origin}/live`, demo: origin };
  return {
    requests,
    createBroker: (options = {}) => createIgBroker({ baseUrls, ...options }),
    setHandler(handler) {
      handleRequest = handler;
    },
    /** Signs in with BET01 active, then clears `requests`. */
    async createSession() {
      const session = await createIgBroker({ baseUrls }).signIn(CREDENTIALS);
      requests.length = 0;
      return session;
    },
    stop() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
