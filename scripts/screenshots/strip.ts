/** Combines four of the captured screenshots into the README's picture. */
import { test } from '@playwright/test';
import fs from 'node:fs';

const SCENE_NAMES = ['clock', 'run-running', 'countdown-drag', 'countdown-overtime'];

test('README strip', async ({ page }) => {
  const images = SCENE_NAMES.map((name) => {
    const data = fs.readFileSync(`screenshots/390x844/${name}.png`, 'base64');
    return `<img src="data:image/png;base64,${data}" style="border-radius: 40px">`;
  });
  await page.setViewportSize({ width: 1700, height: 900 });
  await page.setContent(`<main style="display: inline-flex; gap: 24px">${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: 'docs/screenshots.png', omitBackground: true });
});
