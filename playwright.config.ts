import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '@/dev/browser/playwrightConfig';

export default defineConfig(BASE_CONFIG, { testDir: 'tests/e2e' });
