import type { IgRequest, IgResponse, RouteName } from '../api/messages';

export interface FaultContext {
  request: IgRequest;
  /** Produces the response that the request gets without this fault. */
  getResponse: () => IgResponse;
  cachedResponse: IgResponse | undefined;
}

export interface Fault {
  label: string;
  /** The routes affected unless the injection names one; every route when absent. */
  routes?: readonly RouteName[];
  respond: (context: FaultContext) => IgResponse;
}
