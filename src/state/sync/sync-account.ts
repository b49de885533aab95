import { convertToProblem, needsUserAction } from '../../domain/problem';
import { showAlerts } from '../alerts';
import { getSelection, selectCanRefresh } from '../app-state';
import type { AppStore } from '../app-store';
import { getSyncProgress } from '../broker-link';
import { isPaused } from '../broker-task';
import { syncCharges } from './sync-charges';
import { isStillSelected, readAccountData, type SyncContext } from './sync-context';
import { syncFigures } from './sync-figures';

function areRequestsBlocked(app: AppStore): boolean {
  return isPaused(app) || needsUserAction(app.state.getState().problem);
}

async function runSync(context: SyncContext): Promise<void> {
  const { app } = context;
  const previousSnapshot = readAccountData(context).snapshot;
  try {
    await syncFigures(context);
  } catch (error) {
    if (isStillSelected(context)) app.state.setState({ problem: convertToProblem(error) });
    return;
  }
  if (!isStillSelected(context)) return;
  if (!areRequestsBlocked(app)) app.state.setState({ problem: null });
  // An alert that fails is not recorded as shown, so the next sync raises it again.
  await showAlerts(app, context.accountKey, previousSnapshot).catch(() => undefined);
  await syncCharges(context);
}

/** Syncs the selected account, or joins its running sync. Failures go to `problem`. */
export async function syncAccount(app: AppStore): Promise<void> {
  const selection = getSelection(app.state.getState().data);
  const { link } = app;
  if (!selection || link.isClosed || areRequestsBlocked(app)) return;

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
