import { screen } from '@testing-library/react-native';
import { EMPTY_STORED_DATA } from '../../src/domain/stored-data';
import { openTab, press, renderApp, waitForSync } from '../harness/render-app';
import { createTestEnvironment } from '../harness/test-environment';

const SAMPLE_TEXT_BY_TAB = {
  Home: '£16,000.00',
  Positions: 'GSK PLC',
  Plan: 'Exposure £3,990.01',
  Account: '30-day total and history',
};

async function openExample() {
  const environment = await createTestEnvironment();
  await renderApp(environment);
  await press('Show a worked example');
  await screen.findByText('Leave example');
  await waitForSync();
  return environment;
}

async function visitEveryTabAndLeave() {
  for (const tabName of Object.keys(SAMPLE_TEXT_BY_TAB)) await openTab(tabName);
  await press('Leave example');
  await screen.findByRole('button', { name: 'Connect to broker' });
}

test('acceptance check 1: every tab of the example shows sample data under a banner, and leaving it empties Positions', async () => {
  await openExample();
  for (const [tabName, sampleText] of Object.entries(SAMPLE_TEXT_BY_TAB)) {
    await openTab(tabName);
    expect(await screen.findByText(sampleText)).toBeOnTheScreen();
    expect(screen.getByText(/^Example · /)).toBeOnTheScreen();
  }

  await press('Leave example');
  await openTab('Positions');
  expect(await screen.findByText('No positions yet')).toBeOnTheScreen();
  expect(screen.queryByText(/^Example · /)).toBeNull();
});

test('the example stores nothing in the database except that Welcome was seen', async () => {
  const environment = await openExample();
  await visitEveryTabAndLeave();
  const storedData = await environment.createServices().repository.load();
  expect(storedData).toEqual({ ...EMPTY_STORED_DATA, hasSeenWelcome: true });
});

test('the example writes no figures to the widgets', async () => {
  const { device } = await openExample();
  expect(device.state.widgetSnapshot?.isConnected).not.toBe(true);
});

test('the example writes no credentials', async () => {
  const { device } = await openExample();
  expect(device.state.credentials).toBeNull();
});
