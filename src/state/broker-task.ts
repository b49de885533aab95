import { convertToProblem, needsUserAction, ProblemError } from '../domain/problem';
import { MINUTE_MS } from '../domain/time';
import type { BrokerSession } from '../services';
import type { AppStore } from './app-store';
import type { BrokerLink } from './broker-link';
import { assertLinkIsOpen, getSession } from './sign-in';

const ALLOWANCE_PAUSE_MS = MINUTE_MS;

type BrokerTask<T> = (session: BrokerSession) => Promise<T>;

export function isPaused({ state, services }: AppStore): boolean {
  return services.clock.getTime() < state.getState().pausedUntil;
}

export function startPause({ state, services }: AppStore): void {
  const now = services.clock.getTime();
  state.setState({ now, pausedUntil: now + ALLOWANCE_PAUSE_MS });
}

function assertRequestsAreAllowed(app: AppStore, link: BrokerLink): void {
  assertLinkIsOpen(link);
  if (isPaused(app)) throw new ProblemError('rateLimited');
  const { problem } = app.state.getState();
  if (problem && needsUserAction(problem)) throw new ProblemError(problem.kind, problem.errorCode);
}

/** A pause or a refusal applies to every request, whichever task met it. */
function recordBlockingProblem(app: AppStore, error: unknown): void {
  const problem = convertToProblem(error);
  if (problem.kind === 'rateLimited') startPause(app);
  if (problem.kind === 'rateLimited' || needsUserAction(problem)) app.state.setState({ problem });
}

/**
 * Runs `task` on a session whose active account is `accountId`. If the session has expired, signs
 * in again and repeats the task, once. Rejects with `disconnected` if the link closes meanwhile.
 */
export function runBrokerTask<T>(
  app: AppStore,
  link: BrokerLink,
  accountId: string,
  task: BrokerTask<T>,
): Promise<T> {
  async function attemptTask(canSignInAgain: boolean): Promise<T> {
    const session = await getSession(app.services, link);
    try {
      await session.selectAccount(accountId);
      assertLinkIsOpen(link);
      return await task(session);
    } catch (error) {
      assertLinkIsOpen(link);
      if (convertToProblem(error).kind !== 'sessionExpired') throw error;
      link.session = null;
      if (!canSignInAgain) throw error;
      return attemptTask(false);
    }
  }

  return link.runExclusiveTask(async () => {
    assertRequestsAreAllowed(app, link);
    try {
      const hasSession = link.session !== null;
      const result = await attemptTask(hasSession);
      assertLinkIsOpen(link);
      return result;
    } catch (error) {
      assertLinkIsOpen(link);
      recordBlockingProblem(app, error);
      throw error;
    }
  });
}
