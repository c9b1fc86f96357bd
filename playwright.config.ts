import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '@/test/browser/config';

export default defineConfig(BASE_CONFIG, {
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
});
