import { BrokerError } from '../domain/broker-error';
import { createMarketLoader } from './market-loader';

const createEpics = (count) => Array.from({ length: count }, (_, index) => `EPIC.${index}`);
const createMarket = (epic) => ({ details: { instrument: { epic } } });
const getEpics = (markets) => markets.map(({ details }) => details.instrument.epic);

/** The fake refuses a batch that has one of `unknownEpics`, and any request past its allowance. */
function createLoader(unknownEpics = []) {
  const ig = { batches: [], allowance: Infinity };
  const loadMarkets = createMarketLoader(async (epics) => {
    if (ig.batches.length >= ig.allowance) throw new BrokerError('rateLimited');
    ig.batches.push(epics);
    if (epics.some((epic) => unknownEpics.includes(epic))) {
      throw new BrokerError('requestRefused', 'error.public-api.epic-not-found');
    }
    return epics.map(createMarket);
  });
  return { ig, loadMarkets };
}

test.each([
  [0, []],
  [50, [50]],
  [120, [50, 50, 20]],
])('requests %i epics in batches of %j', async (epicCount, expectedSizes) => {
  const { ig, loadMarkets } = createLoader();
  await loadMarkets(createEpics(epicCount));

  expect(ig.batches.map((batch) => batch.length)).toEqual(expectedSizes);
});

test('requests a repeated epic once', async () => {
  const { ig, loadMarkets } = createLoader();
  await loadMarkets(['A', 'B', 'A']);

  expect(ig.batches).toEqual([['A', 'B']]);
});

test('omits a market that was not requested', async () => {
  const loadMarkets = createMarketLoader(async () => ['A', 'B'].map(createMarket));

  expect(getEpics(await loadMarkets(['B']))).toEqual(['B']);
});

test('returns the other markets of a batch that unknown epics fail', async () => {
  const { loadMarkets } = createLoader(['B', 'E']);

  expect(getEpics(await loadMarkets(['A', 'B', 'C', 'D', 'E']))).toEqual(['A', 'C', 'D']);
});

test('isolates one unknown epic among 50 in at most 13 requests', async () => {
  const { ig, loadMarkets } = createLoader(['EPIC.0']);
  await loadMarkets(createEpics(50));

  expect(ig.batches.length).toBeLessThanOrEqual(13);
});

test('refreshes in one request after an unknown epic is isolated', async () => {
  const { ig, loadMarkets } = createLoader(['B']);
  await loadMarkets(['A', 'B', 'C', 'D']);
  ig.batches = [];
  await loadMarkets(['A', 'B', 'C', 'D']);

  expect(ig.batches).toEqual([['A', 'C', 'D']]);
});

test.each(['EPIC.0', 'EPIC.23', 'EPIC.49'])(
  'resumes the isolation of %s after each rate limit',
  async (unknownEpic) => {
    const { ig, loadMarkets } = createLoader([unknownEpic]);
    let markets = [];
    for (let attemptCount = 0; attemptCount < 8; attemptCount += 1) {
      ig.allowance = ig.batches.length + 3;
      markets = await loadMarkets(createEpics(50)).catch(() => []);
    }

    expect(markets).toHaveLength(49);
  },
);

test('rejects with any other error', async () => {
  const { ig, loadMarkets } = createLoader();
  ig.allowance = 0;

  await expect(loadMarkets(['A', 'B'])).rejects.toMatchObject({ kind: 'rateLimited' });
});

test('sends one request a refresh while every epic is unknown', async () => {
  const { ig, loadMarkets } = createLoader(['A', 'B', 'C']);
  await loadMarkets(['A', 'B', 'C']);
  ig.batches = [];
  await loadMarkets(['A', 'B', 'C']);

  expect(ig.batches).toEqual([['A', 'B', 'C']]);
});

test('recovers after an outage in which IG refused every epic', async () => {
  const unknownEpics = ['A', 'B', 'C'];
  const { loadMarkets } = createLoader(unknownEpics);
  await loadMarkets(['A', 'B', 'C']);
  unknownEpics.length = 0;

  expect(getEpics(await loadMarkets(['A', 'B', 'C']))).toEqual(['A', 'B', 'C']);
});

describe('an outage that refuses all of 120 epics', () => {
  async function loadDuringOutage() {
    const unknownEpics = createEpics(120);
    const loader = createLoader(unknownEpics);
    await loader.loadMarkets(createEpics(120));
    return { ...loader, unknownEpics };
  }

  test('costs 9 requests', async () => {
    const { ig } = await loadDuringOutage();

    expect(ig.batches).toHaveLength(9);
  });

  test('is followed by full batches once it ends', async () => {
    const { ig, loadMarkets, unknownEpics } = await loadDuringOutage();
    unknownEpics.length = 0;
    ig.batches = [];
    await loadMarkets(createEpics(120));

    expect(ig.batches.map((batch) => batch.length)).toEqual([50, 50, 20]);
  });
});

test('does not take two adjacent unknown epics for an outage', async () => {
  const { loadMarkets } = createLoader(['EPIC.0', 'EPIC.1']);

  expect(await loadMarkets(createEpics(50))).toHaveLength(48);
});
