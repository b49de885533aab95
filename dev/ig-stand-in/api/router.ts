import { URLSearchParams } from 'node:url';
import express, { type Request, type Response } from 'express';
import type { Environment } from '../../../src/domain/account';
import { respondWithFaults } from '../faults/respond-with-faults';
import type { StandInState } from '../state';
import { authenticateRequest } from './authentication';
import { getRouteName, type IgRequest, type IgResponse } from './messages';

const MAX_RECORDED_REQUEST_COUNT = 20_000;

function createIgRequest(request: Request, environment: Environment, timeMs: number): IgRequest {
  const { method, path } = request;
  const query = Object.fromEntries(new URLSearchParams(request.url.split('?')[1]));
  return {
    environment,
    route: getRouteName(method, path, query),
    method,
    url: request.originalUrl,
    path,
    query,
    version: Number(request.get('Version') ?? 1),
    timeMs,
    body: request.body,
    getHeader: (name) => request.get(name),
  };
}

function sendResponse(response: Response, { status, headers, body, transportFailure }: IgResponse) {
  if (transportFailure === 'hang') return;
  if (transportFailure === 'drop') {
    response.destroy();
    return;
  }
  const bytes = Buffer.from(body);
  response.writeHead(status, { ...headers, 'Content-Length': bytes.length });
  if (transportFailure === 'truncate') {
    response.write(bytes.subarray(0, Math.floor(bytes.length / 2)), () => response.destroy());
  } else {
    response.end(bytes);
  }
}

function respondAndRecord(state: StandInState, request: IgRequest) {
  const { method, path, query, version, timeMs, environment, route } = request;
  // Before the response, which can replace or delete the request's tokens.
  const authentication = authenticateRequest(state.environments[environment], request);
  const accountId = 'account' in authentication ? authentication.account.account.accountId : null;

  const response = respondWithFaults(state, request);
  const hasStatus = response.transportFailure !== 'drop' && response.transportFailure !== 'hang';
  const status = hasStatus ? response.status : null;
  state.requests.push({
    method,
    path,
    query,
    version,
    timeMs,
    environment,
    accountId,
    route,
    status,
  });
  if (state.requests.length > MAX_RECORDED_REQUEST_COUNT) state.requests.shift();
  return response;
}

function shouldHoldResponse({ hold, heldResponses }: StandInState, { route }: IgRequest): boolean {
  if (!hold || (hold.route && hold.route !== route)) return false;
  return heldResponses.length < (hold.requestCount ?? Infinity);
}

export function createIgRouter(state: StandInState, environment: Environment) {
  return express.Router().use(express.json(), (request, response) => {
    const igRequest = createIgRequest(request, environment, state.getTime());
    const igResponse = respondAndRecord(state, igRequest);
    const isHeld = shouldHoldResponse(state, igRequest);
    if (isHeld) state.heldResponses.push(() => sendResponse(response, igResponse));
    else sendResponse(response, igResponse);
  });
}
