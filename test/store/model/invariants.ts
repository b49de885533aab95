import { convertMoneyToNumber } from '../../../src/domain/money';
import { getOpenDealIds, getState } from '../../harness/store-helpers';
import { findSelectedModel, listBrokerPositions } from './account-model';

const ALLOWED_REQUESTS = [
  'POST /session',
  'PUT /session',
  'DELETE /session',
  'GET /accounts',
  'GET /positions',
  'GET /workingorders',
  'GET /markets',
  'GET /history/transactions',
];

export function expectOnlyAllowedRequests({ ig }) {
  const requests = ig.getRequests().map(({ method, path }) => `${method} ${path}`);
  ig.clearRequests();
  expect(requests.filter((request) => !ALLOWED_REQUESTS.includes(request))).toEqual([]);
}

/** Every account holds exactly the covers that the user gave it, released ones included. */
export function expectStoredCovers({ app, models }) {
  for (const { key, amountByDealId } of models) {
    const covers = getState(app).data.accounts[key]?.covers ?? [];
    const stored = Object.fromEntries(covers.map(({ dealId, amount }) => [dealId, Number(amount)]));
    expect({ [key]: stored }).toEqual({ [key]: Object.fromEntries(amountByDealId) });
  }
}

export function expectFreeFundsWithinAvailable({ app }, available) {
  const freeFunds = convertMoneyToNumber(getState(app).summary.funds.freeFunds);
  expect(freeFunds).toBeLessThanOrEqual(Math.max(0, available));
}

function findSetAsideAmount({ positionByDealId, detachedCovers }, dealId) {
  const cover =
    positionByDealId.get(dealId)?.cover ??
    detachedCovers.find((detached) => detached.cover.dealId === dealId);
  return cover && convertMoneyToNumber(cover.amount);
}

/** Compares the selected account with the stand-in's, which is valid only just after a sync. */
export function expectBrokerFigures(run) {
  const { summary } = getState(run.app);
  const model = findSelectedModel(run);
  const { available } = run.ig.getAccount(model.target).account.balance;
  const brokerDealIds = listBrokerPositions(run, model).map(({ dealId }) => dealId);
  const isEveryRowReadable = summary.valuation.unreadablePositionCount === 0;

  expect(convertMoneyToNumber(summary.valuation.available)).toBe(available);
  expectFreeFundsWithinAvailable(run, available);
  if (isEveryRowReadable) expect(getOpenDealIds(run.app)).toEqual(brokerDealIds.sort());

  for (const dealId of brokerDealIds) {
    // A released position that returns in a row without a deal id cannot be recognised.
    if (!isEveryRowReadable && model.reopenedDealIds.includes(dealId)) continue;
    const expectedAmount = model.amountByDealId.get(dealId);
    expect({ [dealId]: findSetAsideAmount(summary, dealId) }).toEqual({ [dealId]: expectedAmount });
  }
}
