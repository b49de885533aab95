import { screen, waitFor } from '@testing-library/react-native';
import { openMarketSearch, searchFor } from '../harness/plan-actions';
import {
  advanceClock,
  openTab,
  press,
  renderApp,
  renderConnectedApp,
  typeInField,
} from '../harness/render-app';
import { createTestEnvironment } from '../harness/test-environment';
import { listRequests } from '../harness/store-helpers';

async function renderMarketSearch() {
  const environment = await renderConnectedApp({ fixture: 'default' });
  await openMarketSearch();
  return environment;
}

test('acceptance check 10: after Disconnect, market search shows the Connect prompt', async () => {
  await renderConnectedApp();
  await openTab('Account');
  await press('Disconnect from IG');
  await press('Disconnect');
  expect(await screen.findByText('Disconnected from IG')).toBeOnTheScreen();
  await openMarketSearch();
  expect(screen.getByText('Connect to search markets')).toBeOnTheScreen();
});

test('held markets are offered without a request', async () => {
  const environment = await renderMarketSearch();
  expect(screen.getByLabelText('Spot Gold, Daily')).toBeOnTheScreen();
  expect(listRequests(environment.ig, 'marketSearch')).toHaveLength(0);
});

test('quick keystrokes send one request', async () => {
  const environment = await renderMarketSearch();
  for (const text of ['te', 'tes', 'tesl']) {
    await typeInField('Search markets', text);
    await advanceClock(environment, 300);
  }
  await searchFor(environment, 'tesla');
  await screen.findByText('Tesla Inc');
  expect(listRequests(environment.ig, 'marketSearch')).toHaveLength(1);
});

test('a repeated term is not requested again', async () => {
  const environment = await renderMarketSearch();
  await searchFor(environment, 'tesla');
  await screen.findByText('Tesla Inc');
  await searchFor(environment, 'barclays');
  await screen.findByText('Barclays PLC');
  await searchFor(environment, ' TESLA ');
  await screen.findByText('Tesla Inc');
  expect(listRequests(environment.ig, 'marketSearch')).toHaveLength(2);
});

test('the response to an earlier term is not shown', async () => {
  const environment = await renderMarketSearch();
  const { ig } = environment;
  ig.holdResponses({ route: 'marketSearch' });
  await searchFor(environment, 'tesla');
  await waitFor(() => expect(ig.getHeldResponseCount()).toBe(1));
  await searchFor(environment, 'barclays');
  ig.releaseResponses();
  await screen.findByText('Barclays PLC');
  expect(screen.queryByText('Tesla Inc')).not.toBeOnTheScreen();
});

test('an overlong term is refused without a request', async () => {
  const environment = await renderMarketSearch();
  await searchFor(environment, 'x'.repeat(81));
  expect(screen.getByText('That’s too long. Use at most 80 characters.')).toBeOnTheScreen();
  expect(listRequests(environment.ig, 'marketSearch')).toHaveLength(0);
});

test('contracts on one market are labelled by expiry, the held one first', async () => {
  await searchFor(await renderMarketSearch(), 'ftse');
  await screen.findByText('Other markets');
  const options = screen.getAllByRole('button', { name: /^FTSE 100, / });
  expect(options.map(({ props }) => props.accessibilityLabel ?? props['aria-label'])).toEqual([
    'FTSE 100, Daily · Index',
    'FTSE 100, Expires Mar 2027 · Index',
    'FTSE 100, Expires Jun 2027 · Index',
  ]);
});

test('a term without results says so', async () => {
  await searchFor(await renderMarketSearch(), 'zzzz');
  expect(await screen.findByText('No markets found')).toBeOnTheScreen();
});

test('a failed search can be repeated', async () => {
  const environment = await renderMarketSearch();
  environment.ig.injectFault({ name: 'bad-gateway', route: 'marketSearch', requestCount: 1 });
  await searchFor(environment, 'tesla');
  await press('Search again');
  await advanceClock(environment, 1000);
  expect(await screen.findByText('Tesla Inc')).toBeOnTheScreen();
});

test('a rate-limited search counts down and then runs', async () => {
  const environment = await renderMarketSearch();
  environment.ig.injectFault({ name: 'account-allowance', route: 'marketSearch', requestCount: 1 });
  await searchFor(environment, 'tesla');
  await screen.findByText('Asking again in 60 s.');
  await advanceClock(environment, 61_000);
  await advanceClock(environment, 1000);
  expect(await screen.findByText('Tesla Inc')).toBeOnTheScreen();
});

test('the worked example searches its sample markets', async () => {
  const environment = await createTestEnvironment();
  await renderApp(environment);
  await press('Show a worked example');
  await openMarketSearch();
  await searchFor(environment, 'ftse');
  expect(await screen.findByText('Expires Mar 2027 · Index')).toBeOnTheScreen();
  expect(environment.ig.getRequests()).toEqual([]);
});
