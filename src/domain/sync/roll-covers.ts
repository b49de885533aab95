import type { Cover } from '../cover/cover';
import {
  applyCoverEdits,
  getCoveredDealIds,
  removeCovers,
  upsertCovers,
} from '../cover/cover-edits';
import type { Position } from '../deal';
import { Decimal } from '../decimal';
import { isDatedContract } from '../market';
import type { AccountData } from '../stored-data';
import { DAY_MS, type Timestamp } from '../time';
import { addNotices, createReleaseNotice, removeNotices } from './notices';

/** IG can close the expiring position and open the next one in different syncs. */
const MAX_ROLL_DELAY_MS = DAY_MS;

function isSuccessor(position: Position, cover: Cover, data: AccountData): boolean {
  const { instrument, direction, size } = position;
  const covered = cover.position;
  const isSameDeal =
    isDatedContract(instrument) &&
    instrument.expiry !== covered.expiry &&
    direction === covered.direction &&
    new Decimal(size).isEqualTo(covered.size);
  if (!isSameDeal) return false;

  const marketId = data.snapshot?.marketDetails.find(
    (details) => details.instrument.epic === instrument.epic,
  )?.marketId;
  return marketId && covered.marketId
    ? marketId === covered.marketId
    : instrument.name === covered.name;
}

/** Moves a released cover to the position `dealId`, with a notice. */
export function carryCover(
  data: AccountData,
  cover: Cover,
  dealId: string,
  now: Timestamp,
): AccountData {
  const { amount } = cover;
  const moved = applyCoverEdits(removeCovers(data, [cover.dealId]), [{ dealId, amount }], now);
  return addNotices(removeNotices(moved, [cover.dealId]), [
    { kind: 'coverRolled', dealId, marketName: cover.position.name, amount },
  ]);
}

/** Records that a cover does not carry over, and says that it is released. */
export function declineRoll(data: AccountData, cover: Cover): AccountData {
  const declined = upsertCovers(data, [{ ...cover, rollCandidateDealIds: [] }]);
  return addNotices(declined, [createReleaseNotice(cover)]);
}

/**
 * Carries the cover of a closed dated contract to its successor when exactly one new position fits
 * exactly one cover. Any other fit is stored as candidates for the user to choose from.
 */
export function rollCovers(
  data: AccountData,
  previousDealIds: ReadonlySet<string>,
  now: Timestamp,
): AccountData {
  const coveredDealIds = getCoveredDealIds(data);
  const uncovered = (data.snapshot?.positions ?? []).filter((p) => !coveredDealIds.has(p.dealId));
  const isNew = (dealId: string) => !previousDealIds.has(dealId);
  const rolls = data.covers
    .filter(({ releasedAt }) => releasedAt !== null && now - releasedAt <= MAX_ROLL_DELAY_MS)
    .filter((cover) => isDatedContract(cover.position))
    .map((cover) => ({
      cover,
      candidateIds: uncovered
        // A user who rolls by hand may open the successor first, so older positions count too,
        // but only in the sync that closes the covered position.
        .filter(({ dealId }) => isNew(dealId) || previousDealIds.has(cover.dealId))
        .filter((position) => isSuccessor(position, cover, data))
        .map((position) => position.dealId),
    }))
    .filter(({ candidateIds }) => candidateIds.length > 0);

  return rolls.reduce((next, { cover, candidateIds }) => {
    const allIds = [...new Set([...cover.rollCandidateDealIds, ...candidateIds])];
    const [dealId] = allIds;
    const isUnambiguous =
      dealId !== undefined &&
      allIds.length === 1 &&
      isNew(dealId) &&
      rolls.every((other) => other.cover === cover || !other.candidateIds.includes(dealId));
    if (isUnambiguous) return carryCover(next, cover, dealId, now);
    const asked = upsertCovers(next, [{ ...cover, rollCandidateDealIds: allIds }]);
    return removeNotices(asked, [cover.dealId]);
  }, data);
}
