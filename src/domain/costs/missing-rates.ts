import { groupBy } from '../collections';
import type { PositionValuation } from '../valuation/position-valuation';
import { getFundingRateKey } from './funding-rate';
import type { HoldingCost } from './holding-cost';

/** The positions in one instrument and direction, which share a funding rate. */
export interface RateGroup {
  key: string;
  valuations: [PositionValuation, ...PositionValuation[]];
}

export function isRateMissing(cost: HoldingCost): boolean {
  return cost.kind === 'unknown' && cost.reason === 'fundingRateMissing';
}

function getSortKey({ key, valuations }: RateGroup): string {
  return `${valuations[0].position.instrument.name.toLowerCase()} ${key}`;
}

/** Sorted by market name, so that a price change does not reorder the groups. */
export function groupPositionsWithoutRate(
  positions: readonly { valuation: PositionValuation; cost: HoldingCost }[],
): RateGroup[] {
  const valuationsByKey = groupBy(
    positions.filter(({ cost }) => isRateMissing(cost)).map(({ valuation }) => valuation),
    ({ position }) =>
      getFundingRateKey({ epic: position.instrument.epic, direction: position.direction }),
  );
  return [...valuationsByKey]
    .flatMap(([key, [first, ...others]]): RateGroup | [] =>
      first ? { key, valuations: [first, ...others] } : [],
    )
    .sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
}
