import { expect } from '@playwright/test';
import { STAND_IN_CREDENTIALS } from '../../dev/ig-stand-in/credentials';
import { test } from './support/preview';

const MAX_TAP_COUNT = 10;

test('first launch to cover on 15 positions takes at most 10 taps', async ({ preview, page }) => {
  const { username, password, apiKey } = STAND_IN_CREDENTIALS.live;
  async function tapAndType(label, text) {
    await preview.getField(label).click();
    await page.keyboard.type(text);
  }
  preview.ig.loadFixture({ fixture: 'fifteen-positions' });
  await preview.open();
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await preview.press('Connect to broker');
  await tapAndType('Username', username);
  await tapAndType('Password', password);
  await tapAndType('API key', apiKey);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await preview.press(/Set all cover/);
  await page.getByRole('radio', { name: '10%', exact: true }).click();
  await preview.press('Set cover on 15 positions');

  await expect(page.getByText('Cover set on 15 positions')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
