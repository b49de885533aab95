import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { AccountSummary } from '../../../domain/account-summary';
import { sortOrdersByUrgency } from '../../../domain/valuation/order-sort';
import { formatAllLabel } from '../../../format/text';
import { SectionHeader } from '../../components/SectionHeader';
import { FreeAfterOrdersRow } from './FreeAfterOrdersRow';
import { OrderRow } from './OrderRow';

const MAX_ROW_COUNT = 4;

export function OrdersSection({ summary }: { summary: AccountSummary }) {
  const navigation = useNavigation();
  const { orders, account } = summary.valuation;
  if (orders.length === 0) return null;
  const showAll = {
    label: formatAllLabel(orders.length),
    onPress: () => navigation.navigate('Orders'),
  };
  return (
    <View>
      <SectionHeader
        title="Waiting to open"
        action={orders.length > MAX_ROW_COUNT ? showAll : undefined}
      />
      {sortOrdersByUrgency(orders)
        .slice(0, MAX_ROW_COUNT)
        .map((valuation) => (
          <OrderRow key={valuation.order.dealId} valuation={valuation} accountType={account.type} />
        ))}
      <FreeAfterOrdersRow summary={summary} />
    </View>
  );
}
