import { View } from 'react-native';
import type { HoldingCost } from '../../../domain/costs/holding-cost';
import type { PlanPreview } from '../../../domain/plan/calculate-plan';
import type { PlanDistance } from '../../../domain/plan/plan-distance';
import type { PlanTerms } from '../../../domain/plan/plan-terms';
import type { Distance } from '../../../domain/risk/distance';
import { formatCost } from '../../../format/charge-text';
import { formatAccountDistance } from '../../../format/distance-text';
import { formatMoney } from '../../../format/money';
import { formatTriggerPrice } from '../../../format/prices';
import { formatFundingRate } from '../../../format/ratios';
import {
  formatExchangeRate,
  formatExchangeRateSource,
  formatUnknownReason,
} from '../../../format/sources';
import { ChangeRow } from '../../components/ChangeRow';
import { Row } from '../../components/Row';

function DistanceRow({ distance: { before, after, isEstimate } }: { distance: PlanDistance }) {
  const formatFigure = (distance: Distance) =>
    // The usual wording says "now", which would be untrue of a trade that is only planned.
    distance.kind === 'atThreshold'
      ? 'On call'
      : formatAccountDistance(distance, 'marginCall', isEstimate).figure;
  return (
    <ChangeRow
      label="All markets to margin call"
      before={formatFigure(before)}
      after={formatFigure(after)}
      afterTone={after.kind === 'atThreshold' ? 'warning' : undefined}
    />
  );
}

function CoverEndRow({ preview: { coverEndPrice, terms } }: { preview: PlanPreview }) {
  const label = 'Cover ends at';
  if (!coverEndPrice.isKnown) {
    return <Row label={label} value={formatUnknownReason(coverEndPrice.reason)} />;
  }
  if (!coverEndPrice.value) return <Row label={label} value="Covered to zero" />;
  const { scalingFactor } = terms.details.instrument;
  return (
    <Row
      label={label}
      value={formatTriggerPrice(coverEndPrice.value, terms.price, scalingFactor)}
    />
  );
}

function HoldingCostRow({ cost }: { cost: HoldingCost }) {
  const label = 'Cost a day';
  switch (cost.kind) {
    case 'noOvernightCharge':
      return <Row label={label} value="No overnight charge" />;
    case 'unknown':
      return <Row label={label} value={formatUnknownReason(cost.reason)} valueTone="muted" />;
    case 'known':
      return (
        <Row
          label={label}
          value={formatCost(cost.daily)}
          valueDetail={`${cost.isEstimate ? 'Estimated at ' : ''}${formatFundingRate(cost.rate.ratePercent)}`}
        />
      );
  }
}

function ExchangeRateRow({ terms: { contract, currency } }: { terms: PlanTerms }) {
  const { exchangeRate, accountCurrency } = contract;
  const source = exchangeRate.isKnown && formatExchangeRateSource(exchangeRate.value);
  if (!source) return null;
  const value = formatExchangeRate(exchangeRate.value, currency, accountCurrency);
  return <Row label="Exchange rate" value={value} valueDetail={source} />;
}

export function PlanFigures({ preview }: { preview: PlanPreview }) {
  const { spreadCost, shortfallAfter } = preview;
  return (
    <View>
      <Row label="Margin needed" value={formatMoney(preview.margin)} />
      {spreadCost && (
        <Row
          label="Spread"
          value={formatMoney(spreadCost)}
          valueDetail="lost as it opens"
          valueTone="loss"
        />
      )}
      <ChangeRow
        label="Free to trade"
        before={formatMoney(preview.freeFundsBefore)}
        after={formatMoney(preview.freeFundsAfter)}
      />
      {shortfallAfter && (
        <Row label="Shortfall after" value={formatMoney(shortfallAfter)} valueTone="loss" />
      )}
      <DistanceRow distance={preview.marginCallDistance} />
      <CoverEndRow preview={preview} />
      <HoldingCostRow cost={preview.holdingCost} />
      <ExchangeRateRow terms={preview.terms} />
    </View>
  );
}
