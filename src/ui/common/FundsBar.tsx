import { splitEquity } from '../../domain/cover/equity-split';
import type { FreeFunds } from '../../domain/cover/free-funds';
import { formatMoney } from '../../format/money';
import { StackedBar } from '../components/StackedBar';

export function FundsBar({ funds }: { funds: FreeFunds }) {
  const { cover, margin, free, shortfall } = splitEquity(funds);
  const remainder = funds.shortfall
    ? `${formatMoney(funds.shortfall.amount)} short`
    : `${formatMoney(funds.freeFunds)} free`;
  return (
    <StackedBar
      segments={[
        { value: cover, color: 'cover' },
        { value: margin, color: 'neutral' },
        { value: free, color: 'accent' },
        { value: shortfall, color: 'loss' },
      ]}
      spokenSummary={`Your equity: ${formatMoney(funds.totalCover)} set aside, ${formatMoney(funds.uncoveredMargin)} other margin, ${remainder}`}
    />
  );
}
