import { memo } from 'react';
import { View } from 'react-native';
import type { ProjectionOptions } from '../../../domain/risk/deal-projection';
import type { MovedMarket } from '../../../domain/risk/scenario-stress';
import type { StressInput, StressResult } from '../../../domain/risk/stress-test';
import { formatPrice } from '../../../format/prices';
import { formatFillKind } from '../../../format/stress-text';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { AtRiskSection } from './AtRiskSection';
import { LeftOutSection } from './LeftOutSection';
import { MarketMovesSection } from './MarketMovesSection';
import { OutcomeRows } from './OutcomeRows';
import { PagedRows } from './PagedRows';
import { StressSwitches } from './StressSwitches';

interface StressDetailsProps {
  input: StressInput;
  result: StressResult & { movedMarkets?: MovedMarket[] };
  onChangeOptions: (options: ProjectionOptions) => void;
}

function FillsSection({ fills }: Pick<StressResult, 'fills'>) {
  if (fills.length === 0) return null;
  return (
    <View>
      <SectionHeader title="Fills on the way" />
      <PagedRows
        items={fills}
        itemsName="fills"
        renderItem={({ dealId, marketName, kind, level }) => (
          <Row
            key={dealId}
            label={marketName}
            detail={formatFillKind(kind)}
            value={`at ${formatPrice(level)}`}
          />
        )}
      />
    </View>
  );
}

export const StressDetails = memo(function StressDetails({
  input,
  result,
  onChangeOptions,
}: StressDetailsProps) {
  return (
    <>
      <View>
        <OutcomeRows equityNow={input.model.valuation.equity} result={result} />
        <StressSwitches options={input.options} onChange={onChangeOptions} />
      </View>
      <AtRiskSection model={input.model} result={result} />
      <FillsSection fills={result.fills} />
      <MarketMovesSection
        movedMarkets={result.movedMarkets}
        unmovedMarkets={result.unmovedMarkets}
      />
      <LeftOutSection leftOut={result.leftOut} />
    </>
  );
});
