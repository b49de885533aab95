import { selectAccountData } from '../../src/state/app-state';
import { switchAccount } from '../../src/state/connection';
import { serializeMoney } from '../builders/domain';
import { waitUntilIdle } from './launch-store';
import { waitUntil } from './wait-until';

export const getState = (app) => app.state.getState();
export const getSelectedData = (app) => selectAccountData(getState(app));
export const getProblemKind = (app) => getState(app).problem?.kind ?? null;
export const getBalance = (app) => serializeMoney(getState(app).summary.valuation.balance);
export const getTotalCover = (app) => serializeMoney(getState(app).summary.funds.totalCover);
export const getCheckKinds = (app) => getState(app).summary.checks.map((check) => check.kind);
export const getOpenDealIds = (app) => [...getState(app).summary.positionByDealId.keys()].sort();

/** Returns the stored amount of each covered position of the selected account, by deal id. */
export function getCoverAmounts(app) {
  const covered = getState(app).summary.positions.filter(({ cover }) => cover);
  return Object.fromEntries(
    covered.map(({ dealId, cover }) => [dealId, serializeMoney(cover.amount)]),
  );
}

export const listRequests = (ig, route) =>
  ig.getRequests().filter((request) => request.route === route);

/** Returns the routes requested so far, sorted because a sync sends its requests in parallel. */
export const listRoutes = (ig) =>
  ig
    .getRequests()
    .map((request) => request.route)
    .sort();

export const waitForHeldResponses = (ig, responseCount = 1) =>
  waitUntil(() => ig.getHeldResponseCount() >= responseCount);

/** Advances the clock a second at a time, and lets each timed sync end before the next second. */
export async function runForSeconds({ app, clock }, secondCount) {
  for (let second = 0; second < secondCount; second += 1) {
    clock.advanceBy(1000);
    await waitUntilIdle(app);
  }
}

/** Spends `durationMs` in the background, then waits for the sync that the return starts. */
export async function resumeAfter({ app, clock, device }, durationMs) {
  device.setForeground(false);
  clock.advanceBy(durationMs);
  device.setForeground(true);
  await waitUntilIdle(app);
}

export async function switchAndSync(app, accountId) {
  await switchAccount(app, accountId);
  await waitUntilIdle(app);
}

/** Makes the next call of `service[methodName]` wait until the returned `release` is called. */
export function holdNextCall(service, methodName) {
  const method = service[methodName];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const called = new Promise((resolve) => {
    service[methodName] = async (...parameters) => {
      service[methodName] = method;
      resolve();
      await released;
      return method(...parameters);
    };
  });
  return { called, release };
}
