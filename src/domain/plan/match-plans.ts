import type { Position } from '../deal';
import { Decimal } from '../decimal';
import { MINUTE_MS } from '../time';
import type { Plan } from './plan';

/** A plan has the device's time and a position has IG's, and the two clocks can differ. */
const CLOCK_SKEW_MS = MINUTE_MS;

export interface PlanMatch {
  plan: Plan;
  position: Position;
}

function isOpenedAfterPlan({ plan, position }: PlanMatch): boolean {
  if (plan.existingDealIds.includes(position.dealId)) return false;
  // `existingDealIds` lacks a position that was open but not yet synced when the plan was saved.
  return position.createdAt === null || position.createdAt >= plan.createdAt - CLOCK_SKEW_MS;
}

function isCandidate({ plan, position }: PlanMatch): boolean {
  return (
    position.instrument.epic === plan.epic &&
    position.direction === plan.direction &&
    isOpenedAfterPlan({ plan, position })
  );
}

function calculateSizeDifference({ plan, position }: PlanMatch): Decimal {
  return new Decimal(position.size).minus(plan.size).abs();
}

function isWithinSizeStep(match: PlanMatch): boolean {
  return calculateSizeDifference(match).isLessThanOrEqualTo(match.plan.sizeStep);
}

/** Sorts the closest size first, then the earliest position. */
function compareCandidates(a: PlanMatch, b: PlanMatch): number {
  return (
    calculateSizeDifference(a).minus(calculateSizeDifference(b)).toNumber() ||
    (a.position.createdAt ?? 0) - (b.position.createdAt ?? 0)
  );
}

/** Pairs open plans with positions one to one, earliest plan first. */
function pairPlans(
  plans: readonly Plan[],
  positions: readonly Position[],
  excludedDealIds: Iterable<string>,
  isSizeAccepted: (match: PlanMatch) => boolean,
): PlanMatch[] {
  const usedDealIds = new Set([...excludedDealIds, ...plans.map((plan) => plan.matchedDealId)]);
  const openPlans = plans
    .filter((plan) => plan.status === 'open')
    .sort((a, b) => a.createdAt - b.createdAt);

  const matches: PlanMatch[] = [];
  for (const plan of openPlans) {
    const [match] = positions
      .filter((position) => !usedDealIds.has(position.dealId))
      .map((position) => ({ plan, position }))
      .filter((candidate) => isCandidate(candidate) && isSizeAccepted(candidate))
      .sort(compareCandidates);
    if (!match) continue;
    matches.push(match);
    usedDealIds.add(match.position.dealId);
  }
  return matches;
}

export function matchPlans(
  plans: readonly Plan[],
  positions: readonly Position[],
  coveredDealIds: ReadonlySet<string>,
): PlanMatch[] {
  return pairPlans(plans, positions, coveredDealIds, isWithinSizeStep);
}

/** Returns the pairs that would match but for their size, for the user to link. */
export function findPlanSizeMismatches(
  plans: readonly Plan[],
  positions: readonly Position[],
  coveredDealIds: ReadonlySet<string>,
): PlanMatch[] {
  const matches = matchPlans(plans, positions, coveredDealIds);
  return pairPlans(
    plans.filter((plan) => !matches.some((match) => match.plan === plan)),
    positions,
    [...coveredDealIds, ...matches.map(({ position }) => position.dealId)],
    (match) => !isWithinSizeStep(match),
  );
}
