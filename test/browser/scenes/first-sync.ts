async function openTabBeforeFirstSync({ ig, open, press, submitCredentials, openTab }, tabName) {
  ig.loadFixture({ fixture: 'worked-example' });
  await open();
  await press('Connect to broker');
  await submitCredentials();
  await openTab(tabName);
}

const createLoadingScene = (tabName) => (preview) => {
  preview.ig.holdResponses({ route: 'positions' });
  return openTabBeforeFirstSync(preview, tabName);
};

const createFailedScene = (tabName) => async (preview) => {
  preview.ig.injectFault({ name: 'bad-gateway', route: 'positions' });
  await openTabBeforeFirstSync(preview, tabName);
  await preview.waitForText('IG is having problems');
};

export const scenes = {
  'positions-loading': createLoadingScene('Positions'),
  'plan-loading': createLoadingScene('Plan'),
  'account-loading': createLoadingScene('Account'),
  'home-failed': createFailedScene('Home'),
  'positions-failed': createFailedScene('Positions'),
  'plan-failed': createFailedScene('Plan'),
  'account-failed': createFailedScene('Account'),
  'widgets-failed': async (preview) => {
    await createFailedScene('Account')(preview);
    await preview.press('Widgets');
  },
};
