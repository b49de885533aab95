import { View } from 'react-native';
import type { AccountValuation } from '../../../domain/valuation/account-valuation';
import { formatCheck } from '../../../format/check-text';
import { formatMarginCauses } from '../../../format/margin-causes';
import { formatMoney } from '../../../format/money';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppState } from '../../hooks/use-app';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { CheckIntro } from './CheckIntro';
import { ResolvedCheck } from './ResolvedCheck';

function MarginTotals({ valuation }: { valuation: AccountValuation }) {
  const { status, positionMargin, orderMargin } = valuation.marginComparison;
  return (
    <View>
      <Row label="In use at IG" value={formatMoney(valuation.marginUsed)} />
      <Row
        label={status === 'incomplete' ? 'Known positions add up to' : 'Positions add up to'}
        value={formatMoney(positionMargin)}
      />
      {valuation.orders.some(({ margin }) => margin.isKnown) && (
        <Row label="Orders add up to" value={formatMoney(orderMargin)} />
      )}
    </View>
  );
}

export function MarginComparisonScreen() {
  const valuation = useAppState((state) => state.summary?.valuation);
  const onRefresh = usePullToRefresh();
  if (!valuation || valuation.marginComparison.status === 'matches') return <ResolvedCheck />;
  const check = { kind: 'marginComparison', comparison: valuation.marginComparison } as const;
  return (
    <Screen onRefresh={onRefresh}>
      <CheckIntro
        title={formatCheck(check, valuation.marginUsed).label}
        message="IG sends only the total, so the app works out each position’s share. Your margin level always uses IG’s figure."
      />
      <MarginTotals valuation={valuation} />
      <View>
        <SectionHeader
          title={check.comparison.status === 'differs' ? 'Likely causes' : 'What is missing'}
        />
        {formatMarginCauses(valuation).map((cause) => (
          <Row key={cause.label} {...cause} />
        ))}
      </View>
    </Screen>
  );
}
