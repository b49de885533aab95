import { indexBy, upsertBy } from '../collections';
import type { DecimalString } from '../decimal';
import { ProblemError } from '../problem';
import type { AccountData } from '../stored-data';
import type { Timestamp } from '../time';
import type { Cover } from './cover';

export interface CoverEdit {
  dealId: string;
  amount: DecimalString;
}

export function getCoveredDealIds({ covers }: AccountData): Set<string> {
  return new Set(covers.map((cover) => cover.dealId));
}

export function upsertCovers(data: AccountData, covers: readonly Cover[]): AccountData {
  if (covers.length === 0) return data;
  return { ...data, covers: upsertBy(data.covers, covers, (cover) => cover.dealId) };
}

export function removeCovers(data: AccountData, dealIds: readonly string[]): AccountData {
  const removedIds = new Set(dealIds);
  return { ...data, covers: data.covers.filter((cover) => !removedIds.has(cover.dealId)) };
}

/** Sets the covers of open positions. Throws `positionClosed` if one of them is not open. */
export function applyCoverEdits(
  data: AccountData,
  edits: readonly CoverEdit[],
  now: Timestamp,
): AccountData {
  const positionByDealId = indexBy(data.snapshot?.positions ?? [], ({ dealId }) => dealId);
  const detailsByEpic = indexBy(data.snapshot?.marketDetails ?? [], (d) => d.instrument.epic);
  const covers = edits.map(({ dealId, amount }): Cover => {
    const position = positionByDealId.get(dealId);
    if (!position) throw new ProblemError('positionClosed');
    const { direction, size } = position;
    const { epic, name, expiry } = position.instrument;
    const marketId = detailsByEpic.get(epic)?.marketId ?? null;
    return {
      dealId,
      amount,
      updatedAt: now,
      position: { epic, name, expiry, marketId, direction, size },
      releasedAt: null,
      rollCandidateDealIds: [],
    };
  });
  return upsertCovers(data, covers);
}

/** Puts the covers of `dealIds` back as they were in `previous`, and leaves all others alone. */
export function revertCovers(
  data: AccountData,
  previous: AccountData,
  dealIds: readonly string[],
): AccountData {
  const revertedIds = new Set(dealIds);
  const previousCovers = previous.covers.filter((cover) => revertedIds.has(cover.dealId));
  return upsertCovers(removeCovers(data, dealIds), previousCovers);
}
