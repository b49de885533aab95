import { useNavigation } from '@react-navigation/native';
import type { Check } from '../../../domain/checks';
import type { Money } from '../../../domain/money';
import { formatCheck } from '../../../format/check-text';
import { CheckRow } from '../../components/CheckRow';
import { getCheckFix } from './get-check-fix';

/** Returns a key that is unique among the checks of one account. */
export function getCheckKey(check: Check): string {
  if (check.kind === 'rollAmbiguous') return `roll ${check.detachedCover.cover.dealId}`;
  if (check.kind === 'partialClose') return `partial ${check.position.position.dealId}`;
  if (check.kind === 'planSizeMismatch') return `plan ${check.match.plan.id}`;
  return check.kind;
}

export function AccountCheckRow({ check, marginUsed }: { check: Check; marginUsed: Money }) {
  const navigation = useNavigation();
  return <CheckRow {...formatCheck(check, marginUsed)} onPress={getCheckFix(check, navigation)} />;
}
