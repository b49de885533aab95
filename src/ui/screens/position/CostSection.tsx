import { View } from 'react-native';
import type { PositionSummary } from '../../../domain/account-summary';
import type { FundingRate } from '../../../domain/costs/funding-rate';
import type { HoldingCost } from '../../../domain/costs/holding-cost';
import { isRateMissing } from '../../../domain/costs/missing-rates';
import { formatFundingRateSource, formatHoldingCost } from '../../../format/holding-cost-text';
import { formatFundingRate } from '../../../format/ratios';
import { formatUnknownReason } from '../../../format/sources';
import { selectCurrentMinute } from '../../../state/app-state';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppState } from '../../hooks/use-app';
import { FUNDING_RATE_HELP, FundingRateField } from '../../common/FundingRateField';
import type { FieldEditor } from './use-field-editor';

function CostRow({ cost }: { cost: HoldingCost }) {
  const now = useAppState(selectCurrentMinute);
  switch (cost.kind) {
    case 'noOvernightCharge':
      return (
        <Row label="No overnight charge" detail="A dated contract has its cost in the price" />
      );
    case 'unknown':
      return isRateMissing(cost) ? (
        <Row label="Unknown – enter funding rate" detail="Not found in IG’s charges yet" />
      ) : (
        <Row label="Unknown" detail={formatUnknownReason(cost.reason)} />
      );
    case 'known':
      return (
        <Row
          label={formatFundingRate(cost.rate.ratePercent)}
          detail={formatFundingRateSource(cost.rate, now)}
          value={formatHoldingCost(cost.daily, 'day', cost.isEstimate)}
          valueDetail={formatHoldingCost(cost.yearly, 'year', cost.isEstimate)}
        />
      );
  }
}

interface CostSectionProps {
  position: PositionSummary;
  editor: FieldEditor<FundingRate>;
}

export function CostSection({ position: { cost, valuation }, editor }: CostSectionProps) {
  const canOpen = cost.kind === 'known' && !editor.isOpen;
  return (
    <View>
      <SectionHeader
        title="Cost to hold"
        action={canOpen ? { label: 'Edit rate', onPress: editor.open } : undefined}
      />
      <CostRow cost={cost} />
      {(editor.isOpen || isRateMissing(cost)) && (
        <FundingRateField
          label="Funding rate a year"
          valuations={[valuation]}
          rate={editor.value}
          hint={FUNDING_RATE_HELP}
          {...editor.fieldProps}
        />
      )}
    </View>
  );
}
