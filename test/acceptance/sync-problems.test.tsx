import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { launchConnectedStore } from '../harness/launch-store';
import {
  advanceClock,
  pullToRefresh,
  renderApp,
  renderConnectedApp,
  waitForSync,
} from '../harness/render-app';

async function renderWithFault(name, options) {
  const environment = await renderConnectedApp(options);
  environment.ig.injectFault({ name });
  await pullToRefresh();
  return environment;
}

/** Presses the action at the top of Home, which the checks repeat. */
function pressRecoveryAction(name) {
  return act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]));
}

test('offline on a margin call, only the margin call is an alert', async () => {
  await renderWithFault('offline', { fixture: 'margin-call' });
  expect(screen.getByText('Can’t reach IG')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveAccessibleName(/^On margin call at /);
});

test('"Unlock to refresh" resumes syncing after a cancelled unlock', async () => {
  const environment = await launchConnectedStore();
  environment.stop();
  environment.device.state.unlockResult = 'cancelled';
  await renderApp(environment);
  environment.device.state.unlockResult = 'unlocked';
  await pressRecoveryAction('Unlock to refresh');
  await waitForSync();
  expect(screen.getByText(/^Updated /)).toBeOnTheScreen();
});

test('"Connect again" opens Connect after a password change', async () => {
  const { ig } = await renderConnectedApp();
  ig.changePassword({ password: 'changed' });
  ig.expireTokens({});
  await pullToRefresh();
  await pressRecoveryAction('Connect again');
  expect(await screen.findByText('Connect to IG')).toBeOnTheScreen();
});

test('a rate-limit pause counts down', async () => {
  const environment = await renderWithFault('account-allowance');
  await advanceClock(environment, 20 * SECOND_MS);
  expect(screen.getByText(/^Paused for 40 s/)).toBeOnTheScreen();
});

test('syncing resumes when a rate-limit pause ends', async () => {
  const environment = await renderWithFault('account-allowance');
  environment.ig.clearFaults({});
  await advanceClock(environment, MINUTE_MS + SECOND_MS);
  expect(screen.getByText(/^Updated /)).toBeOnTheScreen();
});
