import type { Page } from '@playwright/test';

/** Opens the variable chooser of the Trends tab, toggles each of `names` and closes it. */
export async function toggleVariables(page: Page, names: string[]): Promise<void> {
  await page.getByRole('button', { name: /^(Choose variables|Variables ·)/ }).click();
  for (const name of names) {
    await page.getByLabel('Search panel and menu').fill(name);
    await page.getByRole('checkbox', { name: new RegExp(`^${name},`) }).click();
  }
  await page.getByRole('button', { name: 'Close', exact: true }).click();
}
