import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '@/dev/browser/playwrightConfig';
import type { PreviewOptions } from '@/dev/browser/previewTest';

export default defineConfig<PreviewOptions>(BASE_CONFIG, {
  fullyParallel: true,
  projects: [
    { name: 'small', use: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } } },
    {
      name: 'phone',
      use: {
        viewport: { width: 390, height: 844 },
        safeAreaInsets: { top: 47, bottom: 34 },
        deviceScaleFactor: 2,
      },
    },
    {
      name: 'landscape',
      use: {
        viewport: { width: 844, height: 390 },
        safeAreaInsets: { right: 47, bottom: 21, left: 47 },
      },
    },
    {
      name: 'tablet',
      use: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
    },
  ],
});
