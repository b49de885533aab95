import { useEffect, useMemo, useState } from 'react';
import type { QuotedMarket } from '../../../domain/market';
import { findSyncedMarket } from '../../../domain/plan/synced-market';
import { convertToProblem, type Problem } from '../../../domain/problem';
import type { Timestamp } from '../../../domain/time';
import { selectAccountData } from '../../../state/app-state';
import { fetchMarket, selectAreRequestsBlocked } from '../../../state/markets';
import { useApp, useAppState } from '../../hooks/use-app';
import { useTabState } from '../../shared/use-tab-state';

type MarketRequest =
  { status: 'loading' | 'blocked' | 'succeeded' } | { status: 'failed'; problem: Problem };

export interface MarketSource {
  /** Null until it has been fetched, and when IG has no details. A failed refresh keeps it. */
  market: QuotedMarket | null;
  /** Null for a held or ordered market, whose quote follows the sync. */
  fetchedAt: Timestamp | null;
  request: MarketRequest;
  refreshMarket: () => void;
}

/** Requests a market once, unless the last sync has it. Remount the caller when `epic` changes. */
export function useQuotedMarket(epic: string): MarketSource {
  const app = useApp();
  const snapshot = useTabState((state) => selectAccountData(state).snapshot);
  const isBlocked = useAppState(selectAreRequestsBlocked);
  const syncedMarket = useMemo(
    () => snapshot && findSyncedMarket(snapshot, epic),
    [snapshot, epic],
  );
  const [request, setRequest] = useState<MarketRequest>({ status: 'loading' });
  const [response, setResponse] = useState<Pick<MarketSource, 'market' | 'fetchedAt'>>({
    market: null,
    fetchedAt: null,
  });
  const isPending = !syncedMarket && request.status === 'loading';

  useEffect(() => {
    if (!isPending || isBlocked) return;
    let isCurrent = true;
    const handleSuccess = (market: QuotedMarket | null) => {
      if (!isCurrent) return;
      setResponse({ market, fetchedAt: app.services.clock.getTime() });
      setRequest({ status: 'succeeded' });
    };
    const handleFailure = (error: unknown) => {
      // A blocked request stays pending, and is sent again when the block ends.
      if (!isCurrent || selectAreRequestsBlocked(app.state.getState())) return;
      setRequest({ status: 'failed', problem: convertToProblem(error) });
    };
    fetchMarket(app, epic).then(handleSuccess, handleFailure);
    return () => {
      isCurrent = false;
    };
  }, [app, epic, isPending, isBlocked]);

  const refreshMarket = () => setRequest({ status: 'loading' });
  if (syncedMarket) {
    return {
      market: syncedMarket,
      fetchedAt: null,
      request: { status: 'succeeded' },
      refreshMarket,
    };
  }
  const visibleRequest: MarketRequest = isPending && isBlocked ? { status: 'blocked' } : request;
  return { ...response, request: visibleRequest, refreshMarket };
}
