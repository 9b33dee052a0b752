import path from 'node:path';

import { chromium } from '@playwright/test';

import { BASE_CONFIG } from '@/dev/browser/playwrightConfig';
import { LOGO_PATH, LOGO_VIEW_BOX } from '@/utils/theme/logo';
import { DARK_THEME, LIGHT_THEME } from '@/utils/theme/tokens';

const IMAGE_SIZE = 1024;
const { accent, accentSurface } = LIGHT_THEME.colors;

const IMAGES = [
  { fileName: 'icon.png', fill: accent, background: accentSurface, scale: 0.95 },
  // Android masks an adaptive icon to a circle of 66/108 of its size.
  { fileName: 'adaptive-icon.png', fill: accent, background: 'none', scale: 0.66 },
  { fileName: 'splash-light.png', fill: accent, background: 'none', scale: 1 },
  { fileName: 'splash-dark.png', fill: DARK_THEME.colors.accent, background: 'none', scale: 1 },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(BASE_CONFIG.use.launchOptions);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, fill, background, scale } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; background: ${background}">
        <svg viewBox="${LOGO_VIEW_BOX}" style="display: block; scale: ${scale}">
          <path d="${LOGO_PATH}" fill="${fill}" />
        </svg>
      </body>`);
    await page.screenshot({
      path: path.join(__dirname, '../assets', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
