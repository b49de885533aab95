import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';
import { darkColors, lightColors, type Colors } from '../src/theme/colors';

const createStyle = (colors: Pick<Colors, 'text' | 'accent' | 'warningFill' | 'loss'>) =>
  `--tick:${colors.text};--distance:${colors.accent};--margin-call:${colors.warningFill};--close-out:${colors.loss}`;

const LIGHT = createStyle(lightColors);
const DARK = createStyle(darkColors);
const GREYSCALE = createStyle({ text: '#FFF', accent: '#FFF', warningFill: '#AAA', loss: '#777' });
const WHITE = createStyle({ text: '#FFF', accent: '#FFF', warningFill: '#FFF', loss: '#FFF' });

/** Android can mask an adaptive icon to a circle of 61% of its width. */
const SAFE_ZONE_SCALE = 0.66;

const IMAGES = [
  { name: 'icon-light', style: LIGHT, background: lightColors.background },
  { name: 'icon-dark', style: DARK },
  { name: 'icon-tinted', style: GREYSCALE, background: '#000' },
  { name: 'adaptive-icon', style: LIGHT, scale: SAFE_ZONE_SCALE },
  { name: 'adaptive-icon-monochrome', style: WHITE, scale: SAFE_ZONE_SCALE },
  { name: 'notification-icon', style: WHITE, scale: 1.35, sizePx: 96 },
  { name: 'splash-light', style: LIGHT },
  { name: 'splash-dark', style: DARK },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/distance-bar.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: await which('chromium') });
  const page = await browser.newPage();
  for (const { name, style, background = 'none', scale = 1, sizePx = 1024 } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<style>body{margin:0;overflow:hidden;background:${background};${style}}svg{display:block;scale:${scale}}</style>${svg}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
