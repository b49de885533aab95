import fs from 'node:fs';
import { captureScreen, enlargeText, writeContactSheet } from './support/capture';
import { test } from './support/preview';
import { SCENES } from './support/scenes';

const OUTPUT_DIRECTORY = 'screenshots';
const VARIANTS = [320, 390, 430].flatMap((width) =>
  ['light', 'dark'].map((colorScheme) => ({ colorScheme, width })),
);
const SHEET_VARIANTS = ['light-320', 'light-390', 'dark-390', 'large-text'];

for (const { name, prepare } of SCENES) {
  test(name, async ({ preview, page }) => {
    await prepare(preview);

    const imageByVariant = {};
    for (const variant of VARIANTS) {
      imageByVariant[`${variant.colorScheme}-${variant.width}`] = await captureScreen(
        page,
        variant,
      );
    }
    await page.emulateMedia({ colorScheme: 'light' });
    await enlargeText(page);
    imageByVariant['large-text'] = await captureScreen(page, { colorScheme: 'light', width: 390 });

    fs.mkdirSync(`${OUTPUT_DIRECTORY}/${name}`, { recursive: true });
    for (const [variantName, image] of Object.entries(imageByVariant)) {
      fs.writeFileSync(`${OUTPUT_DIRECTORY}/${name}/${variantName}.png`, image);
    }
    const sheetImages = SHEET_VARIANTS.map((variantName) => imageByVariant[variantName]);
    await writeContactSheet(page, sheetImages, `${OUTPUT_DIRECTORY}/${name}.png`);
  });
}
