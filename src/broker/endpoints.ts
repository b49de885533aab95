/**
 * The allowlist of requests. IG has no read-only API key, so this table is what prevents dealing:
 * callers select an entry by name, and their input reaches only the query string or the body.
 */
export const ENDPOINTS = {
  signIn: { method: 'POST', path: 'session', version: '2' },
  switchAccount: { method: 'PUT', path: 'session', version: '1' },
  signOut: { method: 'DELETE', path: 'session', version: '1' },
  getAccounts: { method: 'GET', path: 'accounts', version: '1' },
  getPositions: { method: 'GET', path: 'positions', version: '2' },
  getOrders: { method: 'GET', path: 'workingorders', version: '2' },
  getMarkets: { method: 'GET', path: 'markets', version: '2' },
  searchMarkets: { method: 'GET', path: 'markets', version: '1' },
  getTransactions: { method: 'GET', path: 'history/transactions', version: '2' },
} as const;

export type EndpointName = keyof typeof ENDPOINTS;
