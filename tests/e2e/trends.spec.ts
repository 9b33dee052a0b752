import { expect } from '@playwright/test';

import { test } from '@/dev/browser/previewTest';
import { toggleVariables, writePowerLimit } from '@/dev/browser/trendActions';

const DRAG_STEP_COUNT = 10;
const STATUS_BAR_HEIGHT = 20;
const VARIABLE_NAMES = [
  'Active power',
  'Wind speed',
  'Pitch angle',
  'Rotor speed',
  'Frequency',
  'Voltage L1',
];

async function dragOnChart(page, deltaX, deltaY) {
  const session = await page.context().newCDPSession(page);
  const box = await page.getByTestId('trend-viewport').boundingBox();
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const x = box.x + box.width / 2 + (deltaX * step) / DRAG_STEP_COUNT;
    const y = box.y + box.height * 0.65 + (deltaY * step) / DRAG_STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function getLastLegendRow(page) {
  return page.getByTestId('trend-viewport').getByText(VARIABLE_NAMES.at(-1));
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page, preview }) => {
  await preview.openApp();
  await preview.connectToTarget();
  await page.getByRole('tab', { name: 'Trends' }).click();
});

test('a horizontal drag moves the cursor instead of scrolling', async ({ page }) => {
  await toggleVariables(page, VARIABLE_NAMES);

  await dragOnChart(page, 150, -20);

  await expect(page.getByText('Recorded values')).toBeVisible();
  await expect(getLastLegendRow(page)).not.toBeInViewport();
});

test('a vertical drag scrolls instead of moving the cursor', async ({ page }) => {
  await toggleVariables(page, VARIABLE_NAMES);

  await dragOnChart(page, 20, -280);

  await expect(getLastLegendRow(page)).toBeInViewport();
  await expect(page.getByText('Latest values')).toBeVisible();
});

test('four subplots and the caption of a write fit a 320 by 568 screen', async ({
  page,
  preview,
}) => {
  await page.setViewportSize({ width: 320, height: 568 - STATUS_BAR_HEIGHT });
  await toggleVariables(page, VARIABLE_NAMES.slice(0, 4));

  await writePowerLimit(page, preview, '1000');

  await page.getByText('Active power limit 2050 → 1000 kW').waitFor();
  const getOverflowHeight = () =>
    page.getByTestId('trend-viewport').evaluate((view) => view.scrollHeight - view.clientHeight);
  await expect.poll(getOverflowHeight).toBe(0);
});
