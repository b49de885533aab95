import { isNegative } from 'dinero.js';
import { View } from 'react-native';
import type { AccountSummary } from '../../../domain/account-summary';
import { formatMoney } from '../../../format/money';
import { formatMarginLevel, formatPercent } from '../../../format/ratios';
import { Row } from '../../components/Row';
import { SplitLine } from '../../components/SplitLine';
import { ExplainButton } from '../../shared/ExplainButton';

const TONE_BY_STATE = { fine: 'text', marginCall: 'warning', closeOut: 'loss' } as const;

/** IG's own figures for the account. */
export function MarginRows({ summary: { valuation, risk } }: { summary: AccountSummary }) {
  const { marginLevelPercent, equity, available } = valuation;
  const hasMargin = marginLevelPercent !== null;
  return (
    <View>
      <Row
        label="Margin level now"
        value={hasMargin ? formatMarginLevel(marginLevelPercent) : 'No margin in use'}
        valueTone={TONE_BY_STATE[risk.state]}
      />
      <Row label="Equity at IG" value={formatMoney(equity)} />
      {hasMargin && risk.equityUsedPercent !== null && (
        <Row label="Equity used at IG" value={formatPercent(risk.equityUsedPercent, 1)} />
      )}
      <Row
        label="Available at IG"
        value={formatMoney(available)}
        valueTone={isNegative(available) ? 'loss' : 'text'}
      />
      <SplitLine
        start={<ExplainButton topic="margin" label="About margin" />}
        end={hasMargin && <ExplainButton topic="distances" label="About distances" />}
      />
    </View>
  );
}
