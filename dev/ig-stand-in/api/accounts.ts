import { createJsonResponse } from './messages';
import type { RouteContext } from './session';

export function getAccounts({ environment }: RouteContext) {
  return createJsonResponse({ accounts: environment.accounts.map(({ account }) => account) });
}

export function getPositions({ account: { positions } }: RouteContext) {
  return createJsonResponse({ positions });
}

export function getWorkingOrders({ account: { workingOrders } }: RouteContext) {
  return createJsonResponse({ workingOrders });
}
