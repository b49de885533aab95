import { generateFixture } from '../../../dev/ig-stand-in/fixtures/generate-fixture';

const DAY_MS = 86_400_000;

/** Connects to `fixture` after `prepareStandIn` has changed it, and opens the Account tab. */
async function openCosts(preview, fixture, prepareStandIn) {
  preview.ig.loadFixture({ fixture });
  prepareStandIn?.(preview.ig);
  await preview.open();
  await preview.press('Connect to broker');
  await preview.submitCredentials();
  if (fixture === 'default') await preview.page.getByRole('radio', { name: 'Spread bet' }).click();
  await preview.waitForText(/^Updated /);
  await preview.openTab('Account');
}

function addMixedCharges(ig) {
  for (let ageDays = 0; ageDays < 12; ageDays += 1) {
    ig.addTransaction({
      instrumentName: 'Daily Financing Adjustment - FX Interest for 1 day USD/JPY',
      amount: ageDays % 4 === 3 ? -2.1 : 4.2 + ageDays / 10,
      timeMs: Date.now() - ageDays * DAY_MS - 60_000,
    });
  }
  ig.addTransaction({ instrumentName: 'Inaktivitätsgebühr', amount: -12 });
}

export const scenes = {
  example: async ({ openExample, openTab, waitForText }) => {
    await openExample();
    await openTab('Account');
    await waitForText('30-day total and history');
  },
  credit: async (preview) => {
    await openCosts(preview, 'one-long', addMixedCharges);
    await preview.waitForText('Overnight credit');
  },
  none: async (preview) => {
    await openCosts(preview, 'one-long');
    await preview.waitForText('History of charges');
  },
  failed: async (preview) => {
    await openCosts(preview, 'one-long', (ig) =>
      ig.injectFault({ name: 'bad-gateway', route: 'transactions' }),
    );
    await preview.waitForText('Charges not downloaded');
  },
  history: async (preview) => {
    await openCosts(preview, 'default', addMixedCharges);
    await preview.press('30-day total and history');
    await preview.waitForText('By kind');
  },
  yen: async (preview) => {
    await openCosts(preview, 'yen');
    await preview.waitForText('30-day total and history');
  },
  'history-large': async (preview) => {
    const counts = { positionCount: 50, marketCount: 50, transactionCount: 5000 };
    await openCosts(preview, generateFixture({ ...counts, timeMs: Date.now() }));
    await preview.press('30-day total and history');
    await preview.waitForText('By kind');
  },
  'history-empty': async (preview) => {
    await openCosts(preview, 'one-long');
    await preview.press('History of charges');
    await preview.waitForText('No charges yet');
  },
};
