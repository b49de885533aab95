import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { selectAccountKey } from '../../../state/app-state';
import { spacing } from '../../../theme/layout';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { TabHeader } from '../../components/TabHeader';
import { useAppState } from '../../hooks/use-app';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import type { TabParams } from '../../navigation/routes';
import { ExplainButton } from '../../common/ExplainButton';
import { FiguresNotice } from '../../common/FiguresNotice';
import { NoFigures } from '../../common/NoFigures';
import { useTabState } from '../../common/use-tab-state';
import { PlanEditor } from './PlanEditor';
import { SavedPlans } from './SavedPlans';

function ChooseMarketCard() {
  const navigation = useNavigation();
  return (
    <Card
      label="Choose a market"
      actionLabel="Search"
      onPress={() => navigation.navigate('MarketSearch')}
    />
  );
}

export function PlanScreen({ route: { params } }: BottomTabScreenProps<TabParams, 'Plan'>) {
  const accountKey = useAppState(selectAccountKey);
  const summary = useTabState((state) => state.summary);
  const refreshAccount = usePullToRefresh();
  const [pullCount, setPullCount] = useState(0);
  const choice = params?.accountKey === accountKey ? params.market : undefined;

  async function refreshAccountAndQuote(): Promise<void> {
    setPullCount((count) => count + 1);
    await refreshAccount?.();
  }

  return (
    <Screen kind="tab" gap={spacing.md} onRefresh={refreshAccount && refreshAccountAndQuote}>
      <TabHeader title="Plan a trade" action={<ExplainButton topic="plans" isAtRightEdge />} />
      {summary ? (
        <>
          <FiguresNotice />
          <Stack key={accountKey} gap={spacing.xl}>
            <PlanEditor summary={summary} choice={choice} pullCount={pullCount} />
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
