async function openSearch({ connect, openTab, press, waitForText }) {
  await connect({ fixture: 'default', accountName: 'Spread bet' });
  await openTab('Plan');
  await press('Choose a market');
  await waitForText('Your markets');
}

function createSearchScene(searchText, expectedText, faultName) {
  return async (preview) => {
    await openSearch(preview);
    if (faultName) preview.ig.injectFault({ name: faultName, route: 'marketSearch' });
    await preview.getField('Search markets').fill(searchText);
    await preview.waitForText(expectedText);
  };
}

export const scenes = {
  held: openSearch,
  results: createSearchScene('ftse', 'Other markets'),
  'no-results': createSearchScene('zzzz', 'No markets found'),
  failed: createSearchScene('ftse', 'Search again', 'bad-gateway'),
  'rate-limited': createSearchScene('nvidia', 'Asking again in', 'account-allowance'),
  disconnected: async ({ openExample, openTab, press, waitForText }) => {
    await openExample();
    await press('Leave example');
    await openTab('Plan');
    await press('Choose a market');
    await waitForText('Connect to search markets');
  },
};
