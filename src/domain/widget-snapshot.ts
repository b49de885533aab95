import type { DistanceBarSegment } from './distance-scale';
import { MINUTE_MS, type Timestamp } from './time';

export const WIDGET_STALE_AFTER_MS = 15 * MINUTE_MS;

/** With `WidgetAge`, all that a lock-screen widget receives. It must never gain a money field. */
export interface WidgetRisk {
  /** The colour token of the account's distance. */
  tone: 'text' | 'warning' | 'loss';
  /** "All markets, to margin call" */
  distanceLabel: string;
  /** "12.5%" */
  distanceText: string;
  /** "12.5%", or one word. It must fit inside the circular widget. */
  gaugeText: string;
  /** The distance to a margin call on the account's scale, from 0 to 1. Unknown draws as 0. */
  gaugeFraction: number;
  /** "Account: 12.5% to call" */
  accountText: string;
  /** "12.5% to call" */
  inlineText: string;
  /** Empty when there is no distance to draw. */
  barSegments: DistanceBarSegment[];
  /** "FTSE 100 alone". Empty when no position can be named. Truncate it in the middle. */
  closestName: string;
  /** "35.2% to close-out". Empty when `closestName` is. */
  closestText: string;
  isDemo: boolean;
  /** The account's distance and the closest position, as sentences for a screen reader. */
  spokenText: string;
}

export interface WidgetAge {
  isStale: boolean;
  /** "As of Mon 14:30", or "Out of date · 11 Jan 14:30" */
  text: string;
  /** "14:30", or "Old: 11 Jan" */
  inlineText: string;
  /** "14:30", or "11 Jan" */
  gaugeText: string;
}

export interface WidgetFunds {
  /** "Free to trade", or the name of a shortfall. */
  label: string;
  /** "£4,210" */
  amountText: string;
  /** The colour token of the amount. */
  tone: 'accent' | 'warning' | 'loss';
}

export interface ConnectedWidgetSnapshot {
  isConnected: true;
  staleAt: Timestamp;
  freshAge: WidgetAge;
  staleAge: WidgetAge;
  funds: WidgetFunds;
  risk: WidgetRisk;
}

/** No value is null or undefined: iOS stores the snapshot in UserDefaults, which accepts neither. */
export type WidgetSnapshot = ConnectedWidgetSnapshot | { isConnected: false };

export function getWidgetAge(snapshot: ConnectedWidgetSnapshot, time: Timestamp): WidgetAge {
  return time < snapshot.staleAt ? snapshot.freshAge : snapshot.staleAge;
}
