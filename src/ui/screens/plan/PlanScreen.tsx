import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { selectAccountKey } from '../../../state/app-state';
import { spacing } from '../../../theme/layout';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { TabHeader } from '../../components/TabHeader';
import { useAppState } from '../../hooks/use-app';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import type { TabParams } from '../../navigation/routes';
import { ExplainButton } from '../../shared/ExplainButton';
import { FiguresNotice } from '../../shared/FiguresNotice';
import { NoFigures } from '../../shared/NoFigures';
import { useTabState } from '../../shared/use-tab-state';
import { ChooseMarketCard } from './ChooseMarketCard';
import { PlanEditor } from './PlanEditor';
import { SavedPlans } from './SavedPlans';

export function PlanScreen({ route: { params } }: BottomTabScreenProps<TabParams, 'Plan'>) {
  const accountKey = useAppState(selectAccountKey);
  const summary = useTabState((state) => state.summary);
  const refresh = usePullToRefresh();
  const choice = params?.accountKey === accountKey ? params.market : null;
  return (
    <Screen kind="tab" gap={spacing.md} onRefresh={refresh}>
      <TabHeader title="Plan a trade" action={<ExplainButton topic="plans" isAtRightEdge />} />
      {summary ? (
        <>
          <FiguresNotice />
          <Stack key={accountKey} gap={spacing.xl}>
            <PlanEditor summary={summary} choice={choice} />
            <SavedPlans />
          </Stack>
        </>
      ) : (
        <>
          {accountKey === null && <ChooseMarketCard />}
          <NoFigures
            connectTitle="Connect to plan a trade"
            connectMessage="Enter the money behind a trade, and get the size to open at IG."
          />
        </>
      )}
    </Screen>
  );
}
