import type { Environment } from '../../src/domain/account';
import type { IgResponse, RouteName } from './api/messages';
import { STAND_IN_CREDENTIALS } from './credentials';
import type { FaultName } from './faults/faults';
import type { Fixture, FixtureAccount, PositionRow, Quote } from './wire-types';

export const ENVIRONMENTS = ['live', 'demo'] as const satisfies Environment[];

const REQUESTS_PER_MINUTE: Record<Environment, number> = { live: 30, demo: 10 };

export interface AccountState extends FixtureAccount {
  closedPositions: PositionRow[];
  /** The last non-null quote by epic. IG still values a position whose price it withholds. */
  lastQuotes: Record<string, Quote>;
}

export interface Session {
  clientToken: string;
  accountToken: string;
  accountId: string;
  lastUseTimeMs: number;
}

export interface EnvironmentState {
  accounts: AccountState[];
  password: string;
  failedSignInCount: number;
  lockEndTimeMs: number;
  sessions: Session[];
  /** `null` disables the allowance. */
  requestsPerMinute: number | null;
  requestTimesMs: number[];
}

export interface RecordedRequest {
  method: string;
  /** Relative to the base URL, for example `/positions`. */
  path: string;
  query: Record<string, string>;
  version: number;
  timeMs: number;
  environment: Environment;
  /** The account that the request's tokens select; `null` without valid tokens. */
  accountId: string | null;
  route: RouteName;
  /** `null` when the connection was dropped or left without a response. */
  status: number | null;
}

export interface ActiveFault {
  name: FaultName;
  route?: RouteName;
  environment?: Environment;
  /** Requests left to affect; unlimited when absent. */
  requestCount?: number;
}

export interface StandInState {
  getTime: () => number;
  fixtureName: string;
  environments: Record<Environment, EnvironmentState>;
  requests: RecordedRequest[];
  faults: ActiveFault[];
  /** The last successful GET response by URL, for the caching proxy fault. */
  responseCache: Map<string, IgResponse>;
  /** Without `route` or `requestCount`, every response is held. */
  hold: { route?: RouteName; requestCount?: number } | null;
  heldResponses: (() => void)[];
  createdDealCount: number;
}

// Not structuredClone: under Jest it returns objects of another realm, or is a polyfill.
export const cloneJson = <Value>(value: Value) => JSON.parse(JSON.stringify(value)) as Value;

export function createAccountStates(fixture: Fixture): AccountState[] {
  return cloneJson(fixture.accounts).map((account) => ({
    ...account,
    closedPositions: [],
    lastQuotes: {},
  }));
}

function createEnvironmentState(environment: Environment, fixture: Fixture): EnvironmentState {
  return {
    accounts: createAccountStates(fixture),
    password: STAND_IN_CREDENTIALS[environment].password,
    failedSignInCount: 0,
    lockEndTimeMs: 0,
    sessions: [],
    requestsPerMinute: REQUESTS_PER_MINUTE[environment],
    requestTimesMs: [],
  };
}

export function createState(
  fixtureName: string,
  fixture: Fixture,
  getTime: () => number,
): StandInState {
  return {
    getTime,
    fixtureName,
    environments: {
      live: createEnvironmentState('live', fixture),
      demo: createEnvironmentState('demo', fixture),
    },
    requests: [],
    faults: [],
    responseCache: new Map(),
    hold: null,
    heldResponses: [],
    createdDealCount: 0,
  };
}
