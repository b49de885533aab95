import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { disconnectBroker } from '../../src/state/connection';
import { press, pullToRefresh, renderConnectedApp, typeInField } from '../harness/render-app';
import { openScenarios } from '../harness/stress-test';

const FTSE_EPIC = 'IX.D.FTSE.DAILY.IP';

async function openStressTest(options) {
  const environment = await renderConnectedApp(options);
  await press('Stress test');
  return environment;
}

async function expectLabel(label) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

const toggleSwitch = (name) => fireEvent.press(screen.getByRole('switch', { name }));

describe('one market', () => {
  test('acceptance check 12: a 10% fall shows the margin level and flags the positions at risk', async () => {
    await openStressTest({ fixture: 'one-long' });
    await typeInField('Move', '-10');
    await expectLabel('Margin level if FTSE 100 falls 10%, 50%, Close-out');
    await expectLabel('FTSE 100, Buy £5 a point, −£5,000.00, from now');
    expect(screen.getByText('At risk: your position')).toBeOnTheScreen();
  });

  test('a margin call shows the equity and the deposit that would end it', async () => {
    await openStressTest();
    await typeInField('Move', '-25');
    await expectLabel('Equity, from £16,740.54 to £4,490.54');
    await expectLabel('Deposit to end the call, £1,283.26, if margin doesn’t shrink');
  });

  test('a loss past its cover is flagged without a margin call', async () => {
    await openStressTest({ covers: { POSITION1: '4000' } });
    await typeInField('Move', '-15');
    await expectLabel(/^FTSE 100.*Loses £5,448.00 from opening, more than its cover$/);
  });

  test('typed points set the percentage', async () => {
    await openStressTest();
    await typeInField('Points', '−2,500');
    expect(screen.getByLabelText('Move')).toHaveDisplayValue('−25');
  });

  test('a slider step replaces typed points', async () => {
    await openStressTest();
    await typeInField('Points', '-2500');
    const nativeEvent = { actionName: 'decrement' };
    fireEvent(screen.getByLabelText('Market move'), 'accessibilityAction', { nativeEvent });
    expect(screen.getByLabelText('Points')).toHaveDisplayValue('−2,550');
  });

  test('a move typed without a sign is spelled out as a rise', async () => {
    await openStressTest();
    await typeInField('Move', '5');
    expect(screen.getByText('A rise. Tap ± for a fall.')).toBeOnTheScreen();
  });

  test('a fall of more than 100% is refused', async () => {
    await openStressTest();
    await typeInField('Move', '-150');
    expect(screen.getByText('A price can’t fall by more than 100%.')).toBeOnTheScreen();
    await expectLabel(/^Margin level if FTSE 100 falls 10%/);
  });

  test('a chosen short market starts with a rise', async () => {
    await openStressTest();
    await press(/Change$/);
    await typeInField('Search', 'germ');
    await press('Germany 40, 1 position');
    await expectLabel(/^Margin level if Germany 40 rises 10%/);
  });

  test('a margin call that an exit hides is reported', async () => {
    const { ig } = await openStressTest({ fixture: 'guaranteed-stop' });
    ig.setBalance({ balance: 8500 });
    await pullToRefresh();
    await expectLabel(/, 566%, Margin call comes first$/);
    await expectLabel(/^Lowest level on the way, .*, 91%$/);
  });

  test('a level just above the margin-call level is not presented as safe', async () => {
    await openStressTest({ fixture: 'hedge-with-limit' });
    await expectLabel(/, 100%, Near a margin call$/);
  });

  test('the chart has a spoken summary', async () => {
    await openStressTest();
    await expectLabel(/^Chart of margin level\. Now, 316%\. .* Order opens at −2\.5%\.$/);
  });
});

describe('switches', () => {
  test('orders fill by default', async () => {
    await openStressTest();
    await expectLabel('FTSE 100, Order opens, at 9,750');
  });

  test('with orders off, only the position loses', async () => {
    await openStressTest();
    toggleSwitch('Assume my orders fill');
    await expectLabel('Equity, from £16,740.54 to £12,740.54');
  });

  test('with stops on, the loss ends at the stop', async () => {
    await openStressTest({ fixture: 'one-long' });
    toggleSwitch('Assume my stops hold');
    await expectLabel('Equity, from £6,250.00 to £4,750.00');
    await expectLabel(/, None, No margin in use$/);
  });
});

describe('states', () => {
  test('an option is named as left out beside the result', async () => {
    await openStressTest({ fixture: 'option' });
    await expectLabel(/212%, No margin call, Leaves out FTSE 10300 CALL/);
  });

  test('an option is named as left out above the scenarios', async () => {
    await renderConnectedApp({ fixture: 'option' });
    await openScenarios();
    expect(screen.getByText(/^Leaves out FTSE 10300 CALL/)).toBeOnTheScreen();
  });

  test('an account with only an option says that it still carries risk', async () => {
    const { ig } = await openStressTest({ fixture: 'option' });
    ig.closePosition({ dealId: 'POSITION1' });
    await pullToRefresh();
    expect(await screen.findByText(/It still carries risk\.$/)).toBeOnTheScreen();
  });

  test('disconnecting leaves the prompt to connect', async () => {
    const { app } = await openStressTest();
    await act(() => disconnectBroker(app));
    expect(await screen.findByText('Connect to run a stress test')).toBeOnTheScreen();
  });

  test('a result without a live price is an estimate', async () => {
    const { ig } = await renderConnectedApp({ fixture: 'one-long' });
    ig.setPrice({ epic: FTSE_EPIC, level: null });
    await pullToRefresh();
    await press('Stress test');
    await expectLabel(/≈\d+%, .*An estimate/);
  });

  test('an account on margin call says so', async () => {
    await openStressTest({ fixture: 'margin-call' });
    expect(await screen.findByText('Already on margin call')).toBeOnTheScreen();
  });

  test('closing the last position leaves the empty state', async () => {
    const { ig } = await openStressTest({ fixture: 'one-long' });
    ig.closePosition({ dealId: 'POSITION1' });
    await pullToRefresh();
    expect(await screen.findByText('No positions to test')).toBeOnTheScreen();
  });
});

describe('built-in scenarios', () => {
  test('a chosen scenario leads with its margin level', async () => {
    await renderConnectedApp();
    await openScenarios();
    await press(/^Shares and indices fall 20%/);
    await expectLabel('Margin level if shares and indices fall 20%, 78%, Margin call');
  });

  test('a share that follows its index is labelled as assumed', async () => {
    await renderConnectedApp();
    await openScenarios();
    await press(/^Covid crash/);
    await expectLabel('GSK PLC, −10.9%, assumed');
  });

  test('unmoved markets are named', async () => {
    await renderConnectedApp();
    await openScenarios();
    await press(/^Shares and indices fall 20%/);
    expect(screen.getByText('Spot Gold and Oil - Brent Crude are left unmoved.')).toBeOnTheScreen();
  });
});

test('a scenario’s long list of positions at risk opens in a sheet', async () => {
  const { ig } = await renderConnectedApp({ fixture: 'large' });
  ig.setBalance({ balance: 1000 });
  await pullToRefresh();
  await openScenarios();
  await press(/^Shares and indices fall 20%/);
  await press(/^Show all \d+: Positions at risk/);
  const sheet = within(screen.UNSAFE_getByType(Modal));
  expect(sheet.getAllByText('from now').length).toBeGreaterThan(6);
});

describe('unmoved positions at risk', () => {
  async function openPositionsAtRisk() {
    await renderConnectedApp({ fixture: 'fifteen-positions' });
    await press('Stress test');
    await typeInField('Move', '-100');
    await press(/^14 unmoved positions/);
    return within(screen.UNSAFE_getByType(Modal));
  }

  test('are listed in a sheet', async () => {
    const sheet = await openPositionsAtRisk();
    expect(sheet.getAllByText(/^(Buy|Sell) /).length).toBeGreaterThan(6);
  });

  test('close their sheet when a row opens a position', async () => {
    const sheet = await openPositionsAtRisk();
    fireEvent.press(sheet.getAllByText(/^(Buy|Sell) /)[0]);
    await screen.findByText('Money behind it');
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});
