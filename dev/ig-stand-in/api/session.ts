import * as v from 'valibot';
import type { EnvironmentState } from '../state';
import { type Authentication, createToken, findAccount } from './authentication';
import {
  createErrorResponse,
  createJsonResponse,
  type IgRequest,
  type IgResponse,
} from './messages';
import { CAPABILITY_FLAGS } from './sign-in';

export interface RouteContext extends Authentication {
  environment: EnvironmentState;
  request: IgRequest;
}

const SwitchSchema = v.object({ accountId: v.string(), defaultAccount: v.nullish(v.boolean()) });

export function switchAccount({ environment, request, session }: RouteContext) {
  if (!v.is(SwitchSchema, request.body)) {
    return createErrorResponse(400, 'invalid.input');
  }
  const { accountId, defaultAccount } = request.body;
  if (accountId === session.accountId) {
    return createErrorResponse(412, 'error.switch.accountId-must-be-different');
  }
  const target = findAccount(environment, accountId);
  if (!target) return createErrorResponse(400, 'error.switch.invalid-accountId');
  if (target.account.accountType === 'PHYSICAL') {
    return createErrorResponse(403, 'error.public-api.failure.stockbroking-not-supported');
  }

  if (defaultAccount) {
    for (const { account } of environment.accounts) account.preferred = account === target.account;
  }
  session.accountId = accountId;
  session.accountToken = createToken();
  return createJsonResponse(CAPABILITY_FLAGS, { 'X-SECURITY-TOKEN': session.accountToken });
}

export function signOut({ environment, session }: RouteContext): IgResponse {
  environment.sessions = environment.sessions.filter((candidate) => candidate !== session);
  return { status: 204, headers: {}, body: '' };
}
