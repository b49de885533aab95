import { dequal } from 'dequal';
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

/** The covers of an account before and after one edit. */
export interface CoverRevision {
  before: readonly Cover[];
  after: readonly Cover[];
}

/** Reverses `revision` for `dealIds`, except where a later edit or a sync has changed the cover. */
export function revertCovers(
  data: AccountData,
  revision: CoverRevision,
  dealIds: readonly string[],
): AccountData {
  const currentByDealId = indexBy(data.covers, (cover) => cover.dealId);
  const editedByDealId = indexBy(revision.after, (cover) => cover.dealId);
  const revertedIds = new Set(
    dealIds.filter((dealId) => dequal(currentByDealId.get(dealId), editedByDealId.get(dealId))),
  );
  const previousCovers = revision.before.filter((cover) => revertedIds.has(cover.dealId));
  return upsertCovers(removeCovers(data, [...revertedIds]), previousCovers);
}
