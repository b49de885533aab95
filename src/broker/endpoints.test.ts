import { respondWith, startScriptedIgServer } from '../../test/fakes/scripted-ig-server';
import { ENDPOINTS } from './endpoints';

let server;
let session;
beforeEach(async () => {
  server = await startScriptedIgServer();
  session = await server.createSession();
});
afterEach(() => server.stop());

const UNUSUAL_INPUTS = [
  '../positions/otc',
  'S&P 500&_method=DELETE',
  'a?b#c',
  '%2e%2e/',
  "$& $' $1",
  'a\r\nX-Injected: 1',
  'Société Générale',
];

test('the allowlist has no write outside the session route', () => {
  const writes = Object.values(ENDPOINTS).filter(({ method }) => method !== 'GET');

  expect(writes.map(({ path }) => path)).toEqual(['session', 'session', 'session']);
});

test('the session methods send exactly the read-only routes, at their versions', async () => {
  const argumentsByMethod = {
    selectAccount: ['CFD01'],
    getMarkets: [['IX.D.FTSE.DAILY.IP']],
    searchMarkets: ['ftse'],
    getTransactionPage: [0, 0, 1],
  };
  for (const [name, method] of Object.entries(session)) {
    await method(...(argumentsByMethod[name] ?? [])).catch(() => null);
  }

  expect(
    server.requests.map(({ route, headers }) => `${route} v${headers.version}`).sort(),
  ).toEqual([
    'DELETE /session v1',
    'GET /accounts v1',
    'GET /history/transactions v2',
    'GET /markets v1',
    'GET /markets v2',
    'GET /positions v2',
    'GET /workingorders v2',
    'PUT /session v1',
  ]);
});

test.each(UNUSUAL_INPUTS)('the search term %j stays one query value', async (searchTerm) => {
  server.setHandler(respondWith(200, { markets: [] }));
  await session.searchMarkets(searchTerm);

  expect(server.requests.map(({ route, query }) => [route, query])).toEqual([
    ['GET /markets', { searchTerm }],
  ]);
});

test('epics with URL syntax are not sent', async () => {
  server.setHandler(respondWith(200, { marketDetails: [] }));
  await session.getMarkets([...UNUSUAL_INPUTS, 'A,B', '', 'IX.D.FTSE.DAILY.IP']);

  expect(server.requests.map(({ route, query }) => [route, query])).toEqual([
    ['GET /markets', { epics: 'IX.D.FTSE.DAILY.IP' }],
  ]);
});

test('an account id stays one JSON value', async () => {
  const accountId = 'CFD01","defaultAccount":"true';
  await session.selectAccount(accountId);

  expect(JSON.parse(server.requests[0].body)).toEqual({ accountId });
});
