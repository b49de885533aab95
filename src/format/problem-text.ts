import type { Problem, ProblemKind } from '../domain/problem';

export interface ProblemText {
  title: string;
  /** What the user can do, or what the app does next. */
  remedy: string;
}

const TEXT_BY_KIND: Record<ProblemKind, ProblemText> = {
  offline: { title: 'Can’t reach IG', remedy: 'Check your internet connection.' },
  timeout: {
    title: 'IG is taking too long to answer',
    remedy: 'Your signal may be weak, or IG may be busy.',
  },
  serverError: {
    title: 'IG is having problems',
    remedy: 'This is common during its weekend maintenance, and usually passes.',
  },
  invalidResponse: {
    title: 'IG’s answer couldn’t be read',
    remedy: 'Part of it was missing, so none of it was used.',
  },
  rateLimited: {
    title: 'IG’s request limit was reached',
    remedy: 'The app waits a minute before asking again. Other tools on your key share the limit.',
  },
  requestRefused: {
    title: 'IG refused the request',
    remedy: 'If it keeps happening, contact IG.',
  },
  sessionExpired: { title: 'IG has signed the app out', remedy: 'Unlock to sign in again.' },
  invalidCredentials: {
    title: 'IG didn’t accept the username or password',
    remedy:
      'Live and demo have separate logins. Check both before trying again, as IG locks an account after repeated failures. Two-step sign-in may also stop it.',
  },
  invalidUsername: {
    title: 'IG didn’t accept the username',
    remedy: 'Use your IG username, not your email address. You can find it in My IG.',
  },
  invalidApiKey: {
    title: 'IG doesn’t recognise the API key',
    remedy: 'Live and demo have separate keys. Copy it again from My IG, and turn off any VPN.',
  },
  apiKeyDisabled: {
    title: 'The API key is switched off or restricted',
    remedy: 'Enable it, or create a new one, under Settings, then API keys, in My IG.',
  },
  accountLocked: {
    title: 'IG has locked your login',
    remedy: 'There were too many failed attempts. Try again later, or reset your password at IG.',
  },
  accountSuspended: {
    title: 'IG isn’t letting this account sign in',
    remedy: 'It may be suspended or not yet active. Contact IG.',
  },
  actionRequiredAtIg: {
    title: 'IG needs something from you',
    remedy: 'Sign in on IG’s website, finish any identity checks or agreements, then try again.',
  },
  defaultAccountUnavailable: {
    title: 'Your default IG account isn’t available',
    remedy: 'In My IG, make a spread-bet or CFD account your default, then try again.',
  },
  shareDealingDefault: {
    title: 'Your default IG account is for share dealing',
    remedy:
      'IG doesn’t let apps sign in to it. In My IG, make a spread-bet or CFD account your default. If you can’t find the setting, ask IG to change it.',
  },
  encryptionRequired: {
    title: 'Your IG region isn’t supported',
    remedy:
      'IG Singapore needs an encrypted sign-in that this app doesn’t offer. Use a login from another IG region.',
  },
  accountUnavailable: {
    title: 'This account is no longer available at IG',
    remedy: 'Switch to another account, or connect again to update the list.',
  },
  signInRefused: {
    title: 'IG refused the sign-in',
    remedy: 'Check that you can sign in on IG’s website, then try again.',
  },
  noSupportedAccount: {
    title: 'This login has no spread-bet or CFD account',
    remedy:
      'The app doesn’t work with share-dealing accounts. Use a login that has one of the two.',
  },
  unlockCancelled: {
    title: 'The app wasn’t unlocked',
    remedy: 'Your IG login is kept behind this phone’s lock.',
  },
  noPasscode: {
    title: 'This phone has no passcode',
    remedy: 'Set one in the phone’s settings, so that your IG login can be kept behind it.',
  },
  credentialsMissing: {
    title: 'Your IG login isn’t on this phone',
    remedy: 'Connect again to refresh. Your covers, plans and rates are kept.',
  },
  credentialStoreFailed: {
    title: 'The phone’s secure storage didn’t respond',
    remedy: 'Try again. If it keeps happening, restart the phone.',
  },
  disconnected: { title: 'Not connected to IG', remedy: 'Connect, then try again.' },
  saveFailed: {
    title: 'Couldn’t save to this phone',
    remedy: 'Nothing was changed. Free up some storage, then try again.',
  },
  positionClosed: {
    title: 'That position has closed',
    remedy: 'Nothing was changed.',
  },
  unexpected: { title: 'Something went wrong', remedy: 'Nothing was changed. Try again.' },
};

/** Only for these does the remedy depend on IG's support, who will ask for the code. */
const KINDS_WITH_REFERENCE: readonly ProblemKind[] = [
  'requestRefused',
  'signInRefused',
  'accountSuspended',
];

export function formatProblem({ kind, errorCode }: Problem): ProblemText {
  const { title, remedy } = TEXT_BY_KIND[kind];
  const hasReference = errorCode !== null && KINDS_WITH_REFERENCE.includes(kind);
  return { title, remedy: hasReference ? `${remedy} IG’s reference: ${errorCode}` : remedy };
}
