import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '@/dev/browser/playwrightConfig';

export default defineConfig(BASE_CONFIG, {
  fullyParallel: true,
  projects: [
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
    { name: 'phone', use: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 } },
    { name: 'landscape', use: { viewport: { width: 844, height: 390 } } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
  ],
});
