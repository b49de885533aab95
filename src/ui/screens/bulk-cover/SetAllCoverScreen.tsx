import { selectAccountKey } from '../../../state/app-state';
import { Screen } from '../../components/Screen';
import { useAppState } from '../../hooks/use-app';
import { NoFigures } from '../../common/NoFigures';
import { NoPositions } from '../positions/NoPositions';
import { BulkCoverEditor } from './BulkCoverEditor';

export function SetAllCoverScreen() {
  const summary = useAppState((state) => state.summary);
  const accountKey = useAppState(selectAccountKey);
  if (summary && summary.positions.length > 0) {
    return <BulkCoverEditor key={accountKey} liveSummary={summary} />;
  }
  return (
    <Screen>
      {summary ? (
        <NoPositions unreadableCount={summary.valuation.unreadablePositionCount} />
      ) : (
        <NoFigures
          connectTitle="No positions yet"
          connectMessage="Connect to IG to set money aside for your positions."
        />
      )}
    </Screen>
  );
}
