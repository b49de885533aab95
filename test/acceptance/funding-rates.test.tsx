import { act, fireEvent, screen } from '@testing-library/react-native';
import { generateFixture } from '../../dev/ig-stand-in/fixtures/generate-fixture';
import { selectAccountData } from '../../src/state/app-state';
import { press, pullToRefresh, renderConnectedApp, typeInField } from '../harness/render-app';

async function renderFundingRates(fixture = 'worked-example') {
  const environment = await renderConnectedApp({ fixture });
  await press(/funding rates? (is|are) missing/);
  await screen.findByText('Save rates');
  return environment;
}

async function scrollListTo(y) {
  const size = { width: 400, height: 900 };
  const nativeEvent = { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size };
  await act(async () =>
    fireEvent.scroll(screen.getByText(/^Enter each yearly rate/), { nativeEvent }),
  );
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

test('the screen says so when its last position closes', async () => {
  const { ig } = await renderFundingRates('one-long');
  ig.closePosition({ dealId: 'POSITION1' });
  await pullToRefresh();
  expect(await screen.findByText('No rates are missing')).toBeOnTheScreen();
});

describe('a rate whose row has scrolled out of the list', () => {
  const FIRST_LABEL = /^Commodity 13 · (Buy|Sell)$/;

  async function typeRateAndScrollAway(text) {
    const environment = await renderFundingRates(
      generateFixture({ positionCount: 60, marketCount: 60 }),
    );
    await typeInField(FIRST_LABEL, text);
    await scrollListTo(4000);
    expect(screen.queryByLabelText(FIRST_LABEL)).toBeNull();
    return environment;
  }

  test('is shown again when the row returns', async () => {
    await typeRateAndScrollAway('6.9');
    await scrollListTo(0);
    expect(screen.getByLabelText(FIRST_LABEL)).toHaveDisplayValue('6.9');
  });

  test('is saved', async () => {
    const { app } = await typeRateAndScrollAway('6.9');
    await press('Save rates');
    await screen.findByText('1 rate saved');
    expect(listSavedRates(app)).toEqual(['6.9']);
  });

  test('is still validated', async () => {
    await typeRateAndScrollAway('690');
    await press('Save rates');
    await scrollListTo(0);
    expect(screen.getByText('Enter a yearly rate from −100% to 100%.')).toBeOnTheScreen();
  });
});
