import * as v from 'valibot';
import { ROUTE_NAMES } from '../api/messages';
import { FAULT_NAMES } from '../faults/faults';
import type { StandInState } from '../state';
import { defineControl, ENVIRONMENT_ENTRIES, selectEnvironments } from './define-control';

const RouteSchema = v.optional(v.picklist(ROUTE_NAMES));
const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export function releaseHeldResponses(state: StandInState) {
  state.hold = null;
  for (const sendResponse of state.heldResponses.splice(0)) sendResponse();
}

export function createConnectionControls(state: StandInState) {
  return {
    expireTokens: defineControl(ENVIRONMENT_ENTRIES, (target) => {
      for (const environment of selectEnvironments(state, target)) {
        environment.sessions = [];
      }
    }),

    /** Existing tokens stay valid; call `expireTokens` to force a sign-in. */
    changePassword: defineControl({ ...ENVIRONMENT_ENTRIES, password: v.string() }, (input) => {
      for (const environment of selectEnvironments(state, input)) {
        environment.password = input.password;
      }
    }),

    /** A `null` value disables the allowance. */
    setAllowance: defineControl(
      { ...ENVIRONMENT_ENTRIES, requestsPerMinute: v.nullable(v.pipe(v.number(), v.minValue(0))) },
      (input) => {
        for (const environment of selectEnvironments(state, input)) {
          environment.requestsPerMinute = input.requestsPerMinute;
        }
      },
    ),

    injectFault: defineControl(
      {
        ...ENVIRONMENT_ENTRIES,
        name: v.picklist(FAULT_NAMES),
        route: RouteSchema,
        requestCount: v.optional(CountSchema),
      },
      (fault) => {
        state.faults.push(fault);
      },
    ),

    /** Clears the faults called `name`, or all of them. */
    clearFaults: defineControl({ name: v.optional(v.picklist(FAULT_NAMES)) }, ({ name }) => {
      state.faults = name ? state.faults.filter((fault) => fault.name !== name) : [];
    }),

    /** A held response is computed when its request arrives and sent on release. */
    holdResponses: defineControl(
      { route: RouteSchema, requestCount: v.optional(CountSchema) },
      (hold) => {
        state.hold = hold;
      },
    ),

    releaseResponses: () => releaseHeldResponses(state),

    getHeldResponseCount: () => state.heldResponses.length,

    getRequests: () => [...state.requests],

    clearRequests: () => {
      state.requests = [];
    },
  };
}
