import { isNegative } from 'dinero.js';
import { View } from 'react-native';
import type { AccountSummary } from '../../../domain/account-summary';
import { formatMoney } from '../../../format/money';
import { Row } from '../../components/Row';
import { MarginLevelRow } from './MarginLevelRow';

/** IG's own figures for the account. */
export function MarginRows({ summary: { valuation, risk } }: { summary: AccountSummary }) {
  const { equity, available } = valuation;
  return (
    <View>
      <MarginLevelRow risk={risk} />
      <Row label="Equity at IG" value={formatMoney(equity)} />
      <Row
        label="Available at IG"
        value={formatMoney(available)}
        valueTone={isNegative(available) ? 'loss' : 'text'}
      />
    </View>
  );
}
