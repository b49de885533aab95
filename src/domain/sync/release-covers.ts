import { upsertCovers } from '../cover/cover-edits';
import type { AccountData, AccountSnapshot } from '../stored-data';
import type { Timestamp } from '../time';
import { addNotices, createReleaseNotice, removeNotices } from './notices';

export function getOpenDealIds(snapshot: AccountSnapshot | null): Set<string> {
  return new Set(snapshot?.positions.map((position) => position.dealId));
}

/** Marks the covers of closed positions as released, with a notice for each. */
export function releaseClosedCovers(
  data: AccountData,
  previousDealIds: ReadonlySet<string>,
  now: Timestamp,
): AccountData {
  const openDealIds = getOpenDealIds(data.snapshot);
  const isEveryRowReadable = data.snapshot?.unreadablePositionCount === 0;
  const releasedCovers = data.covers
    .filter(({ dealId, releasedAt }) => releasedAt === null && !openDealIds.has(dealId))
    // A position that was never stored on this device may be one of the unreadable rows.
    .filter(({ dealId }) => isEveryRowReadable || previousDealIds.has(dealId))
    .map((cover) => ({ ...cover, releasedAt: now }));
  return addNotices(upsertCovers(data, releasedCovers), releasedCovers.map(createReleaseNotice));
}

/** Reverses the release of each cover whose position is open again. */
export function reinstateReopenedCovers(data: AccountData): AccountData {
  const openDealIds = getOpenDealIds(data.snapshot);
  const reinstatedCovers = data.covers
    .filter(({ dealId, releasedAt }) => releasedAt !== null && openDealIds.has(dealId))
    .map((cover) => ({ ...cover, releasedAt: null, rollCandidateDealIds: [] }));
  return removeNotices(
    upsertCovers(data, reinstatedCovers),
    reinstatedCovers.map((cover) => cover.dealId),
  );
}
