const FTSE_EPIC = 'IX.D.FTSE.DAILY.IP';

async function openPosition({ openTab, page, waitForText }, name) {
  await openTab('Positions');
  await page.getByRole('button', { name }).filter({ visible: true }).last().click();
  await waitForText('Money behind it');
}

/** `changeAccount` uses the stand-in's controls before the position opens. */
function createScene(fixture, name, changeAccount) {
  return async (preview) => {
    await preview.connect({ fixture });
    if (changeAccount) {
      changeAccount(preview.ig);
      await preview.refresh();
    }
    await openPosition(preview, name);
  };
}

async function typeInField({ getField }, name, text) {
  await getField(name).click();
  await getField(name).fill(text);
}

export const scenes = {
  example: async (preview) => {
    await preview.openExample();
    await openPosition(preview, /^FTSE 100, Buy £4/);
  },
  'foreign-currency': async (preview) => {
    await preview.openExample();
    await openPosition(preview, /^Wall Street/);
  },
  'cover-editor': async (preview) => {
    await createScene('worked-example', /^FTSE 100, Buy £4/)(preview);
    await typeInField(preview, 'Amount', '4000');
    await preview.press('Set aside £4,000');
    await preview.waitForText('£4,000 set aside');
    await typeInField(preview, 'Amount', '6,000');
  },
  shortfall: async (preview) => {
    await createScene('one-short', /^GSK PLC/)(preview);
    await typeInField(preview, 'Cover', '100');
  },
  'margin-call': createScene('margin-call', /^FTSE 100/),
  hedged: createScene('hedge-with-limit', /^FTSE 100, Sell/),
  option: createScene('option', /^FTSE 10300 CALL/),
  'guaranteed-stop': createScene('guaranteed-stop', /^FTSE 100/),
  'no-price': createScene('one-long', /^FTSE 100/, (ig) =>
    ig.setPrice({ epic: FTSE_EPIC, level: null }),
  ),
  'far-level': createScene('one-short', /^GSK PLC/, (ig) => {
    ig.setBalance({ balance: 60_000 });
    ig.setStop({ dealId: 'POSITION1', level: 1600 });
    ig.setLimit({ dealId: 'POSITION1', level: 1510 });
  }),
  stale: createScene('one-long', /^FTSE 100/, (ig) => ig.injectFault({ name: 'bad-gateway' })),
  closed: async (preview) => {
    const { ig, page } = preview;
    await preview.connect({ fixture: 'one-long' });
    ig.closePosition({ dealId: 'POSITION1' });
    ig.holdResponses({ route: 'positions' });
    await page.getByRole('button', { name: 'Refresh', exact: true }).click();
    await openPosition(preview, /^FTSE 100/);
    ig.releaseResponses({});
    await preview.waitForText('This position has closed');
  },
  extreme: createScene('extreme', /^[^,]{60}/),
  yen: createScene('yen', /, (Buy|Sell) /),
  'funding-rates-large': async (preview) => {
    await preview.connect({ fixture: 'large' });
    await preview.press(/funding rates are missing/);
    await preview.page.getByPlaceholder('e.g. 6.5').nth(3).fill('690');
    await preview.page.mouse.move(160, 300);
    await preview.page.mouse.wheel(0, 3000);
    await preview.page.locator('input[value="690"]').waitFor({ state: 'detached' });
    await preview.press('Save rates');
    await preview.waitForText('Enter a yearly rate from');
  },
  'funding-rates-none': async ({ connect, press, waitForText, ig, page }) => {
    await connect({ fixture: 'one-long' });
    ig.closePosition({ dealId: 'POSITION1' });
    ig.holdResponses({ route: 'positions' });
    await page.getByRole('button', { name: 'Refresh', exact: true }).click();
    await press(/funding rate is missing/);
    ig.releaseResponses({});
    await waitForText('No rates are missing');
  },
  'funding-rates': async (preview) => {
    await preview.connect();
    await preview.press(/funding rates are missing/);
    await typeInField(preview, 'FTSE 100 · Buy', '6.9');
    await typeInField(preview, 'Germany 40 · Sell', '-1.25');
    await typeInField(preview, 'US 500 · Buy', '690');
    await preview.press('Save rates');
  },
};
