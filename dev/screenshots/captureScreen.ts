import path from 'node:path';

import { test, type Page } from '@playwright/test';

const RENDER_DELAY_MS = 400;
const SCREENSHOT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? path.join(__dirname, '../../screenshots');

/** Writes <project>/<name>-dark.png and <name>-light.png in SCREENSHOT_DIRECTORY. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const outputDirectory = path.join(SCREENSHOT_DIRECTORY, test.info().project.name);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: path.join(outputDirectory, `${name}-${colorScheme}.png`) });
  }
}
