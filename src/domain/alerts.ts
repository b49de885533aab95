import { dequal } from 'dequal';
import type { AccountKey } from './account';
import type { AccountSummary, PositionSummary } from './account-summary';
import { indexBy } from './collections';
import type { MarketDetails } from './market';
import { getDistancePercent, type Distance } from './risk/distance';
import type { MarginState } from './risk/thresholds';
import type { Settings } from './settings';
import { HOUR_MS, type Timestamp } from './time';

const THROTTLE_INTERVAL_MS = HOUR_MS;

export type Alert =
  | { kind: 'marginCall'; position: null; state: Exclude<MarginState, 'fine'> }
  | {
      kind: 'nearCloseOut';
      /** For the whole account, its nearest position. */
      position: PositionSummary | null;
      scope: 'market' | 'account' | 'accountWithOrders';
      distancePercent: number;
    }
  | { kind: 'marginRateChange'; position: PositionSummary };

function findMarginCallAlerts({ risk: { state } }: AccountSummary): Alert[] {
  return state === 'fine' ? [] : [{ kind: 'marginCall', position: null, state }];
}

function findNearCloseOutAlerts(summary: AccountSummary, limitPercent: number): Alert[] {
  const { risk, positions, positionByDealId } = summary;
  const createAlert = (
    distance: Distance,
    position: PositionSummary | null,
    scope: 'market' | 'account' | 'accountWithOrders',
  ): Alert[] => {
    const distancePercent = getDistancePercent(distance);
    const isNear = distancePercent !== null && distancePercent < limitPercent;
    return isNear ? [{ kind: 'nearCloseOut', position, scope, distancePercent }] : [];
  };

  // At the close-out level every distance is 0, and one alert a position would add nothing.
  const marketAlerts =
    risk.state === 'closeOut'
      ? []
      : positions.flatMap((p) => createAlert(p.risk.closeOut, p, 'market'));
  if (marketAlerts.length > 0) return marketAlerts;

  const distance = risk.shortestDistances.closeOut;
  const nearest = risk.closestPosition && positionByDealId.get(risk.closestPosition.dealId);
  const scope = distance === risk.distances.closeOut ? 'account' : 'accountWithOrders';
  return createAlert(distance, nearest ?? null, scope);
}

/** Returns one alert for each instrument whose tiers differ from those in `previousDetails`. */
function findMarginRateAlerts(
  { positions }: AccountSummary,
  previousDetails: readonly MarketDetails[],
): Alert[] {
  const previousByEpic = indexBy(previousDetails, (details) => details.instrument.epic);
  const positionByEpic = indexBy(positions, (p) => p.valuation.position.instrument.epic);
  return [...positionByEpic].flatMap(([epic, position]) => {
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

export function getThrottleKey(accountKey: AccountKey, { kind, position }: Alert): string {
  return `${accountKey} ${kind} ${position?.dealId ?? 'account'}`;
}

/** Keeps the entries that still hold back an alert. A future time follows a clock change. */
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
