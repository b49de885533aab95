import { STAND_IN_CREDENTIALS } from '../../dev/ig-stand-in/credentials';
import { createMoney } from '../../src/domain/money';
import { selectAccount } from '../../src/state/app-state';
import { createAppStore } from '../../src/state/app-store';
import { connectBroker, switchAccount } from '../../src/state/connection';
import { saveCovers } from '../../src/state/covers';
import { startApp } from '../../src/state/launch';
import { createTestEnvironment, registerCleanup } from './test-environment';

function waitForState(app, isExpected) {
  return new Promise((resolve) => {
    const resolveIfExpected = () => {
      if (!isExpected(app.state.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = app.state.subscribe(resolveIfExpected);
    resolveIfExpected();
  });
}

export async function waitUntilIdle(app) {
  await waitForState(app, (state) => state.launchStatus !== 'loading');
  await waitForState(app, (state) => !state.isSyncing);
}

/** Launches the app without screens. `stop` ends its timers, as closing the app would. */
export async function launchStore(environment) {
  const app = createAppStore(environment.createServices());
  const stop = startApp(app);
  registerCleanup(stop);
  await waitUntilIdle(app);
  return { app, stop };
}

/** `amountByDealId` holds amounts in the account currency. */
export function setCovers(app, amountByDealId) {
  const { currency } = selectAccount(app.state.getState());
  const covers = Object.entries(amountByDealId).map(([dealId, amount]) => ({
    dealId,
    amount: createMoney(amount, currency),
  }));
  return saveCovers(app, covers);
}

/** Connects, selects the login's first account and waits for its sync. */
export async function connectStore(app, environmentName = 'live') {
  await connectBroker(app, STAND_IN_CREDENTIALS[environmentName]);
  await switchAccount(app, app.state.getState().data.connection.accounts[0].accountId);
  await waitUntilIdle(app);
}

export async function launchConnectedStore({ covers, environmentName, ...options } = {}) {
  const environment = await createTestEnvironment(options);
  const { app, stop } = await launchStore(environment);
  await connectStore(app, environmentName);
  if (covers) await setCovers(app, covers);
  return { ...environment, app, stop };
}
