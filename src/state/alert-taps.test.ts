import { launchConnectedStore, waitUntilIdle } from '../../test/harness/launch-store';
import { switchToAlertAccount } from './alert-taps';
import { selectAccountKey } from './app-state';

const createTarget = (accountKey) => ({ screen: 'position', dealId: 'POSITION1', accountKey });

test('an alert from another account of the login selects that account', async () => {
  const { app } = await launchConnectedStore({ fixture: 'default' });
  await switchToAlertAccount(app, createTarget('live:CFD34'));
  await waitUntilIdle(app);
  expect(selectAccountKey(app.state.getState())).toBe('live:CFD34');
});

test('an alert from the same account id in the other environment opens Home', async () => {
  const { app } = await launchConnectedStore();
  expect(await switchToAlertAccount(app, createTarget('demo:ABC12'))).toEqual({ screen: 'home' });
});

test('an alert whose account cannot be saved as selected opens Home', async () => {
  const { app, storageFaults } = await launchConnectedStore({ fixture: 'default' });
  storageFaults.save = true;
  expect(await switchToAlertAccount(app, createTarget('live:CFD34'))).toEqual({ screen: 'home' });
});
