import { STAND_IN_CREDENTIALS } from '../../dev/ig-stand-in/credentials';
import { disconnectBroker } from '../../src/state/connection';
import { connectStore, launchConnectedStore, launchStore } from '../harness/launch-store';
import { getBalance, getCoverAmounts, getProblemKind } from '../harness/store-helpers';

const covers = { POSITION1: 4000 };

test('a live cover does not apply to the demo position with the same ids', async () => {
  const { app } = await launchConnectedStore({ covers });

  await connectStore(app, 'demo');

  expect(getCoverAmounts(app)).toEqual({});
});

test('a close on demo does not release the live cover with the same ids', async () => {
  const { app, ig } = await launchConnectedStore({ covers });
  ig.closePosition({ environment: 'demo', dealId: 'POSITION1' });
  await connectStore(app, 'demo');

  await connectStore(app, 'live');

  expect(getCoverAmounts(app)).toEqual({ POSITION1: '4000.00' });
});

test('covers return with a reconnect after a disconnect and a restart', async () => {
  const store = await launchConnectedStore({ covers });
  await disconnectBroker(store.app);
  store.stop();
  const { app } = await launchStore(store);

  await connectStore(app);

  expect(getCoverAmounts(app)).toEqual({ POSITION1: '4000.00' });
});

test('a demo login left by an interrupted connect never refreshes the live account', async () => {
  const store = await launchConnectedStore();
  store.stop();
  store.ig.setBalance({ environment: 'demo', balance: 777 });
  store.device.state.credentials = STAND_IN_CREDENTIALS.demo;

  const { app } = await launchStore(store);

  expect([getBalance(app), getProblemKind(app)]).toEqual(['16000.00', 'credentialsMissing']);
});
