import { buildTransactionRow, buildTransactionsBody } from '../../test/builders/ig-responses';
import {
  respondWith,
  startScriptedIgServer,
  TOKEN_HEADERS,
} from '../../test/fakes/scripted-ig-server';

let server;
let session;
beforeEach(async () => {
  server = await startScriptedIgServer();
  session = await server.createSession();
});
afterEach(() => server.stop());

async function getTokensOfNextRequest() {
  server.setHandler(respondWith(200, { positions: [] }));
  await session.getPositions();
  const { headers } = server.requests.at(-1);
  return [headers.cst, headers['x-security-token']];
}

describe('selectAccount', () => {
  test('sends nothing for the active account', async () => {
    await session.selectAccount('BET01');

    expect(server.requests).toEqual([]);
  });

  test('switches once, without changing the default account', async () => {
    server.setHandler(respondWith(200, {}));
    await session.selectAccount('CFD01');
    await session.selectAccount('CFD01');

    expect(server.requests).toMatchObject([
      { route: 'PUT /session', body: '{"accountId":"CFD01"}' },
    ]);
  });

  test('replaces the token that IG sends and keeps the other', async () => {
    server.setHandler(respondWith(200, {}, { 'X-SECURITY-TOKEN': 'replacement' }));
    await session.selectAccount('CFD01');

    expect(await getTokensOfNextRequest()).toEqual([TOKEN_HEADERS.CST, 'replacement']);
  });

  test.each([{ errorCode: 'error.switch.accountId-must-be-different' }, ''])(
    'keeps both tokens after a 412 with body %j',
    async (body) => {
      server.setHandler(respondWith(412, body));
      await session.selectAccount('CFD01');

      expect(await getTokensOfNextRequest()).toEqual(Object.values(TOKEN_HEADERS));
    },
  );

  test('rejects a 412 that names an invalid account', async () => {
    server.setHandler(respondWith(412, { errorCode: 'error.switch.invalid-accountId' }));

    await expect(session.selectAccount('CFD01')).rejects.toMatchObject({
      kind: 'accountUnavailable',
    });
  });

  test.each(['BET01', 'CFD01'])('sends a switch to %s after a lost response', async (accountId) => {
    server.setHandler((_request, response) => response.destroy());
    await session.selectAccount('CFD01').catch(() => null);
    server.setHandler(respondWith(200, {}));
    await session.selectAccount(accountId);

    expect(server.requests[1].body).toBe(JSON.stringify({ accountId }));
  });
});

describe('signOut', () => {
  test('ends the session at IG', async () => {
    await session.signOut();

    expect(server.requests).toMatchObject([
      { route: 'DELETE /session', headers: { cst: TOKEN_HEADERS.CST } },
    ]);
  });

  test('resolves when IG is unreachable', async () => {
    server.setHandler((_request, response) => response.destroy());

    await expect(session.signOut()).resolves.toBeUndefined();
  });

  test('discards the tokens before IG responds', async () => {
    const signOut = session.signOut();

    await expect(session.getPositions()).rejects.toMatchObject({ kind: 'sessionExpired' });
    await signOut;
  });

  test('is not undone by a switch in flight', async () => {
    await Promise.allSettled([session.selectAccount('CFD01'), session.signOut()]);

    await expect(session.getPositions()).rejects.toMatchObject({ kind: 'sessionExpired' });
  });
});

test('searchMarkets sends nothing for a blank term', async () => {
  expect(await session.searchMarkets('  ')).toEqual([]);
  expect(server.requests).toEqual([]);
});

describe('getTransactionPage', () => {
  const from = Date.UTC(2026, 6, 3);
  const to = Date.UTC(2026, 6, 10);

  test('requests every type, 500 rows a page, in a range padded by one day', async () => {
    server.setHandler(respondWith(200, buildTransactionsBody([])));
    await session.getTransactionPage(from, to, 2);

    expect(server.requests[0].query).toEqual({
      type: 'ALL',
      from: '2026-07-02T00:00:00',
      to: '2026-07-11T00:00:00',
      pageSize: '500',
      pageNumber: '2',
    });
  });

  test('returns only the rows inside the requested range', async () => {
    const rows = ['02T23:59:59', '03T00:00:00', '10T00:00:00', '10T00:00:01'].map((dayAndTime) =>
      buildTransactionRow({ dateUtc: `2026-07-${dayAndTime}` }),
    );
    server.setHandler(respondWith(200, buildTransactionsBody(rows)));
    const { transactions } = await session.getTransactionPage(from, to, 1);

    expect(transactions.map(({ occurredAt }) => occurredAt)).toEqual([from, to]);
  });
});
