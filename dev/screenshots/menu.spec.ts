import type { Page } from '@playwright/test';

import { openMenuPath, submitDraft } from '@/dev/browser/menuActions';
import { test } from '@/dev/browser/previewTest';
import { captureScreen } from '@/dev/screenshots/captureScreen';

const LONG_NAME = 'Generator non-drive end bearing temperature warning threshold';

const LONG_NAMES_MENU = {
  nodes: [
    {
      id: 'a',
      parentId: null,
      kind: 'app',
      name: 'Drivetrain condition monitoring',
      variableId: null,
    },
    { id: 'b', parentId: null, kind: 'app', name: 'Lift', variableId: null },
    {
      id: 'c',
      parentId: 'a',
      kind: 'group',
      name: 'Generator bearing supervision',
      variableId: null,
    },
    { id: 'd', parentId: 'c', kind: 'item', name: LONG_NAME, variableId: 'WTUR.WRmpRte' },
    { id: 'e', parentId: 'c', kind: 'item', name: 'Supervision mode', variableId: 'WTUR.DmdWSpt' },
    { id: 'f', parentId: 'missing', kind: 'group', name: 'Orphan', variableId: null },
  ],
  variables: [
    { id: 'WTUR.WRmpRte', unit: '°C', type: 'float', options: null },
    {
      id: 'WTUR.DmdWSpt',
      unit: '',
      type: 'enum',
      options: [{ value: 2050, label: 'Warn, then stop after the configured delay' }],
    },
  ].map((fields) => ({
    name: LONG_NAME,
    writable: true,
    min: null,
    max: null,
    step: null,
    ...fields,
  })),
};

async function serveMenu(page: Page, menu: object): Promise<void> {
  await page.route('http://127.0.0.1:8101/menu', (route) => route.fulfill({ json: menu }));
}

test('levels and search', async ({ page, preview }) => {
  await preview.openApp();
  await preview.connectToTarget();
  await openMenuPath(page, []);
  await preview.getButton(/^Gearbox,/).waitFor();
  await captureScreen(page, 'menu-applications');

  await openMenuPath(page, ['Turbine control', 'Power']);
  await preview.getButton(/^Active power limit, 2050/).waitFor();
  await captureScreen(page, 'menu-level');

  preview
    .getSimulator()
    .setFaults({ frozenVariableIds: ['WTUR.DmdWSpt'], badQualityVariableIds: ['WTUR.WRmpRte'] });
  await preview.getButton('Add Active power limit to Trends').click();
  await preview.getButton(/^Active power limit, .* s old/).waitFor();
  await captureScreen(page, 'menu-stale');

  await page.getByRole('searchbox', { name: 'Search Power' }).fill('temp');
  await captureScreen(page, 'menu-search-level');
  await preview.getButton('Search all menus').click();
  await preview.getButton(/^Gear oil temperature, \d/).waitFor();
  await captureScreen(page, 'menu-search-all');
});

test('loading, error and empty states', async ({ page, preview }) => {
  preview.getSimulator().setFaults({ droppedPaths: ['/menu'] });
  await preview.openApp();
  await preview.connectToTarget();
  await openMenuPath(page, []);
  await preview.getButton('Retry').waitFor();
  await captureScreen(page, 'menu-error');
  await preview.getButton('Retry').click();
  await captureScreen(page, 'menu-loading');
  await preview.getButton('Retry').waitFor();
  await serveMenu(page, { nodes: [], variables: [] });
  await preview.getButton('Retry').click();
  await page.getByText('The menu is empty').waitFor();
  await captureScreen(page, 'menu-empty');
});

test('long names', async ({ page, preview }) => {
  await serveMenu(page, LONG_NAMES_MENU);
  await preview.openApp();
  await preview.connectToTarget();
  await openMenuPath(page, []);
  await captureScreen(page, 'menu-long-applications');
  await openMenuPath(page, ['Drivetrain condition monitoring', 'Generator bearing supervision']);
  await preview.getButton(/^Supervision mode, Warn/).waitFor();
  await captureScreen(page, 'menu-long-level');
  await preview.getButton(/^Generator non-drive/).click();
  await captureScreen(page, 'menu-long-draft');
  await submitDraft(page, '-1234567890.12');
  await preview.getButton('Confirm').click({ trial: true });
  await captureScreen(page, 'menu-long-confirmation');
});
