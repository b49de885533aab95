import { dequal } from 'dequal';
import type { AccountKey } from './account';
import type { AccountSummary, PositionSummary } from './account-summary';
import { groupBy, indexBy } from './collections';
import type { MarketDetails } from './market';
import { isApproximateDistanceWithOrders } from './risk/account-risk';
import { getDistancePercent } from './risk/distance';
import type { MarginState } from './risk/thresholds';
import type { Settings } from './settings';
import { HOUR_MS, type Timestamp } from './time';

const THROTTLE_INTERVAL_MS = HOUR_MS;

/** The shorter of the whole account's close-out distances with and without pending orders. */
export interface AccountCloseOut {
  distancePercent: number;
  includesOrders: boolean;
  isEstimate: boolean;
  isReached: boolean;
}

export type Alert =
  | { kind: 'marginCall'; position: null; state: Exclude<MarginState, 'fine'> }
  | {
      kind: 'nearCloseOut';
      scope: 'market';
      position: PositionSummary;
      distancePercent: number;
      account: AccountCloseOut | null;
    }
  | {
      kind: 'nearCloseOut';
      scope: 'account';
      /** The account's nearest position. */
      position: PositionSummary | null;
      account: AccountCloseOut;
    }
  | { kind: 'marginRateChange'; position: PositionSummary };

/** The alerts of one kind from one sync, nearest to close-out first. They share a notification. */
export type AlertGroup = [Alert, ...Alert[]];

function findMarginCallAlerts({ risk: { state } }: AccountSummary): Alert[] {
  return state === 'fine' ? [] : [{ kind: 'marginCall', position: null, state }];
}

function getAccountCloseOut({ risk }: AccountSummary): AccountCloseOut | null {
  const distance = risk.shortestDistances.closeOut;
  const distancePercent = getDistancePercent(distance);
  if (distancePercent === null) return null;
  return {
    distancePercent,
    includesOrders: distance !== risk.distances.closeOut,
    isEstimate: isApproximateDistanceWithOrders(risk),
    isReached: risk.state === 'closeOut',
  };
}

function findNearCloseOutAlerts(summary: AccountSummary, limitPercent: number): Alert[] {
  const { risk, positions, positionByDealId } = summary;
  const kind = 'nearCloseOut';
  const account = getAccountCloseOut(summary);
  // At the close-out level every distance is 0, so no position is nearer than another.
  if (account?.isReached) return [{ kind, scope: 'account', position: null, account }];

  const marketAlerts = positions.flatMap((position): Alert | [] => {
    const distancePercent = getDistancePercent(position.risk.closeOut);
    const isNear = distancePercent !== null && distancePercent < limitPercent;
    return isNear ? { kind, scope: 'market', position, distancePercent, account } : [];
  });
  if (marketAlerts.length > 0) return marketAlerts;

  if (!account || account.distancePercent >= limitPercent) return [];
  const nearest = risk.closestPosition && positionByDealId.get(risk.closestPosition.dealId);
  return [{ kind, scope: 'account', position: nearest ?? null, account }];
}

/** Returns an alert for each position whose tiers differ from those in `previousDetails`. */
function findMarginRateAlerts(
  { positions }: AccountSummary,
  previousDetails: readonly MarketDetails[],
): Alert[] {
  const previousByEpic = indexBy(previousDetails, (details) => details.instrument.epic);
  return positions.flatMap((position): Alert | [] => {
    const { epic } = position.valuation.position.instrument;
    const before = previousByEpic.get(epic)?.marginBands ?? [];
    const after = position.valuation.terms.details?.marginBands ?? [];
    const hasChanged = before.length > 0 && after.length > 0 && !dequal(before, after);
    return hasChanged ? { kind: 'marginRateChange', position } : [];
  });
}

export function findAlerts(
  summary: AccountSummary,
  previousDetails: readonly MarketDetails[],
  settings: Settings,
): Alert[] {
  return [
    ...findMarginCallAlerts(summary),
    ...findNearCloseOutAlerts(summary, Number(settings.nearCloseOutPercent)),
    ...findMarginRateAlerts(summary, previousDetails),
  ].filter((alert) => settings.isAlertEnabled[alert.kind]);
}

export function groupAlertsByKind(alerts: readonly Alert[]): AlertGroup[] {
  return [...groupBy(alerts, (alert) => alert.kind).values()].filter(
    (group): group is AlertGroup => group.length > 0,
  );
}

export function getThrottleKey(accountKey: AccountKey, { kind, position }: Alert): string {
  return `${accountKey} ${kind} ${position?.dealId ?? 'account'}`;
}

/** Keeps the entries within the throttle interval. A future time follows a clock change. */
export function selectThrottledTimes(
  alertTimes: Record<string, Timestamp>,
  now: Timestamp,
): Record<string, Timestamp> {
  return Object.fromEntries(
    Object.entries(alertTimes).filter(
      ([, time]) => time <= now && now - time < THROTTLE_INTERVAL_MS,
    ),
  );
}
