import { screen } from '@testing-library/react-native';
import { generateFixture } from '../../dev/ig-stand-in/fixtures/generate-fixture';
import { MINUTE_MS } from '../../src/domain/time';
import { connectStore, launchConnectedStore, launchStore } from '../harness/launch-store';
import {
  press,
  pullToRefresh,
  renderApp,
  renderConnectedApp,
  waitForSync,
} from '../harness/render-app';
import { createTestEnvironment } from '../harness/test-environment';

const FTSE_EPIC = 'IX.D.FTSE.DAILY.IP';
const FREE_TO_TRADE = { fixture: 'free-to-trade', covers: { POSITION1: '750' } };
const WORKED_EXAMPLE = {
  covers: {
    POSITION1: '4000',
    POSITION2: '3400',
    POSITION3: '1550',
    POSITION4: '1730',
    POSITION5: '1550',
  },
};

const expectLabel = (label) => expect(screen.getByLabelText(label)).toBeOnTheScreen();
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

/** Syncs, closes the app, and returns the environment ten minutes later. */
async function syncAndClose() {
  const environment = await launchConnectedStore(FREE_TO_TRADE);
  environment.stop();
  environment.clock.advanceBy(10 * MINUTE_MS);
  return environment;
}

describe('free to trade', () => {
  test('acceptance check 4: cover above margin comes out of what is available', async () => {
    await renderConnectedApp(FREE_TO_TRADE);
    expectLabel('Free to trade, £4,350.00');
  });

  test('the breakdown adds up to free to trade', async () => {
    await renderConnectedApp(WORKED_EXAMPLE);
    expectLabel('Balance at IG, £16,000.00');
    expectLabel('Running profit, +£740.54');
    expectLabel('Set aside, −£12,230.00');
    expectLabel('Margin not covered, −£300.00');
    expectLabel('Free to trade, £4,210.54');
  });

  test('a shortfall is shown with its cause', async () => {
    await renderConnectedApp({ fixture: 'shortfall', covers: { POSITION1: '9000' } });
    expectLabel('Free to trade, £0.00, £3,000.00 short: too much is set aside');
  });

  test('cover is still set aside after a restart', async () => {
    const environment = await renderConnectedApp(FREE_TO_TRADE);
    screen.unmount();
    await renderApp(environment);
    expectLabel('Set aside, −£750.00');
  });

  test('an account that has never had cover is offered Set all cover', async () => {
    await renderConnectedApp({ fixture: 'fifteen-positions' });
    await press('Set all cover');
    expect(await screen.findByLabelText('Leverage')).toBeOnTheScreen();
  });

  test('the offer of Set all cover ends with the first cover', async () => {
    await renderConnectedApp({ covers: { POSITION1: '4000' } });
    expect(screen.queryByText('Nothing is set aside yet')).toBeNull();
  });
});

describe('distances', () => {
  test('both whole-account distances are shown', async () => {
    await renderConnectedApp();
    expectLabel('12.5%, move to a margin call');
    expectLabel('15.4%, move to close-out');
  });

  test('a shorter distance with pending orders is shown beneath them', async () => {
    await renderConnectedApp();
    expectText('9.8% to a margin call if your pending orders open.');
  });

  test('a position that the distances leave out is named', async () => {
    await renderConnectedApp({ fixture: 'option' });
    expectText(/^Leaves out 1 position \(FTSE.*\), so a margin call may be nearer/);
  });

  test('a distance that rests on a fallback price is marked as an estimate', async () => {
    const { ig } = await renderConnectedApp();
    ig.setPrice({ epic: FTSE_EPIC, level: null });
    await pullToRefresh();
    expectLabel('≈12.5%, move to a margin call');
  });

  test('a margin call states the deposit and the closing that would end it', async () => {
    await renderConnectedApp({ fixture: 'margin-call' });
    expectText('A deposit of £500.00 would end it. So would closing £1 a point of FTSE 100.');
  });

  test('past the close-out level, the banner says that IG can close positions', async () => {
    const { ig } = await renderConnectedApp({ fixture: 'margin-call' });
    ig.movePrice({ epic: FTSE_EPIC, percent: -2 });
    await pullToRefresh();
    expectLabel(/^Close-out level reached, IG can close positions at any moment/);
  });

  test('an account whose only position is unreadable has an unknown distance', async () => {
    const environment = await createTestEnvironment({ fixture: 'one-long' });
    environment.ig.injectFault({ name: 'malformed-row' });
    const { app, stop } = await launchStore(environment);
    await connectStore(app);
    stop();
    await renderApp(environment);
    expectLabel('Unknown, Some positions are left out');
  });

  test('with no margin in use, a pending order is said to need margin', async () => {
    const { ig } = await renderConnectedApp({ fixture: 'one-long' });
    ig.addOrder({ epic: FTSE_EPIC, direction: 'BUY', size: 5, level: 9900 });
    ig.closePosition({ dealId: 'POSITION1' });
    await pullToRefresh();
    expectText(/^Your pending orders will need margin when they open/);
  });

  test('the distance with orders is an estimate when it leaves an order out', async () => {
    await renderConnectedApp({ fixture: 'order-without-details' });
    expectText('≈53.2% to a margin call if your pending orders open.');
  });
});

describe('pending orders', () => {
  test('free after orders is shown when every margin is known', async () => {
    await renderConnectedApp(WORKED_EXAMPLE);
    expectLabel('Free after they all open, £2,933.04');
  });

  test('acceptance check 5: an order without tiers shows why and hides free after orders', async () => {
    await renderConnectedApp({ fixture: 'order-without-details' });
    expectLabel(/^Rolls-Royce.*Margin unknown.*Market details unavailable$/);
    expect(screen.queryByText(/^Free after/)).toBeNull();
  });

  test('margin that IG already holds for an order is not taken twice', async () => {
    await renderConnectedApp({ fixture: 'order-margin-held' });
    expectLabel('Free after it opens, IG already holds the margin, £3,600.00');
  });

  test('a long list of orders is capped, with a link to the rest', async () => {
    await renderConnectedApp({
      fixture: generateFixture({
        positionCount: 3,
        marketCount: 3,
        orderCount: 30,
        transactionCount: 0,
        seed: 1,
      }),
    });
    expect(screen.getAllByText(/\d margin$/)).toHaveLength(4);
    await press('All 30');
    expect(await screen.findByText('30 orders')).toBeOnTheScreen();
  });
});

describe('stale figures', () => {
  test('stored figures are drawn and marked stale before IG answers', async () => {
    const environment = await syncAndClose();
    environment.ig.holdResponses({});
    await renderApp(environment, { shouldWaitForSync: false });
    expect(await screen.findByLabelText('Free to trade, £4,350.00')).toBeOnTheScreen();
    expectText(/^Stale since /);
    environment.ig.releaseResponses();
    await waitForSync();
  });

  test('acceptance check 11: offline, the last figures show as stale and refresh is off', async () => {
    const environment = await syncAndClose();
    environment.ig.injectFault({ name: 'offline' });
    await renderApp(environment);
    expectLabel('Free to trade, £4,350.00');
    expectText(/^Stale since /);
    expect(screen.getByRole('button', { name: 'Refresh' })).toBeDisabled();
  });

  test('the refresh button fetches new figures', async () => {
    const { ig } = await renderConnectedApp(FREE_TO_TRADE);
    ig.setBalance({ balance: 6100 });
    await press('Refresh');
    await waitForSync();
    expectLabel('Free to trade, £5,350.00');
  });
});

describe('notices', () => {
  async function closeCoveredPositions() {
    const environment = await renderConnectedApp(WORKED_EXAMPLE);
    environment.ig.closePosition({ dealId: 'POSITION1' });
    environment.ig.closePosition({ dealId: 'POSITION2' });
    await pullToRefresh();
  }

  test('released covers are announced together, with their total', async () => {
    await closeCoveredPositions();
    expectLabel('£7,400 of cover released, 2 positions closed: FTSE 100 and US 500.');
  });

  test('a dismissed notice does not return', async () => {
    await closeCoveredPositions();
    await press('Dismiss');
    await pullToRefresh();
    expect(screen.queryByText(/of cover released/)).toBeNull();
  });

  test('cover that follows a roll is announced', async () => {
    const { ig } = await renderConnectedApp({ fixture: 'funding', covers: { POSITION3: '2000' } });
    ig.rollPosition({ dealId: 'POSITION3' });
    await pullToRefresh();
    expectText('£2,000 of cover carried over');
  });
});

describe('margin level', () => {
  test('its explanation gives IG’s equity used', async () => {
    await renderConnectedApp({ fixture: 'margin-call' });
    await press('Margin level now, 80%');
    expectText(/as equity used \(125%\)/);
  });

  test('its explanation says that cover is not ring-fenced', async () => {
    await renderConnectedApp();
    await press(/^Margin level now/);
    expectText(/^IG doesn’t ring-fence cover/);
  });
});
