const FTSE_EPIC = 'IX.D.FTSE.DAILY.IP';
const MAX_SYNC_INTERVAL_MS = 60_000;

async function openPositions(preview, options) {
  await preview.connect(options);
  await preview.openTab('Positions');
}

async function refreshPositions({ refresh, openTab }) {
  await refresh();
  await openTab('Positions');
}

async function openSetAllCover(preview, options) {
  await openPositions(preview, options);
  await preview.press('Set all cover');
  await preview.getField('Leverage').waitFor();
}

function selectOption({ page }, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function setAllCover(preview, options, preset) {
  await openSetAllCover(preview, options);
  await selectOption(preview, preset);
  await preview.press(/^Set cover on/);
  await preview.waitForText('Undo');
}

async function openReduceCover(preview) {
  await setAllCover(preview, {}, '25%');
  await preview.openTab('Home');
  await preview.press(/Reduce/);
  await preview.waitForText('Reduce every cover by');
}

async function changeBalanceOnReduceCover(preview, balance) {
  await preview.page.clock.install();
  await openReduceCover(preview);
  preview.ig.setBalance({ balance });
  await preview.page.clock.fastForward(MAX_SYNC_INTERVAL_MS);
}

async function openGlossary({ openExample, openTab, press }) {
  await openExample();
  await openTab('Positions');
  await press('About distances');
}

export const scenes = {
  example: async ({ openExample, openTab }) => {
    await openExample();
    await openTab('Positions');
  },
  disconnected: async ({ openExample, press, openTab, waitForText }) => {
    await openExample();
    await press('Leave example');
    await waitForText('Connect to broker');
    await openTab('Positions');
  },
  empty: (preview) => openPositions(preview, { fixture: 'no-positions' }),
  'margin-call': (preview) => openPositions(preview, { fixture: 'margin-call' }),
  option: (preview) => openPositions(preview, { fixture: 'option' }),
  'stale-with-estimates': async (preview) => {
    const { ig } = preview;
    await preview.connect();
    ig.openPosition({ epic: FTSE_EPIC, direction: 'SELL', size: 1 });
    ig.rollPosition({ dealId: 'POSITION2', expiry: 'MAR-27' });
    ig.setPrice({ epic: 'IX.D.DAX.DAILY.IP', level: null });
    ig.injectFault({ name: 'malformed-row' });
    await preview.refresh();
    ig.clearFaults({});
    ig.injectFault({ name: 'offline' });
    await refreshPositions(preview);
  },
  extreme: (preview) => setAllCover(preview, { fixture: 'extreme' }, '25%'),
  'large-sorted': async (preview) => {
    await openPositions(preview, { fixture: 'large' });
    await preview.press(/^Sorted by/);
    await selectOption(preview, 'Largest exposure');
    await preview.press(/^Sorted by/);
  },
  'set-all-first': (preview) => openSetAllCover(preview, { fixture: 'yen' }),
  'set-all-example': async (preview) => {
    await preview.openExample();
    await preview.openTab('Positions');
    await preview.press('Set all cover');
    await selectOption(preview, /^All/);
    await selectOption(preview, '10%');
  },
  'set-all-shortfall': async (preview) => {
    await openSetAllCover(preview, { fixture: 'option' });
    await preview.getField('Leverage').fill('2');
  },
  'set-all-invalid': async (preview) => {
    await openSetAllCover(preview, { fixture: 'extreme' });
    await preview.getField('Cover').fill('150');
  },
  'set-all-discard': async (preview) => {
    await openSetAllCover(preview);
    await preview.getField('Leverage').fill('7');
    await preview.goBack();
    await preview.waitForText('Discard your changes?');
  },
  'reduce-cover': openReduceCover,
  'reduce-on-margin-call': async (preview) => {
    await changeBalanceOnReduceCover(preview, 3000);
    await preview.waitForText('Less cover can’t end');
  },
  'reduce-without-shortfall': async (preview) => {
    await changeBalanceOnReduceCover(preview, 30000);
    await preview.waitForText('No shortfall');
  },
  'only-unreadable': (preview) => {
    preview.ig.injectFault({ name: 'malformed-row' });
    return openPositions(preview, { fixture: 'one-long' });
  },
  glossary: openGlossary,
  'glossary-search': async (preview) => {
    await openGlossary(preview);
    await preview.press('See all terms');
    await preview.getField('Search terms').fill('margin');
  },
};
