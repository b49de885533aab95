import * as v from 'valibot';
import type { Environment } from '../domain/account';
import { BrokerError } from '../domain/broker-error';
import { SECOND_MS } from '../domain/time';
import type { Broker, BrokerSession, Credentials } from '../services';
import { createHttpClient } from './http-client';
import { createIgSession } from './ig-session';
import { createSignInError, isSuccessful } from './response-error';
import { createOptionalField, TextSchema } from './schemas/fields';
import { parseBody } from './schemas/parse-body';

interface IgBrokerOptions {
  baseUrls: Record<Environment, string>;
  /** Limits each request, including the time to read its body. */
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

/** Printable ASCII. Other characters make fetch throw, which would be reported as `offline`. */
const HEADER_VALUE_PATTERN = /^[!-~]+$/;

const SignInSchema = v.object({ currentAccountId: createOptionalField(TextSchema) });

export function createIgBroker({
  baseUrls,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: IgBrokerOptions): Broker {
  let requestCount = 0;

  async function signIn(credentials: Credentials): Promise<BrokerSession> {
    const { environment, username, password, apiKey } = credentials;
    if (!HEADER_VALUE_PATTERN.test(apiKey)) throw new BrokerError('invalidApiKey');

    const sendRequest = createHttpClient({
      baseUrl: baseUrls[environment],
      apiKey,
      timeoutMs,
      onRequest: () => (requestCount += 1),
    });
    const response = await sendRequest({
      endpointName: 'signIn',
      json: { identifier: username, password },
    });
    if (!isSuccessful(response)) throw createSignInError(response, [username, password, apiKey]);

    const { clientToken, accountToken } = response.tokens;
    if (!clientToken || !accountToken) throw new BrokerError('invalidResponse');
    return createIgSession({
      sendRequest,
      apiKey,
      tokens: { clientToken, accountToken },
      activeAccountId: parseBody(SignInSchema, response.body).currentAccountId,
    });
  }

  return { signIn, getRequestCount: () => requestCount };
}
