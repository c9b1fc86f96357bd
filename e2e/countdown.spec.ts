import { expect, test } from '@/test/browser/fixtures';
import { ANIMATION_MS, type PreviewApp } from '@/test/browser/PreviewApp';
import { createLiveCountdown, createReadyCountdown } from '@/test/records';

const RUNNING = createLiveCountdown(300_000, 190_000);

function launchCountdown(app: PreviewApp, countdown = createReadyCountdown(610_000)) {
  return app.launch({ lastPage: 'countdown', countdown });
}

for (const [deltaX, deltaY, expected] of [
  [180, 45, '00:25:10'],
  [-36, 0, '00:07:10'],
  [0, 40, '00:10:10'],
  [0, 41, '00:00:10'],
  [0, -80, '00:10:10'],
] as const) {
  test(`a drag of M from 10 by (${deltaX}, ${deltaY}) gives ${expected}`, async ({ app }) => {
    await launchCountdown(app);
    await app.drag('countdown-unit-M', deltaX, deltaY);
    await app.advanceTime(ANIMATION_MS);
    await expect(app.locate('countdown-display')).toHaveText(expected);
  });
}

test('a drag is reversible', async ({ app }) => {
  await launchCountdown(app);
  await app.press('countdown-unit-M');
  await app.move(120);
  await app.move(-60);
  await expect(app.locate('countdown-display')).toHaveText('00:15:10');
});

test('a drag stays on its axis', async ({ app }) => {
  await launchCountdown(app);
  await app.press('countdown-unit-M');
  await app.move(24);
  await app.move(0, 120);
  await app.touchscreen.release();
  await expect(app.locate('countdown-display')).toHaveText('00:12:10');
});

test('a bubble shows the value only during a drag', async ({ app, page }) => {
  await launchCountdown(app);
  await app.press('countdown-unit-M');
  await app.move(48);
  await expect(page.getByText('14 min')).toBeVisible();
  await app.touchscreen.release();
  await expect(page.getByText('14 min')).toBeHidden();
});

test('rapid taps all count, and wrap without carrying', async ({ app }) => {
  await launchCountdown(app, createReadyCountdown(50_000));
  await app.tap('countdown-unit-S', 15);
  await expect(app.locate('countdown-display')).toHaveText('00:00:05');
});

test('an active long press owns the touch', async ({ app }) => {
  await launchCountdown(app);
  await app.press('countdown-unit-S');
  await app.advanceTime(600);
  await app.move(-200, 60);
  await app.advanceTime(304);
  await app.touchscreen.release();
  await app.advanceTime(ANIMATION_MS);
  await expect(app.locate('countdown-display')).toHaveText('00:10:13');
  await expect(app.locate('countdown-display')).toBeInViewport({ ratio: 1 });
});

test('a cancelled long press stops and saves', async ({ app }) => {
  await launchCountdown(app);
  await app.press('countdown-unit-H');
  await app.advanceTime(1000);
  await app.touchscreen.cancel();
  await app.advanceTime(1000);
  expect((await app.readStored('countdown'))?.setH).toBe(3);
});

test('Start by a second finger ends a long press and runs from its value', async ({ app }) => {
  await launchCountdown(app);
  await app.press('countdown-unit-M', 1);
  await app.advanceTime(1000);
  await app.tap('countdown-start');
  await app.advanceTime(2000);
  await app.touchscreen.release(1);
  await expect(app.locate('countdown-display')).toHaveText('00:13:08');
});

for (const [name, countdown] of [
  ['an editable', createReadyCountdown(300_000)],
  ['a locked', RUNNING],
] as const) {
  test(`a swipe on ${name} unit does not change the page`, async ({ app }) => {
    await launchCountdown(app, countdown);
    await app.swipe('countdown-unit-H', 'right');
    await expect(app.locate('countdown-display')).toBeInViewport({ ratio: 1 });
  });
}

test('a locked unit ignores a tap', async ({ app }) => {
  await launchCountdown(app, RUNNING);
  await app.tap('countdown-unit-M');
  expect(await app.readStored('countdown')).toEqual(RUNNING);
});

test('swipes to the left cycle through the four formats', async ({ app }) => {
  await launchCountdown(app);
  for (const expected of ['00:10:10:00', '10:10', '610', '00:10:10']) {
    await app.swipe('countdown-display', 'left');
    await expect(app.locate('countdown-display')).toHaveText(expected);
  }
});

test('the format is restored after a restart', async ({ app }) => {
  await launchCountdown(app);
  await app.swipe('countdown-display', 'right');
  await app.relaunch();
  await expect(app.locate('countdown-display')).toHaveText('610');
});

test('a live timecode crosses zero', async ({ app }) => {
  await app.launch({
    lastPage: 'countdown',
    countdownFormat: 'timecode',
    countdown: createLiveCountdown(60_000, 1000),
  });
  await app.advanceTime(2500);
  await expect(app.locate('countdown-display').locator('input')).toHaveValue(/^\+00:00:01:1[34]$/);
});

test('+1 min twice adds two minutes', async ({ app }) => {
  await launchCountdown(app, RUNNING);
  await app.tap('countdown-add-minute', 2);
  await expect(app.locate('countdown-display')).toHaveText('00:05:10');
});

test('−1 min becomes disabled at 00:01:00', async ({ app }) => {
  await launchCountdown(app, createLiveCountdown(300_000, 121_000));
  await app.tap('countdown-subtract-minute');
  await expect(app.locate('countdown-subtract-minute')).toBeEnabled();
  await app.advanceTime(1000);
  await expect(app.locate('countdown-subtract-minute')).toBeDisabled();
});

test('Undo after C returns a live countdown as if uninterrupted', async ({ app }) => {
  await launchCountdown(app, RUNNING);
  await app.tap('countdown-clear');
  await app.advanceTime(4000);
  await app.tap('toast-undo');
  await expect(app.locate('countdown-display')).toHaveText('00:03:06');
});
