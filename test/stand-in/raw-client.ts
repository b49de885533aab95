import { STAND_IN_CREDENTIALS } from '../../dev/ig-stand-in/credentials';
import { startIgStandIn } from '../../dev/ig-stand-in/server';

/** A minimal IG client that shares no code with the app's. It stores every token it receives. */
export function createRawClient(standIn, environment = 'live') {
  const { username, password, apiKey } = STAND_IN_CREDENTIALS[environment];
  const tokens = {};

  async function sendRequest(method, path, { version = 1, body, headers } = {}) {
    const response = await fetch(standIn.baseUrls[environment] + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        'X-IG-API-KEY': apiKey,
        Version: String(version),
        ...tokens,
        ...headers,
      },
    });
    for (const name of ['CST', 'X-SECURITY-TOKEN']) {
      if (response.headers.has(name)) tokens[name] = response.headers.get(name);
    }
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  return {
    tokens,
    sendRequest,
    getBody: async (path, version = 1, headers = {}) =>
      (await sendRequest('GET', path, { version, headers })).body,
    signIn: (fields = {}) =>
      sendRequest('POST', '/session', {
        version: 2,
        body: { identifier: username, password, ...fields },
      }),
    switchAccount: (accountId) => sendRequest('PUT', '/session', { body: { accountId } }),
  };
}

/** Starts a stand-in with a signed-in live client before each test of the calling file. */
export function setUpStandIn() {
  const context = {};
  beforeEach(async () => {
    context.timeMs = Date.parse('2027-01-11T14:30:00Z');
    context.standIn = await startIgStandIn({ getTime: () => context.timeMs });
    context.controls = context.standIn.controls;
    context.client = createRawClient(context.standIn);
    await context.client.signIn();
  });
  afterEach(() => context.standIn.close());
  return context;
}
