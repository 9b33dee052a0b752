import { expect } from '@playwright/test';

import { openMenuPath, submitDraft } from '@/dev/browser/menuActions';
import { test } from '@/dev/browser/previewTest';
import { FIRST_DEMO_PORT } from '@/dev/simulator/demoPark';
import { TEST_LOGINS } from '@/dev/testLogins';
import { PANEL_DEFINITIONS } from '@/utils/panel/panelLayout';

const FIELD_TEXTS = {
  'Profile name': 'Park A',
  Label: 'WTG 01',
  Host: '127.0.0.1',
  Port: String(FIRST_DEMO_PORT),
  Login: TEST_LOGINS.readwrite.login,
  Password: TEST_LOGINS.readwrite.password,
};

test('an empty install saves a profile, connects, writes a value and disconnects', async ({
  page,
  preview,
}) => {
  await preview.openApp({ hasDemoProfile: false });

  await test.step('save a profile', async () => {
    await preview.getButton('Add profile').click();
    for (const [label, text] of Object.entries(FIELD_TEXTS)) {
      await page.getByLabel(label, { exact: true }).fill(text);
    }
    await preview.getButton('Save').click();
  });

  await test.step('connect and see each tile live', async () => {
    await preview.getButton(/^Park A/).click();
    await preview.getButton(/^WTG 01/).click();
    for (const { name, unit } of PANEL_DEFINITIONS) {
      const liveLabel = new RegExp(`^${name}, (Producing|[-−]?[\\d.]+) ?${unit}$`);
      await expect(preview.getButton(liveLabel)).toBeVisible();
    }
  });

  await test.step('write a value', async () => {
    await openMenuPath(page, ['Turbine control', 'Power', 'Active power limit']);
    await submitDraft(page, '1500');
    await preview.getButton('Confirm').click();
    await expect(preview.getButton('Active power limit, 1500 kW')).toBeVisible();
  });

  await test.step('disconnect', async () => {
    await preview.getButton('Disconnect').click();
    await expect(preview.getButton('Add profile')).toBeVisible();
  });

  expect(preview.getSimulator().receivedWrites).toEqual([
    { variableId: 'WTUR.DmdWSpt', value: 1500 },
  ]);
});
