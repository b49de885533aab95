import { useMemo } from 'react';
import { View } from 'react-native';
import { indexBy } from '../../../domain/collections';
import type { ProjectionModel } from '../../../domain/risk/projection-model';
import type { StressResult } from '../../../domain/stress/stress-test';
import { isAffected, type StressedPosition } from '../../../domain/stress/stressed-position';
import { formatDeal } from '../../../format/deals';
import { formatCount } from '../../../format/text';
import { SectionHeader } from '../../components/SectionHeader';
import { AtRiskRow, describePosition } from './AtRiskRow';
import { CappedRows } from './CappedRows';
import { UnmovedPositionsRow } from './UnmovedPositionsRow';

function formatTitle(atRiskCount: number, positionCount: number): string {
  const positions = formatCount(positionCount, 'position');
  if (atRiskCount === 0) return 'No positions flagged';
  if (atRiskCount < positionCount) return `At risk: ${atRiskCount} of ${positions}`;
  return positionCount === 1 ? 'At risk: your position' : `At risk: all ${positions}`;
}

function formatSubtitle({ state, positionsAtRisk }: StressResult): string {
  if (state !== 'fine') return 'On a margin call, IG could close any open position.';
  return positionsAtRisk.length > 0
    ? 'No margin call, but a loss passes its cover.'
    : 'No margin call, and no loss passes its cover.';
}

export function AtRiskSection({ model, result }: { model: ProjectionModel; result: StressResult }) {
  const { positions, account, unreadablePositionCount } = model.valuation;
  const valuationByDealId = useMemo(
    () => indexBy(positions, ({ position }) => position.dealId),
    [positions],
  );
  const positionCount = positions.length + unreadablePositionCount;
  if (positionCount === 0) return null;

  function formatDealById(dealId: string): string {
    const valuation = valuationByDealId.get(dealId);
    return valuation ? formatDeal(valuation.position, account.type, valuation.terms.details) : '';
  }

  const rowProps = {
    getKey: ({ dealId }: StressedPosition) => dealId,
    renderItem: (position: StressedPosition) => (
      <AtRiskRow {...describePosition(position, formatDealById(position.dealId))} />
    ),
  };
  return (
    <View>
      <SectionHeader
        title={formatTitle(result.positionsAtRisk.length, positionCount)}
        subtitle={formatSubtitle(result)}
      />
      <CappedRows
        items={result.positionsAtRisk.filter(isAffected)}
        title="Positions at risk"
        {...rowProps}
      />
      <UnmovedPositionsRow
        items={result.positionsAtRisk.filter((position) => !isAffected(position))}
        {...rowProps}
      />
    </View>
  );
}
