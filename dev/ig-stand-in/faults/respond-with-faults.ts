import { handleRequest } from '../api/handle-request';
import type { IgRequest, IgResponse } from '../api/messages';
import type { ActiveFault, StandInState } from '../state';
import { FAULTS } from './faults';

const MAX_CACHED_RESPONSE_COUNT = 100;

function matchesRequest({ name, route, environment }: ActiveFault, request: IgRequest) {
  const routes = route ? [route] : FAULTS[name].routes;
  const matchesEnvironment = !environment || environment === request.environment;
  return matchesEnvironment && (!routes || routes.includes(request.route));
}

function respondAndCache(state: StandInState, request: IgRequest) {
  const response = handleRequest(state.environments[request.environment], request);
  if (request.method === 'GET' && response.status === 200) {
    if (state.responseCache.size >= MAX_CACHED_RESPONSE_COUNT) state.responseCache.clear();
    state.responseCache.set(request.url, response);
  }
  return response;
}

/** Matching faults nest in injection order: the earliest sees the request first. */
export function respondWithFaults(state: StandInState, request: IgRequest): IgResponse {
  const cachedResponse =
    request.method === 'GET' ? state.responseCache.get(request.url) : undefined;

  function applyFaults([fault, ...innerFaults]: ActiveFault[]): IgResponse {
    if (!fault) return respondAndCache(state, request);
    if (fault.requestCount !== undefined) fault.requestCount -= 1;
    const getResponse = () => applyFaults(innerFaults);
    return FAULTS[fault.name].respond({ request, getResponse, cachedResponse });
  }

  const response = applyFaults(state.faults.filter((fault) => matchesRequest(fault, request)));
  state.faults = state.faults.filter(({ requestCount }) => requestCount !== 0);
  return response;
}
