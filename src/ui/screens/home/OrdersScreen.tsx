import { useNavigation } from '@react-navigation/native';
import { isPositive, isZero } from 'dinero.js';
import { View } from 'react-native';
import type { AccountSummary } from '../../../domain/account-summary';
import { sortOrdersByUrgency } from '../../../domain/valuation/order-sort';
import { formatOrderAmount } from '../../../format/check-text';
import { formatMoney } from '../../../format/money';
import { formatCount } from '../../../format/text';
import { spacing } from '../../../theme/layout';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { useAppState } from '../../hooks/use-app';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { FiguresNotice } from '../../common/FiguresNotice';
import { NoFigures } from '../../common/NoFigures';
import { FreeAfterOrdersRow } from './FreeAfterOrdersRow';
import { OrderRow } from './OrderRow';

function OrdersHeader({ summary }: { summary: AccountSummary }) {
  const navigation = useNavigation();
  const { orderShortfall, totalAboveMargin, netFreeFunds, freeFundsAfterOrders } = summary.funds;
  const { orderMargin } = summary.valuation.marginComparison;
  const isLowerBound = !freeFundsAfterOrders.isKnown;
  const isMarginUnknown = isLowerBound && isZero(orderMargin);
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
          title={`${formatOrderAmount(orderShortfall, isLowerBound)} short after orders`}
          message={`Fewer orders${hasSpareCover ? ', less cover' : ''} or a deposit at IG would narrow the gap.`}
          action={hasSpareCover ? changeCover : undefined}
        />
      )}
      <View>
        <Row label="Free now" value={formatMoney(netFreeFunds)} />
        <Row
          label="Margin for orders"
          value={isMarginUnknown ? 'Unknown' : formatOrderAmount(orderMargin, isLowerBound)}
        />
        <FreeAfterOrdersRow summary={summary} />
      </View>
      <SectionHeader title={formatCount(summary.valuation.orders.length, 'order')} />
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
