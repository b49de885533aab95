import type { AccountKey } from '../domain/account';
import {
  findAlerts,
  getThrottleKey,
  groupAlertsByKind,
  selectThrottledTimes,
  type Alert,
} from '../domain/alerts';
import { getAccountData, type AccountSnapshot } from '../domain/stored-data';
import { formatAlertGroup } from '../format/alert-text';
import type { AlertTarget } from '../services';
import { selectAccountKey } from './app-state';
import { commitData, type AppStore } from './app-store';
import { getPreviousDetails, recordSupersededDetails } from './superseded-details';

function getAlertTarget(alert: Alert, accountKey: AccountKey): AlertTarget {
  const isAccountAlert = alert.kind === 'nearCloseOut' && alert.scope === 'account';
  return alert.position && !isAccountAlert
    ? { screen: 'position', dealId: alert.position.dealId, accountKey }
    : { screen: 'home', accountKey };
}

function recordShownAlerts(app: AppStore, throttleKeys: string[]): Promise<void> {
  const now = app.services.clock.getTime();
  const shownTimes = Object.fromEntries(throttleKeys.map((key) => [key, now]));
  return commitData(app, (data) =>
    // The keys hold account and deal ids, which must not be written back after an erase.
    data.connection
      ? { ...data, alertTimes: { ...selectThrottledTimes(data.alertTimes, now), ...shownTimes } }
      : data,
  );
}

/** Shows one notification for each kind of alert that the new figures raise, unless throttled. */
export async function showAlerts(
  app: AppStore,
  accountKey: AccountKey,
  previousSnapshot: AccountSnapshot | null,
): Promise<void> {
  const { notifier, clock } = app.services;
  if (!(await notifier.hasPermission())) return;

  // Read after the permission check, during which the user can disconnect or switch account.
  const state = app.state.getState();
  const { summary, data } = state;
  if (!summary || !data.connection || selectAccountKey(state) !== accountKey) return;

  const previousDetails = getPreviousDetails(getAccountData(data, accountKey), previousSnapshot);
  const alerts = findAlerts(summary, previousDetails, data.settings);
  const throttledTimes = selectThrottledTimes(data.alertTimes, clock.getTime());
  const dueAlerts = alerts.filter(
    (alert) => !(getThrottleKey(accountKey, alert) in throttledTimes),
  );

  const shownAlerts: Alert[] = [];
  try {
    for (const group of groupAlertsByKind(dueAlerts)) {
      const text = formatAlertGroup(group, data.connection.environment);
      await notifier.showAlert({ ...text, target: getAlertTarget(group[0], accountKey) });
      shownAlerts.push(...group);
      const throttleKeys = group.map((alert) => getThrottleKey(accountKey, alert));
      await recordShownAlerts(app, throttleKeys);
    }
  } finally {
    await recordSupersededDetails(app, accountKey, previousDetails, { alerts, shownAlerts });
  }
}
