import { expect } from '@playwright/test';
import { test } from './support/preview';

test.use({ viewport: { width: 1280, height: 800 } });

test('a desktop window shows the app at phone width', async ({ preview, page }) => {
  await preview.open();
  const app = page.frameLocator('iframe');
  await app.getByText('Show a worked example').waitFor();
  expect(await app.locator('body').evaluate(() => window.innerWidth)).toBe(390);
});
