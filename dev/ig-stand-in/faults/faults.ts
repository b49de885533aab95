import { createErrorResponse, type IgRequest, type IgResponse } from '../api/messages';
import { BODY_FAULTS } from './body-faults';
import { ERROR_FAULTS } from './error-faults';
import type { Fault } from './fault';

function createHtmlResponse(status: number, title: string): IgResponse {
  const body = `<html><body><h1>${status} ${title}</h1></body></html>`;
  return { status, headers: { 'Content-Type': 'text/html' }, body };
}

const EMPTY_RESPONSE: IgResponse = { status: 200, headers: {}, body: '' };

const bypassesCache = ({ getHeader }: IgRequest) =>
  /no-cache|no-store|max-age=0/.test(`${getHeader('Cache-Control')} ${getHeader('Pragma')}`);

const hasTokens = ({ getHeader }: IgRequest) =>
  ['CST', 'X-SECURITY-TOKEN', 'Authorization'].some((name) => getHeader(name) !== undefined);

const CONNECTION_FAULTS = {
  offline: {
    label: 'Connection dropped',
    respond: () => ({ ...EMPTY_RESPONSE, transportFailure: 'drop' }),
  },
  hang: {
    label: 'No response, until the client times out',
    respond: () => ({ ...EMPTY_RESPONSE, transportFailure: 'hang' }),
  },
  'bad-gateway': {
    label: '502 with an HTML body',
    respond: () => createHtmlResponse(502, 'Bad Gateway'),
  },
  'forbidden-without-code': {
    label: '403 without an errorCode',
    respond: () => createHtmlResponse(403, 'Forbidden'),
  },
  'truncated-body': {
    label: 'Connection closes halfway through the body',
    respond: ({ getResponse }) => ({ ...getResponse(), transportFailure: 'truncate' }),
  },
  'truncated-json': {
    label: 'Complete response with half of the JSON',
    respond: ({ getResponse }) => {
      const response = getResponse();
      return { ...response, body: response.body.slice(0, response.body.length / 2) };
    },
  },
  'caching-proxy': {
    label: 'Proxy replays the last response unless the request disables caching',
    respond: ({ request, getResponse, cachedResponse }) =>
      cachedResponse && !bypassesCache(request) ? cachedResponse : getResponse(),
  },
  'sign-in-rejects-old-tokens': {
    label: 'Sign-in fails if the request carries tokens',
    routes: ['signIn'],
    respond: ({ request, getResponse }) =>
      hasTokens(request)
        ? createErrorResponse(401, 'error.security.client-token-invalid')
        : getResponse(),
  },
  'missing-token-headers': {
    label: 'Sign-in succeeds without token headers',
    routes: ['signIn'],
    respond: ({ getResponse }) => ({
      ...getResponse(),
      headers: { 'Content-Type': 'application/json' },
    }),
  },
} satisfies Record<string, Fault>;

const FAULT_DEFINITIONS = { ...CONNECTION_FAULTS, ...BODY_FAULTS, ...ERROR_FAULTS };

export type FaultName = keyof typeof FAULT_DEFINITIONS;

export const FAULTS: Record<FaultName, Fault> = FAULT_DEFINITIONS;

export const FAULT_NAMES = Object.keys(FAULTS) as FaultName[];
