const SCREEN_HEIGHT = 760;
const MAX_CAPTURE_HEIGHT = 4200;
const LAYOUT_DELAY_MS = 250;

function measureOverflow() {
  const overflows = [...document.querySelectorAll('div')]
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/** Returns a PNG of the whole screen, with the viewport made as tall as its content. */
export async function captureScreen(page, { colorScheme, width }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height: SCREEN_HEIGHT });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const height = Math.min(
    MAX_CAPTURE_HEIGHT,
    SCREEN_HEIGHT + (await page.evaluate(measureOverflow)),
  );
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  return page.screenshot({ caret: 'hide' });
}

/**
 * Imitates a system text size of 200%, which react-native-web lacks. As on a phone, hero-size text
 * grows by 40%, a navigation title by 15%, and tab labels and widget previews stay as they are.
 */
export function enlargeText(page) {
  return page.evaluate(() => {
    const headers = [...document.querySelectorAll('[aria-label$="back" i]')].map(
      (backButton) => backButton.parentElement.parentElement,
    );
    const getScale = (element, fontSize) => {
      if (headers.some((header) => header.contains(element))) return 1.15;
      return fontSize > 28 ? 1.4 : 2;
    };
    const sizes = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input')]
      .filter((element) => !element.closest('[role=tablist], [role=img][aria-label*=" widget"]'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of sizes) {
      const scale = getScale(element, fontSize);
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    }
  });
}

/** Writes `images` side by side to one PNG. */
export async function writeContactSheet(page, images, filePath) {
  const sheet = await page.context().newPage();
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheet.setContent(
    `<body style="margin:0;display:inline-flex;align-items:start;gap:12px;padding:12px;background:#888">${tags.join('')}</body>`,
  );
  await sheet.screenshot({ path: filePath, fullPage: true });
}
