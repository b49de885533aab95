export type BrokerErrorKind =
  // Transient: the next sync tries again.
  | 'offline'
  | 'timeout'
  | 'serverError'
  | 'invalidResponse'
  | 'rateLimited'
  | 'sessionExpired'
  // Refusals: nothing is retried until the user acts.
  | 'invalidCredentials'
  | 'invalidUsername'
  | 'invalidApiKey'
  | 'apiKeyDisabled'
  | 'accountLocked'
  | 'accountSuspended'
  | 'actionRequiredAtIg'
  | 'defaultAccountUnavailable'
  | 'shareDealingDefault'
  | 'encryptionRequired'
  | 'accountUnavailable'
  | 'requestRefused';

/** A failed call to IG. It never holds a credential, a token, a request or a response body. */
export class BrokerError extends Error {
  override readonly name = 'BrokerError';
  readonly kind: BrokerErrorKind;
  /** IG's `errorCode`, which the user can quote to IG's support. */
  readonly errorCode: string | null;

  constructor(kind: BrokerErrorKind, errorCode: string | null = null) {
    super(`IG request failed with kind=${kind}, errorCode=${errorCode ?? 'none'}`);
    this.kind = kind;
    this.errorCode = errorCode;
  }
}
