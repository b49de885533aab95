import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCallback, useMemo, useState } from 'react';
import type { Timestamp } from '../../../domain/time';
import { selectAccountKey } from '../../../state/app-state';
import { spacing } from '../../../theme/layout';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/use-app';
import { FiguresNotice } from '../../common/FiguresNotice';
import { NoFigures } from '../../common/NoFigures';
import { ChargesNotice, useChargesDownloadTime } from './ChargesNotice';
import { ChargesPending } from './ChargesPending';
import { ExcludedRowsNote } from './ExcludedRowsNote';
import { listHistoryItems } from './history-items';
import { HistoryRow } from './HistoryRow';
import { RecentCharges } from './RecentCharges';
import { useChargeSummary } from './use-charge-summary';

export function ChargeHistoryScreen() {
  const accountKey = useAppState(selectAccountKey);
  const summary = useChargeSummary();
  const downloadTime = useChargesDownloadTime();
  const [isExpandedByMonthStart, setIsExpandedByMonthStart] = useState<Record<Timestamp, boolean>>(
    {},
  );
  const items = useMemo(
    () => listHistoryItems(summary?.history ?? [], isExpandedByMonthStart),
    [summary, isExpandedByMonthStart],
  );
  const setMonthExpanded = useCallback((monthStart: Timestamp, isExpanded: boolean) => {
    setIsExpandedByMonthStart((current) => ({ ...current, [monthStart]: isExpanded }));
  }, []);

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
  const downloadNote = `As of ${downloadTime}, from a year before you connected`;
  if (items.length === 0) {
    return (
      <Screen>
        <ChargesNotice />
        <EmptyState
          icon={ReceiptText}
          title="No charges yet"
          message="Overnight charges and commission appear here after IG takes them."
        />
        <ExcludedRowsNote totals={summary.totals} />
        <Text variant="small" tone="muted" align="center">
          {downloadNote}
        </Text>
      </Screen>
    );
  }
  return (
    <ListScreen
      key={accountKey}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => <HistoryRow item={item} onExpandedChange={setMonthExpanded} />}
      header={
        <Stack gap={spacing.md}>
          <FiguresNotice />
          <ChargesNotice />
          <RecentCharges summary={summary} />
          <SectionHeader title="History" subtitle={downloadNote} />
        </Stack>
      }
    />
  );
}
