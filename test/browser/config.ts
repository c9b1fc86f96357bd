import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';
import which from 'which';

const PORT = 4173;

/** Serves dev/dist to the system's Chromium. Shared by the tests, screenshots and benchmark. */
export const BASE_CONFIG: PlaywrightTestConfig = {
  reporter: 'list',
  outputDir: path.resolve(__dirname, '../../test-results'),
  webServer: {
    command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`,
    cwd: path.resolve(__dirname, '../..'),
    port: PORT,
  },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'UTC',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
};
