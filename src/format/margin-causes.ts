import { groupBy } from '../domain/collections';
import type { AccountValuation } from '../domain/valuation/account-valuation';
import { formatUnknownReason } from './sources';
import { formatCount, formatNameList } from './text';

interface MarginCause {
  label: string;
  detail: string;
}

const HEDGE_CAUSE = {
  label: 'A hedge or a stop',
  detail: 'IG can hold less for opposite positions in one market, or for a position with a stop.',
};
const ORDER_CAUSE = {
  label: 'Pending orders',
  detail: 'IG may already hold margin for some of them.',
};
const PRICE_CAUSE = {
  label: 'Prices or exchange rates',
  detail: 'IG may value a position at a different price or rate from the one here.',
};
const RATE_CAUSE = {
  label: 'A new margin rate',
  detail: 'IG can change its rates at short notice. The app reads them every 10 minutes.',
};

function formatUnknownMargins({ positions, unreadablePositionCount }: AccountValuation) {
  const unknowns = positions.flatMap(({ margin, position }) =>
    margin.isKnown ? [] : { reason: margin.reason, name: position.instrument.name },
  );
  const causes = [...groupBy(unknowns, ({ reason }) => reason)].map(([reason, group]) => ({
    label: formatUnknownReason(reason),
    detail: formatNameList(group.map(({ name }) => name)),
  }));
  if (unreadablePositionCount === 0) return causes;
  const detail = formatCount(unreadablePositionCount, 'position');
  return [...causes, { label: 'Couldn’t be read', detail }];
}

/** Explains why the calculated margin is incomplete or differs from IG's, likeliest first. */
export function formatMarginCauses(valuation: AccountValuation): MarginCause[] {
  const { status, isHedgeOffset } = valuation.marginComparison;
  if (status === 'incomplete') return formatUnknownMargins(valuation);
  if (isHedgeOffset) return [HEDGE_CAUSE, RATE_CAUSE, PRICE_CAUSE];
  return [...(valuation.orders.length > 0 ? [ORDER_CAUSE] : []), RATE_CAUSE, PRICE_CAUSE];
}
