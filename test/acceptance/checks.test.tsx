import { act, screen } from '@testing-library/react-native';
import { selectAccountData } from '../../src/state/app-state';
import { commitSelectedAccount } from '../../src/state/app-store';
import { buildPlan } from '../builders/plan';
import {
  press,
  pullToRefresh,
  renderConnectedApp,
  selectRadio,
  waitForSync,
} from '../harness/render-app';

const FTSE_EPIC = 'IX.D.FTSE.DAILY.IP';
const DAX_EPIC = 'IX.D.DAX.DAILY.IP';
const NEXT_CONTRACT_EPIC = 'IX.D.FTSE.MONTH2.IP';

const expectLabel = async (label) => expect(await screen.findByLabelText(label)).toBeOnTheScreen();
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const getAccountData = (app) => selectAccountData(app.state.getState());

/** Returns the route of the top screen. */
function getTopRoute() {
  const nodes = screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation);
  return nodes.at(-1).props.route;
}

describe('checks that open another screen', () => {
  test('acceptance check 6: orders that need more than is free raise a warning', async () => {
    await renderConnectedApp({ fixture: 'orders-exceed-free', covers: { POSITION1: '2500' } });
    await expectLabel('Orders need more than is free, £1,400.00 short if they all open');
  });

  test('the orders warning opens the orders', async () => {
    await renderConnectedApp({ fixture: 'orders-exceed-free', covers: { POSITION1: '2500' } });
    await press(/^Orders need more/);
    await expectLabel('Margin for orders, £2,900.00');
  });

  test('with an unknown order margin, the shortfall after orders is a lower bound', async () => {
    const { ig } = await renderConnectedApp({ fixture: 'order-without-details' });
    ig.addOrder({ epic: FTSE_EPIC, direction: 'BUY', size: 50, level: 9900 });
    await pullToRefresh();
    await press(/^Orders need more/);
    await expectText(/^At least £[\d,.]+ short after orders$/);
  });

  test('one position without cover opens its cover editor', async () => {
    await renderConnectedApp({ fixture: 'one-long' });
    await press(/^1 position has no cover/);
    expect(getTopRoute().params).toEqual({ dealId: 'POSITION1', focus: 'cover' });
  });

  test('several positions without cover open Set all cover', async () => {
    await renderConnectedApp();
    await press(/^6 positions have no cover/);
    expect(getTopRoute().name).toBe('SetAllCover');
  });

  test('exhausted cover opens the position’s cover editor', async () => {
    await renderConnectedApp({ covers: { POSITION2: '100' } });
    await press(/used up its cover/);
    expect(getTopRoute().params).toEqual({ dealId: 'POSITION2', focus: 'cover' });
  });

  test('missing prices are listed, and each opens its price field', async () => {
    const { ig } = await renderConnectedApp();
    ig.setPrice({ epic: FTSE_EPIC, level: null });
    ig.setPrice({ epic: DAX_EPIC, level: null });
    await pullToRefresh();
    await press(/^2 positions have no live price/);
    await press('Germany 40, Sell £0.60 a point');
    expect(getTopRoute().params).toEqual({ dealId: 'POSITION5', focus: 'price' });
  });

  test('a missing funding rate opens the funding rates', async () => {
    await renderConnectedApp({ fixture: 'one-long' });
    await press(/^1 funding rate is missing/);
    expect(getTopRoute().name).toBe('FundingRates');
  });

  test('a shortfall caused by cover opens Reduce cover', async () => {
    await renderConnectedApp({ fixture: 'shortfall', covers: { POSITION1: '9000' } });
    await press('Too much is set aside, £3,000.00 short. Reduce your cover');
    expect(getTopRoute().name).toBe('ReduceCovers');
  });

  test('a margin below the calculated one is explained by a hedge', async () => {
    await renderConnectedApp({ fixture: 'hedge-with-offset' });
    await press(/^Margin differs from IG/);
    await expectText('A hedge or a stop');
  });

  test('an incomplete margin names the position whose margin is unknown', async () => {
    await renderConnectedApp({ fixture: 'option' });
    await press(/^Margin can’t be fully checked/);
    await expectLabel(/^Not calculated for this product, FTSE/);
  });

  test('an unreadable row clears once IG sends it correctly', async () => {
    const { ig } = await renderConnectedApp();
    ig.injectFault({ name: 'malformed-row', requestCount: 1 });
    await pullToRefresh();
    await press(/^1 position couldn’t be read/);
    await press('Ask IG again');
    await waitForSync();
    await expectText('Nothing left to fix');
  });

  test('stale figures raise a check', async () => {
    const { ig } = await renderConnectedApp();
    ig.injectFault({ name: 'offline' });
    await pullToRefresh();
    await expectLabel(/^Figures are from .*They update as soon as IG answers$/);
  });

  test('many checks of one kind are capped, with a link to the rest', async () => {
    const dealIds = ['POSITION1', 'POSITION2', 'POSITION3', 'POSITION5', 'POSITION6'];
    const { ig } = await renderConnectedApp({
      covers: Object.fromEntries(dealIds.map((dealId) => [dealId, '1000'])),
    });
    for (const dealId of dealIds) ig.closePosition({ dealId, size: 0.1 });
    await pullToRefresh();
    expect(screen.getAllByText(/was partly closed/)).toHaveLength(3);
    await press('All 8');
    expect(getTopRoute().name).toBe('Checks');
  });
});

describe('a partial close', () => {
  async function openPartialClose() {
    const environment = await renderConnectedApp({ covers: { POSITION1: '4000' } });
    environment.ig.closePosition({ dealId: 'POSITION1', size: 1 });
    await pullToRefresh();
    await press(/^FTSE 100 was partly closed/);
    return environment;
  }

  test('previews the cover before and after', async () => {
    await openPartialClose();
    await expectLabel('Cover, from 13.3% to 10%');
  });

  test('keeping the cover % scales the amount down', async () => {
    await openPartialClose();
    await press('Save cover');
    await expectLabel('Set aside, −£3,000.00');
  });

  test('keeping the amount ends the check and releases nothing', async () => {
    await openPartialClose();
    await selectRadio(/^Keep the amount/);
    await press('Save cover');
    await expectLabel('Set aside, −£4,000.00');
    expect(screen.queryByText(/was partly closed/)).toBeNull();
  });

  test('a failed save leaves the choice on screen', async () => {
    const { storageFaults } = await openPartialClose();
    storageFaults.save = true;
    await press('Save cover');
    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    await expectLabel('Set aside, from £4,000.00 to £3,000.00');
  });

  test('a save succeeds after a failed one', async () => {
    const { storageFaults } = await openPartialClose();
    storageFaults.save = true;
    await press('Save cover');
    await screen.findByRole('alert');
    storageFaults.save = false;
    await press('Save cover');
    await expectLabel('Set aside, −£3,000.00');
  });

  test('the screen survives the position closing', async () => {
    const { ig } = await openPartialClose();
    ig.closePosition({ dealId: 'POSITION1' });
    await pullToRefresh();
    await expectText('Nothing left to fix');
  });
});

describe('an ambiguous roll', () => {
  async function raiseAmbiguousRoll() {
    const { ig, app } = await renderConnectedApp({
      fixture: 'funding',
      covers: { POSITION3: '2000' },
    });
    ig.rollPosition({ dealId: 'POSITION3', epic: NEXT_CONTRACT_EPIC });
    ig.openPosition({
      epic: NEXT_CONTRACT_EPIC,
      direction: 'BUY',
      size: 1,
      level: 10100,
      dealId: 'SECOND',
    });
    await pullToRefresh();
    return app;
  }

  test('keeps the cover set aside until it is answered', async () => {
    await raiseAmbiguousRoll();
    await expectLabel('Set aside, −£2,000.00');
  });

  test('moves the cover to the chosen position', async () => {
    const app = await raiseAmbiguousRoll();
    await press(/roll over\?/);
    await selectRadio(/at 10,100/);
    await press('Move cover');
    await expectText('£2,000 of cover carried over');
    expect(getAccountData(app).covers).toMatchObject([{ dealId: 'SECOND', amount: '2000' }]);
  });

  test('releases the cover when no position is its successor', async () => {
    await raiseAmbiguousRoll();
    await press(/roll over\?/);
    await selectRadio(/^Release it/);
    await press('Release cover');
    await expectLabel('Set aside, £0.00');
  });
});

describe('a plan that opened at a different size', () => {
  async function openPlanMismatch() {
    const { ig, app } = await renderConnectedApp({ fixture: 'one-long' });
    const plans = [buildPlan({ epic: FTSE_EPIC, existingDealIds: ['POSITION1'] })];
    await act(() => commitSelectedAccount(app, (data) => ({ ...data, plans })));
    ig.openPosition({ epic: FTSE_EPIC, direction: 'BUY', size: 2 });
    await pullToRefresh();
    await press(/the trade you planned/);
    return app;
  }

  test('linking makes the plan’s amount the cover', async () => {
    await openPlanMismatch();
    await press('Link plan');
    await expectText('£2,500 is now set aside for FTSE 100.');
  });

  test('cancelling ends the plan without setting cover', async () => {
    const app = await openPlanMismatch();
    await selectRadio(/^No, cancel the plan/);
    await press('Cancel plan');
    await expectLabel('Set aside, £0.00');
    expect(getAccountData(app).plans).toMatchObject([{ status: 'cancelled' }]);
  });
});
