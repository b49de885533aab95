import { fireEvent, screen } from '@testing-library/react-native';
import { chooseSearchedMarket, planGold, selectAccountById } from '../harness/plan-actions';
import {
  advanceClock,
  openTab,
  press,
  pullToRefresh,
  renderConnectedApp,
  typeInField,
} from '../harness/render-app';
import { listRequests } from '../harness/store-helpers';

const TESLA_EPIC = 'UD.D.TSLA.DAILY.IP';
const OLD_QUOTE_AGE_MS = 6 * 60_000;

async function chooseTesla(environment) {
  await chooseSearchedMarket(environment, 'tesla', /^Tesla Inc/);
  await screen.findByText('Daily · buy at 43,854');
}

test('1,000 at 4× gives the size, exposure and margin', async () => {
  await renderConnectedApp();
  await planGold('1,000');
  expect(
    screen.getByLabelText('Size to open at IG, £1.03 a point, Exposure £3,990.01'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Margin needed, £199.50')).toBeOnTheScreen();
});

test('the preview shows free to trade and the margin-call distance before and after', async () => {
  await renderConnectedApp();
  await planGold('1000');
  expect(screen.getByLabelText('Free to trade, from £11,454.24 to £10,454.24')).toBeOnTheScreen();
  expect(screen.getByLabelText(/margin call, from 12.5% to 11.7%$/)).toBeOnTheScreen();
});

test('a held market is planned without a request', async () => {
  const environment = await renderConnectedApp();
  environment.ig.clearRequests();
  await planGold('1000');
  expect(environment.ig.getRequests()).toEqual([]);
});

test('another market is requested once, whatever is typed', async () => {
  const environment = await renderConnectedApp({ fixture: 'default' });
  environment.ig.clearRequests();
  await chooseTesla(environment);
  await typeInField('Amount', '5000');
  await typeInField('Leverage', '2');
  expect(listRequests(environment.ig, 'marketDetails')).toHaveLength(1);
});

test('a refresh replaces the quote of a market that is not held', async () => {
  const environment = await renderConnectedApp({ fixture: 'default' });
  await chooseTesla(environment);
  environment.ig.setPrice({ epic: TESLA_EPIC, level: 40000 });
  await press('Refresh the price');
  expect(await screen.findByText('Daily · buy at 40,044')).toBeOnTheScreen();
});

test('pull to refresh replaces the quote of a market that is not held', async () => {
  const environment = await renderConnectedApp({ fixture: 'default' });
  await chooseTesla(environment);
  environment.ig.setPrice({ epic: TESLA_EPIC, level: 40000 });
  await pullToRefresh();
  expect(await screen.findByText('Daily · buy at 40,044')).toBeOnTheScreen();
});

describe('a quote older than five minutes', () => {
  async function planTeslaOffline() {
    const environment = await renderConnectedApp({ fixture: 'default' });
    await chooseTesla(environment);
    await typeInField('Amount', '5000');
    environment.ig.injectFault({ name: 'offline' });
    await advanceClock(environment, OLD_QUOTE_AGE_MS);
    await screen.findByRole('button', { name: 'Try again' });
  }

  test('is requested again', async () => {
    const environment = await renderConnectedApp({ fixture: 'default' });
    await chooseTesla(environment);
    environment.ig.setPrice({ epic: TESLA_EPIC, level: 40000 });
    await advanceClock(environment, OLD_QUOTE_AGE_MS);
    expect(await screen.findByText('Daily · buy at 40,044')).toBeOnTheScreen();
  });

  test('is not requested while another tab is selected', async () => {
    const environment = await renderConnectedApp({ fixture: 'default' });
    await chooseTesla(environment);
    await openTab('Home');
    environment.ig.clearRequests();
    await advanceClock(environment, OLD_QUOTE_AGE_MS);
    expect(listRequests(environment.ig, 'marketDetails')).toHaveLength(0);
  });

  test('is labelled as old when it cannot be replaced', async () => {
    await planTeslaOffline();
    expect(screen.getByText(/^Old price from/)).toBeOnTheScreen();
  });

  test('gives no plan to save', async () => {
    await planTeslaOffline();
    expect(screen.queryByText('Save plan')).not.toBeOnTheScreen();
  });

  test('can be replaced by a typed price', async () => {
    await planTeslaOffline();
    await press('Type a price');
    await typeInField('Opening price', '44,000');
    expect(screen.getByText('Save plan')).toBeOnTheScreen();
  });

  test('gives no size for a held market either', async () => {
    const environment = await renderConnectedApp();
    await planGold('1000');
    environment.ig.injectFault({ name: 'offline' });
    await advanceClock(environment, OLD_QUOTE_AGE_MS);
    expect(screen.getByText('Needs a new price')).toBeOnTheScreen();
  });
});

test('a failed quote can be requested again', async () => {
  const environment = await renderConnectedApp({ fixture: 'default' });
  environment.ig.injectFault({ name: 'bad-gateway', route: 'marketDetails' });
  await chooseSearchedMarket(environment, 'tesla', /^Tesla Inc/);
  await screen.findByText('IG is having problems');
  environment.ig.clearFaults({});
  await press('Try again');
  expect(await screen.findByText('Daily · buy at 43,854')).toBeOnTheScreen();
});

test('a rate-limited quote is requested again when the pause ends', async () => {
  const environment = await renderConnectedApp({ fixture: 'default' });
  environment.ig.injectFault({
    name: 'account-allowance',
    route: 'marketDetails',
    requestCount: 1,
  });
  await chooseSearchedMarket(environment, 'tesla', /^Tesla Inc/);
  await screen.findByText('Asking again in 60 s.');
  await advanceClock(environment, 61_000);
  expect(await screen.findByText('Daily · buy at 43,854')).toBeOnTheScreen();
});

test('a typed price replaces the quoted price', async () => {
  await renderConnectedApp();
  await planGold('1000');
  await press('Type a price');
  await typeInField('Opening price', '4,000');
  expect(screen.getByLabelText(/^Size to open at IG, £1 a point/)).toBeOnTheScreen();
});

test('an unreadable typed price gives no size', async () => {
  await renderConnectedApp();
  await planGold('1000');
  await press('Type a price');
  await typeInField('Opening price', '39oo');
  expect(screen.queryByText('Save plan')).not.toBeOnTheScreen();
});

test('the amount is grouped when its field loses the focus', async () => {
  await renderConnectedApp();
  await planGold('1250,5');
  fireEvent(screen.getByLabelText('Amount'), 'blur');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,250.50');
});

test('an account switch clears the market', async () => {
  const environment = await renderConnectedApp({ fixture: 'default' });
  await planGold('1000');
  await selectAccountById(environment, 'CFD34');
  expect(screen.getByText('Choose a market')).toBeOnTheScreen();
});

test('an account switch clears the amount', async () => {
  const environment = await renderConnectedApp({ fixture: 'default' });
  await planGold('1000');
  await selectAccountById(environment, 'CFD34');
  await selectAccountById(environment, 'ABC12');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});
