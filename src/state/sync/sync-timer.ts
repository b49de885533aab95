import { SECOND_MS } from '../../domain/time';
import type { Unsubscribe } from '../../services';
import type { AppStore } from '../app-store';
import { canSync, syncAccount } from './sync-account';

const TICK_INTERVAL_MS = SECOND_MS;
const SYNC_INTERVAL_MS = 30 * SECOND_MS;
const ROUTINE_REQUEST_COUNT = 3;
/** A demo key sustains 8 requests a minute. */
const DELAY_PER_EXTRA_REQUEST_MS = 7.5 * SECOND_MS;
const MAX_EXTRA_DELAY_MS = 30 * SECOND_MS;

function calculateSyncDelayMs(requestCount: number): number {
  const extraCount = Math.max(0, requestCount - ROUTINE_REQUEST_COUNT);
  return SYNC_INTERVAL_MS + Math.min(MAX_EXTRA_DELAY_MS, extraCount * DELAY_PER_EXTRA_REQUEST_MS);
}

/** Syncs on every return to the foreground and at intervals there, and keeps `now` current. */
export function startSyncTimer(app: AppStore): Unsubscribe {
  const { appLifecycle, broker, clock } = app.services;
  let lastSyncStartedAt = clock.getTime();
  let requestCountAtTimedSync = broker.getRequestCount();
  let cancelTick: Unsubscribe | undefined;

  function startTimedSync() {
    if (app.state.getState().isSyncing || !canSync(app)) return;
    requestCountAtTimedSync = broker.getRequestCount();
    void syncAccount(app);
  }

  function handleTick() {
    const now = clock.getTime();
    app.state.setState({ now });
    const delayMs = calculateSyncDelayMs(broker.getRequestCount() - requestCountAtTimedSync);
    // The absolute value keeps the timer running after the device's clock is set back.
    if (Math.abs(now - lastSyncStartedAt) >= delayMs) startTimedSync();
    cancelTick = clock.scheduleCallback(handleTick, TICK_INTERVAL_MS);
  }

  function handleLifecycleChange(isInForeground: boolean) {
    cancelTick?.();
    if (!isInForeground) return;
    startTimedSync();
    handleTick();
  }

  const unsubscribeFromState = app.state.subscribe((state, previous) => {
    if (state.isSyncing && !previous.isSyncing) lastSyncStartedAt = clock.getTime();
  });
  const unsubscribeFromLifecycle = appLifecycle.subscribe(handleLifecycleChange);
  handleLifecycleChange(appLifecycle.isInForeground());

  return () => {
    cancelTick?.();
    unsubscribeFromState();
    unsubscribeFromLifecycle();
  };
}
