import type { Deal } from '../../domain/deal';
import type { MarketDetails } from '../../domain/market';
import { MINUTE_MS, SECOND_MS, type Timestamp } from '../../domain/time';
import type { MarketDetailsSchedule } from '../broker-link';
import { requestWithoutRenewal, type SyncContext } from './sync-context';

const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;
const RETRY_STEP_MS = 30 * SECOND_MS;

interface DetailsResult {
  details: MarketDetails[];
  /** Applies only once `details` are stored. */
  nextSchedule: MarketDetailsSchedule;
}

/** 0 s after the first failure, then 30 s, 90 s, 210 s and so on, up to the refresh interval. */
function calculateRetryDelayMs(previousFailureCount: number): number {
  return Math.min(REFRESH_INTERVAL_MS, RETRY_STEP_MS * (2 ** previousFailureCount - 1));
}

function isRefreshDue({ dueAt }: MarketDetailsSchedule, now: Timestamp): boolean {
  // A longer wait means that the device's clock was set back.
  return now >= dueAt || dueAt - now > REFRESH_INTERVAL_MS;
}

async function requestDetails(context: SyncContext, epics: string[]): Promise<MarketDetails[]> {
  if (epics.length === 0) return [];
  const markets = await requestWithoutRenewal(context, (session) => session.getMarkets(epics));
  return markets.map((market) => market.details);
}

/**
 * Fetches the details of a new market at once, and of all markets every 10 minutes. A failure
 * gives no details and does not fail the sync.
 */
export async function fetchMarketDetails(
  context: SyncContext,
  deals: readonly Deal[],
  now: Timestamp,
): Promise<DetailsResult> {
  const schedule = context.progress.detailsSchedule;
  const heldEpics = new Set(deals.map((deal) => deal.instrument.epic));
  const isDue = isRefreshDue(schedule, now);
  const epics = [...heldEpics].filter((epic) => isDue || !schedule.heldEpics.has(epic));
  try {
    const details = await requestDetails(context, epics);
    const nextSchedule = isDue
      ? { heldEpics, dueAt: now + REFRESH_INTERVAL_MS, consecutiveFailureCount: 0 }
      : { ...schedule, heldEpics };
    return { details, nextSchedule };
  } catch {
    const dueAt = now + calculateRetryDelayMs(schedule.consecutiveFailureCount);
    const consecutiveFailureCount = schedule.consecutiveFailureCount + 1;
    return { details: [], nextSchedule: { heldEpics, dueAt, consecutiveFailureCount } };
  }
}
