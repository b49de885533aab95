import { useNavigation } from '@react-navigation/native';
import { isPositive } from 'dinero.js';
import { View } from 'react-native';
import type { AccountSummary } from '../../../domain/account-summary';
import { sortOrdersByUrgency } from '../../../domain/valuation/order-sort';
import { formatMoney } from '../../../format/money';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { spacing } from '../../../theme/layout';
import { useAppState } from '../../hooks/use-app';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { FiguresNotice } from '../../shared/FiguresNotice';
import { NoFigures } from '../../shared/NoFigures';
import { FreeAfterOrdersRow } from './FreeAfterOrdersRow';
import { OrderRow } from './OrderRow';

function OrdersHeader({ summary }: { summary: AccountSummary }) {
  const navigation = useNavigation();
  const { orderShortfall, totalAboveMargin, netFreeFunds, freeFundsAfterOrders } = summary.funds;
  const hasSpareCover = isPositive(totalAboveMargin);
  const changeCover = {
    label: 'Review your cover',
    onPress: () => navigation.navigate('Tabs', { screen: 'Positions' }, { pop: true }),
  };
  return (
    <Stack gap={spacing.lg}>
      <FiguresNotice />
      {orderShortfall && (
        <Banner
          status="warning"
          title={`${formatMoney(orderShortfall)} short after orders`}
          message={`You can narrow the gap with fewer orders${hasSpareCover ? ', less cover' : ''} or a deposit at IG.`}
          action={hasSpareCover ? changeCover : undefined}
        />
      )}
      <View>
        <Row label="Free now" value={formatMoney(netFreeFunds)} />
        <Row
          label={freeFundsAfterOrders.isKnown ? 'Margin for orders' : 'Known margin for orders'}
          value={formatMoney(summary.valuation.marginComparison.orderMargin)}
        />
        <FreeAfterOrdersRow summary={summary} />
      </View>
      <SectionHeader title="Nearest to opening" />
    </Stack>
  );
}

export function OrdersScreen() {
  const summary = useAppState((state) => state.summary);
  const onRefresh = usePullToRefresh();
  if (!summary) {
    return (
      <Screen>
        <NoFigures
          connectTitle="Connect to see your orders"
          connectMessage="Orders waiting at IG appear here with the margin they need."
        />
      </Screen>
    );
  }
  const { orders, account } = summary.valuation;
  return (
    <ListScreen
      data={sortOrdersByUrgency(orders)}
      keyExtractor={({ order }) => order.dealId}
      renderItem={({ item }) => <OrderRow valuation={item} accountType={account.type} />}
      header={orders.length > 0 ? <OrdersHeader summary={summary} /> : <FiguresNotice />}
      emptyState={
        <EmptyState title="No orders are waiting" message="Orders you place at IG appear here." />
      }
      onRefresh={onRefresh}
    />
  );
}
