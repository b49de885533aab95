import { screen } from '@testing-library/react-native';
import { openPosition, renderPosition } from '../harness/position-screen';
import {
  advanceClock,
  press,
  pullToRefresh,
  renderApp,
  renderConnectedApp,
  typeInField,
} from '../harness/render-app';
import { createTestEnvironment } from '../harness/test-environment';

const FTSE_EPIC = 'IX.D.FTSE.DAILY.IP';
const dealId = 'POSITION1';

/** A buy of £5 a point at 9,950, now 10,000, with a stop at 9,700 and a take-profit at 10,600. */
const renderLong = () => renderPosition('one-long', /^FTSE 100/);

const renderWorkedExample = () => renderPosition('worked-example', /^FTSE 100, Buy £4 a point, /);

async function renderWithoutPrice() {
  const environment = await renderLong();
  environment.ig.setPrice({ epic: FTSE_EPIC, level: null });
  await advanceClock(environment, 60_000);
}

test('acceptance check 7: a stop moved at IG shows its level and result after a refresh', async () => {
  const { ig } = await renderLong();
  ig.setStop({ dealId, level: 9800 });
  await pullToRefresh();
  expect(
    screen.getByLabelText('Stop at 9,800, 150 points below opening, −£750.00, from opening'),
  ).toBeOnTheScreen();
});

test('acceptance check 8: an unknown cost becomes a daily cost once 5% is entered', async () => {
  await renderLong();
  expect(screen.getByText('Unknown – enter funding rate')).toBeOnTheScreen();
  await typeInField('Funding rate a year', '5%');
  await press('Save rate');
  expect(
    await screen.findByLabelText(/^5% a year, Your rate from 11 Jan, £6.85 a day/),
  ).toBeOnTheScreen();
});

test('a negative funding rate is shown as a credit', async () => {
  await renderLong();
  await typeInField('Funding rate a year', '-2');
  await press('Save rate');
  expect(await screen.findByText('£2.74 credit a day')).toBeOnTheScreen();
});

test('exits that are removed at IG show as none', async () => {
  const { ig } = await renderLong();
  ig.setStop({ dealId, level: null });
  ig.setLimit({ dealId, level: null });
  await pullToRefresh();
  expect(screen.getByLabelText('Stop, None')).toBeOnTheScreen();
  expect(screen.getByLabelText('Take profit, None')).toBeOnTheScreen();
});

test('exits that are added at IG appear', async () => {
  const { ig } = await renderPosition('one-short', /^GSK PLC/);
  ig.setStop({ dealId, level: 1600 });
  ig.setLimit({ dealId, level: 1400 });
  await pullToRefresh();
  expect(
    screen.getByLabelText(/^Stop at 1,600, 80 points above opening, −£1,200.00/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Take profit at 1,400, 103 points to go, \+£1,800.00/),
  ).toBeOnTheScreen();
});

test('a guaranteed stop names its premium', async () => {
  await renderPosition('guaranteed-stop', /^FTSE 100/);
  expect(
    screen.getByLabelText(/^Guaranteed stop at 9,200.*Includes IG’s £[\d.]+ premium/),
  ).toBeOnTheScreen();
});

test('a take-profit that the price has passed says so', async () => {
  await renderPosition('exit-already-passed', /^FTSE 100/);
  expect(screen.getByText('Already passed')).toBeOnTheScreen();
});

test('pressing a distance copies its price without separators', async () => {
  const { device } = await renderWorkedExample();
  await press(/^Margin call, At 7,136.5, 28.6% fall, 2,863 points/);
  await screen.findByText(/^Copied 7,136.5/);
  expect(device.state.clipboardText).toBe('7136.5');
});

test('the price axis speaks its levels in order', async () => {
  await renderWorkedExample();
  expect(
    screen.getByLabelText(
      'Prices from low to high: Close-out 6,475.7; Margin call 7,136.5; Stop 9,400; Now 10,000; Take profit 10,800',
    ),
  ).toBeOnTheScreen();
});

test('a typed price replaces the last one and shows its date', async () => {
  await renderWithoutPrice();
  await typeInField('Your price', '9,900');
  await press('Use this price');
  expect(
    await screen.findByLabelText('Price used, Your price from 11 Jan, 9,900'),
  ).toBeOnTheScreen();
});

test('the check for a missing price opens the price field, ready to save', async () => {
  const { ig } = await renderConnectedApp({ fixture: 'one-long' });
  ig.setPrice({ epic: FTSE_EPIC, level: null });
  await pullToRefresh();
  await press(/^1 position has no live price/);
  expect(await screen.findByLabelText('Your price')).toHaveProp('autoFocus', true);
  expect(screen.getByRole('button', { name: 'Use this price' })).toBeOnTheScreen();
});

test('a typed price of 0 is refused', async () => {
  await renderWithoutPrice();
  await typeInField('Your price', '0');
  await press('Use this price');
  expect(screen.getByText('Enter a price above 0.')).toBeOnTheScreen();
});

test('a position that closes while it is shown says so', async () => {
  const { ig } = await renderLong();
  ig.closePosition({ dealId });
  await pullToRefresh();
  expect(screen.getByText('This position has closed')).toBeOnTheScreen();
});

test('a foreign-currency position dates its bundled rate', async () => {
  await renderApp(await createTestEnvironment());
  await press('Show a worked example');
  await openPosition(/^Wall Street/);
  expect(screen.getByText(/^£1 = \$[\d.]+ · Built-in rate from \d+ \w+ \d{4}$/)).toBeOnTheScreen();
});
