import { convertToProblem } from '../../../src/domain/problem';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { selectCanRefresh } from '../../../src/state/app-state';
import { disconnectBroker, switchAccount } from '../../../src/state/connection';
import { removeCover } from '../../../src/state/covers';
import { refreshAccount } from '../../../src/state/sync/sync-account';
import { connectStore, launchStore, setCovers } from '../../harness/launch-store';
import { getState, resumeAfter } from '../../harness/store-helpers';
import { ACCOUNT_IDS, findSelectedModel, listBrokerPositions } from './account-model';

const pickShownDealId = ({ app, pick }) => pick(getState(app).summary?.positions ?? [])?.dealId;

/** A fault or a pause may refuse a connect. Any other error fails the test. */
async function tryConnect({ app }, environmentName) {
  await connectStore(app, environmentName).catch((error) => {
    if (convertToProblem(error).kind === 'unexpected') throw error;
  });
}

/** Lets every fault pass, and does what the app then asks of the user. */
async function recoverConnection(run) {
  run.ig.clearFaults();
  await resumeAfter(run, MINUTE_MS);
  if (selectCanRefresh(getState(run.app))) await refreshAccount(run.app);
  else await connectStore(run.app, run.pick(['live', 'demo']));
}

export const USER_STEPS = {
  recoverConnection,
  refresh: ({ app }) => refreshAccount(app),
  waitForTimer: ({ clock }) => clock.advanceBy(MINUTE_MS),
  resumeLater: (run) => resumeAfter(run, run.pick([MINUTE_MS, HOUR_MS, 13 * HOUR_MS])),
  connect: (run) => tryConnect(run, run.pick(['live', 'demo'])),

  async setCover(run) {
    const dealId = pickShownDealId(run);
    if (!dealId) return;
    const amount = run.pick([50, 400, 1250.5, 3000, 9000]) + run.stepIndex;
    await setCovers(run.app, { [dealId]: amount });
    findSelectedModel(run).amountByDealId.set(dealId, amount);
  },

  async removeCover(run) {
    const dealId = pickShownDealId(run);
    if (!dealId) return;
    await removeCover(run.app, dealId);
    findSelectedModel(run).amountByDealId.delete(dealId);
  },

  async setCoverAndUndo(run) {
    const dealId = pickShownDealId(run);
    if (!dealId) return;
    const undo = await setCovers(run.app, { [dealId]: 1 });
    await undo();
  },

  async setCoverWithFailingWrite(run) {
    const dealId = pickShownDealId(run);
    if (!dealId) return;
    run.storageFaults.save = true;
    await expect(setCovers(run.app, { [dealId]: 2 })).rejects.toMatchObject({ kind: 'saveFailed' });
    run.storageFaults.save = false;
  },

  /** The app syncs before and after, so that the roll has one right outcome. */
  async rollPosition(run) {
    await recoverConnection(run);
    const { target, amountByDealId } = findSelectedModel(run);
    const isDated = ({ expiry }) => !['DFB', '-'].includes(expiry);
    const dealId = run.pick(listBrokerPositions(run, { target }).filter(isDated))?.dealId;
    if (!dealId) return;
    const successorId = run.ig.rollPosition({ ...target, dealId, expiry: `JUN-${run.stepIndex}` });
    await refreshAccount(run.app);
    if (amountByDealId.has(dealId)) amountByDealId.set(successorId, amountByDealId.get(dealId));
    amountByDealId.delete(dealId);
  },

  async switchDuringSync({ app, pick }) {
    await Promise.all([refreshAccount(app), switchAccount(app, pick(ACCOUNT_IDS))]);
  },

  async disconnectDuringSync({ app }) {
    await Promise.all([refreshAccount(app), disconnectBroker(app)]);
  },

  async restart(run) {
    run.stop();
    Object.assign(run, await launchStore(run));
  },
};
