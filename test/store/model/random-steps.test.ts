import fc from 'fast-check';
import { convertMoneyToNumber } from '../../../src/domain/money';
import { launchConnectedStore, waitUntilIdle } from '../../harness/launch-store';
import { getSelectedData, getState, runForSeconds } from '../../harness/store-helpers';
import { createAccountModels } from './account-model';
import { BROKER_STEPS } from './broker-steps';
import {
  expectBrokerFigures,
  expectFreeFundsWithinAvailable,
  expectOnlyAllowedRequests,
  expectStoredCovers,
} from './invariants';
import { USER_STEPS } from './user-steps';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const STEP_COUNT = 1000;
const MAX_PICKS_PER_STEP = 4;
const TIMEOUT_MS = 240_000;

const STEPS = { ...BROKER_STEPS, ...USER_STEPS };
/** A step that is not listed has weight 1. */
const WEIGHT_BY_STEP = {
  setCover: 6,
  refresh: 5,
  openPosition: 4,
  recoverConnection: 4,
  movePrice: 3,
  closePosition: 3,
  switchDuringSync: 3,
  injectFault: 2,
  injectBodyFault: 2,
};
const WEIGHTED_STEP_NAMES = Object.keys(STEPS).flatMap((name) =>
  Array(WEIGHT_BY_STEP[name] ?? 1).fill(name),
);

/** Returns a function that picks an item of a list, or undefined from an empty one. */
function createSeededPicker() {
  const numRuns = STEP_COUNT * (1 + MAX_PICKS_PER_STEP);
  const values = fc.sample(fc.nat(), { seed: SEED, numRuns, unbiased: true });
  return (items) => items[values.pop() % items.length];
}

/** Runs one step and checks the invariants. Returns whether the step synced the selected account. */
async function runStep(run, name) {
  await runForSeconds(run, 1);
  const startTime = run.clock.getTime();
  await STEPS[name](run);
  await waitUntilIdle(run.app);

  expectOnlyAllowedRequests(run);
  expectStoredCovers(run);
  const { summary } = getState(run.app);
  if (!summary) return false;
  expectFreeFundsWithinAvailable(run, convertMoneyToNumber(summary.valuation.available));
  const hasSynced = name in USER_STEPS && getSelectedData(run.app).syncedAt >= startTime;
  if (hasSynced) expectBrokerFigures(run);
  return hasSynced;
}

test(
  `${STEP_COUNT} random steps with seed ${SEED} keep every cover, figure and request right`,
  async () => {
    const store = await launchConnectedStore({ fixture: 'default' });
    const run = { ...store, models: createAccountModels(), pick: createSeededPicker() };
    let syncCount = 0;

    for (run.stepIndex = 0; run.stepIndex < STEP_COUNT; run.stepIndex += 1) {
      const name = run.pick(WEIGHTED_STEP_NAMES);
      const hasSynced = await runStep(run, name).catch((error) => {
        error.message = `Step ${run.stepIndex} (${name}): ${error.message}`;
        throw error;
      });
      if (hasSynced) syncCount += 1;
    }

    // A run that spent most steps disconnected would prove little.
    expect(syncCount).toBeGreaterThan(STEP_COUNT / 5);
  },
  TIMEOUT_MS,
);
