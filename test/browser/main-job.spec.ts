import { expect } from '@playwright/test';
import { test } from './support/preview';

// IG's available £11,454.24, less the £2,000 by which the cover exceeds the position's margin.
const EXPECTED_LABEL = 'Free to trade, £9,454.24';

test('free to trade keeps a saved cover after a reload', async ({ preview, page }) => {
  await preview.connect();
  await preview.press(/^FTSE 100, Buy/);
  await preview.getField('Amount').click();
  await page.keyboard.type('4000');
  await preview.press('Set aside £4,000');
  await preview.waitForText('Undo');
  await preview.goBack();
  await expect(page.getByRole('group', { name: EXPECTED_LABEL })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('group', { name: EXPECTED_LABEL })).toBeVisible();
});
