import { screen } from '@testing-library/react-native';
import { selectAccountData } from '../../src/state/app-state';
import { typeInField } from '../harness/position-screen';
import { press, renderConnectedApp } from '../harness/render-app';

async function renderFundingRates(fixture = 'worked-example') {
  const environment = await renderConnectedApp({ fixture });
  await press(/funding rates? (is|are) missing/);
  await screen.findByText('Save rates');
  return environment;
}

const listSavedRates = (app) =>
  selectAccountData(app.state.getState()).fundingRates.map((rate) => rate.ratePercent);

test('a typed rate shows its cost before saving', async () => {
  await renderFundingRates();
  await typeInField('FTSE 100 · Buy', '6.9');
  expect(screen.getByText('£7.56 a day · £2,760.00 a year')).toBeOnTheScreen();
});

test('the typed rates are saved together and empty fields are skipped', async () => {
  const { app } = await renderFundingRates();
  await typeInField('FTSE 100 · Buy', '6.9%');
  await typeInField('Germany 40 · Sell', '−1,25');
  await press('Save rates');
  await screen.findByText('2 rates saved');
  expect(listSavedRates(app).sort()).toEqual(['-1.25', '6.9']);
});

test('one rate out of range prevents the whole save', async () => {
  const { app } = await renderFundingRates();
  await typeInField('FTSE 100 · Buy', '6.9');
  await typeInField('US 500 · Buy', '690');
  await press('Save rates');
  await screen.findByText('Enter a yearly rate from −100% to 100%.');
  expect(listSavedRates(app)).toEqual([]);
});

test('saving the last missing rate returns to Home', async () => {
  await renderFundingRates('one-long');
  await typeInField('FTSE 100 · Buy', '5');
  await press('Save rates');
  await screen.findByText('1 rate saved');
  expect(await screen.findByText('Checks against IG')).toBeOnTheScreen();
  expect(screen.queryByText('No rates are missing')).toBeNull();
});
