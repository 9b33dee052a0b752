import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { STATIC_PREVIEW_PORT } from '@/dev/preview/staticPreviewPort';

const CHROMIUM_COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMAND_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

const staticPreviewUrl = `http://127.0.0.1:${STATIC_PREVIEW_PORT}`;

/** Serves dev/dist, unless PREVIEW_URL names a preview that is already running. */
export const BASE_CONFIG = {
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  outputDir: path.join(__dirname, '../../test-results'),
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'npx tsx dev/preview/serveStaticPreview.ts',
        cwd: path.join(__dirname, '../..'),
        url: staticPreviewUrl,
      },
  use: {
    baseURL: process.env.PREVIEW_URL ?? staticPreviewUrl,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
} satisfies PlaywrightTestConfig;
