import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import type { AccountSummary, PositionSummary } from '../../../domain/account-summary';
import { sortPositions, type PositionSortKey } from '../../../domain/position-sort';
import { selectAccountKey } from '../../../state/app-state';
import { ListScreen } from '../../components/ListScreen';
import { Screen } from '../../components/Screen';
import { SplitLine } from '../../components/SplitLine';
import { TabHeader } from '../../components/TabHeader';
import { useAppState } from '../../hooks/use-app';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { ExplainButton } from '../../common/ExplainButton';
import { NoFigures } from '../../common/NoFigures';
import { useTabState } from '../../common/use-tab-state';
import { PositionRow } from '../../common/PositionRow';
import { NoPositions } from './NoPositions';
import { PositionsHeader } from './PositionsHeader';
import { SortControl } from './SortControl';

const getDealId = (position: PositionSummary) => position.dealId;

function PositionList({ summary }: { summary: AccountSummary }) {
  const onRefresh = usePullToRefresh();
  const [sortKey, setSortKey] = useState<PositionSortKey>('closeOut');
  const positions = useMemo(() => sortPositions(summary.positions, sortKey), [summary, sortKey]);
  const isExposureShown = sortKey === 'exposure';
  const renderPosition = useCallback(
    ({ item }: ListRenderItemInfo<PositionSummary>) => (
      <PositionRow position={item} isExposureShown={isExposureShown} />
    ),
    [isExposureShown],
  );
  return (
    <ListScreen
      kind="tab"
      data={positions}
      keyExtractor={getDealId}
      renderItem={renderPosition}
      onRefresh={onRefresh}
      header={
        <>
          <PositionsHeader summary={summary} />
          <SortControl sortKey={sortKey} onChange={setSortKey} />
        </>
      }
      listFooter={
        <SplitLine
          start={<ExplainButton topic="cover" label="About cover" />}
          end={<ExplainButton topic="distances" label="About distances" />}
        />
      }
    />
  );
}

export function PositionsScreen() {
  const summary = useTabState((state) => state.summary);
  const accountKey = useAppState(selectAccountKey);
  const onRefresh = usePullToRefresh();
  if (summary && summary.positions.length > 0) {
    return <PositionList key={accountKey} summary={summary} />;
  }
  return (
    <Screen kind="tab" onRefresh={onRefresh}>
      <TabHeader title="Positions" />
      {summary ? (
        <NoPositions unreadableCount={summary.valuation.unreadablePositionCount} />
      ) : (
        <NoFigures
          connectTitle="No positions yet"
          connectMessage="Connect to IG and your open positions appear here."
        />
      )}
    </Screen>
  );
}
