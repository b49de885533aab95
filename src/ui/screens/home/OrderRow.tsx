import type { AccountType } from '../../../domain/account';
import type { OrderDistance, OrderValuation } from '../../../domain/valuation/order-valuation';
import { formatDeal } from '../../../format/deals';
import { formatMoney } from '../../../format/money';
import { formatPoints, formatPrice } from '../../../format/prices';
import { formatDistance } from '../../../format/ratios';
import { formatUnknownReason } from '../../../format/sources';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

interface OrderRowProps {
  valuation: OrderValuation;
  accountType: AccountType;
}

function formatOrderDistance({ points, percent }: OrderDistance): string {
  return percent === null
    ? formatPoints(points)
    : `${formatPoints(points)} · ${formatDistance(percent)}`;
}

export function OrderRow({ valuation, accountType }: OrderRowProps) {
  const { order, terms, margin, distance } = valuation;
  const reason = margin.isKnown ? undefined : formatUnknownReason(margin.reason);
  return (
    <Row
      label={order.instrument.name}
      detail={`${formatDeal(order, accountType, terms.details)} at ${formatPrice(order.level)}`}
      value={margin.isKnown ? `${formatMoney(margin.value)} margin` : 'Margin unknown'}
      valueTone={margin.isKnown ? 'text' : 'muted'}
      valueDetail={
        distance.isKnown
          ? formatOrderDistance(distance.value)
          : formatUnknownReason(distance.reason)
      }
      spokenDetail={reason}
    >
      {reason && (
        <Text variant="small" tone="warning">
          {reason}
        </Text>
      )}
    </Row>
  );
}
