import { dequal } from 'dequal';
import type { AccountKey } from '../domain/account';
import type { Alert } from '../domain/alerts';
import { upsertBy } from '../domain/collections';
import type { MarketDetails } from '../domain/market';
import {
  getAccountData,
  replaceAccountData,
  type AccountData,
  type AccountSnapshot,
} from '../domain/stored-data';
import { commitData, type AppStore } from './app-store';

const getEpic = (details: MarketDetails) => details.instrument.epic;

function listRateAlertEpics(alerts: readonly Alert[]): string[] {
  return alerts.flatMap((alert) =>
    alert.kind === 'marginRateChange' ? alert.position.valuation.position.instrument.epic : [],
  );
}

/** Returns the details that the current margin tiers are compared with. */
export function getPreviousDetails(
  { supersededDetails }: AccountData,
  previousSnapshot: AccountSnapshot | null,
): MarketDetails[] {
  return upsertBy(previousSnapshot?.marketDetails ?? [], supersededDetails, getEpic);
}

/**
 * A tier change happens once, unlike the other alerts' conditions. The earlier tiers are therefore
 * kept while its alert is throttled or has failed, and while the current tiers are unknown.
 */
export function recordSupersededDetails(
  app: AppStore,
  accountKey: AccountKey,
  previousDetails: readonly MarketDetails[],
  { alerts, shownAlerts }: { alerts: readonly Alert[]; shownAlerts: readonly Alert[] },
): Promise<void> {
  const announcedEpics = new Set(listRateAlertEpics(shownAlerts));
  const unannouncedEpics = listRateAlertEpics(alerts).filter((epic) => !announcedEpics.has(epic));
  return commitData(app, (data) => {
    const account = getAccountData(data, accountKey);
    if (!account.snapshot) return data;
    const epicsWithoutTiers = account.snapshot.marketDetails
      .filter(({ marginBands }) => marginBands.length === 0)
      .map(getEpic);
    const keptEpics = new Set([...unannouncedEpics, ...epicsWithoutTiers]);
    const supersededDetails = previousDetails.filter(
      (details) => details.marginBands.length > 0 && keptEpics.has(getEpic(details)),
    );
    if (dequal(supersededDetails, account.supersededDetails)) return data;
    return replaceAccountData(data, accountKey, { ...account, supersededDetails });
  });
}
