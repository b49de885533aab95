import type { OrderValuation } from './order-valuation';

function getSortKey({ margin, distance }: OrderValuation): number {
  return margin.isKnown && distance.isKnown
    ? Math.abs(distance.value.percent ?? Number.MAX_VALUE)
    : -1;
}

/** Sorts orders with an unknown margin or distance first, then the nearest to opening. */
export function sortOrdersByUrgency(orders: readonly OrderValuation[]): OrderValuation[] {
  return [...orders].sort((a, b) => getSortKey(a) - getSortKey(b));
}
