import type { Broker, BrokerSession, Clock } from '../services';
import { EXAMPLE_SNAPSHOT } from './example-account';
import { createExampleTransactions } from './example-charges';
import { EXAMPLE_MARKETS } from './example-markets';

/** Answers from memory and sends no request. */
export function createExampleBroker(clock: Clock): Broker {
  const { account, funds, positions, orders } = EXAMPLE_SNAPSHOT;
  const markets = Object.values(EXAMPLE_MARKETS);
  const session: BrokerSession = {
    getAccounts: async () => [{ account, funds }],
    selectAccount: async () => undefined,
    getPositions: async () => ({ deals: positions, unreadableDealIds: [] }),
    getOrders: async () => ({ deals: orders, unreadableDealIds: [] }),
    getMarkets: async (epics) =>
      markets.filter(({ details }) => epics.includes(details.instrument.epic)),
    searchMarkets: async (searchTerm) =>
      markets
        .map(({ details, quote }) => ({ ...details.instrument, quote }))
        .filter(({ name }) => name.toLowerCase().includes(searchTerm.toLowerCase())),
    getTransactionPage: async (from) => ({
      transactions: createExampleTransactions(clock.getTime()).filter(
        ({ occurredAt }) => occurredAt >= from,
      ),
      unreadableCount: 0,
      pageCount: 1,
    }),
    signOut: async () => undefined,
  };
  return { signIn: async () => session, getRequestCount: () => 0 };
}
