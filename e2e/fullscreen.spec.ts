import { expect, test } from '@/test/browser/fixtures';
import { getCenter } from '@/test/browser/PreviewApp';
import { createLiveCountdown, createPausedCountdown } from '@/test/records';

for (const [testId, lastPage, label] of [
  ['clock-display', 'tod', 'Time of Day'],
  ['run-display-A', 'run', 'Run A'],
  ['countdown-display', 'countdown', 'Countdown'],
] as const) {
  test(`a tap on ${testId} opens it in Fullscreen`, async ({ app, page }) => {
    await app.launch({
      lastPage,
      countdownFormat: 'timecode',
      countdown: createLiveCountdown(60_000, 30_000),
    });
    await app.locate(testId).tap();
    await expect(app.locate('fullscreen-display')).toBeVisible();
    await expect(page.getByRole('timer')).toHaveAccessibleName(new RegExp(`^${label},`));
  });
}

test('HH:MM:SS fills 90% of the width and 31% of the height at 1920 × 1080', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1920, height: 1080 });
  await app.launch();
  await app.tap('clock-display');
  const glyphs = await app.locate('fullscreen-display').evaluate((element) => {
    const { fontSize, fontFamily } = getComputedStyle(element);
    const context = document.createElement('canvas').getContext('2d')!;
    context.font = `${fontSize} ${fontFamily}`;
    return { width: element.clientWidth, height: context.measureText('1').actualBoundingBoxAscent };
  });
  expect(glyphs.width / 1920).toBeGreaterThanOrEqual(0.9);
  expect(glyphs.height / 1080).toBeGreaterThanOrEqual(0.31);
});

test("shows the countdown's format, and says that it is paused", async ({ app, page }) => {
  await app.launch({
    lastPage: 'countdown',
    countdownFormat: 'ms',
    countdown: createPausedCountdown(9_000_000, 5_400_000),
  });
  await app.tap('countdown-display');
  await expect(app.locate('fullscreen-display')).toHaveText('90:00');
  await expect(page.getByText('Countdown · Paused')).toBeVisible();
});

test('a swipe does not disturb the picture', async ({ app, page }) => {
  await app.launch({ lastPage: 'countdown', countdown: createPausedCountdown(60_000, 30_000) });
  await app.tapAndAnimate('countdown-display');
  const expected = await page.screenshot();
  await app.swipe('fullscreen-display', 'right');
  expect((await page.screenshot()).equals(expected)).toBe(true);
});

test('a tap over a covered control does not press it', async ({ app }) => {
  await app.launch({ lastPage: 'run' });
  const startPoint = await getCenter(app.locate('run-toggle-A'));
  await app.tapAndAnimate('run-display-A');
  await app.touchscreen.press(startPoint);
  await app.touchscreen.release();
  await expect(app.locate('fullscreen-close')).toBeVisible();
  expect((await app.readStored('runTimers'))?.A.state).toBe('stopped');
});

test('the pages swipe again after Close', async ({ app }) => {
  await app.launch();
  await app.tap('clock-display');
  await app.tap('fullscreen-display');
  await app.tapAndAnimate('fullscreen-close');
  await app.swipe('clock-display', 'left');
  await expect(app.locate('run-display-A')).toBeInViewport({ ratio: 1 });
});
