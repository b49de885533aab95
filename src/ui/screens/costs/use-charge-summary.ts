import { useMemo } from 'react';
import { summarizeCharges, type ChargeSummary } from '../../../domain/costs/summarize-charges';
import { selectAccount, selectAccountData } from '../../../state/app-state';
import { useAppState } from '../../hooks/use-app';

/**
 * Returns null before the first download. The 30 days end on the day of the last download, because
 * counting later days as free of charges would understate the cost.
 */
export function useChargeSummary(): ChargeSummary | null {
  const transactions = useAppState((state) => selectAccountData(state).transactions);
  const fetchedAt = useAppState((state) => selectAccountData(state).transactionsFetchedAt);
  const currency = useAppState((state) => selectAccount(state)?.currency);
  return useMemo(
    () =>
      currency && fetchedAt !== null ? summarizeCharges(transactions, currency, fetchedAt) : null,
    [transactions, currency, fetchedAt],
  );
}
