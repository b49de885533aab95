import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/preview';
import { SCENES } from './support/scenes';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${colorScheme} ${id}: ${html.slice(0, 200)}`),
  );
}

for (const { name, prepare } of SCENES) {
  test(`${name} has no accessibility violation`, async ({ preview, page }) => {
    await prepare(preview);
    expect([
      ...(await findViolations(page, 'light')),
      ...(await findViolations(page, 'dark')),
    ]).toEqual([]);
  });
}
