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

export const scenes = {
  empty: async ({ connect, openTab, waitForText }) => {
    await connect();
    await openTab('Plan');
    await waitForText('Saved plans');
  },
  example: async (preview) => {
    await preview.openExample();
    await planGold(preview, '1,000');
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
