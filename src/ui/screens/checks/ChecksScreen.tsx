import { ListScreen } from '../../components/ListScreen';
import { useAppState } from '../../hooks/use-app';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { FiguresNotice } from '../../common/FiguresNotice';
import { AccountCheckRow, getCheckKey } from './AccountCheckRow';
import { ResolvedCheck } from './ResolvedCheck';

export function ChecksScreen() {
  const summary = useAppState((state) => state.summary);
  const onRefresh = usePullToRefresh();
  if (!summary) return <ResolvedCheck />;
  const { marginUsed } = summary.valuation;
  return (
    <ListScreen
      data={summary.checks}
      keyExtractor={getCheckKey}
      renderItem={({ item }) => <AccountCheckRow check={item} marginUsed={marginUsed} />}
      header={<FiguresNotice />}
      onRefresh={onRefresh}
    />
  );
}
