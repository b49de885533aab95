import type { MarketSearchResult, QuotedMarket } from '../domain/market';
import { ProblemError } from '../domain/problem';
import type { BrokerSession } from '../services';
import { selectAccount } from './app-state';
import type { AppStore } from './app-store';
import { runBrokerTask } from './broker-task';

async function requestForSelectedAccount<T>(
  app: AppStore,
  task: (session: BrokerSession) => Promise<T>,
): Promise<T> {
  const account = selectAccount(app.state.getState());
  if (!account) throw new ProblemError('disconnected');
  return runBrokerTask(app, app.link, account.accountId, task);
}

export function searchMarkets(app: AppStore, searchTerm: string): Promise<MarketSearchResult[]> {
  return requestForSelectedAccount(app, (session) => session.searchMarkets(searchTerm));
}

/** Resolves to null when IG has no details for `epic`. */
export async function fetchMarket(app: AppStore, epic: string): Promise<QuotedMarket | null> {
  const markets = await requestForSelectedAccount(app, (session) => session.getMarkets([epic]));
  return markets.find((market) => market.details.instrument.epic === epic) ?? null;
}
