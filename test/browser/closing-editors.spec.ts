import { expect } from '@playwright/test';
import { scenes as checkScenes } from './scenes/checks';
import { scenes as positionScenes } from './scenes/positions';
import { test } from './support/preview';

/** Records the text of the page after every render, however briefly it is shown. */
function recordPageTexts() {
  window.pageTexts = [];
  new MutationObserver(() => window.pageTexts.push(document.body.textContent)).observe(
    document.body,
    { childList: true, characterData: true, subtree: true },
  );
}

const CASES = [
  [checkScenes['partial-close'], 'Save cover', 'Nothing left to fix'],
  [positionScenes['reduce-cover'], 'Reduce by', 'No shortfall'],
];

for (const [openEditor, buttonName, resolvedTitle] of CASES) {
  test(`"${buttonName}" closes without showing "${resolvedTitle}"`, async ({ preview, page }) => {
    await openEditor(preview);
    await page.evaluate(recordPageTexts);

    await preview.press(buttonName);
    await preview.waitForText('Balance at IG');

    const pageTexts = await page.evaluate(() => window.pageTexts);
    expect(pageTexts.some((text) => text.includes(resolvedTitle))).toBe(false);
  });
}
