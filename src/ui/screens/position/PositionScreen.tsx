import { useLayoutEffect } from 'react';
import { formatDeal } from '../../../format/deals';
import { formatPrice } from '../../../format/prices';
import { selectAccountKey } from '../../../state/app-state';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAppState } from '../../hooks/use-app';
import type { ScreenProps } from '../../navigation/routes';
import { NoFigures } from '../../common/NoFigures';
import { PositionDetail } from './PositionDetail';
import { PositionTitle } from './PositionTitle';

export function PositionScreen({ navigation, route }: ScreenProps<'Position'>) {
  const { dealId, focus } = route.params;
  const accountKey = useAppState(selectAccountKey);
  const summary = useAppState((state) => state.summary);
  const position = summary?.positionByDealId.get(dealId);
  const valuation = position?.valuation;
  const accountType = summary?.valuation.account.type;

  useLayoutEffect(() => {
    if (!valuation || !accountType) return;
    const { instrument, level } = valuation.position;
    const deal = `${formatDeal(valuation.position, accountType, valuation.terms.details)} at ${formatPrice(level)}`;
    navigation.setOptions({
      headerTitle: () => <PositionTitle name={instrument.name} deal={deal} />,
    });
  }, [navigation, valuation, accountType]);

  if (summary && position) {
    return (
      <PositionDetail
        key={`${accountKey} ${dealId}`}
        summary={summary}
        position={position}
        focus={focus}
      />
    );
  }
  return (
    <Screen>
      {summary ? (
        <EmptyState
          title="This position has closed"
          message="IG no longer lists it in this account."
          action={{
            label: 'See open positions',
            onPress: () => navigation.popTo('Tabs', { screen: 'Positions' }),
          }}
        />
      ) : (
        <NoFigures
          connectTitle="Connect to see this position"
          connectMessage="Its cover is kept, and returns when you connect."
          hasHero
        />
      )}
    </Screen>
  );
}
