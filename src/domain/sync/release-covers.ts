import { indexBy } from '../collections';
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
  previousSnapshot: AccountSnapshot | null,
  now: Timestamp,
): AccountData {
  const openDealIds = getOpenDealIds(data.snapshot);
  const previousByDealId = indexBy(previousSnapshot?.positions ?? [], ({ dealId }) => dealId);
  const isEveryRowReadable = data.snapshot?.unreadablePositionCount === 0;
  const releasedCovers = data.covers
    .filter(({ dealId, releasedAt }) => releasedAt === null && !openDealIds.has(dealId))
    // A position that was not stored on this device may be one of the unreadable rows.
    .filter(({ dealId }) => isEveryRowReadable || previousByDealId.has(dealId))
    .map((cover) => {
      // A roll keeps the size at the close, which is smaller after a partial close.
      const size = previousByDealId.get(cover.dealId)?.size ?? cover.position.size;
      return { ...cover, position: { ...cover.position, size }, releasedAt: now };
    });
  return addNotices(upsertCovers(data, releasedCovers), releasedCovers.map(createReleaseNotice));
}

/** Reverses the release of each cover whose position is listed again, even in an unreadable row. */
export function reinstateReopenedCovers(
  data: AccountData,
  unreadableDealIds: readonly (string | null)[],
): AccountData {
  const listedDealIds = new Set([...getOpenDealIds(data.snapshot), ...unreadableDealIds]);
  const reinstatedCovers = data.covers
    .filter(({ dealId, releasedAt }) => releasedAt !== null && listedDealIds.has(dealId))
    .map((cover) => ({ ...cover, releasedAt: null, rollCandidateDealIds: [] }));
  return removeNotices(
    upsertCovers(data, reinstatedCovers),
    reinstatedCovers.map((cover) => cover.dealId),
  );
}
