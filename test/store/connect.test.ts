import { STAND_IN_CREDENTIALS } from '../../dev/ig-stand-in/credentials';
import { convertToProblem } from '../../src/domain/problem';
import { formatProblem } from '../../src/format/problem-text';
import { connectBroker } from '../../src/state/connection';
import { launchStore, waitUntilIdle } from '../harness/launch-store';
import { getBalance, getState, listRequests } from '../harness/store-helpers';
import { createTestEnvironment } from '../harness/test-environment';
import { EXPECTED_BY_FAULT } from './fault-table';
import { waitUntil } from '../harness/wait-until';

const { live } = STAND_IN_CREDENTIALS;

async function launchNewStore(options) {
  const environment = await createTestEnvironment(options);
  return { ...environment, ...(await launchStore(environment)) };
}

const getConnectRemedy = (app, credentials = live) =>
  connectBroker(app, credentials).catch((error) => formatProblem(convertToProblem(error)).remedy);

const REMEDY_BY_FAULT = {
  offline: /internet connection/,
  'invalid-details': /Live and demo have separate logins/,
  'missing-credentials': /Live and demo have separate logins/,
  'invalid-identifier': /not your email address/,
  'encryption-required': /encrypted sign-in/,
  'share-dealing-default': /make a spread-bet or CFD account your default.*ask IG/,
  'preferred-account-disabled': /make a spread-bet or CFD account your default, then/,
  'preferred-account-not-set': /make a spread-bet or CFD account your default, then/,
  'too-many-failed-attempts': /too many failed attempts/,
  'kyc-required': /identity checks or agreements/,
  'pending-agreements': /identity checks or agreements/,
  'all-accounts-pending': /identity checks or agreements/,
  'account-not-yet-activated': /identity checks or agreements/,
  'account-suspended': /Contact IG.*security\.account-suspended/,
  'client-suspended': /Contact IG.*client-suspended/,
  'all-accounts-suspended': /Contact IG.*all-accounts-suspended/,
  'account-access-denied': /IG’s website.*account-access-denied/,
  'account-migrated': /IG’s website.*account-migrated/,
  'invalid-website': /IG’s website.*invalid-website/,
  'invalid-application': /IG’s website.*invalid-application/,
  'security-generic': /IG’s website.*security\.generic/,
  'not-a-client-account': /IG’s website.*not-a-client-account/,
  'repeat-sign-in': /usually passes/,
  'missing-token-headers': /Part of it was missing/,
  'api-key-missing': /separate keys/,
  'api-key-invalid': /separate keys/,
  'api-key-disabled': /Enable it, or create a new one/,
  'api-key-revoked': /Enable it, or create a new one/,
  'api-key-restricted': /Enable it, or create a new one/,
  'endpoint-unavailable': /Enable it, or create a new one/,
  'api-key-allowance': /waits a minute/,
};

test('every sign-in refusal of the fault table has a remedy in this file', () => {
  const refusals = Object.entries(EXPECTED_BY_FAULT)
    .filter(([, { needsSignIn, isStale }]) => needsSignIn && isStale)
    .map(([name]) => name);

  expect(Object.keys(REMEDY_BY_FAULT)).toEqual(expect.arrayContaining(refusals));
});

test.each(Object.entries(REMEDY_BY_FAULT))('%s gets its own remedy', async (name, remedy) => {
  const { app, ig } = await launchNewStore();
  ig.injectFault({ name });

  expect(await getConnectRemedy(app)).toMatch(remedy);
});

test('a refused sign-in stores neither credentials nor a connection', async () => {
  const { app, device } = await launchNewStore();

  await getConnectRemedy(app, { ...live, password: 'wrong' });

  expect([device.state.credentials, getState(app).data.connection]).toEqual([null, null]);
});

test.each([
  ['cancelled', 'unlockCancelled'],
  ['noPasscode', 'noPasscode'],
])('an unlock result of %s sends nothing to IG', async (unlockResult, kind) => {
  const { app, device, ig } = await launchNewStore();
  device.state.unlockResult = unlockResult;

  await expect(connectBroker(app, live)).rejects.toMatchObject({ kind });
  expect(ig.getRequests()).toEqual([]);
});

test('a login with one account is synced after one prompt', async () => {
  const { app, device } = await launchNewStore();

  await connectBroker(app, live);
  await waitUntilIdle(app);

  expect([device.state.unlockCount, getBalance(app)]).toEqual([1, '16000.00']);
});

test('a login with several accounts offers all but share dealing, and selects none', async () => {
  const { app } = await launchNewStore({ fixture: 'default' });

  await connectBroker(app, live);

  expect(getState(app).data.connection).toMatchObject({
    accounts: [{ accountId: 'ABC12' }, { accountId: 'CFD34' }],
    selectedAccountId: null,
  });
});

test('a connect that fails after the sign-in ends its session', async () => {
  const { app, ig } = await launchNewStore();
  ig.injectFault({ name: 'bad-gateway', route: 'accounts' });

  await getConnectRemedy(app);
  await waitUntil(() => listRequests(ig, 'signOut').length > 0);

  expect(listRequests(ig, 'signOut')).toMatchObject([{ status: 204 }]);
});

test('a launch without a connection deletes the credentials of an earlier install', async () => {
  const environment = await createTestEnvironment();
  environment.device.state.credentials = live;

  await launchStore(environment);

  expect(environment.device.state.credentials).toBeNull();
});
