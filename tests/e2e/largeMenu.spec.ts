import { expect } from '@playwright/test';

import { openMenuPath } from '@/dev/browser/menuActions';
import { test } from '@/dev/browser/previewTest';
import { createSimulator } from '@/dev/simulator/simulator';

test.describe('with 2,000 items', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.replaceSimulator('WTG 01', createSimulator({ extraItemCount: 2000 }));
    await preview.openApp();
    await preview.connectToTarget();
  });

  test('polls only the rows in view after a scroll through 1,000 items', async ({
    page,
    preview,
  }) => {
    await openMenuPath(page, ['I/O system', 'Signal list']);
    await preview.getButton(/^Channel 1,/).hover();

    await page.mouse.wheel(0, 32_000);
    const poll = await page.waitForRequest(/id=IO\.Ch497\b/);

    const channelIds = new URL(poll.url()).searchParams
      .getAll('id')
      .filter((id) => id.startsWith('IO.'));
    expect(channelIds.length).toBeLessThanOrEqual(11);
    await expect(preview.getButton(/^Channel 497, (?!no value)/)).toBeInViewport();
  });

  test('reopens a level at its previous scroll position', async ({ page, preview }) => {
    await openMenuPath(page, ['I/O system', 'Signal list']);
    await preview.getButton(/^Channel 1,/).hover();
    await page.mouse.wheel(0, 3200);
    await expect(preview.getButton(/^Channel 53,/)).toBeInViewport();

    await openMenuPath(page, ['I/O system', 'Signal list']);

    await expect(preview.getButton(/^Channel 53, (?!no value)/)).toBeInViewport();
  });
});

test('loads 20,000 items at 4 Mbit/s with the default request timeout', async ({
  page,
  preview,
}) => {
  await preview.replaceSimulator('WTG 01', createSimulator({ extraItemCount: 20_000 }));
  await preview.openApp();
  await preview.getButton(/^Demo park/).waitFor();
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Network.enable');
  await devToolsSession.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 100,
    downloadThroughput: 4_000_000 / 8,
    uploadThroughput: 4_000_000 / 8,
  });

  await preview.connectToTarget();
  await openMenuPath(page, []);

  await expect(preview.getButton(/^I\/O system,/)).toBeVisible({ timeout: 60_000 });
});
