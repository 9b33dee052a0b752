import type { Page } from '@playwright/test';

/** Opens the Menu tab at its top level, then the cards and rows that `names` lists. */
export async function openMenuPath(page: Page, names: string[]): Promise<void> {
  await page.getByRole('tab', { name: 'Menu' }).click();
  const topLevelLink = page.getByRole('button', { name: 'Go up to Menu' });
  if (await topLevelLink.isVisible()) await topLevelLink.click();
  for (const name of names)
    await page
      .getByRole('button', { name: `${name},` })
      .first()
      .click();
}

/** Types `text` into the open edit sheet and taps Write. */
export async function submitDraft(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'New value' }).fill(text);
  await page.getByRole('button', { name: 'Write', exact: true }).click();
}
