import { expect } from '@playwright/test';

import { openMenuPath } from '@/dev/browser/menuActions';
import { test } from '@/dev/browser/previewTest';

// At this height Confirm appears where the right half of Write was.
test.use({ viewport: { width: 320, height: 568 } });

test('sends nothing for a double tap on Write', async ({ page, preview }) => {
  await preview.openApp();
  await preview.connectToTarget();
  await openMenuPath(page, ['Turbine control', 'Power', 'Active power limit']);
  await page.getByRole('textbox', { name: 'New value' }).fill('1500');

  await preview.getButton('Write').dblclick({ position: { x: 220, y: 28 }, delay: 50 });

  await expect(preview.getButton('Confirm')).toBeEnabled();
  expect(preview.getSimulator().receivedWrites).toEqual([]);
});
