import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './PreviewApp';

export { expect };

/** Provides `app`, and fails the test on any console error or uncaught exception. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    // Chromium requests this on its own for the page that writes the stored values.
    await page.route('/favicon.ico', (route) => route.fulfill({ status: 204 }));
    await provide(new PreviewApp(page, await page.context().newCDPSession(page)));
    expect(errors).toEqual([]);
  },
});
