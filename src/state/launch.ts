import type { Unsubscribe } from '../services';
import { commitData, publishData, type AppStore } from './app-store';
import { syncAccount } from './sync/sync-account';
import { startSyncTimer } from './sync/sync-timer';
import { startWidgetUpdates } from './widgets';

/** Loads the stored data, then syncs. After a failure it can be called again. */
export async function loadStoredData(app: AppStore): Promise<void> {
  const { repository, credentialStore, appLifecycle } = app.services;
  try {
    const data = await repository.load();
    // The iOS keychain outlives an uninstall, so it can hold the login of an earlier install.
    if (!data.connection) await credentialStore.clear().catch(() => undefined);
    publishData(app, data);
    app.state.setState({ launchStatus: 'ready' });
  } catch {
    app.state.setState({ launchStatus: 'failed' });
    return;
  }
  if (appLifecycle.isInForeground()) void syncAccount(app);
}

/** Starts everything that runs while the app is mounted, and returns the function that stops it. */
export function startApp(app: AppStore): Unsubscribe {
  const stopSyncTimer = startSyncTimer(app);
  const stopWidgetUpdates = startWidgetUpdates(app);
  void loadStoredData(app);
  return () => {
    stopSyncTimer();
    stopWidgetUpdates();
  };
}

export function leaveWelcome(app: AppStore): Promise<void> {
  return commitData(app, (data) =>
    data.hasSeenWelcome ? data : { ...data, hasSeenWelcome: true },
  );
}
