import { dequal } from 'dequal';
import type { AccountKey } from '../domain/account';
import {
  findAlerts,
  getThrottleKey,
  groupAlertsByKind,
  selectThrottledTimes,
  type Alert,
} from '../domain/alerts';
import { upsertBy } from '../domain/collections';
import type { MarketDetails } from '../domain/market';
import { getAccountData, replaceAccountData, type AccountSnapshot } from '../domain/stored-data';
import { formatAlertGroup } from '../format/alert-text';
import type { AlertTarget } from '../services';
import { selectAccountKey } from './app-state';
import { commitData, type AppStore } from './app-store';

const getEpic = (details: MarketDetails) => details.instrument.epic;

function getAlertTarget(alert: Alert): AlertTarget {
  const isAccountAlert = alert.kind === 'nearCloseOut' && alert.scope === 'account';
  return alert.position && !isAccountAlert
    ? { screen: 'position', dealId: alert.position.dealId }
    : { screen: 'home' };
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

function hasRateAlert(alerts: readonly Alert[], details: MarketDetails): boolean {
  return alerts.some(
    (alert) =>
      alert.kind === 'marginRateChange' &&
      alert.position.valuation.position.instrument.epic === getEpic(details),
  );
}

/**
 * A tier change happens once, unlike the other alerts' conditions. The earlier tiers are therefore
 * kept while its alert is throttled or has failed, and while the current tiers are unknown.
 */
function recordSupersededDetails(
  app: AppStore,
  accountKey: AccountKey,
  previousDetails: readonly MarketDetails[],
  isUnannounced: (details: MarketDetails) => boolean,
): Promise<void> {
  return commitData(app, (data) => {
    const account = getAccountData(data, accountKey);
    if (!account.snapshot) return data;
    const epicsWithoutTiers = account.snapshot.marketDetails
      .filter(({ marginBands }) => marginBands.length === 0)
      .map(getEpic);
    const supersededDetails = previousDetails
      .filter(({ marginBands }) => marginBands.length > 0)
      .filter((details) => isUnannounced(details) || epicsWithoutTiers.includes(getEpic(details)));
    if (dequal(supersededDetails, account.supersededDetails)) return data;
    return replaceAccountData(data, accountKey, { ...account, supersededDetails });
  });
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

  const { supersededDetails } = getAccountData(data, accountKey);
  const previousDetails = upsertBy(
    previousSnapshot?.marketDetails ?? [],
    supersededDetails,
    getEpic,
  );
  const alerts = findAlerts(summary, previousDetails, data.settings);
  const throttledTimes = selectThrottledTimes(data.alertTimes, clock.getTime());
  const dueAlerts = alerts.filter(
    (alert) => !(getThrottleKey(accountKey, alert) in throttledTimes),
  );

  const shownAlerts: Alert[] = [];
  try {
    for (const group of groupAlertsByKind(dueAlerts)) {
      const text = formatAlertGroup(group, data.connection.environment);
      await notifier.showAlert({ ...text, target: getAlertTarget(group[0]) });
      shownAlerts.push(...group);
      const throttleKeys = group.map((alert) => getThrottleKey(accountKey, alert));
      await recordShownAlerts(app, throttleKeys);
    }
  } finally {
    const isUnannounced = (details: MarketDetails) =>
      hasRateAlert(alerts, details) && !hasRateAlert(shownAlerts, details);
    await recordSupersededDetails(app, accountKey, previousDetails, isUnannounced);
  }
}
