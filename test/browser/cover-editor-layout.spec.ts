import { expect } from '@playwright/test';
import { enlargeText } from './support/capture';
import { test } from './support/preview';

/** A 667-point phone, less a 300-point keyboard. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 375, height: 367 };

async function typeAmount({ connect, press, getField, page }) {
  await connect({ fixture: 'cover-half' });
  await press(/^1 position has no cover/);
  await getField('Amount').click();
  await page.keyboard.type('600');
}

async function expectAbove(upperElement, lowerElement) {
  await expect(async () => {
    const upperBox = await upperElement.boundingBox();
    const lowerBox = await lowerElement.boundingBox();
    expect(upperBox.y + upperBox.height).toBeLessThanOrEqual(lowerBox.y);
  }).toPass({ timeout: 5_000 });
}

test('the amount, its preview and the button fit above the keyboard', async ({ preview, page }) => {
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
  await typeAmount(preview);
  const saveButton = page.getByRole('button', { name: 'Set aside £600' });
  await expectAbove(page.getByLabel(/^Free to trade, from/), saveButton);
  await expect(preview.getField('Amount')).toBeInViewport({ ratio: 1 });
  await expect(saveButton).toBeInViewport({ ratio: 1 });
});

test('a toast stays above the save button with large text', async ({ preview, page }) => {
  await typeAmount(preview);
  await preview.press('Set aside £600');
  await preview.waitForText('£600 set aside');
  await preview.getField('Amount').click();
  await enlargeText(page);
  await expectAbove(
    page.getByText('£600 set aside'),
    page.getByRole('button', { name: 'Set aside £600' }),
  );
});
