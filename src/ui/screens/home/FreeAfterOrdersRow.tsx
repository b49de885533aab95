import { isNegative } from 'dinero.js';
import type { AccountSummary } from '../../../domain/account-summary';
import { formatMoney } from '../../../format/money';
import { Row } from '../../components/Row';

/** Empty unless the margin of every order is known. */
export function FreeAfterOrdersRow({ summary: { funds, valuation } }: { summary: AccountSummary }) {
  const { freeFundsAfterOrders } = funds;
  if (!freeFundsAfterOrders.isKnown) return null;
  const { isOrderMarginHeld } = valuation.marginComparison;
  return (
    <Row
      label={valuation.orders.length === 1 ? 'Free after it opens' : 'Free after they all open'}
      detail={isOrderMarginHeld ? 'IG already holds the margin' : undefined}
      value={formatMoney(freeFundsAfterOrders.value)}
      valueTone={isNegative(freeFundsAfterOrders.value) ? 'loss' : 'text'}
    />
  );
}
