import { test as base, expect } from '@playwright/test';
import { STAND_IN_CREDENTIALS } from '../../../dev/ig-stand-in/credentials';
import { startIgStandIn } from '../../../dev/ig-stand-in/server';

/** The actions that browser tests and scenes share. Screens below the top one are hidden. */
function createPreview(page, standIn) {
  const press = (name) => page.getByRole('button', { name }).first().click();
  const getField = (name) => page.getByRole('textbox', { name, exact: true });
  const waitForText = (text) => page.getByText(text).filter({ visible: true }).first().waitFor();

  /** `search` holds more query parameters, such as "&notifications=refused". */
  const open = (search = '') => page.goto(`/?standIn=${new URL(standIn.url).port}${search}`);

  async function submitCredentials(overrides = {}) {
    const { environment = 'live' } = overrides;
    const { username, password, apiKey } = { ...STAND_IN_CREDENTIALS[environment], ...overrides };
    await page.getByRole('radio', { name: environment === 'live' ? 'Live' : 'Demo' }).click();
    await getField('Username').fill(username);
    await getField('Password').fill(password);
    await getField('API key').fill(apiKey);
    await page.getByRole('button', { name: 'Connect', exact: true }).click();
  }

  /** Connects from first launch. `accountName` is required when the login has several accounts. */
  async function connect({ fixture = 'worked-example', accountName, environment, search } = {}) {
    standIn.controls.loadFixture({ fixture });
    await open(search);
    await press('Connect to broker');
    await submitCredentials({ environment: environment ?? 'live' });
    if (accountName) await page.getByRole('radio', { name: accountName }).click();
    await waitForText(/^Updated /);
  }

  async function openExample() {
    await open();
    await press('Show a worked example');
    await waitForText('Leave example');
  }

  /** Refreshes from Home. */
  async function refresh() {
    await page.getByRole('button', { name: 'Refresh', exact: true }).click();
    await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  }

  const goBack = () => page.getByLabel(/back$/i).filter({ visible: true }).first().click();
  const openTab = (name) => page.getByLabel(`${name} tab`).click();

  return {
    page,
    ig: standIn.controls,
    press,
    getField,
    waitForText,
    open,
    submitCredentials,
    connect,
    openExample,
    refresh,
    goBack,
    openTab,
  };
}

/** Gives each test a stand-in of its own, and fails it on an uncaught error in the page. */
export const test = base.extend({
  preview: async ({ page }, runTest) => {
    const standIn = await startIgStandIn();
    standIn.controls.setAllowance({ requestsPerMinute: null });
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    // Without Metro's sockets, an edit to the source cannot reload the page during a test.
    await page.routeWebSocket(/.*/, () => undefined);
    await runTest(createPreview(page, standIn));
    await standIn.close();
    expect(pageErrors).toEqual([]);
  },
});
