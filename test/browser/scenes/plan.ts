import { generateFixture } from '../../../dev/ig-stand-in/fixtures/generate-fixture';

const HOUR_MS = 3_600_000;

async function chooseMarket({ openTab, press, getField }, searchText, name) {
  await openTab('Plan');
  await press('Choose a market');
  await getField('Search markets').fill(searchText);
  await press(name);
}

async function planTrade(preview, searchText, name, amount) {
  await chooseMarket(preview, searchText, name);
  await preview.getField('Amount').fill(amount);
  await preview.getField('Amount').blur();
}

const planGold = (preview, amount) => planTrade(preview, 'gold', 'Spot Gold', amount);
const connectDefault = ({ connect }) => connect({ fixture: 'default', accountName: 'Spread bet' });

/** An account whose second market is not held, and has a spread of 10%. */
function buildWideSpreadFixture() {
  const fixture = generateFixture({ positionCount: 1, marketCount: 2, timeMs: Date.now() });
  Object.assign(fixture.accounts[0].marketDetails[1].snapshot, { bid: 450, offer: 500 });
  return fixture;
}

export const scenes = {
  empty: async ({ connect, openTab, waitForText }) => {
    await connect();
    await openTab('Plan');
    await waitForText('How it works');
  },
  example: async (preview) => {
    await preview.openExample();
    await preview.openTab('Plan');
    await preview.waitForText('Connect to save');
  },
  'above-free-funds': async (preview) => {
    await connectDefault(preview);
    await planTrade(preview, 'nvidia', 'NVIDIA Corp, Expires Mar', '20000');
    await preview.waitForText('more than is free to trade');
  },
  refused: async (preview) => {
    await preview.connect();
    await planGold(preview, '1');
    await preview.waitForText('Below IG’s minimum size');
  },
  'no-price': async (preview) => {
    await connectDefault(preview);
    await planTrade(preview, 'vodafone', 'Vodafone', '1000');
    await preview.waitForText('The market may be closed');
  },
  'typed-price': async (preview) => {
    await preview.connect({ fixture: 'default', accountName: 'CFD' });
    await planTrade(preview, 'apple', 'Apple Inc', '1000');
    await preview.press('Type a price');
    await preview.getField('Opening price').fill('34.6');
    await preview.waitForText('Far from IG’s price');
  },
  'wide-spread': async (preview) => {
    await preview.connect({ fixture: buildWideSpreadFixture() });
    await planTrade(preview, 'uk share', 'UK Share 2', '200');
    await preview.waitForText('lost as it opens');
  },
  'old-price': async (preview) => {
    await connectDefault(preview);
    await planTrade(preview, 'tesla', 'Tesla Inc', '5000');
    await preview.waitForText('Save plan');
    preview.ig.injectFault({ name: 'offline' });
    await preview.page.clock.setFixedTime(Date.now() + 3 * HOUR_MS);
    await preview.waitForText('Try again');
  },
  'cfd-contracts': async (preview) => {
    await preview.connect({ fixture: 'default', accountName: 'CFD' });
    await planTrade(preview, 'eur', 'EUR/USD Mini', '2500');
    await preview.page.getByRole('radio', { name: 'Sell' }).click();
    await preview.waitForText('Exchange rate');
  },
  yen: async (preview) => {
    await preview.connect({ fixture: 'yen', environment: 'demo' });
    await planTrade(preview, 'us 500', 'US 500', '1500000');
    await preview.waitForText('Save plan');
  },
  'margin-call': async (preview) => {
    await preview.connect({ fixture: 'margin-call' });
    await planTrade(preview, '', /, Daily/, '1000');
    await preview.waitForText('Shortfall after');
  },
  disconnected: async ({ openExample, openTab, press, waitForText }) => {
    await openExample();
    await press('Leave example');
    await openTab('Plan');
    await waitForText('Connect to plan a trade');
  },
  saved: async (preview) => {
    await preview.connect();
    await planGold(preview, '1000');
    for (const amount of ['1000', '2500', '400']) {
      await preview.getField('Amount').fill(amount);
      await preview.press('Save plan');
      await preview.waitForText('Enter an amount');
    }
    await preview.press('Cancel plan for');
    await preview.page.getByRole('button', { name: 'Cancel plan', exact: true }).click();
    await preview.waitForText('Cancelled');
    await preview.waitForText('Buy £1.03 a point · £1,000');
  },
  extreme: async (preview) => {
    await preview.connect({ fixture: 'extreme' });
    await preview.openTab('Plan');
    await preview.press('Choose a market');
    await preview.press(/^.{60,}, (Daily|Expires|No expiry)/);
    await preview.getField('Amount').fill('123456789');
    await preview.getField('Cover').fill('100');
    await preview.waitForText('Save plan');
  },
};
