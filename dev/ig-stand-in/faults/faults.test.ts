import { setUpStandIn } from '../../../test/stand-in/raw-client';

const context = setUpStandIn();
const getPositions = (headers = {}) => context.client.getBody('/positions', 2, headers);

describe.each([
  ['offline', 'fetch failed'],
  ['truncated-body', 'terminated'],
  ['truncated-json', 'JSON'],
  ['bad-gateway', 'JSON'],
])('%s', (name, expectedMessage) => {
  test('makes the response unreadable', async () => {
    context.controls.injectFault({ name });
    await expect(getPositions()).rejects.toThrow(expectedMessage);
  });

  test('still applies when a row fault was injected first', async () => {
    context.controls.injectFault({ name: 'malformed-row' });
    context.controls.injectFault({ name });
    await expect(getPositions()).rejects.toThrow(expectedMessage);
  });
});

test('a fault ends after requestCount requests', async () => {
  context.controls.injectFault({ name: 'system-error', requestCount: 1 });
  const bodies = [await getPositions(), await getPositions()];
  expect(bodies.map(({ errorCode }) => errorCode)).toEqual(['system.error', undefined]);
});

test('a fault limited to a route leaves other routes working', async () => {
  context.controls.injectFault({ name: 'system-error', route: 'accounts' });
  expect((await getPositions()).positions).toHaveLength(6);
});

test('null-market alters only the first row', async () => {
  context.controls.injectFault({ name: 'null-market' });
  const { positions } = await getPositions();
  expect(positions.map(({ market }) => market === null)).toEqual([
    true,
    false,
    false,
    false,
    false,
    false,
  ]);
});

test('unknown-epic-fails-batch refuses a batch that has one unknown epic', async () => {
  context.controls.injectFault({ name: 'unknown-epic-fails-batch' });
  const body = await context.client.getBody('/markets?epics=IX.D.FTSE.DAILY.IP,UNKNOWN', 2);
  expect(body.errorCode).toBe('error.public-api.epic-not-found');
});

test('sign-in-rejects-old-tokens refuses a sign-in that carries tokens', async () => {
  context.controls.injectFault({ name: 'sign-in-rejects-old-tokens' });
  expect((await context.client.signIn()).status).toBe(401);
});

describe('caching-proxy', () => {
  beforeEach(async () => {
    await getPositions();
    context.controls.injectFault({ name: 'caching-proxy' });
    context.controls.closePosition({ dealId: 'POSITION1' });
  });

  test('replays the previous response', async () => {
    expect((await getPositions()).positions).toHaveLength(6);
  });

  test('forwards a no-cache request', async () => {
    expect((await getPositions({ 'Cache-Control': 'no-cache' })).positions).toHaveLength(5);
  });
});
