import type { Environment } from '../../../src/domain/account';

export const ROUTE_NAMES = [
  'signIn',
  'switchAccount',
  'signOut',
  'accounts',
  'positions',
  'workingOrders',
  'marketDetails',
  'marketSearch',
  'transactions',
  'dealing',
  'unknown',
] as const;

export type RouteName = (typeof ROUTE_NAMES)[number];

export interface IgRequest {
  environment: Environment;
  route: RouteName;
  method: string;
  url: string;
  path: string;
  query: Record<string, string>;
  version: number;
  timeMs: number;
  body: unknown;
  getHeader: (name: string) => string | undefined;
}

export interface IgResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
  transportFailure?: 'drop' | 'hang' | 'truncate';
}

export function createJsonResponse(
  body: unknown,
  headers: Record<string, string> = {},
): IgResponse {
  return {
    status: 200,
    headers: { 'Content-Type': 'application/json; charset=UTF-8', ...headers },
    body: JSON.stringify(body),
  };
}

export function createErrorResponse(status: number, errorCode: string): IgResponse {
  return { ...createJsonResponse({ errorCode }), status };
}

const ROUTES_BY_REQUEST_LINE: Record<string, RouteName> = {
  'POST /session': 'signIn',
  'PUT /session': 'switchAccount',
  'DELETE /session': 'signOut',
  'GET /accounts': 'accounts',
  'GET /positions': 'positions',
  'GET /workingorders': 'workingOrders',
  'GET /history/transactions': 'transactions',
};

export function getRouteName(
  method: string,
  path: string,
  query: Record<string, string>,
): RouteName {
  if (method === 'GET' && path === '/markets') {
    return 'searchTerm' in query ? 'marketSearch' : 'marketDetails';
  }
  if (method !== 'GET' && /^\/(positions|workingorders)/.test(path)) return 'dealing';
  return ROUTES_BY_REQUEST_LINE[`${method} ${path}`] ?? 'unknown';
}
