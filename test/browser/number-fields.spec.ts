import { expect } from '@playwright/test';
import { test } from './support/preview';

// These tests tap and press keys, because `fill` bypasses the field's focus and selection.
test.use({ hasTouch: true });

async function tapField(field) {
  await field.tap();
  await expect
    .poll(() => field.evaluate((input) => input.selectionEnd - input.selectionStart))
    .toBe((await field.inputValue()).length);
}

async function openCoverEditor({ openExample, openTab, page }) {
  await openExample();
  await openTab('Positions');
  const rows = page.getByRole('button', { name: /^FTSE 100, Buy £4/ });
  await rows.filter({ visible: true }).last().click();
}

test('typing after a tap replaces the text of each cover field', async ({ preview, page }) => {
  await openCoverEditor(preview);
  for (const name of ['Amount', 'Cover', 'Leverage', 'Amount']) {
    await tapField(preview.getField(name));
    await page.keyboard.type('12');
    await expect(preview.getField(name)).toHaveValue('12');
  }
});

test('typing after a tap replaces the text of each stress field', async ({ preview, page }) => {
  await preview.openExample();
  await preview.press(/Stress test/);
  for (const name of ['Points', 'Move', 'Points']) {
    await tapField(preview.getField(name));
    await page.keyboard.type('-20');
    await expect(preview.getField(name)).toHaveValue('-20');
  }
});

test('focus leaves the text of a grouped amount unchanged', async ({ preview }) => {
  await openCoverEditor(preview);
  await tapField(preview.getField('Amount'));
  await expect(preview.getField('Amount')).toHaveValue('4,000');
});

test('deleting the last digit of a saved 4,000 leaves 400', async ({ preview, page }) => {
  await openCoverEditor(preview);
  await tapField(preview.getField('Amount'));
  await page.keyboard.press('End');
  await page.keyboard.press('Backspace');
  await expect(preview.getField('Amount')).toHaveValue('400');
});

test('deleting the last digit of a typed 6,000 leaves 600', async ({ preview, page }) => {
  await openCoverEditor(preview);
  await tapField(preview.getField('Amount'));
  await page.keyboard.type('6,000');
  await page.keyboard.press('Backspace');
  await expect(preview.getField('Amount')).toHaveValue('600');
});

test('a minus sign chosen before the digits is kept', async ({ preview, page }) => {
  await preview.connect();
  await preview.press(/funding rates are missing/);
  await preview.press('Change the sign of FTSE 100 · Buy');
  const field = preview.getField('FTSE 100 · Buy');
  await field.tap();
  await page.keyboard.type('1.25', { delay: 50 });
  await expect(field).toHaveValue('−1.25');
});
