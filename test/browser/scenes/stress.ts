async function openStressTest({ connect, press, waitForText }, fixture = 'worked-example') {
  await connect({ fixture });
  await press('Stress test');
  await waitForText('One market');
}

/** The sync that reports the close ends while the stress test is open. */
async function openStressTestAfterClosing({ connect, press, ig, page }, fixture) {
  await connect({ fixture });
  ig.closePosition({ dealId: 'POSITION1' });
  ig.holdResponses({ route: 'positions' });
  await page.getByRole('button', { name: 'Refresh', exact: true }).click();
  await press('Stress test');
  ig.releaseResponses({});
}

const selectRadio = ({ page }, name) => page.getByRole('radio', { name }).first().click();

async function openScenarios(preview, fixture) {
  await openStressTest(preview, fixture);
  await selectRadio(preview, 'Scenario');
}

async function openThresholds({ connect, openTab, press }) {
  await connect();
  await openTab('Account');
  await press('Margin call and close-out levels');
}

async function moveMarket(preview, fixture, percentText) {
  await openStressTest(preview, fixture);
  await preview.getField('Move').fill(percentText);
  await preview.getField('Move').blur();
}

export const scenes = {
  example: async ({ openExample, press, getField }) => {
    await openExample();
    await press('Stress test');
    await getField('Move').fill('−25');
    await getField('Move').blur();
  },
  'on-call': (preview) => moveMarket(preview, 'margin-call', '+5'),
  'no-margin': async (preview) => {
    await openStressTest(preview, 'one-long');
    await preview.page.getByRole('switch', { name: 'Assume my stops hold' }).click();
  },
  empty: async (preview) => {
    await openStressTestAfterClosing(preview, 'one-long');
    await preview.waitForText('No positions to test');
  },
  'only-options': async (preview) => {
    await openStressTestAfterClosing(preview, 'option');
    await preview.waitForText('Nothing here can be tested');
  },
  hedged: (preview) => openStressTest(preview, 'hedge-with-limit'),
  option: (preview) => openStressTest(preview, 'option'),
  extreme: async (preview) => {
    await openStressTest(preview, 'extreme');
    await preview.press(/Change$/);
    await preview.page
      .getByRole('dialog')
      .getByRole('button', { name: /^International/ })
      .click();
    await preview.getField('Move').fill('−150');
  },
  'stale-no-price': async (preview) => {
    await preview.connect();
    preview.ig.setPrice({ epic: 'IX.D.FTSE.DAILY.IP', level: null });
    await preview.refresh();
    preview.ig.injectFault({ name: 'offline' });
    await preview.refresh();
    await preview.press('Stress test');
    await preview.waitForText('An estimate');
  },
  'market-chooser': async (preview) => {
    await openStressTest(preview, 'large');
    await preview.press(/Change$/);
    await preview.getField('Search').fill('1');
  },
  'all-at-risk': async (preview) => {
    await moveMarket(preview, 'fifteen-positions', '−100');
    await preview.press('14 unmoved positions');
  },
  scenarios: (preview) => openScenarios(preview),
  'scenarios-left-out': (preview) => openScenarios(preview, 'option'),
  'scenario-chosen': async (preview) => {
    await openScenarios(preview);
    await preview.press('Covid crash');
  },
  'scenario-large': async (preview) => {
    await openScenarios(preview, 'large');
    await preview.press('Shares and indices fall 20%');
  },
  editor: async (preview) => {
    await openScenarios(preview);
    await preview.press('Shares and indices fall 20%');
    await preview.press('Copy and adjust');
    await preview.press('Add a move');
    await preview.press('Gold and silver');
    await preview.getField('Gold and silver').fill('5');
  },
  'editor-errors': async (preview) => {
    await openScenarios(preview);
    await preview.press('Make your own');
    await preview.getField('Name').fill('Oil shock');
    await preview.press('Save scenario');
    await preview.waitForText('Add at least one move.');
    await preview.page.getByLabel(/back$/i).filter({ visible: true }).click();
    await preview.waitForText('Discard your changes?');
  },
  thresholds: async (preview) => {
    await openThresholds(preview);
    await preview.getField('Margin call').fill('150');
    await preview.getField('Close-out').fill('40');
  },
};
