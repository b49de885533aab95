import type { NavigationProp } from '@react-navigation/native';
import type { Check } from '../../../domain/checks';
import { getCoverBase } from '../../../domain/cover/cover-valuation';
import type { PositionValuation } from '../../../domain/valuation/position-valuation';
import type { RootParams } from '../../navigation/routes';

type Navigation = Pick<NavigationProp<RootParams>, 'navigate'>;
type PositionCheckKind = RootParams['CheckPositions']['kind'];

export function openPositionFix(navigation: Navigation, kind: PositionCheckKind, dealId: string) {
  navigation.navigate('Position', { dealId, focus: kind === 'priceMissing' ? 'price' : 'cover' });
}

function openPositionsFix(
  navigation: Navigation,
  kind: PositionCheckKind,
  positions: readonly PositionValuation[],
): void {
  const [first] = positions;
  if (first && positions.length === 1) {
    openPositionFix(navigation, kind, first.position.dealId);
  } else if (kind === 'coverMissing' && positions.some((position) => getCoverBase(position))) {
    // Set all cover applies a percentage, so it cannot cover a position without a notional.
    navigation.navigate('SetAllCover');
  } else {
    navigation.navigate('CheckPositions', { kind });
  }
}

/** Returns the function that opens the fix for `check`, or undefined when the check has passed. */
export function getCheckFix(check: Check, navigation: Navigation): (() => void) | undefined {
  switch (check.kind) {
    case 'unreadableRows':
      return () => navigation.navigate('UnreadableRows');
    case 'coverShortfall':
      return () => navigation.navigate('ReduceCovers');
    case 'ordersExceedFreeFunds':
      return () => navigation.navigate('Orders');
    case 'rollAmbiguous':
      return () => navigation.navigate('Roll', { dealId: check.detachedCover.cover.dealId });
    case 'partialClose':
      return () => navigation.navigate('PartialClose', { dealId: check.position.position.dealId });
    case 'planSizeMismatch':
      return () => navigation.navigate('PlanMismatch', { planId: check.match.plan.id });
    case 'coverExhausted':
    case 'coverMissing':
    case 'priceMissing': {
      const { kind, positions } = check;
      return () => openPositionsFix(navigation, kind, positions);
    }
    case 'fundingRateMissing':
      return () => navigation.navigate('FundingRates');
    case 'marginComparison':
      if (check.comparison.status === 'matches') return undefined;
      return () => navigation.navigate('MarginComparison');
  }
}
