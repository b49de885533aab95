import type { Decimal } from '../decimal';
import { calculatePoints } from './deal-terms';
import type { PositionValuation } from './position-valuation';

interface ExitDistance {
  /** Negative for a level below the opening level. */
  pointsFromOpening: Decimal;
  /** From the current price towards the exit. Null once the price has reached `level`. */
  remainingPoints: Decimal | null;
}

export function calculateExitDistance(
  { terms, price }: PositionValuation,
  kind: 'stop' | 'takeProfit',
  level: Decimal,
): ExitDistance {
  const exitSign = kind === 'stop' ? -terms.sign : terms.sign;
  const remainingPoints = calculatePoints(terms, price.value, level).times(exitSign);
  return {
    pointsFromOpening: calculatePoints(terms, terms.level, level),
    remainingPoints: remainingPoints.isGreaterThan(0) ? remainingPoints : null,
  };
}
