import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { sortPlans } from '../../../domain/plan/sort-plans';
import { selectAccount, selectAccountData } from '../../../state/app-state';
import { LinkButton } from '../../components/LinkButton';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppState } from '../../hooks/use-app';
import { SavedPlanRow } from './SavedPlanRow';

const PAGE_SIZE = 5;

export function SavedPlans() {
  const account = useAppState(selectAccount);
  const plans = useAppState((state) => selectAccountData(state).plans);
  const sortedPlans = useMemo(() => sortPlans(plans), [plans]);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (!account || plans.length === 0) return null;
  const hiddenCount = plans.length - visibleCount;
  return (
    <View>
      <SectionHeader title="Saved plans" />
      {sortedPlans.slice(0, visibleCount).map((plan) => (
        <SavedPlanRow key={plan.id} plan={plan} account={account} />
      ))}
      {hiddenCount > 0 && (
        <LinkButton
          label={`Show more (${hiddenCount})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
