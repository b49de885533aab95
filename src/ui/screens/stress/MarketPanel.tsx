import { useMemo } from 'react';
import { View } from 'react-native';
import type { ProjectionOptions } from '../../../domain/risk/deal-projection';
import { evaluateMarketStress, prepareMarketStress } from '../../../domain/stress/market-stress';
import { extendRange } from '../../../domain/stress/move-range';
import type { ProjectedMarket } from '../../../domain/risk/projection-model';
import type { StressInput } from '../../../domain/stress/stress-test';
import { formatSignedPercent } from '../../../format/ratios';
import {
  formatMovePhrase,
  formatProjectedLevel,
  formatStressState,
} from '../../../format/stress-text';
import { FieldGroup } from '../../components/FieldGroup';
import { NumberField } from '../../components/NumberField';
import { Slider } from '../../components/Slider';
import { Stack } from '../../components/Stack';
import { MarginChart } from './chart/MarginChart';
import { MarketChooser } from './MarketChooser';
import { DeferredStressDetails } from './StressDetails';
import { StressHero } from './StressHero';
import { useMoveEntry } from './use-move-entry';

interface MarketPanelProps {
  input: StressInput;
  market: ProjectedMarket;
  markets: readonly ProjectedMarket[];
  onSelectMarketKey: (marketKey: string) => void;
  onChangeOptions: (options: ProjectionOptions) => void;
}

export function MarketPanel({
  input,
  market,
  markets,
  onSelectMarketKey,
  onChangeOptions,
}: MarketPanelProps) {
  const stress = useMemo(() => prepareMarketStress(input, market), [input, market]);
  const entry = useMoveEntry(market, stress.defaultMovePercent);
  const { movePercent } = entry;
  // Including `typedPercent` keeps the range from shrinking while the slider is dragged.
  const range = [entry.typedPercent, movePercent].reduce(extendRange, stress.defaultRange);
  const result = useMemo(() => evaluateMarketStress(stress, movePercent), [stress, movePercent]);
  const levelText = formatProjectedLevel(result.marginLevelPercent, result.isEstimate);

  return (
    <>
      <View>
        <StressHero
          label={`Margin level if ${market.instrument.name} ${formatMovePhrase(movePercent)}`}
          result={result}
        />
        <MarginChart
          stress={stress}
          {...range}
          movePercent={movePercent}
          levelPercent={result.marginLevelPercent}
        />
        <Slider
          label="Market move"
          valueText={`${formatSignedPercent(movePercent)}, margin level ${levelText}, ${formatStressState(result)}`}
          value={movePercent}
          minimum={range.minPercent}
          maximum={range.maxPercent}
          step={range.stepPercent}
          onChange={entry.slideToPercent}
        />
        <Stack>
          <FieldGroup error={entry.error} hint={entry.hint}>
            <NumberField label="Move" suffix="%" isSigned {...entry.percentFieldProps} />
            <NumberField label="Points" isSigned {...entry.pointsFieldProps} />
          </FieldGroup>
          <MarketChooser
            market={market}
            markets={markets}
            movePercent={movePercent}
            onSelectMarketKey={onSelectMarketKey}
          />
        </Stack>
      </View>
      <DeferredStressDetails input={input} result={result} onChangeOptions={onChangeOptions} />
    </>
  );
}
