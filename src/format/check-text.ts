import type { Check } from '../domain/checks';
import type { Money } from '../domain/money';
import type { MarginComparison } from '../domain/valuation/margin-comparison';
import type { PositionValuation } from '../domain/valuation/position-valuation';
import { formatMoney, formatTrimmedMoney } from './money';
import { formatCount, formatNameList, selectNoun } from './text';

interface CheckText {
  status: 'success' | 'info' | 'warning' | 'danger';
  label: string;
  detail: string;
}

const MAX_NAME_COUNT = 2;

function formatMarketNames(positions: readonly PositionValuation[]): string {
  const names = [...new Set(positions.map(({ position }) => position.instrument.name))];
  const list = formatNameList(names, MAX_NAME_COUNT);
  // The check's label counts positions, and "3 more" here counts markets.
  return names.length > MAX_NAME_COUNT ? `${list} markets` : list;
}

/** "1 position and 2 orders" */
function formatRowCounts(positionCount: number, orderCount: number): string {
  return formatNameList([
    ...(positionCount > 0 ? [formatCount(positionCount, 'position')] : []),
    ...(orderCount > 0 ? [formatCount(orderCount, 'order')] : []),
  ]);
}

/** `isLowerBound` means that `amount` leaves out an order whose margin is unknown. */
export function formatOrderAmount(amount: Money, isLowerBound: boolean): string {
  return isLowerBound ? `At least ${formatMoney(amount)}` : formatMoney(amount);
}

function formatMarginCheck(comparison: MarginComparison, marginUsed: Money): CheckText {
  const reported = formatMoney(marginUsed);
  switch (comparison.status) {
    case 'matches':
      return { status: 'success', label: 'Margin matches IG', detail: `${reported} in use` };
    case 'differs':
      return {
        status: 'warning',
        label: 'Margin differs from IG',
        detail: `${reported} at IG, ${formatMoney(comparison.positionMargin)} here`,
      };
    case 'incomplete':
      return {
        status: 'info',
        label: 'Margin can’t be fully checked',
        detail: `${reported} in use at IG`,
      };
  }
}

export function formatCheck(check: Check, marginUsed: Money): CheckText {
  switch (check.kind) {
    case 'unreadableRows':
      return {
        status: 'danger',
        label: `${formatRowCounts(check.positionCount, check.orderCount)} couldn’t be read`,
        detail: 'Some figures may be incomplete',
      };
    case 'coverShortfall':
      return {
        status: 'warning',
        label: 'Too much is set aside',
        detail: `${formatMoney(check.amount)} short. Reduce your cover`,
      };
    case 'ordersExceedFreeFunds':
      return {
        status: 'warning',
        label: 'Orders need more than is free',
        detail: `${formatOrderAmount(check.amount, check.isLowerBound)} short if they all open`,
      };
    case 'rollAmbiguous':
      return {
        status: 'warning',
        label: `Did ${check.detachedCover.cover.position.name} roll over?`,
        detail: `${formatTrimmedMoney(check.detachedCover.amount)} stays set aside until you say`,
      };
    case 'partialClose':
      return {
        status: 'info',
        label: `${check.position.position.instrument.name} was partly closed`,
        detail: 'Choose how much cover to keep',
      };
    case 'planSizeMismatch':
      return {
        status: 'info',
        label: `Is ${check.match.plan.marketName} the trade you planned?`,
        detail: 'It opened at a different size',
      };
    case 'coverExhausted':
      return {
        status: 'danger',
        label: formatCount(
          check.positions.length,
          'position has used up its cover',
          'positions have used up their cover',
        ),
        detail: formatMarketNames(check.positions),
      };
    case 'coverMissing':
      return {
        status: 'warning',
        label: `${formatCount(check.positions.length, 'position has', 'positions have')} no cover`,
        detail: `Set money aside for ${formatMarketNames(check.positions)}`,
      };
    case 'priceMissing':
      return {
        status: 'warning',
        label: `${formatCount(check.positions.length, 'position has', 'positions have')} no live price`,
        detail: `Enter a price for ${formatMarketNames(check.positions)}`,
      };
    case 'fundingRateMissing':
      return {
        status: 'info',
        label: `${formatCount(check.positions.length, 'funding rate is', 'funding rates are')} missing`,
        detail: `${selectNoun(check.positions.length, 'Its', 'Their')} daily cost is unknown`,
      };
    case 'marginComparison':
      return formatMarginCheck(check.comparison, marginUsed);
  }
}
