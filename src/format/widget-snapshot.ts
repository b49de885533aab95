import type { Environment } from '../domain/account';
import type { AccountSummary } from '../domain/account-summary';
import type { FreeFunds } from '../domain/cover/free-funds';
import type { Timestamp } from '../domain/time';
import {
  WIDGET_STALE_AFTER_MS,
  type WidgetFunds,
  type WidgetSnapshot,
} from '../domain/widget-snapshot';
import { formatDate, formatTime, formatWeekdayTime } from './dates';
import { formatShortMoney } from './money';
import { buildWidgetRisk } from './widget-risk';

const FUNDS_STYLES = {
  none: { label: 'Free to trade', tone: 'accent' },
  cover: { label: 'Too much set aside', tone: 'warning' },
  marginCall: { label: 'Short of margin', tone: 'loss' },
} as const;

function buildWidgetFunds({ netFreeFunds, shortfall }: FreeFunds, isDemo: boolean): WidgetFunds {
  const { label, tone } = FUNDS_STYLES[shortfall?.cause ?? 'none'];
  return {
    label: isDemo ? `${label} · Demo` : label,
    amountText: formatShortMoney(netFreeFunds),
    tone,
  };
}

interface WidgetInput {
  summary: AccountSummary;
  syncedAt: Timestamp;
  environment: Environment;
}

/** `input` is null when the app is disconnected or has never synced. */
export function buildWidgetSnapshot(input: WidgetInput | null): WidgetSnapshot {
  if (!input) return { isConnected: false };
  const { summary, syncedAt, environment } = input;
  const isDemo = environment === 'demo';
  const timeText = formatTime(syncedAt);
  const dateText = formatDate(syncedAt, syncedAt);
  return {
    isConnected: true,
    staleAt: syncedAt + WIDGET_STALE_AFTER_MS,
    freshAge: {
      isStale: false,
      text: `As of ${formatWeekdayTime(syncedAt)}`,
      inlineText: timeText,
      gaugeText: timeText,
    },
    // A stale widget can stay for weeks, so it names the date instead of the weekday.
    staleAge: {
      isStale: true,
      text: `Out of date · ${dateText} ${timeText}`,
      inlineText: `Old: ${dateText}`,
      gaugeText: dateText,
    },
    funds: buildWidgetFunds(summary.funds, isDemo),
    risk: buildWidgetRisk(summary, isDemo),
  };
}
