import type { HoldingCost } from './costs/holding-cost';
import { groupPositionsWithoutRate } from './costs/missing-rates';
import type { Cover } from './cover/cover';
import type { CoverValuation } from './cover/cover-valuation';
import type { DetachedCover } from './cover/detached-covers';
import type { FreeFunds } from './cover/free-funds';
import { findPartialClose, type PartialClose } from './cover/partial-close';
import type { Money } from './money';
import { findPlanSizeMismatches, type PlanMatch } from './plan/match-plans';
import type { Plan } from './plan/plan';
import type { AccountValuation } from './valuation/account-valuation';
import type { MarginComparison } from './valuation/margin-comparison';
import type { PositionValuation } from './valuation/position-valuation';

type PositionListKind =
  | 'coverExhausted'
  | 'coverMissing'
  | 'priceMissing'
  /** Lists one position for each instrument and direction that has no rate. */
  | 'fundingRateMissing';

export type Check =
  | { kind: 'unreadableRows'; positionCount: number; orderCount: number }
  | { kind: 'coverShortfall'; amount: Money }
  /** `isLowerBound` means that the margin of some order is unknown. */
  | { kind: 'ordersExceedFreeFunds'; amount: Money; isLowerBound: boolean }
  | { kind: 'rollAmbiguous'; detachedCover: DetachedCover }
  | { kind: 'partialClose'; position: PositionValuation; partialClose: PartialClose }
  | { kind: 'planSizeMismatch'; match: PlanMatch }
  | { kind: PositionListKind; positions: PositionValuation[] }
  | { kind: 'marginComparison'; comparison: MarginComparison };

interface CheckedPosition {
  valuation: PositionValuation;
  cover: CoverValuation | null;
  cost: HoldingCost;
}

interface CheckInput {
  valuation: AccountValuation;
  funds: FreeFunds;
  positions: readonly CheckedPosition[];
  detachedCovers: readonly DetachedCover[];
  coverByDealId: ReadonlyMap<string, Cover>;
  plans: readonly Plan[];
}

function checkRows({ valuation }: CheckInput): Check[] {
  const { unreadablePositionCount: positionCount, unreadableOrderCount: orderCount } = valuation;
  return positionCount + orderCount > 0
    ? [{ kind: 'unreadableRows', positionCount, orderCount }]
    : [];
}

function checkCoverShortfall({ funds: { shortfall } }: CheckInput): Check[] {
  return shortfall?.cause === 'cover' ? [{ kind: 'coverShortfall', amount: shortfall.amount }] : [];
}

function checkOrders({ funds: { orderShortfall, freeFundsAfterOrders } }: CheckInput): Check[] {
  if (!orderShortfall) return [];
  const isLowerBound = !freeFundsAfterOrders.isKnown;
  return [{ kind: 'ordersExceedFreeFunds', amount: orderShortfall, isLowerBound }];
}

function checkRolls({ detachedCovers }: CheckInput): Check[] {
  return detachedCovers
    .filter(({ rollCandidates }) => rollCandidates.length > 0)
    .map((detachedCover) => ({ kind: 'rollAmbiguous', detachedCover }));
}

function checkPartialCloses({ valuation, coverByDealId }: CheckInput): Check[] {
  return valuation.positions.flatMap((position) => {
    const cover = coverByDealId.get(position.position.dealId);
    const partialClose = cover && findPartialClose(position, cover);
    return partialClose ? { kind: 'partialClose', position, partialClose } : [];
  });
}

function checkPlans({ valuation, coverByDealId, plans }: CheckInput): Check[] {
  const positions = valuation.positions.map(({ position }) => position);
  return findPlanSizeMismatches(plans, positions, new Set(coverByDealId.keys())).map((match) => ({
    kind: 'planSizeMismatch',
    match,
  }));
}

function createListCheck(kind: PositionListKind, positions: PositionValuation[]): Check[] {
  return positions.length > 0 ? [{ kind, positions }] : [];
}

function checkPositions({ positions }: CheckInput): Check[] {
  const selectPositions = (isMatch: (position: CheckedPosition) => boolean) =>
    positions.filter(isMatch).map(({ valuation }) => valuation);
  const exhausted = selectPositions(({ cover }) => (cover?.lossPercentOfCover ?? 0) >= 100);
  const uncovered = selectPositions(({ cover }) => !cover);
  const unpriced = selectPositions(({ valuation }) => valuation.price.source !== 'live');
  const withoutRate = groupPositionsWithoutRate(positions).map(({ valuations }) => valuations[0]);
  return [
    ...createListCheck('coverExhausted', exhausted),
    ...createListCheck('coverMissing', uncovered),
    ...createListCheck('priceMissing', unpriced),
    ...createListCheck('fundingRateMissing', withoutRate),
  ];
}

/** Returns the checks against IG, the most urgent first. The margin comparison is always last. */
export function findChecks(input: CheckInput): Check[] {
  return [
    ...checkRows(input),
    ...checkCoverShortfall(input),
    ...checkOrders(input),
    ...checkRolls(input),
    ...checkPartialCloses(input),
    ...checkPlans(input),
    ...checkPositions(input),
    { kind: 'marginComparison', comparison: input.valuation.marginComparison },
  ];
}
