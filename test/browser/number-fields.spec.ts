import { expect } from '@playwright/test';
import { test } from './support/preview';

// These tests tap and press keys, because `fill` bypasses the field's focus and selection.
test.use({ hasTouch: true });

async function tapField(field) {
  await field.tap();
  // react-native-web selects the text in a zero-delay timer.
  await field.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
}

async function openCoverEditor({ openExample, openTab, page }) {
  await openExample();
  await openTab('Positions');
  const rows = page.getByRole('button', { name: /^FTSE 100, Buy £4/ });
  await rows.filter({ visible: true }).last().click();
}

const OPEN_ACTION_BY_SCREEN = {
  position: openCoverEditor,
  'stress test': async ({ openExample, press }) => {
    await openExample();
    await press(/Stress test/);
  },
  'scenario editor': async ({ openExample, press, page }) => {
    await openExample();
    await press(/Stress test/);
    await page.getByRole('radio', { name: 'Scenario', exact: true }).click();
    await press('Shares and indices fall 20%');
    await press('Copy and adjust');
  },
  plan: async ({ openExample, openTab, press }) => {
    await openExample();
    await openTab('Plan');
    await press('Type a price');
  },
  'set all cover': async ({ connect, press }) => {
    await connect();
    await press('Set all cover');
  },
  'funding rates': async ({ connect, press }) => {
    await connect();
    await press(/funding rates are missing/);
  },
  'margin levels': async ({ connect, openTab, press }) => {
    await connect();
    await openTab('Account');
    await press('Margin call and close-out levels');
  },
  alerts: async ({ connect, openTab, press, page }) => {
    await connect();
    await openTab('Account');
    await page.getByRole('switch', { name: 'Near close-out' }).click();
    await press('Warn within');
  },
};

for (const [screenName, openScreen] of Object.entries(OPEN_ACTION_BY_SCREEN)) {
  test(`${screenName}: typing after a tap replaces each number`, async ({ preview, page }) => {
    await openScreen(preview);
    const fields = page.getByRole('textbox').and(page.locator('[inputmode=decimal]'));
    await expect(fields.first()).toBeVisible();
    // By label, because a virtualised list reorders its elements as it scrolls.
    const labels = await fields.evaluateAll((inputs) => inputs.map((input) => input.ariaLabel));
    for (const text of ['1000', '25']) {
      for (const field of labels.map(preview.getField)) {
        await field.blur();
        await tapField(field);
        await page.keyboard.type(text);
        await expect(field).toHaveValue(text);
      }
    }
  });
}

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

test('deleting a third decimal keeps a typed decimal comma', async ({ preview, page }) => {
  await openCoverEditor(preview);
  await tapField(preview.getField('Amount'));
  await page.keyboard.type('12,500');
  await page.keyboard.press('Backspace');
  await expect(preview.getField('Amount')).toHaveValue('12,50');
});

test('a minus sign chosen before the digits is kept', async ({ preview, page }) => {
  await preview.connect();
  await preview.press(/funding rates are missing/);
  await preview.press('Change the sign of FTSE 100 · Buy');
  const field = preview.getField('FTSE 100 · Buy');
  await tapField(field);
  await page.keyboard.type('1.25');
  await expect(field).toHaveValue('−1.25');
});
