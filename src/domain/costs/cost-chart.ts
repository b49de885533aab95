import { getMinorUnits, type Money } from '../money';
import type { Timestamp } from '../time';
import type { DailyCost } from './summarize-charges';

export interface CostBar {
  startsAt: Timestamp;
  /** A share of the chart's height: above the axis for a cost, negative for a credit. */
  heightFraction: number;
}

/** Offsets are shares of the chart's height, measured from its top. */
export interface CostChart {
  bars: CostBar[];
  axisOffset: number;
  averageOffset: number;
  /** Null when no day has a net cost. */
  highestCost: { startsAt: Timestamp; cost: Money } | null;
  creditDayCount: number;
}

export function createCostChart(dailyCosts: readonly DailyCost[], average: Money): CostChart {
  const getAmount = ({ cost }: DailyCost) => (cost ? getMinorUnits(cost) : 0);
  const amounts = dailyCosts.map(getAmount);
  const maxAmount = Math.max(0, ...amounts);
  const range = maxAmount - Math.min(0, ...amounts);
  const convertToFraction = (amount: number) => (range === 0 ? 0 : amount / range);
  const axisOffset = range === 0 ? 1 : convertToFraction(maxAmount);
  const highestDay = dailyCosts.find((day) => maxAmount > 0 && getAmount(day) === maxAmount);
  return {
    bars: dailyCosts.map((day) => ({
      startsAt: day.startsAt,
      heightFraction: convertToFraction(getAmount(day)),
    })),
    axisOffset,
    averageOffset: axisOffset - convertToFraction(getMinorUnits(average)),
    highestCost: highestDay?.cost ? { startsAt: highestDay.startsAt, cost: highestDay.cost } : null,
    creditDayCount: amounts.filter((amount) => amount < 0).length,
  };
}
