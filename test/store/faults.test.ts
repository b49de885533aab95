import { FAULT_NAMES } from '../../dev/ig-stand-in/faults/faults';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { formatProblem } from '../../src/format/problem-text';
import { selectIsStale } from '../../src/state/app-state';
import { refreshAccount } from '../../src/state/sync/sync-account';
import { serializeMoney, serializeMoneyFigure } from '../builders/domain';
import { connectStore, launchConnectedStore, waitUntilIdle } from '../harness/launch-store';
import {
  getBalance,
  getCheckKinds,
  getCoverAmounts,
  getState,
  resumeAfter,
  switchAndSync,
} from '../harness/store-helpers';
import { CHARGES_PREFIX, EXPECTED_BY_FAULT, UNREADABLE_ROW_CHECK } from './fault-table';

function getMessage(app) {
  const { problem, chargesProblem } = getState(app);
  if (problem) return formatProblem(problem).title;
  if (chargesProblem) return CHARGES_PREFIX + formatProblem(chargesProblem).title;
  return getCheckKinds(app).includes('unreadableRows') ? UNREADABLE_ROW_CHECK : null;
}

function getFigures(app) {
  const { funds, valuation } = getState(app).summary;
  return {
    freeFunds: serializeMoney(funds.freeFunds),
    covers: getCoverAmounts(app),
    margins: valuation.positions.map(({ margin }) => serializeMoneyFigure(margin)).sort(),
    orderCount: valuation.orders.length,
  };
}

/** Leaves the session unsure of its active account, so that every sync starts with a switch. */
async function loseSwitch({ app, ig }) {
  ig.injectFault({ name: 'offline', route: 'switchAccount', requestCount: 2 });
  await switchAndSync(app, 'CFD34');
  await switchAndSync(app, 'ABC12');
}

/** Runs a sync under the fault an hour after a good one, when details and charges are due too. */
async function syncWithFault(name, { needsSignIn, needsLostSwitch, timeoutMs }) {
  const covers = { POSITION1: 4000, POSITION2: 2000 };
  const store = await launchConnectedStore({ fixture: 'default', covers, timeoutMs });
  const goodFigures = getFigures(store.app);
  if (needsSignIn) store.ig.expireTokens();
  if (needsLostSwitch) await loseSwitch(store);
  store.ig.injectFault({ name });
  await resumeAfter(store, HOUR_MS);
  return { ...store, goodFigures };
}

const RECOVERY_ACTIONS = {
  timer: ({ clock }) => clock.advanceBy(5 * MINUTE_MS),
  refresh: ({ app }) => refreshAccount(app),
  reconnect: ({ app }) => connectStore(app),
};

test('every fault of the stand-in has a row in the table', () => {
  expect(Object.keys(EXPECTED_BY_FAULT).sort()).toEqual([...FAULT_NAMES].sort());
});

describe.each(Object.entries(EXPECTED_BY_FAULT))('%s', (name, expected) => {
  test(`shows ${expected.message ? `"${expected.message}"` : 'no message'}`, async () => {
    const { app } = await syncWithFault(name, expected);

    expect(getMessage(app)).toBe(expected.message);
  });

  test(`keeps the last good figures as ${expected.isStale ? 'stale' : 'current'}`, async () => {
    const { app, goodFigures } = await syncWithFault(name, expected);

    expect(getFigures(app)).toEqual(goodFigures);
    expect(selectIsStale(getState(app))).toBe(expected.isStale);
  });

  test(`recovers by ${expected.recovery} without a restart`, async () => {
    const store = await syncWithFault(name, expected);
    store.ig.clearFaults();
    store.ig.setBalance({ balance: 20_000 });

    await RECOVERY_ACTIONS[expected.recovery](store);
    await waitUntilIdle(store.app);

    expect(getMessage(store.app)).toBeNull();
    expect(getBalance(store.app)).toBe('20000.00');
  });
});
