import { dequal } from 'dequal';
import type { Cover } from '../cover/cover';
import {
  applyCoverEdits,
  getCoveredDealIds,
  removeCovers,
  upsertCovers,
} from '../cover/cover-edits';
import { isDatedContract } from '../market';
import type { AccountData } from '../stored-data';
import type { Timestamp } from '../time';
import { addNotices, createReleaseNotice, removeNotices } from './notices';
import { getOpenDealIds } from './release-covers';
import { findRollCandidateIds, type SyncChanges } from './roll-candidates';

/** Moves a released cover to the position `dealId`, with a notice. */
function carryCover(data: AccountData, cover: Cover, dealId: string, now: Timestamp): AccountData {
  const { amount } = cover;
  const moved = applyCoverEdits(removeCovers(data, [cover.dealId]), [{ dealId, amount }], now);
  return addNotices(removeNotices(moved, [cover.dealId]), [
    { kind: 'coverRolled', dealId, marketName: cover.position.name, amount },
  ]);
}

/** A cover with candidates stays set aside, so it is announced as released only once it has none. */
function setRollCandidates(data: AccountData, cover: Cover, dealIds: string[]): AccountData {
  if (dequal(cover.rollCandidateDealIds, dealIds)) return data;
  const updated = upsertCovers(data, [{ ...cover, rollCandidateDealIds: dealIds }]);
  return dealIds.length > 0
    ? removeNotices(updated, [cover.dealId])
    : addNotices(updated, [createReleaseNotice(cover)]);
}

function findSyncChanges(data: AccountData, previous: AccountData, now: Timestamp): SyncChanges {
  const previousDealIds = getOpenDealIds(previous.snapshot);
  const openDealIds = getOpenDealIds(data.snapshot);
  // Without an earlier snapshot, no position is known to be new.
  const openedDealIds = previous.snapshot
    ? [...openDealIds].filter((dealId) => !previousDealIds.has(dealId))
    : [];
  const releasedDealIds = previous.covers
    .filter(({ dealId, releasedAt }) => releasedAt === null && !openDealIds.has(dealId))
    .map((cover) => cover.dealId);
  return {
    openedDealIds: new Set(openedDealIds),
    releasedDealIds: new Set(releasedDealIds),
    syncedAt: now,
  };
}

/**
 * Carries the cover of a closed dated contract to its successor when exactly one new position fits
 * exactly one cover. Any other fit is stored as candidates for the user to choose from.
 * `previous` is the account's data before this sync.
 */
export function rollCovers(data: AccountData, previous: AccountData, now: Timestamp): AccountData {
  const changes = findSyncChanges(data, previous, now);
  const rolls = data.covers
    .filter((cover) => cover.releasedAt !== null && isDatedContract(cover.position))
    .map((cover) => ({ cover, candidateIds: findRollCandidateIds(data, cover, changes) }));
  const isUncontestedNewDeal = (dealId: string) =>
    changes.openedDealIds.has(dealId) &&
    rolls.filter(({ candidateIds }) => candidateIds.includes(dealId)).length === 1;

  let next = data;
  for (const { cover, candidateIds } of rolls) {
    const onlyId = candidateIds.length === 1 ? candidateIds[0] : undefined;
    next =
      onlyId !== undefined && isUncontestedNewDeal(onlyId)
        ? carryCover(next, cover, onlyId, now)
        : setRollCandidates(next, cover, candidateIds);
  }
  return next;
}

/** Applies the user's answer to an ambiguous roll. A null `successorDealId` releases the cover. */
export function applyRollChoice(
  data: AccountData,
  closedDealId: string,
  successorDealId: string | null,
  now: Timestamp,
): AccountData {
  const cover = data.covers.find(({ dealId }) => dealId === closedDealId);
  if (!cover || cover.releasedAt === null) return data;
  if (successorDealId === null) return setRollCandidates(data, cover, []);
  // The successor's own cover is never overwritten.
  if (getCoveredDealIds(data).has(successorDealId)) return data;
  return carryCover(data, cover, successorDealId, now);
}
