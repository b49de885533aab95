import { useCallback, useEffect, useState } from 'react';
import type { MarketSearchResult } from '../../../domain/market';
import { convertToProblem, type Problem } from '../../../domain/problem';
import { searchMarkets, selectAreRequestsBlocked } from '../../../state/markets';
import { useApp, useAppState } from '../../hooks/use-app';

/** Long enough to span the gap between keystrokes, as a demo key has about 8 requests a minute. */
export const SEARCH_DEBOUNCE_MS = 600;

type SearchOutcome =
  { status: 'succeeded'; results: MarketSearchResult[] } | { status: 'failed'; problem: Problem };

export type MarketSearch = SearchOutcome | { status: 'idle' | 'loading' | 'blocked' };

/** Searches for `searchTerm` once typing stops, and again when requests are no longer blocked. */
export function useMarketSearch(searchTerm: string | null) {
  const app = useApp();
  const isBlocked = useAppState(selectAreRequestsBlocked);
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState<{ searchTerm: string; outcome: SearchOutcome } | null>(
    null,
  );

  useEffect(() => {
    if (searchTerm === null) return;
    let isCurrent = true;
    const setOutcome = (outcome: SearchOutcome) => {
      if (isCurrent) setResponse({ searchTerm, outcome });
    };
    const handleFailure = (error: unknown) => {
      if (selectAreRequestsBlocked(app.state.getState())) return;
      setOutcome({ status: 'failed', problem: convertToProblem(error) });
    };
    const cancelSearch = app.services.clock.scheduleCallback(() => {
      searchMarkets(app, searchTerm).then(
        (results) => setOutcome({ status: 'succeeded', results }),
        handleFailure,
      );
    }, SEARCH_DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      cancelSearch();
    };
  }, [app, searchTerm, isBlocked, attemptCount]);

  function getSearch(): MarketSearch {
    if (searchTerm === null) return { status: 'idle' };
    if (response?.searchTerm === searchTerm) return response.outcome;
    return { status: isBlocked ? 'blocked' : 'loading' };
  }

  const retrySearch = useCallback(() => {
    setResponse(null);
    setAttemptCount((count) => count + 1);
  }, []);

  return { search: getSearch(), retrySearch };
}
