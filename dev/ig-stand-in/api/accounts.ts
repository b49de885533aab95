import { STAND_IN_CREDENTIALS } from '../credentials';
import type { OrderRow, PositionRow } from '../wire-types';
import { createJsonResponse } from './messages';
import type { RouteContext } from './session';

function toVersion1Position({ position: { size, level, ...fields }, market }: PositionRow) {
  return { position: { ...fields, dealSize: size, openLevel: level }, market };
}

function toVersion1Order({ workingOrderData, marketData }: OrderRow) {
  const { orderSize, orderLevel, ...fields } = workingOrderData;
  return { workingOrderData: { ...fields, size: orderSize, level: orderLevel }, marketData };
}

export function getAccounts({ environment }: RouteContext) {
  return createJsonResponse({ accounts: environment.accounts.map(({ account }) => account) });
}

export function getPositions({ account: { positions }, request }: RouteContext) {
  return createJsonResponse({
    positions: request.version === 1 ? positions.map(toVersion1Position) : positions,
  });
}

export function getWorkingOrders({ account: { workingOrders }, request }: RouteContext) {
  return createJsonResponse({
    workingOrders: request.version === 1 ? workingOrders.map(toVersion1Order) : workingOrders,
  });
}

export function getApplication({ environment, request }: RouteContext) {
  const allowance = environment.requestsPerMinute ?? Number.MAX_SAFE_INTEGER;
  return createJsonResponse([
    {
      name: 'Stand-in',
      apiKey: STAND_IN_CREDENTIALS[request.environment].apiKey,
      status: 'ENABLED',
      allowanceAccountOverall: allowance,
      allowanceApplicationOverall: allowance,
      allowEquities: false,
    },
  ]);
}
