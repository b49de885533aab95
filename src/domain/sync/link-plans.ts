import { upsertBy } from '../collections';
import { applyCoverEdits } from '../cover/cover-edits';
import type { Plan } from '../plan/plan';
import type { AccountData } from '../stored-data';
import type { Timestamp } from '../time';
import { addNotices } from './notices';

export interface PlanLink {
  plan: Plan;
  dealId: string;
}

/** Gives each position its plan's amount as cover, marks the plan matched and adds a notice. */
export function linkPlans(
  data: AccountData,
  links: readonly PlanLink[],
  now: Timestamp,
): AccountData {
  if (links.length === 0) return data;
  const edits = links.map(({ plan, dealId }) => ({ dealId, amount: plan.amount }));
  const matchedPlans = links.map(({ plan, dealId }): Plan => ({
    ...plan,
    status: 'matched',
    matchedDealId: dealId,
  }));
  const plans = upsertBy(data.plans, matchedPlans, (plan) => plan.id);
  return addNotices(
    { ...applyCoverEdits(data, edits, now), plans },
    links.map(({ plan: { marketName, amount }, dealId }) => ({
      kind: 'planMatched',
      dealId,
      marketName,
      amount,
    })),
  );
}
