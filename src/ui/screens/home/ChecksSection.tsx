import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { AccountSummary } from '../../../domain/account-summary';
import { groupBy } from '../../../domain/collections';
import { formatAllLabel } from '../../../format/text';
import { SectionHeader } from '../../components/SectionHeader';
import { AccountCheckRow, getCheckKey } from '../checks/AccountCheckRow';
import { StaleCheckRow } from '../checks/StaleCheckRow';

/** The limit is for each kind, so that many checks of one kind cannot hide another. */
const MAX_ROW_COUNT_PER_KIND = 3;

export function ChecksSection({ summary: { checks, valuation } }: { summary: AccountSummary }) {
  const navigation = useNavigation();
  const visibleChecks = [...groupBy(checks, ({ kind }) => kind).values()].flatMap((group) =>
    group.slice(0, MAX_ROW_COUNT_PER_KIND),
  );
  const showAll = {
    label: formatAllLabel(checks.length),
    onPress: () => navigation.navigate('Checks'),
  };
  return (
    <View>
      <SectionHeader
        title="Checks against IG"
        action={visibleChecks.length < checks.length ? showAll : undefined}
      />
      <StaleCheckRow />
      {visibleChecks.map((check) => (
        <AccountCheckRow key={getCheckKey(check)} check={check} marginUsed={valuation.marginUsed} />
      ))}
    </View>
  );
}
