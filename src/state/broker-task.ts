import { convertToProblem, needsUserAction, ProblemError } from '../domain/problem';
import type { BrokerSession } from '../services';
import { ALLOWANCE_PAUSE_MS, selectPauseSeconds } from './app-state';
import type { AppStore } from './app-store';
import type { BrokerLink } from './broker-link';
import { assertLinkIsOpen, getSession } from './sign-in';

type BrokerTask<T> = (session: BrokerSession) => Promise<T>;

export function isPaused({ state, services }: AppStore): boolean {
  const { pausedUntil } = state.getState();
  return selectPauseSeconds({ now: services.clock.getTime(), pausedUntil }) > 0;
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

/**
 * A pause or a failure to sign in applies to every task, whichever one met it. Other refusals may
 * concern one account or endpoint only, so they are left to the task's caller.
 */
function recordBlockingProblem(app: AppStore, link: BrokerLink, error: unknown): void {
  const problem = convertToProblem(error);
  const isRateLimited = problem.kind === 'rateLimited';
  const isSignInBlocked = link.session === null && needsUserAction(problem);
  if (isRateLimited) startPause(app);
  if (isRateLimited || isSignInBlocked) app.state.setState({ problem });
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
    const session = await getSession(app, link);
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
      recordBlockingProblem(app, link, error);
      throw error;
    }
  });
}
