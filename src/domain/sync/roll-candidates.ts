import type { Cover } from '../cover/cover';
import { getCoveredDealIds } from '../cover/cover-edits';
import type { Position } from '../deal';
import { Decimal } from '../decimal';
import { isDatedContract } from '../market';
import type { AccountData } from '../stored-data';
import { DAY_MS, type Timestamp } from '../time';

/** IG can close the expiring position and open the next one in different syncs. */
const MAX_ROLL_DELAY_MS = DAY_MS;

/** What one sync changed. */
export interface SyncChanges {
  openedDealIds: ReadonlySet<string>;
  releasedDealIds: ReadonlySet<string>;
  syncedAt: Timestamp;
}

function isSameUnderlying({ instrument }: Position, cover: Cover, data: AccountData): boolean {
  const marketId = data.snapshot?.marketDetails.find(
    (details) => details.instrument.epic === instrument.epic,
  )?.marketId;
  return marketId && cover.position.marketId
    ? marketId === cover.position.marketId
    : instrument.name === cover.position.name;
}

function isSuccessor(position: Position, cover: Cover, data: AccountData): boolean {
  return (
    isDatedContract(position.instrument) &&
    position.instrument.expiry !== cover.position.expiry &&
    position.direction === cover.position.direction &&
    new Decimal(position.size).isEqualTo(cover.position.size) &&
    isSameUnderlying(position, cover, data)
  );
}

/** Lists the open positions without cover that a released `cover` may have rolled into. */
export function findRollCandidateIds(
  data: AccountData,
  cover: Cover,
  { openedDealIds, releasedDealIds, syncedAt }: SyncChanges,
): string[] {
  const isRecent = cover.releasedAt !== null && syncedAt - cover.releasedAt <= MAX_ROLL_DELAY_MS;
  // A user who rolls by hand may open the successor first, so older positions count too, but only
  // in the sync that releases the cover.
  const isEligible = (dealId: string) =>
    releasedDealIds.has(cover.dealId) || (isRecent && openedDealIds.has(dealId));
  const coveredDealIds = getCoveredDealIds(data);
  return (data.snapshot?.positions ?? [])
    .filter(
      (position) =>
        cover.rollCandidateDealIds.includes(position.dealId) ||
        (isEligible(position.dealId) && isSuccessor(position, cover, data)),
    )
    .map((position) => position.dealId)
    .filter((dealId) => !coveredDealIds.has(dealId));
}
