import { BrokerError, type BrokerErrorKind } from './broker-error';

type AppProblemKind =
  | 'signInRefused'
  | 'noSupportedAccount'
  | 'unlockCancelled'
  | 'noPasscode'
  | 'credentialsMissing'
  | 'credentialStoreFailed'
  | 'disconnected'
  | 'saveFailed'
  | 'positionClosed'
  | 'unexpected';

export type ProblemKind = BrokerErrorKind | AppProblemKind;

/** Why a use case failed, in a form that is safe to keep and to show. */
export interface Problem {
  kind: ProblemKind;
  errorCode: string | null;
}

export class ProblemError extends Error {
  override readonly name = 'ProblemError';
  readonly kind: ProblemKind;
  readonly errorCode: string | null;

  constructor(kind: ProblemKind, errorCode: string | null = null) {
    super(`Use case failed with kind=${kind}, errorCode=${errorCode ?? 'none'}`);
    this.kind = kind;
    this.errorCode = errorCode;
  }
}

export function convertToProblem(error: unknown): Problem {
  return error instanceof ProblemError || error instanceof BrokerError
    ? { kind: error.kind, errorCode: error.errorCode }
    : { kind: 'unexpected', errorCode: null };
}

/**
 * How syncing resumes after a problem:
 * - `timer`: only the timer retries, because IG cannot be reached.
 * - `pause`: nothing is sent until the pause ends.
 * - `nextSync`: the timer or a manual refresh retries.
 * - `unlock`, `retry`, `reconnect`: nothing is sent until the user takes that action.
 */
export type Recovery = 'timer' | 'pause' | 'nextSync' | 'unlock' | 'retry' | 'reconnect';

const RECOVERY_BY_KIND: Record<ProblemKind, Recovery> = {
  offline: 'timer',
  timeout: 'timer',
  serverError: 'timer',
  invalidResponse: 'timer',
  rateLimited: 'pause',
  requestRefused: 'nextSync',
  saveFailed: 'nextSync',
  positionClosed: 'nextSync',
  disconnected: 'nextSync',
  unexpected: 'nextSync',
  unlockCancelled: 'unlock',
  sessionExpired: 'unlock',
  noPasscode: 'retry',
  credentialStoreFailed: 'retry',
  apiKeyDisabled: 'retry',
  accountLocked: 'retry',
  accountSuspended: 'retry',
  accountUnavailable: 'retry',
  actionRequiredAtIg: 'retry',
  defaultAccountUnavailable: 'retry',
  shareDealingDefault: 'retry',
  noSupportedAccount: 'retry',
  signInRefused: 'retry',
  invalidCredentials: 'reconnect',
  invalidUsername: 'reconnect',
  invalidApiKey: 'reconnect',
  encryptionRequired: 'reconnect',
  credentialsMissing: 'reconnect',
};

export function getRecovery({ kind }: Problem): Recovery {
  return RECOVERY_BY_KIND[kind];
}

export function needsUserAction(problem: Problem | null): boolean {
  return problem !== null && ['unlock', 'retry', 'reconnect'].includes(getRecovery(problem));
}
