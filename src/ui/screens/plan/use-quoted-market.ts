import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { QuotedMarket } from '../../../domain/market';
import { findSyncedMarket, isQuoteOld } from '../../../domain/plan/synced-market';
import { convertToProblem, type Problem } from '../../../domain/problem';
import type { Timestamp } from '../../../domain/time';
import { selectAccountData } from '../../../state/app-state';
import { fetchMarket, selectAreRequestsBlocked } from '../../../state/markets';
import { useApp, useAppState } from '../../hooks/use-app';
import { useTabState } from '../../common/use-tab-state';

type RequestOutcome = { status: 'succeeded' } | { status: 'failed'; problem: Problem };
type MarketRequest = RequestOutcome | { status: 'loading' | 'blocked' };

export interface MarketSource {
  /** Null until it has been fetched, and when IG has no details. A failed refresh keeps it. */
  market: QuotedMarket | null;
  /** Null for a held or ordered market, whose quote follows the sync. */
  fetchedAt: Timestamp | null;
  isOld: boolean;
  request: MarketRequest;
  refreshMarket: () => void;
}

/**
 * Requests a market that the last sync does not have. It does so again when `pullCount` changes,
 * and when the quote is old while the tab is visible. Remount the caller when `epic` changes.
 */
export function useQuotedMarket(epic: string, pullCount: number): MarketSource {
  const app = useApp();
  const isFocused = useIsFocused();
  const snapshot = useTabState((state) => selectAccountData(state).snapshot);
  const isBlocked = useAppState(selectAreRequestsBlocked);
  const syncedMarket = useMemo(
    () => snapshot && findSyncedMarket(snapshot, epic),
    [snapshot, epic],
  );
  const [response, setResponse] = useState<Pick<MarketSource, 'market' | 'fetchedAt'>>({
    market: null,
    fetchedAt: null,
  });
  const isOld = useAppState((state) =>
    isQuoteOld(syncedMarket ? selectAccountData(state).syncedAt : response.fetchedAt, state.now),
  );

  const [retryCount, setRetryCount] = useState(0);
  const requestId = pullCount + retryCount;
  const [settled, setSettled] = useState<{ requestId: number; outcome: RequestOutcome }>();
  const outcome = settled?.requestId === requestId ? settled.outcome : null;
  const isRenewalDue = isOld && isFocused && outcome?.status === 'succeeded';
  const isPending = !syncedMarket && (outcome === null || isRenewalDue);

  useEffect(() => {
    if (!isPending || isBlocked) return;
    let isCurrent = true;
    const handleSuccess = (market: QuotedMarket | null) => {
      if (!isCurrent) return;
      setResponse({ market, fetchedAt: app.services.clock.getTime() });
      setSettled({ requestId, outcome: { status: 'succeeded' } });
    };
    const handleFailure = (error: unknown) => {
      // A blocked request stays pending, and is sent again when the block ends.
      if (!isCurrent || selectAreRequestsBlocked(app.state.getState())) return;
      setSettled({ requestId, outcome: { status: 'failed', problem: convertToProblem(error) } });
    };
    fetchMarket(app, epic).then(handleSuccess, handleFailure);
    return () => {
      isCurrent = false;
    };
  }, [app, epic, requestId, isPending, isBlocked]);

  function getRequest(): MarketRequest {
    if (syncedMarket) return { status: 'succeeded' };
    if (outcome && !isPending) return outcome;
    return { status: isBlocked ? 'blocked' : 'loading' };
  }

  return {
    ...(syncedMarket ? { market: syncedMarket, fetchedAt: null } : response),
    isOld,
    request: getRequest(),
    refreshMarket: () => setRetryCount((count) => count + 1),
  };
}
