import type { AccountKey } from '../domain/account';
import { findAlerts, getThrottleKey, selectThrottledTimes, type Alert } from '../domain/alerts';
import type { AccountSnapshot } from '../domain/stored-data';
import { formatAlert } from '../format/alert-text';
import type { AlertTarget } from '../services';
import { commitData, type AppStore } from './app-store';

function getAlertTarget(alert: Alert): AlertTarget {
  const isAccountAlert = alert.kind === 'nearCloseOut' && alert.scope !== 'market';
  return alert.position && !isAccountAlert
    ? { screen: 'position', dealId: alert.position.dealId }
    : { screen: 'home' };
}

/** Shows the alerts that the selected account's new figures raise and that are not throttled. */
export async function showAlerts(
  app: AppStore,
  accountKey: AccountKey,
  previousSnapshot: AccountSnapshot | null,
): Promise<void> {
  const { notifier, clock } = app.services;
  const { summary, data } = app.state.getState();
  if (!summary || !data.connection) return;
  const now = clock.getTime();
  const throttledTimes = selectThrottledTimes(data.alertTimes, now);
  const alerts = findAlerts(summary, previousSnapshot?.marketDetails ?? [], data.settings).filter(
    (alert) => !(getThrottleKey(accountKey, alert) in throttledTimes),
  );
  if (alerts.length === 0 || !(await notifier.hasPermission())) return;

  for (const alert of alerts) {
    const text = formatAlert(alert, data.connection.environment);
    await notifier.showAlert({ ...text, target: getAlertTarget(alert) });
  }
  const shownTimes = Object.fromEntries(alerts.map((a) => [getThrottleKey(accountKey, a), now]));
  await commitData(app, (latest) => ({
    ...latest,
    alertTimes: { ...selectThrottledTimes(latest.alertTimes, now), ...shownTimes },
  }));
}
