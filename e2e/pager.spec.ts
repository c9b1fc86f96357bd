import { expect, test } from '@/test/browser/fixtures';
import { ANIMATION_MS, getCenter, writeStoredValues } from '@/test/browser/PreviewApp';
import { createLiveCountdown, createRunningTimer, createStoredValues } from '@/test/records';

for (const [lastPage, lastRunTab, start, direction, expected] of [
  ['tod', 'A', 'clock-display', 'left', 'run-display-A'],
  ['tod', 'A', 'clock-display', 'right', 'clock-display'],
  ['run', 'A', 'run-display-A', 'right', 'clock-display'],
  ['run', 'A', 'run-display-A', 'left', 'run-display-B'],
  ['run', 'B', 'run-display-B', 'right', 'run-display-A'],
  ['run', 'B', 'run-display-B', 'left', 'countdown-display'],
  ['run', 'A', 'run-toggle-A', 'left', 'countdown-display'],
  ['countdown', 'B', 'countdown-stop', 'right', 'run-display-B'],
  ['countdown', 'A', 'countdown-start', 'left', 'countdown-display'],
  ['countdown', 'A', 'countdown-display', 'right', 'countdown-display'],
] as const) {
  test(`a swipe ${direction} from ${start} ends on ${expected}`, async ({ app }) => {
    await app.launch({ lastPage, lastRunTab });
    await app.swipe(start, direction);
    await expect(app.locate(expected)).toBeInViewport({ ratio: 1 });
    await expect(app.locate('fullscreen-display')).toBeHidden();
  });
}

for (const [lastPage, lastRunTab, display] of [
  ['tod', 'A', 'clock-display'],
  ['run', 'A', 'run-display-A'],
  ['run', 'B', 'run-display-B'],
] as const) {
  test(`${display} follows the finger`, async ({ app }) => {
    await app.launch({ lastPage, lastRunTab });
    await app.press(display);
    await app.move(-120);
    await app.advanceTime(32);
    expect((await getCenter(app.locate(display))).x).toBe(195 - 120);
  });
}

test('a swipe that begins on Start does not press it', async ({ app }) => {
  await app.launch({ lastPage: 'run' });
  await app.swipe('run-toggle-A', 'left');
  expect((await app.readStored('runTimers'))?.A.state).toBe('stopped');
});

test('a page shows the current value while it is dragged into view', async ({ app }) => {
  await app.launch({ A: createRunningTimer('A', 2000) });
  await app.advanceTime(3000);
  await app.press('clock-display');
  await app.move(-150);
  await app.advanceTime(1000);
  await expect(app.locate('run-display-A')).toHaveText('00:00:06.0');
});

test('a page dot opens its page', async ({ app }) => {
  await app.launch();
  await app.tapAndAnimate(app.getControl('tab', 'Countdown'));
  await expect(app.locate('countdown-display')).toBeInViewport({ ratio: 1 });
});

test('the summary opens the timer that was tapped', async ({ app }) => {
  await app.launch();
  await app.tapAndAnimate(app.getControl('button', /Run B$/));
  await expect(app.locate('run-display-B')).toBeInViewport({ ratio: 1 });
});

test('the first frame shows the restored page and card', async ({ app, page }) => {
  await writeStoredValues(page, createStoredValues({ lastPage: 'run', lastRunTab: 'B' }));
  await page.addInitScript(() => {
    const centers = new Set<number>();
    Object.assign(window, { centers });
    (function recordFrame() {
      const box = document.querySelector('[data-testid="run-display-B"]')?.getBoundingClientRect();
      if (box) centers.add(Math.round(box.x + box.width / 2));
      requestAnimationFrame(recordFrame);
    })();
  });
  await page.goto('/');
  await expect
    .poll(async () => (await app.locate('run-display-B').boundingBox())?.width)
    .toBeGreaterThan(200);
  expect(await page.evaluate('[...centers]')).toEqual([195]);
});

test('a rotation in mid-swipe ends on a whole page', async ({ app, page }) => {
  await app.launch();
  await app.press('clock-display');
  await app.move(-150);
  await page.setViewportSize({ width: 844, height: 390 });
  await app.advanceTime(100);
  await app.touchscreen.cancel();
  await app.advanceTime(ANIMATION_MS);
  expect((await page.getByRole('heading').boundingBox())?.x).toBe(20);
});

test('a page changes at once with Reduce Motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch();
  await app.tap(app.getControl('tab', 'Countdown'));
  await app.advanceTime(64);
  expect((await page.getByRole('heading').boundingBox())?.x).toBe(20);
});

test('the countdown is correct on return from the background', async ({ app, page }) => {
  await app.launch({ lastPage: 'countdown', countdown: createLiveCountdown(60_000, 30_000) });
  await app.setBackground(true);
  await page.clock.fastForward(90_000);
  await app.setBackground(false);
  await expect(app.locate('countdown-display')).toHaveText('+00:01:00');
});
