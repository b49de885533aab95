import { convertToProblem, needsUserAction, type Problem } from '../../domain/problem';
import { showAlerts } from '../alerts';
import { getSelection, selectCanRefresh, selectIsConnected } from '../app-state';
import type { AppStore } from '../app-store';
import { getSyncProgress } from '../broker-link';
import { isPaused } from '../broker-task';
import { syncCharges } from './sync-charges';
import { isStillSelected, readAccountData, type SyncContext } from './sync-context';
import { syncFigures } from './sync-figures';

function areRequestsBlocked(app: AppStore): boolean {
  return isPaused(app) || needsUserAction(app.state.getState().problem);
}

export function canSync(app: AppStore): boolean {
  return selectIsConnected(app.state.getState()) && !app.link.isClosed && !areRequestsBlocked(app);
}

/** Keeps a pause or a refusal that another task recorded while this sync ran. */
function recordSyncProblem(context: SyncContext, problem: Problem | null): void {
  const { app } = context;
  const isBlockingProblemShown = app.state.getState().problem !== null && areRequestsBlocked(app);
  if (isStillSelected(context) && !isBlockingProblemShown) app.state.setState({ problem });
}

async function runSync(context: SyncContext): Promise<void> {
  const { app } = context;
  const previousSnapshot = readAccountData(context).snapshot;
  try {
    await syncFigures(context);
  } catch (error) {
    recordSyncProblem(context, convertToProblem(error));
    return;
  }
  recordSyncProblem(context, null);
  if (!isStillSelected(context)) return;
  // An alert that fails is not recorded as shown, so the next sync raises it again.
  await showAlerts(app, context.accountKey, previousSnapshot).catch(() => undefined);
  await syncCharges(context);
}

/** Syncs the selected account, or joins its running sync. Failures go to `problem`. */
export async function syncAccount(app: AppStore): Promise<void> {
  const selection = getSelection(app.state.getState().data);
  if (!selection || !canSync(app)) return;

  const { link } = app;
  const progress = getSyncProgress(link, selection.accountKey);
  const context = { ...selection, app, link, progress };
  app.state.setState({ isSyncing: true });
  progress.runningSync ??= runSync(context).finally(() => {
    progress.runningSync = null;
    if (isStillSelected(context)) app.state.setState({ isSyncing: false });
  });
  await progress.runningSync;
}

/** The user's own refresh. Unlike the timer, it also prompts again or retries a refused sign-in. */
export async function refreshAccount(app: AppStore): Promise<void> {
  app.state.setState({ now: app.services.clock.getTime() });
  const state = app.state.getState();
  if (!selectCanRefresh(state)) return;
  if (needsUserAction(state.problem)) app.state.setState({ problem: null });
  await syncAccount(app);
}
