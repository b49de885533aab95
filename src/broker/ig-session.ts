import { BrokerError } from '../domain/broker-error';
import type { BrokerSession } from '../services';
import type { EndpointName } from './endpoints';
import { ACCOUNT_ALREADY_ACTIVE_CODE } from './error-codes';
import type { IgRequest, IgResponse, SendRequest, SessionTokens } from './http-client';
import { createMarketLoader, type LoadMarkets } from './market-loader';
import { createResponseError, getErrorCode, isSuccessful } from './response-error';
import { parseAccounts } from './schemas/accounts';
import { parseOrders, parsePositions } from './schemas/deals';
import { parseMarketDetails } from './schemas/market-details';
import { parseMarketSearch } from './schemas/market-summary';
import { parseTransactionPage } from './schemas/transactions';
import { createTransactionQuery, restrictPageToRange } from './transaction-range';

interface IgSessionOptions {
  sendRequest: SendRequest;
  apiKey: string;
  tokens: SessionTokens;
  /** Null when it is not known which account IG has active. */
  activeAccountId: string | null;
}

function isAccountAlreadyActive(response: IgResponse): boolean {
  const errorCode = getErrorCode(response);
  return errorCode === null ? response.status === 412 : errorCode === ACCOUNT_ALREADY_ACTIVE_CODE;
}

export function createIgSession({
  sendRequest,
  apiKey,
  tokens: initialTokens,
  activeAccountId,
}: IgSessionOptions): BrokerSession {
  let tokens: SessionTokens | null = initialTokens;
  // An epic that one account cannot read may be valid for another.
  const marketLoaderByAccountId = new Map<string | null, LoadMarkets>();

  function getTokens(): SessionTokens {
    if (!tokens) throw new BrokerError('sessionExpired');
    return tokens;
  }

  function createError(response: IgResponse): BrokerError {
    const { clientToken, accountToken } = getTokens();
    return createResponseError(response, [apiKey, clientToken, accountToken]);
  }

  async function getBody(endpointName: EndpointName, searchParams?: IgRequest['searchParams']) {
    const response = await sendRequest({ endpointName, tokens: getTokens(), searchParams });
    if (!isSuccessful(response)) throw createError(response);
    return response.body;
  }

  async function requestMarketBatch(epics: readonly string[]) {
    return parseMarketDetails(await getBody('getMarkets', { epics: epics.join(',') }));
  }

  return {
    getAccounts: async () => parseAccounts(await getBody('getAccounts')),
    getPositions: async () => parsePositions(await getBody('getPositions')),
    getOrders: async () => parseOrders(await getBody('getOrders')),

    async selectAccount(accountId) {
      if (accountId === activeAccountId) return;
      // IG may apply a switch whose response is lost, so a failure leaves the account unknown.
      activeAccountId = null;
      const response = await sendRequest({
        endpointName: 'switchAccount',
        tokens: getTokens(),
        json: { accountId },
      });
      if (!isSuccessful(response) && !isAccountAlreadyActive(response)) throw createError(response);
      // getTokens throws if signOut ran during the request, so the session is not restored.
      const { clientToken, accountToken } = getTokens();
      tokens = {
        clientToken: response.tokens.clientToken ?? clientToken,
        accountToken: response.tokens.accountToken ?? accountToken,
      };
      activeAccountId = accountId;
    },

    getMarkets(epics) {
      const loadMarkets =
        marketLoaderByAccountId.get(activeAccountId) ?? createMarketLoader(requestMarketBatch);
      marketLoaderByAccountId.set(activeAccountId, loadMarkets);
      return loadMarkets(epics);
    },

    async searchMarkets(searchTerm) {
      const trimmedTerm = searchTerm.trim();
      if (trimmedTerm === '') return [];
      return parseMarketSearch(await getBody('searchMarkets', { searchTerm: trimmedTerm }));
    },

    async getTransactionPage(from, to, pageNumber) {
      const body = await getBody('getTransactions', createTransactionQuery(from, to, pageNumber));
      return restrictPageToRange(parseTransactionPage(body), from, to);
    },

    async signOut() {
      const discardedTokens = tokens;
      tokens = null;
      activeAccountId = null;
      if (!discardedTokens) return;
      // If the request fails, IG expires the discarded tokens by itself.
      await sendRequest({ endpointName: 'signOut', tokens: discardedTokens }).catch(() => null);
    },
  };
}
