import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '@/test/browser/config';

export default defineConfig(BASE_CONFIG, {
  fullyParallel: true,
  workers: '100%',
  projects: [
    { name: 'capture', testMatch: 'capture.ts' },
    { name: 'strip', testMatch: 'strip.ts', dependencies: ['capture'] },
  ],
});
