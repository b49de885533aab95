import { connectWithCover } from '../support/connect-with-cover';

export const scenes = {
  orders: async (preview) => {
    await connectWithCover(preview, 'orders-exceed-free', '25%');
    await preview.press(/^Orders need more/);
  },
  'orders-unknown-margin': async ({ connect, ig, press, refresh }) => {
    await connect({ fixture: 'order-without-details' });
    ig.addOrder({ epic: 'IX.D.FTSE.DAILY.IP', direction: 'BUY', size: 50, level: 9900 });
    await refresh();
    await press(/^Orders need more/);
  },
  'partial-close': async (preview) => {
    await connectWithCover(preview, 'worked-example');
    preview.ig.closePosition({ dealId: 'POSITION1', size: 1 });
    await preview.refresh();
    await preview.press(/was partly closed/);
  },
  roll: async (preview) => {
    const { ig, page, press, refresh } = preview;
    await connectWithCover(preview, 'funding');
    ig.rollPosition({ dealId: 'POSITION3', epic: 'IX.D.FTSE.MONTH2.IP' });
    ig.openPosition({ epic: 'IX.D.FTSE.MONTH2.IP', direction: 'BUY', size: 1 });
    await refresh();
    await press(/roll over/);
    await page
      .getByRole('radio', { name: /^Move it/ })
      .first()
      .click();
  },
  'plan-mismatch': async ({ connect, getField, ig, openTab, press, refresh, waitForText }) => {
    await connect();
    await openTab('Plan');
    await press('Choose a market');
    await getField('Search markets').fill('gold');
    await press('Spot Gold');
    await getField('Amount').fill('1000');
    await press('Save plan');
    await waitForText('Plan saved');
    ig.openPosition({ epic: 'CS.D.USCGC.TODAY.IP', direction: 'BUY', size: 1.5 });
    await openTab('Home');
    await refresh();
    await press(/the trade you planned/);
  },
  all: async (preview) => {
    await connectWithCover(preview, 'worked-example');
    for (const dealId of ['POSITION1', 'POSITION2', 'POSITION3', 'POSITION5']) {
      preview.ig.closePosition({ dealId, size: 0.1 });
    }
    await preview.refresh();
    await preview.page
      .getByRole('button', { name: /^All \d/ })
      .last()
      .click();
  },
  'missing-prices': async ({ connect, ig, press, refresh }) => {
    await connect();
    ig.setPrice({ epic: 'IX.D.FTSE.DAILY.IP', level: null });
    ig.setPrice({ epic: 'IX.D.DAX.DAILY.IP', level: null });
    await refresh();
    await press(/no live price/);
  },
  'unreadable-rows': async ({ connect, ig, press, refresh }) => {
    await connect();
    ig.injectFault({ name: 'malformed-row' });
    await refresh();
    await press(/couldn’t be read/);
  },
  'margin-differs': async ({ connect, press }) => {
    await connect({ fixture: 'hedge-with-offset' });
    await press(/^Margin differs/);
  },
};
