import { connectWithCover } from '../support/connect-with-cover';

const FTSE_EPIC = 'IX.D.FTSE.DAILY.IP';

export const scenes = {
  example: ({ openExample }) => openExample(),
  disconnected: async ({ openExample, press, waitForText }) => {
    await openExample();
    await press('Leave example');
    await waitForText('Connect to broker');
  },
  'first-load': async ({ ig, open, press, submitCredentials, page }) => {
    ig.loadFixture({ fixture: 'one-long' });
    ig.holdResponses({ route: 'positions' });
    await open();
    await press('Connect to broker');
    await submitCredentials();
    await page.getByLabel('Loading your figures from IG').first().waitFor();
  },
  empty: ({ connect }) => connect({ fixture: 'no-positions', environment: 'demo' }),
  'stale-margin-call': async ({ connect, ig, refresh }) => {
    await connect({ fixture: 'margin-call' });
    ig.injectFault({ name: 'offline' });
    await refresh();
  },
  'margin-explanation': async ({ connect, press }) => {
    await connect();
    await press(/^Margin level now/);
  },
  locked: async ({ connect, open, waitForText }) => {
    await connect({ fixture: 'margin-call' });
    await open('&unlock=cancelled');
    await waitForText('Unlock to refresh');
  },
  'password-changed': async ({ connect, ig, refresh, waitForText }) => {
    await connect({ fixture: 'one-long' });
    ig.changePassword({ password: 'changed' });
    ig.expireTokens({});
    await refresh();
    await waitForText('Connect again');
  },
  'rate-limited': async ({ connect, ig, refresh, waitForText }) => {
    await connect({ fixture: 'one-long' });
    ig.injectFault({ name: 'account-allowance' });
    await refresh();
    await waitForText(/^Paused for/);
  },
  'only-unreadable': ({ connect, ig }) => {
    ig.injectFault({ name: 'malformed-row' });
    return connect({ fixture: 'one-long' });
  },
  'close-out': async ({ connect, ig, refresh }) => {
    await connect({ fixture: 'margin-call' });
    ig.movePrice({ epic: FTSE_EPIC, percent: -2 });
    await refresh();
  },
  'shortfall-with-notices': async (preview) => {
    const { ig, refresh } = preview;
    await connectWithCover(preview, 'funding', '100%');
    ig.closePosition({ dealId: 'POSITION4' });
    ig.rollPosition({ dealId: 'POSITION3' });
    ig.setPrice({ epic: 'CC.D.LCO.USS.IP', level: null });
    await refresh();
  },
  'left-out': ({ connect }) => connect({ fixture: 'option' }),
  'unknown-order-margin': ({ connect }) => connect({ fixture: 'order-without-details' }),
  extreme: ({ connect }) => connect({ fixture: 'extreme' }),
  yen: ({ connect }) => connect({ fixture: 'yen' }),
  large: ({ connect }) => connect({ fixture: 'large' }),
};
