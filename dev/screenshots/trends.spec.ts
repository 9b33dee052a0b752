import { test } from '@/dev/browser/previewTest';
import { toggleVariables, writePowerLimit } from '@/dev/browser/trendActions';
import { captureScreen } from '@/dev/screenshots/captureScreen';

const FIRST_THREE_NAMES = ['Active power', 'Wind speed', 'Pitch angle'];
const OTHER_FIVE_NAMES = [
  'Operating state',
  'Voltage L1',
  'Voltage L2',
  'Voltage L3',
  'Automatic yaw',
];

test.beforeEach(async ({ page, preview }) => {
  await preview.openApp();
  await preview.connectToTarget();
  await page.getByRole('tab', { name: 'Trends' }).click();
});

test('empty state and variable chooser', async ({ page, preview }) => {
  await captureScreen(page, 'trends-empty');
  await toggleVariables(page, FIRST_THREE_NAMES);
  await preview.getButton(/^Variables ·/).click();
  await captureScreen(page, 'trends-chooser');
  await page.getByLabel('Search panel and menu').fill('temperature');
  await captureScreen(page, 'trends-chooser-search');
  await page.getByLabel('Search panel and menu').fill('zzz');
  await captureScreen(page, 'trends-chooser-no-match');
});

test('chart with 8, 3 and 1 variables', async ({ page, preview }) => {
  const simulator = preview.getSimulator();
  await toggleVariables(page, [...FIRST_THREE_NAMES, ...OTHER_FIVE_NAMES]);
  await page.waitForTimeout(25_000);
  simulator.setFaults({ badQualityVariableIds: ['WMET.HorWdSpd'] });
  await page.waitForTimeout(4000);
  simulator.setFaults({ badQualityVariableIds: [] });
  await page.waitForTimeout(8000);
  await writePowerLimit(page, preview, '1000');
  await page.waitForTimeout(20_000);
  await captureScreen(page, 'trends-8-variables');

  await toggleVariables(page, OTHER_FIVE_NAMES);
  await captureScreen(page, 'trends-3-variables');
  await page.getByTestId('trend-viewport').click();
  await captureScreen(page, 'trends-cursor');
  await preview.getButton('Hide cursor').click();

  await toggleVariables(page, FIRST_THREE_NAMES.slice(1));
  await captureScreen(page, 'trends-1-variable');
  await preview.getButton('Pause').click();
  await captureScreen(page, 'trends-paused');
  await preview.getButton('Resume').click();

  simulator.setFaults({ dropRatio: 1 });
  await page.getByText('Reconnecting', { exact: true }).waitFor();
  await captureScreen(page, 'trends-reconnecting');
});
