import { BODY_FAULTS } from '../../../dev/ig-stand-in/faults/body-faults';
import { FAULT_NAMES } from '../../../dev/ig-stand-in/faults/faults';
import { findSelectedModel, listBrokerPositions } from './account-model';

/** `hang` takes real time, and the other would claim a switch that the stand-in has not made. */
const EXCLUDED_FAULT_NAMES = ['hang', 'switch-to-active-account'];
const RANDOM_FAULT_NAMES = FAULT_NAMES.filter((name) => !EXCLUDED_FAULT_NAMES.includes(name));

/** Favours the selected account, where a change has the most effect. */
function pickModel(run) {
  const selected = findSelectedModel(run);
  return run.pick(selected ? [...run.models, selected, selected, selected] : run.models);
}

/** Changes at IG, which the app learns of only in a later sync. */
export const BROKER_STEPS = {
  movePrice(run) {
    const { target, epics } = pickModel(run);
    run.ig.movePrice({ ...target, epic: run.pick(epics), percent: run.pick([-8, -2, 1, 3, 7]) });
  },

  openPosition(run) {
    const model = pickModel(run);
    model.openedCount += 1;
    run.ig.openPosition({
      ...model.target,
      dealId: `OPENED${model.openedCount}`,
      epic: run.pick(model.epics),
      direction: run.pick(['BUY', 'SELL']),
      // Distinct sizes keep one dated position from being taken for the successor of another.
      size: model.openedCount / 100,
    });
  },

  closePosition(run) {
    const model = pickModel(run);
    const position = run.pick(listBrokerPositions(run, model));
    if (!position) return;
    run.ig.closePosition({ ...model.target, dealId: position.dealId });
    model.closedDealIds.push(position.dealId);
  },

  closeHalf(run) {
    const model = pickModel(run);
    const position = run.pick(
      listBrokerPositions(run, model).filter(({ expiry }) => expiry === 'DFB'),
    );
    if (!position) return;
    run.ig.closePosition({ ...model.target, dealId: position.dealId, size: position.size / 2 });
  },

  reopenPosition(run) {
    const model = pickModel(run);
    const dealId = model.closedDealIds.pop();
    if (!dealId) return;
    run.ig.reopenPosition({ ...model.target, dealId });
    model.reopenedDealIds.push(dealId);
  },

  injectFault({ ig, pick }) {
    ig.injectFault({ name: pick(RANDOM_FAULT_NAMES), requestCount: pick([1, 2, 4]) });
  },

  injectBodyFault({ ig, pick }) {
    ig.injectFault({ name: pick(Object.keys(BODY_FAULTS)), requestCount: pick([1, 3]) });
  },

  expireTokens: ({ ig }) => ig.expireTokens(),
};
