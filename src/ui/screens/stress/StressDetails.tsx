import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import type { ProjectionOptions } from '../../../domain/risk/deal-projection';
import type { MovedMarket } from '../../../domain/stress/scenario-stress';
import type { StressInput, StressResult } from '../../../domain/stress/stress-test';
import { AtRiskSection } from './AtRiskSection';
import { FillsSection } from './FillsSection';
import { LeftOutSection } from './LeftOutSection';
import { MarketMovesSection } from './MarketMovesSection';
import { OutcomeRows } from './OutcomeRows';
import { StressSwitches } from './StressSwitches';

interface StressDetailsProps {
  input: StressInput;
  result: StressResult & { movedMarkets?: MovedMarket[] };
  onChangeOptions: (options: ProjectionOptions) => void;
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

/** Follows `result` at a lower priority, so that the rows cannot delay a slider step. */
export function DeferredStressDetails({ result, ...props }: StressDetailsProps) {
  return <StressDetails {...props} result={useDeferredValue(result)} />;
}
