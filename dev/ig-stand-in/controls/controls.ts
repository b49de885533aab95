import * as v from 'valibot';
import { getFixtureName, loadFixture } from '../fixtures/load-fixture';
import { cloneJson, createAccountStates, createState, type StandInState } from '../state';
import type { Fixture } from '../wire-types';
import { createAccountControls } from './account-controls';
import { createConnectionControls, releaseHeldResponses } from './connection-controls';
import {
  ACCOUNT_ENTRIES,
  defineControl,
  ENVIRONMENT_ENTRIES,
  selectAccounts,
  selectEnvironments,
} from './define-control';
import { createMarketControls } from './market-controls';
import { createPositionControls } from './position-controls';

// Rows are not validated, so that a test can serve malformed ones.
const FixtureShapeSchema = v.object({
  accounts: v.array(
    v.object({
      account: v.object({ accountId: v.string() }),
      positions: v.array(v.unknown()),
      workingOrders: v.array(v.unknown()),
      marketDetails: v.array(v.unknown()),
      transactions: v.array(v.unknown()),
    }),
  ),
});

const FixtureSchema = v.custom<string | Fixture>(
  (input) => typeof input === 'string' || v.is(FixtureShapeSchema, input),
  'fixture must be a name or an object in case format',
);

export function createControls(state: StandInState, initialFixture: string | Fixture) {
  return {
    ...createMarketControls(state),
    ...createPositionControls(state),
    ...createAccountControls(state),
    ...createConnectionControls(state),

    /** Replaces the accounts. Sessions, faults, allowances and the request log are kept. */
    loadFixture: defineControl({ ...ENVIRONMENT_ENTRIES, fixture: FixtureSchema }, (input) => {
      const fixture = loadFixture(input.fixture, state.getTime());
      state.fixtureName = getFixtureName(input.fixture);
      for (const environment of selectEnvironments(state, input)) {
        environment.accounts = createAccountStates(fixture);
      }
    }),

    /** Restores the state that the server started with. */
    reset: () => {
      releaseHeldResponses(state);
      const fixture = loadFixture(initialFixture, state.getTime());
      Object.assign(state, createState(getFixtureName(initialFixture), fixture, state.getTime));
    },

    /** A copy of the selected account's rows; from live unless `environment` is given. */
    getAccount: defineControl(ACCOUNT_ENTRIES, (target) =>
      cloneJson(selectAccounts(state, target)[0]),
    ),
  };
}

export type StandInControls = ReturnType<typeof createControls>;
