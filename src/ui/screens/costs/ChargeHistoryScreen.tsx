import Receipt from 'lucide-react-native/icons/receipt';
import { useMemo } from 'react';
import { selectAccountKey } from '../../../state/app-state';
import { spacing } from '../../../theme/layout';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/use-app';
import { FiguresNotice } from '../../shared/FiguresNotice';
import { NoFigures } from '../../shared/NoFigures';
import { ChargesNotice, useChargesDownloadTime } from './ChargesNotice';
import { ChargesPending } from './ChargesPending';
import { ExcludedRowsNote } from './ExcludedRowsNote';
import { listHistoryItems } from './history-items';
import { HistoryRow } from './HistoryRow';
import { RecentCharges } from './RecentCharges';
import { useChargeSummary } from './use-charge-summary';

function DownloadNote() {
  const downloadTime = useChargesDownloadTime();
  return (
    <Text variant="small" tone="muted">
      {`Last downloaded ${downloadTime}. History starts a year before you connected.`}
    </Text>
  );
}

export function ChargeHistoryScreen() {
  const accountKey = useAppState(selectAccountKey);
  const summary = useChargeSummary();
  const items = useMemo(() => listHistoryItems(summary?.history ?? []), [summary]);

  if (!summary) {
    return (
      <Screen>
        {accountKey ? (
          <ChargesPending />
        ) : (
          <NoFigures
            connectTitle="Connect to see your charges"
            connectMessage="They come from your IG account’s history."
          />
        )}
      </Screen>
    );
  }
  if (items.length === 0) {
    return (
      <Screen>
        <ChargesNotice />
        <EmptyState
          icon={Receipt}
          title="No charges yet"
          message="Overnight charges and commission appear here after IG takes them."
        />
        <ExcludedRowsNote totals={summary.totals} />
        <DownloadNote />
      </Screen>
    );
  }
  return (
    <ListScreen
      key={accountKey}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => <HistoryRow item={item} />}
      header={
        <Stack gap={spacing.md}>
          <FiguresNotice />
          <ChargesNotice />
          <RecentCharges summary={summary} />
          <DownloadNote />
        </Stack>
      }
    />
  );
}
