import ky, { TimeoutError } from 'ky';
import { BrokerError } from '../domain/broker-error';
import { ENDPOINTS, type EndpointName } from './endpoints';

export interface SessionTokens {
  clientToken: string;
  accountToken: string;
}

export interface IgRequest {
  endpointName: EndpointName;
  tokens?: SessionTokens;
  searchParams?: Record<string, string>;
  json?: Record<string, string>;
}

export interface IgResponse {
  status: number;
  /** The parsed JSON, or undefined when the body is empty or is not JSON. */
  body: unknown;
  /** A token is null when its response header is absent or empty. */
  tokens: Record<keyof SessionTokens, string | null>;
}

/** Resolves for every HTTP status. Rejects with a `BrokerError` without a complete response. */
export type SendRequest = (request: IgRequest) => Promise<IgResponse>;

export interface HttpClientOptions {
  baseUrl: string;
  apiKey: string;
  timeoutMs: number;
  onRequest: () => void;
}

const CLIENT_TOKEN_HEADER = 'CST';
const ACCOUNT_TOKEN_HEADER = 'X-SECURITY-TOKEN';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createHttpClient(options: HttpClientOptions): SendRequest {
  return async function sendRequest({ endpointName, tokens, searchParams, json }) {
    const { method, path, version } = ENDPOINTS[endpointName];
    let bodyText = '';

    // ky's timeout ends when its `fetch` option resolves, so the body is read inside that option.
    async function fetchWithBody(request: RequestInfo | URL): Promise<Response> {
      // React Native's Request discards `redirect`, so it must be passed to fetch itself.
      const response = await fetch(request, { redirect: 'manual', credentials: 'omit' });
      // A truncated body rejects on iOS. On Android it never settles, and the timeout applies.
      bodyText = await response.text().catch(() => '');
      return response;
    }

    options.onRequest();
    try {
      const { status, headers } = await ky(path, {
        prefixUrl: options.baseUrl,
        method,
        searchParams,
        json,
        headers: {
          Accept: 'application/json; charset=UTF-8',
          'Content-Type': 'application/json',
          'Cache-Control': 'no-cache, no-store',
          Version: version,
          'X-IG-API-KEY': options.apiKey,
          ...(tokens && {
            [CLIENT_TOKEN_HEADER]: tokens.clientToken,
            [ACCOUNT_TOKEN_HEADER]: tokens.accountToken,
          }),
        },
        timeout: options.timeoutMs,
        retry: 0,
        throwHttpErrors: false,
        fetch: fetchWithBody,
      });
      return {
        status,
        body: parseJson(bodyText),
        tokens: {
          clientToken: headers.get(CLIENT_TOKEN_HEADER) || null,
          accountToken: headers.get(ACCOUNT_TOKEN_HEADER) || null,
        },
      };
    } catch (error) {
      // `error` references the request and its credentials, so it is never attached as a cause.
      throw new BrokerError(error instanceof TimeoutError ? 'timeout' : 'offline');
    }
  };
}
