import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { EMPTY_BROKER_DATA, EMPTY_STORED_DATA } from '../../src/domain/stored-data';
import { MINUTE_MS } from '../../src/domain/time';
import { selectAccountData } from '../../src/state/app-state';
import { commitData, commitSelectedAccount } from '../../src/state/app-store';
import { saveFundingRates } from '../../src/state/funding-rates';
import { syncAccount } from '../../src/state/sync/sync-account';
import { buildPlan } from '../builders/plan';
import { ACCOUNT_KEY } from '../builders/stored-data';
import { connectStore, waitUntilIdle } from '../harness/launch-store';
import {
  getRenderedStore,
  openTab,
  press,
  renderApp,
  renderConnectedApp,
} from '../harness/render-app';
import { createTestEnvironment } from '../harness/test-environment';

async function openAccount(options = {}) {
  const covers = { POSITION1: 4000 };
  const environment = await renderConnectedApp({ fixture: 'one-long', covers, ...options });
  await openTab('Account');
  return environment;
}

async function disconnect() {
  await press('Disconnect from IG');
  await press('Disconnect');
  await screen.findByText('Disconnected from IG');
}

const readDatabase = ({ createServices }) => createServices().repository.load();

describe('Disconnect', () => {
  test('acceptance check 10: the Account tab confirms it and says what was kept', async () => {
    await openAccount();
    await disconnect();
    expect(screen.getByText(/covers, plans and rates are kept/)).toBeOnTheScreen();
  });

  test('deletes the credentials, the stored figures and the widget data', async () => {
    const environment = await openAccount();
    await disconnect();
    expect(environment.device.state).toMatchObject({
      credentials: null,
      widgetSnapshot: { isConnected: false },
    });
    expect((await readDatabase(environment)).accounts[ACCOUNT_KEY]).toMatchObject(
      EMPTY_BROKER_DATA,
    );
  });

  test('ends the session at IG', async () => {
    const { ig } = await openAccount();
    await disconnect();
    await waitFor(() => expect(ig.getRequests().at(-1).route).toBe('signOut'));
  });

  test('keeps covers, plans and rates for the next connection', async () => {
    const { app } = await openAccount();
    const plans = [buildPlan({ direction: 'sell' })];
    await act(async () => {
      await commitSelectedAccount(app, (data) => ({ ...data, plans }));
      await saveFundingRates(app, [
        { epic: 'IX.D.FTSE.DAILY.IP', direction: 'buy', ratePercent: '6.9' },
      ]);
    });
    const { covers, fundingRates } = selectAccountData(app.state.getState());
    await disconnect();
    await act(() => connectStore(app));
    expect(selectAccountData(app.state.getState())).toMatchObject({ covers, plans, fundingRates });
  });

  test('changes nothing when cancelled', async () => {
    const { device } = await openAccount();
    await press('Disconnect from IG');
    await press('Cancel');
    expect(device.state.credentials).not.toBeNull();
  });

  test('is not reported as done when the write fails', async () => {
    const { storageFaults } = await openAccount();
    storageFaults.save = true;
    await press('Disconnect from IG');
    await press('Disconnect');
    await screen.findByText(/^Couldn’t save to this phone/);
    expect(screen.queryByText('Disconnected from IG')).toBeNull();
  });

  test('leaves the actions that need no connection', async () => {
    await openAccount();
    await disconnect();
    const names = ['Connect to broker', 'Show a worked example', 'Back up and restore'];
    for (const name of [...names, 'Glossary', 'Privacy', 'Erase all data']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });
});

test('Erase all data empties the database and the credential store', async () => {
  const environment = await openAccount();
  await press('Erase all data');
  await press('Erase');
  await screen.findByText('All data erased');
  expect(await readDatabase(environment)).toEqual({ ...EMPTY_STORED_DATA, hasSeenWelcome: true });
  expect(environment.device.state.credentials).toBeNull();
});

describe('Widgets page', () => {
  test('previews the current free funds', async () => {
    await openAccount();
    await press('Widgets');
    expect(await screen.findByLabelText(/^Small widget\. Free to trade £2,250/)).toBeOnTheScreen();
  });

  test('marks the previews as out of date after 15 minutes without a sync', async () => {
    const { ig, clock, app } = await openAccount();
    await press('Widgets');
    ig.injectFault({ name: 'offline' });
    await act(async () => {
      clock.advanceBy(15 * MINUTE_MS);
      await waitUntilIdle(app);
    });
    expect(screen.getByLabelText(/^Small widget\..*Out of date/)).toBeOnTheScreen();
  });

  test('previews the wide layout of its own platform', async () => {
    await openAccount();
    await press('Widgets');
    const name = Platform.select({ ios: /^Medium widget\./, android: /^Wide widget\./ });
    expect(await screen.findByLabelText(name)).toBeOnTheScreen();
  });

  test('offers lock screen widgets on iOS only', async () => {
    await openAccount();
    await press('Widgets');
    await screen.findByText('Home screen');
    expect(screen.queryByText('Lock screen: no amounts') !== null).toBe(Platform.OS === 'ios');
  });
});

describe('worked example', () => {
  async function openExampleAccount() {
    const environment = await createTestEnvironment();
    await renderApp(environment);
    await press('Show a worked example');
    await openTab('Account');
    await screen.findByText('Alerts');
    return environment;
  }

  test('offers neither Disconnect nor Erase', async () => {
    await openExampleAccount();
    expect(screen.queryByRole('button', { name: /Disconnect|Erase/ })).toBeNull();
  });

  test('offers to connect instead of switching an alert on', async () => {
    const { device } = await openExampleAccount();
    fireEvent.press(screen.getByRole('switch', { name: 'On margin call' }));
    expect(await screen.findByRole('button', { name: 'Connect to save' })).toBeOnTheScreen();
    expect(device.state.permissionRequestCount).toBe(0);
  });

  test('never writes to the widgets', async () => {
    const { device } = await openExampleAccount();
    expect(device.state.widgetSnapshot).toEqual({ isConnected: false });
  });

  test('shows no alert even when one is enabled and due', async () => {
    const { device } = await openExampleAccount();
    const app = getRenderedStore();
    const isAlertEnabled = { marginCall: true, nearCloseOut: true, marginRateChange: true };
    const settings = { isAlertEnabled, nearCloseOutPercent: '100' };
    await act(async () => {
      await commitData(app, (data) => ({ ...data, settings }));
      await syncAccount(app);
    });
    expect(device.state.alerts).toEqual([]);
  });
});
