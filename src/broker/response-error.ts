import * as v from 'valibot';
import { BrokerError, type BrokerErrorKind } from '../domain/broker-error';
import { KIND_BY_ERROR_CODE } from './error-codes';
import type { IgResponse } from './http-client';

const ErrorBodySchema = v.object({
  errorCode: v.pipe(v.string(), v.maxLength(120), v.regex(/^[a-z][\w-]*(\.[\w-]+)+$/)),
});

export function isSuccessful({ status }: IgResponse): boolean {
  return status >= 200 && status < 300;
}

/** Returns `body.errorCode` if it has the syntax of a code. Free text could echo the request. */
export function getErrorCode({ body }: IgResponse): string | null {
  return v.is(ErrorBodySchema, body) ? body.errorCode : null;
}

function classifyStatus(status: number, hasErrorCode: boolean): BrokerErrorKind {
  if (status >= 500) return 'serverError';
  if (status === 429) return 'rateLimited';
  if (status === 401) return 'sessionExpired';
  if (hasErrorCode) return 'requestRefused';
  // Without an errorCode the response is from a gateway or proxy, so the failure is transient.
  return status === 403 ? 'rateLimited' : 'invalidResponse';
}

/** Classifies by errorCode, then by status. An unlisted code that contains a secret is omitted. */
export function createResponseError(response: IgResponse, secrets: readonly string[]): BrokerError {
  const errorCode = getErrorCode(response);
  if (errorCode === null) return new BrokerError(classifyStatus(response.status, false));

  const listedKind = KIND_BY_ERROR_CODE.get(errorCode);
  if (listedKind) return new BrokerError(listedKind, errorCode);

  const containsSecret = secrets.some((secret) => errorCode.includes(secret));
  return new BrokerError(classifyStatus(response.status, true), containsSecret ? null : errorCode);
}

/** A sign-in has no session to expire, and `sessionExpired` would trigger another sign-in. */
export function createSignInError(response: IgResponse, secrets: readonly string[]): BrokerError {
  const error = createResponseError(response, secrets);
  if (error.kind !== 'sessionExpired') return error;

  // IG sends token errors for sign-ins in quick succession. Any other 401 may be a rejected
  // password, which must not be retried.
  const isTokenError = error.errorCode !== null && KIND_BY_ERROR_CODE.has(error.errorCode);
  return new BrokerError(isTokenError ? 'serverError' : 'requestRefused', error.errorCode);
}
