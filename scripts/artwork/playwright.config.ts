import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '@/test/browser/config';

export default defineConfig(BASE_CONFIG, { testMatch: 'draw.ts', webServer: undefined });
