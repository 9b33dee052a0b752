import type { Page } from '@playwright/test';

import { openMenuPath, submitDraft } from '@/dev/browser/menuActions';
import type { Preview } from '@/dev/browser/previewTest';

/** Opens the variable chooser of the Trends tab, toggles each of `names` and closes it. */
export async function toggleVariables(page: Page, names: string[]): Promise<void> {
  await page.getByRole('button', { name: /^(Choose variables|Variables ·)/ }).click();
  for (const name of names) {
    await page.getByLabel('Search panel and menu').fill(name);
    await page.getByRole('checkbox', { name: new RegExp(`^${name},`) }).click();
  }
  await page.getByRole('button', { name: 'Close', exact: true }).click();
}

/** Writes `value` on the Menu tab and returns to the Trends tab. */
export async function writePowerLimit(page: Page, preview: Preview, value: string): Promise<void> {
  await openMenuPath(page, ['Turbine control', 'Power']);
  await preview.getButton(/^Active power limit, \d/).click();
  await submitDraft(page, value);
  await preview.getButton('Confirm').click();
  await page.getByRole('tab', { name: 'Trends' }).click();
}
