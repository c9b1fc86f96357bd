import { expect, test } from '@/test/browser/fixtures';
import { createRunningTimer, createStoppedTimer, NOW } from '@/test/records';

test('Start fires on release after a long wait with the finger down', async ({ app }) => {
  await app.launch({ lastPage: 'run' });
  await app.press('run-toggle-A');
  await app.advanceTime(5000);
  await app.touchscreen.release();
  await expect
    .poll(() => app.readStored('runTimers'))
    .toMatchObject({ A: { startedAtEpochMs: NOW + 5000 } });
});

test('Start works while another finger rests on the card', async ({ app }) => {
  await app.launch({ lastPage: 'run' });
  await app.touchscreen.press({ x: 60, y: 260 }, 1);
  await app.tap('run-toggle-A');
  await expect(app.locate('run-toggle-A')).toHaveAccessibleName('Stop Run A');
});

test('21 very fast taps leave the timer running', async ({ app }) => {
  await app.launch({ lastPage: 'run' });
  await app.tap('run-toggle-A', 21);
  await app.advanceTime(1000);
  await expect(app.locate('run-display-A')).toHaveText('00:00:01.0');
});

test('Undo restores a reset timer', async ({ app }) => {
  await app.launch({ lastPage: 'run', A: createStoppedTimer('A', 3_599_900) });
  await app.tapAndAnimate('run-reset-A');
  await expect(app.locate('run-display-A')).toHaveText('00:00:00.0');
  await app.tap('toast-undo');
  await expect(app.locate('run-display-A')).toHaveText('00:59:59.9');
});

test('the display caps at 99:59:59+', async ({ app }) => {
  await app.launch({ lastPage: 'run', A: createRunningTimer('A', 359_999_000) });
  await app.advanceTime(1000);
  await expect(app.locate('run-display-A')).toHaveText('99:59:59+');
});

test('the digits do not shift as they count', async ({ app }) => {
  await app.launch({ lastPage: 'run', A: createRunningTimer('A', 2000) });
  const initialBox = await app.locate('run-display-A').boundingBox();
  for (let step = 0; step < 10; step++) {
    await app.advanceTime(1100);
    expect(await app.locate('run-display-A').boundingBox()).toEqual(initialBox);
  }
});

test('setting the device clock back does not change a running timer', async ({ app, page }) => {
  await app.launch({ lastPage: 'run', A: createRunningTimer('A', 120_000) });
  await page.clock.setSystemTime(NOW - 600_000);
  await app.advanceTime(1000);
  await expect(app.locate('run-display-A')).toHaveText('00:02:01.0');
});
