import { screen } from '@testing-library/react-native';
import { chooseSearchedMarket, planGold } from '../harness/plan-actions';
import { press, renderConnectedApp, typeInField } from '../harness/render-app';

test('a plan below the minimum size cannot be saved', async () => {
  await renderConnectedApp();
  await planGold('1');
  expect(screen.getByText('Below IG’s minimum size')).toBeOnTheScreen();
  expect(screen.queryByText('Save plan')).not.toBeOnTheScreen();
});

test('the suggested amount reaches the minimum size', async () => {
  await renderConnectedApp();
  await planGold('1');
  await press('Use £9.69');
  expect(screen.getByLabelText(/^Size to open at IG, £0.01 a point/)).toBeOnTheScreen();
});

test('a plan whose margin is above its amount cannot be saved', async () => {
  await renderConnectedApp();
  await planGold('1000');
  await typeInField('Leverage', '50');
  expect(screen.getByText('IG’s margin is more than your amount')).toBeOnTheScreen();
  expect(screen.queryByText('Save plan')).not.toBeOnTheScreen();
});

test('the suggested leverage brings the margin within the amount', async () => {
  await renderConnectedApp();
  await planGold('1000');
  await typeInField('Leverage', '50');
  await press('Use 20.00×');
  expect(screen.getByLabelText('Margin needed, £999.44')).toBeOnTheScreen();
});

test('one press applies both a suggested amount and a suggested leverage', async () => {
  await renderConnectedApp();
  await planGold('0.10');
  await typeInField('Leverage', '50');
  await press(/^Use £1.94 at 20/);
  expect(screen.getByText('Save plan')).toBeOnTheScreen();
});

test('an amount above free to trade has a warning and can be saved', async () => {
  await renderConnectedApp();
  await planGold('12000');
  expect(screen.getByText('£545.76 more than is free to trade')).toBeOnTheScreen();
  expect(screen.getByText('Save plan')).toBeOnTheScreen();
});

test('a market without a price is sized from a typed price', async () => {
  const environment = await renderConnectedApp({ fixture: 'default' });
  await chooseSearchedMarket(environment, 'vodafone', /^Vodafone/);
  await screen.findByText('Daily · no price from IG');
  await typeInField('Amount', '1000');
  await typeInField('Opening price', '125');
  expect(screen.getByLabelText(/^Size to open at IG, £32 a point/)).toBeOnTheScreen();
});

test('a market without details says to choose another', async () => {
  const environment = await renderConnectedApp({ fixture: 'default' });
  await chooseSearchedMarket(environment, 'ocado', /^Ocado/);
  expect(await screen.findByText(/no margin rates.*Choose another market/)).toBeOnTheScreen();
});
