import { getCoveredDealIds } from '../cover/cover-edits';
import { matchPlans } from '../plan/match-plans';
import type { AccountData } from '../stored-data';
import type { Timestamp } from '../time';
import { linkPlans } from './link-plans';
import { mergeSnapshot, type SyncResponse } from './merge-snapshot';
import { reinstateReopenedCovers, releaseClosedCovers } from './release-covers';
import { rollCovers } from './roll-covers';

/** Returns the account's data after a complete sync, with its covers and plans brought in line. */
export function applySync(data: AccountData, response: SyncResponse, now: Timestamp): AccountData {
  const snapshot = mergeSnapshot(data, response);

  let next: AccountData = { ...data, snapshot, syncedAt: now };
  next = reinstateReopenedCovers(next, response.positions.unreadableDealIds);
  next = releaseClosedCovers(next, data.snapshot, now);
  // A plan is the user's explicit choice for a new position, so it takes precedence over a roll.
  const matches = matchPlans(next.plans, snapshot.positions, getCoveredDealIds(next));
  const links = matches.map(({ plan, position }) => ({ plan, dealId: position.dealId }));
  next = linkPlans(next, links, now);
  return rollCovers(next, data, now);
}
