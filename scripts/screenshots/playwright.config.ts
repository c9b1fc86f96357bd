import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '@/test/browser/config';

export default defineConfig(BASE_CONFIG, {
  testMatch: 'capture.ts',
  fullyParallel: true,
  workers: '100%',
});
