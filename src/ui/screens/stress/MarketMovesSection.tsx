import { memo } from 'react';
import { View } from 'react-native';
import type { ProjectedMarket } from '../../../domain/risk/projection-model';
import type { MovedMarket } from '../../../domain/stress/scenario-stress';
import { formatSignedPercent } from '../../../format/ratios';
import { formatNameList } from '../../../format/text';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { CappedRows } from './CappedRows';

const MAX_UNMOVED_NAME_COUNT = 8;

interface MarketMovesSectionProps {
  /** Undefined in the test of one market. */
  movedMarkets: readonly MovedMarket[] | undefined;
  unmovedMarkets: readonly ProjectedMarket[];
}

export const MarketMovesSection = memo(function MarketMovesSection({
  movedMarkets,
  unmovedMarkets,
}: MarketMovesSectionProps) {
  if (movedMarkets) {
    const unmovedRows = unmovedMarkets.map((market) => ({
      market,
      movePercent: 0,
      isAssumed: false,
    }));
    return (
      <View>
        <SectionHeader title="How your markets move" />
        <CappedRows
          items={[...movedMarkets, ...unmovedRows]}
          title="How your markets move"
          getKey={({ market }) => market.key}
          renderItem={({ market, movePercent, isAssumed }) => (
            <Row
              label={market.instrument.name}
              value={movePercent === 0 ? 'Unmoved' : formatSignedPercent(movePercent)}
              valueTone={movePercent === 0 ? 'muted' : 'text'}
              valueDetail={isAssumed ? 'assumed' : undefined}
            />
          )}
        />
      </View>
    );
  }
  if (unmovedMarkets.length === 0) return null;
  const names = unmovedMarkets.map(({ instrument }) => instrument.name);
  return (
    <View>
      <SectionHeader title="Left unmoved" />
      <Text variant="small" tone="muted">
        {`${formatNameList(names, MAX_UNMOVED_NAME_COUNT)}. Markets often move together, so try a scenario too.`}
      </Text>
    </View>
  );
});
