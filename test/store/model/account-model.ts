import { selectAccountKey } from '../../../src/state/app-state';
import { getState } from '../../harness/store-helpers';

const ENVIRONMENTS = ['live', 'demo'];

/** The markets that steps trade in. The first of the spread-bet account is a dated contract. */
const EPICS_BY_ACCOUNT_ID = {
  ABC12: ['IX.D.FTSE.MONTH1.IP', 'IX.D.FTSE.DAILY.IP', 'IX.D.CAC.DAILY.IP', 'KA.D.OCDO.DAILY.IP'],
  CFD34: ['IX.D.FTSE.CFD.IP', 'CS.D.EURUSD.MINI.IP', 'IX.D.SPTRD.IFS.IP'],
};

export const ACCOUNT_IDS = Object.keys(EPICS_BY_ACCOUNT_ID);

/** What the user has done in each account. It uses none of the app's rules. */
export function createAccountModels() {
  return ENVIRONMENTS.flatMap((environment) =>
    ACCOUNT_IDS.map((accountId) => ({
      key: `${environment}:${accountId}`,
      target: { environment, accountId },
      epics: EPICS_BY_ACCOUNT_ID[accountId],
      amountByDealId: new Map(),
      closedDealIds: [],
      reopenedDealIds: [],
      /** Numbers new deals, so the same deal ids occur in every account. */
      openedCount: 0,
    })),
  );
}

export function findSelectedModel({ app, models }) {
  return models.find(({ key }) => key === selectAccountKey(getState(app)));
}

/** Returns the account's open positions as the stand-in holds them. */
export function listBrokerPositions({ ig }, { target }) {
  return ig
    .getAccount(target)
    .positions.map(({ position, market }) => ({ ...position, ...market }));
}
