import express from 'express';
import { ROUTE_NAMES } from '../api/messages';
import { STAND_IN_CREDENTIALS } from '../credentials';
import { FAULT_NAMES, FAULTS } from '../faults/faults';
import { FIXTURE_NAMES } from '../fixtures/load-fixture';
import { ENVIRONMENTS, type StandInState } from '../state';
import { listMarkets } from '../wire-rows';
import type { StandInControls } from './controls';

const RECENT_REQUEST_COUNT = 12;

function buildPageState(state: StandInState) {
  return {
    fixtureName: state.fixtureName,
    fixtureNames: FIXTURE_NAMES,
    routeNames: ROUTE_NAMES,
    faultLabels: Object.fromEntries(FAULT_NAMES.map((name) => [name, FAULTS[name].label])),
    faults: state.faults,
    isHolding: state.hold !== null,
    heldResponseCount: state.heldResponses.length,
    recentRequests: state.requests.slice(-RECENT_REQUEST_COUNT).reverse(),
    environments: ENVIRONMENTS.map((name) => {
      const { password, requestsPerMinute, accounts } = state.environments[name];
      return {
        ...STAND_IN_CREDENTIALS[name],
        password,
        requestsPerMinute,
        accounts: accounts.map((account) => ({
          account: account.account,
          positions: account.positions,
          closedPositions: account.closedPositions,
          workingOrders: account.workingOrders,
          markets: listMarkets(account),
        })),
      };
    }),
  };
}

/** `POST /<control name>` takes the control's input as JSON and returns `{ result }`. */
export function createControlRouter(state: StandInState, controls: StandInControls) {
  const router = express.Router().use(express.json({ limit: '20mb' }));
  router.get('/state', (_request, response) => {
    response.json(buildPageState(state));
  });
  for (const [name, control] of Object.entries(controls)) {
    router.post(`/${name}`, (request, response) => {
      try {
        response.json({ result: (control as (input: unknown) => unknown)(request.body) });
      } catch (error) {
        response.status(400).json({ error: String(error) });
      }
    });
  }
  return router;
}
