import { isNegative, isZero } from 'dinero.js';
import type { ChargeSubject } from '../domain/costs/charge';
import type { ChargeEntry, ChargeTotals } from '../domain/costs/charge-entries';
import type { CostChart } from '../domain/costs/cost-chart';
import type { CostPerDay } from '../domain/costs/summarize-charges';
import { negateMoney, type Money } from '../domain/money';
import type { Transaction } from '../domain/transaction';
import { formatDayAndMonth } from './dates';
import { formatNumber } from './digits';
import { formatMoney, formatMoneyParts, type MoneyParts } from './money';
import { formatCount, formatNameList } from './text';

type ChargeKind = ChargeEntry['charge']['kind'];

const LABEL_BY_KIND: Record<ChargeKind, string> = {
  funding: 'Funding',
  adminFee: 'Admin fee',
  borrow: 'Borrowing fee',
  commission: 'Commission',
  stopPremium: 'Guaranteed stop premium',
  unclassified: 'Unclassified',
};

export function formatChargeKind(kind: ChargeKind): string {
  return LABEL_BY_KIND[kind];
}

/** "£7.56", or "£1.20 credit" for a negative cost. */
export function formatCost(cost: Money): string {
  return isNegative(cost) ? `${formatMoney(negateMoney(cost))} credit` : formatMoney(cost);
}

/** The parts of a leading figure. A credit has a plus sign. */
export function formatCostParts(cost: Money): MoneyParts {
  return isNegative(cost)
    ? formatMoneyParts(negateMoney(cost), { hasPlusSign: true })
    : formatMoneyParts(cost);
}

/** Null is the row for all other markets. */
export function formatChargeSubject(subject: ChargeSubject | null): string {
  if (subject === null) return 'Other markets';
  if (subject.kind === 'market') return subject.marketName;
  const side = subject.direction === 'buy' ? 'Long' : 'Short';
  return `${side} ${subject.region === 'usCanada' ? 'US and Canadian shares' : 'shares and indices'}`;
}

/** "Overnight £438.63 · Commission £10.00", unless all of the total is overnight charges. */
export function formatTotalsBreakdown(totals: ChargeTotals): string | undefined {
  const { overnight, commission, stopPremium } = totals;
  const parts = [
    `Overnight ${formatCost(overnight)}`,
    !isZero(commission) && `Commission ${formatCost(commission)}`,
    !isZero(stopPremium) && `Stop premiums ${formatCost(stopPremium)}`,
  ].filter((part) => part !== false);
  return parts.length > 1 ? parts.join(' · ') : undefined;
}

/** Uses IG's own currency symbol, because the row has no ISO code. */
function formatTransactionCost({ amount, currencySymbol }: Transaction): string {
  const isDebit = amount.startsWith('-');
  const digits = formatNumber(amount.replace('-', ''), { minDecimals: 2, maxDecimals: 4 });
  return `${currencySymbol}${digits}${isDebit ? '' : ' credit'}`;
}

function describeCharge({ charge, transaction }: ChargeEntry): { label: string; detail: string } {
  const kind = formatChargeKind(charge.kind);
  if (!('subject' in charge)) return { label: transaction.description || kind, detail: kind };
  const { nightCount, subject } = charge;
  const nights = nightCount !== null && nightCount > 1 ? ` · ${nightCount} nights` : '';
  return { label: formatChargeSubject(subject), detail: kind + nights };
}

export function formatChargeEntry(entry: ChargeEntry) {
  const { charge, cost, transaction } = entry;
  const isCounted = cost !== null && charge.kind !== 'unclassified';
  return {
    ...describeCharge(entry),
    value: cost ? formatCost(cost) : formatTransactionCost(transaction),
    valueDetail: isCounted ? undefined : 'Not in totals',
  };
}

/** "Leaves out 2 unclassified items and 1 charge in another currency.", if any row is. */
export function formatExcludedRows(totals: ChargeTotals, unreadableCount = 0): string | undefined {
  const { unclassifiedCount, foreignCurrencyCount } = totals;
  const parts = [
    unclassifiedCount > 0 && formatCount(unclassifiedCount, 'unclassified item'),
    foreignCurrencyCount > 0 &&
      `${formatCount(foreignCurrencyCount, 'charge')} in another currency`,
    unreadableCount > 0 && `${formatCount(unreadableCount, 'item')} that couldn’t be read`,
  ].filter((part) => part !== false);
  return parts.length > 0 ? `Leaves out ${formatNameList(parts)}.` : undefined;
}

export function formatCostChartSummary(chart: CostChart, costPerDay: CostPerDay): string {
  const { highestCost, creditDayCount } = chart;
  return [
    `Overnight charges by day, averaging ${formatCost(costPerDay.amount)} over ${formatCount(costPerDay.dayCount, 'day')}.`,
    highestCost &&
      `The highest was ${formatMoney(highestCost.cost)} on ${formatDayAndMonth(highestCost.startsAt)}.`,
    creditDayCount > 0 &&
      `${formatCount(creditDayCount, 'day was a credit', 'days were credits')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
