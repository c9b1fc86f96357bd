/** The 12 acceptance checks of the specification. */
import { expect, test } from '@/test/browser/fixtures';
import { createPausedCountdown, createRunningTimer } from '@/test/records';

const COUNTDOWN_PAGE = { lastPage: 'countdown' } as const;

test('1. a fresh install shows the time in 24h and every timer at zero', async ({ app }) => {
  await app.launch();
  await expect(app.locate('clock-display')).toHaveText('14:05:37');
  await expect(app.locate('clock-display')).toBeInViewport();
  await expect(app.locate('run-display-A')).toHaveText('00:00:00.0');
  await expect(app.locate('run-display-B')).toHaveText('00:00:00.0');
  await expect(app.locate('countdown-display')).toHaveText('00:00:00');
  await expect(app.locate('countdown-start')).toBeDisabled();
});

test('2. the toggle switches the clock to 12h', async ({ app }) => {
  await app.launch();
  await app.tap(app.getControl('radio', '12h'));
  await expect(app.locate('clock-display')).toHaveText('2:05:37 PM');
});

test('3. A and B run independently', async ({ app }) => {
  await app.launch({ lastPage: 'run' });
  await app.tap('run-toggle-A');
  await app.advanceTime(4200);
  await app.swipe('run-display-A', 'left');
  await app.tap('run-toggle-B');
  await app.advanceTime(3000);
  await app.tap('run-toggle-B');
  await app.swipe('run-display-B', 'right');
  await app.tap('run-toggle-A');
  await expect(app.locate('run-display-A')).toHaveText('00:00:08.7');
  await expect(app.locate('run-display-B')).toHaveText('00:00:03.0');
});

test('4. a running timer survives a kill', async ({ app }) => {
  await app.launch({ lastPage: 'run' });
  await app.tap('run-toggle-A');
  await app.advanceTime(2000);
  await app.relaunch(10_000);
  await expect(app.locate('run-display-A')).toHaveText('00:00:12.0');
  await expect(app.locate('run-toggle-A')).toHaveAccessibleName('Stop Run A');
});

test('5. three taps set M to 3, and a downward drag clears it', async ({ app }) => {
  await app.launch(COUNTDOWN_PAGE);
  await app.tap('countdown-unit-M', 3);
  await expect(app.locate('countdown-unit-M')).toHaveText('03M');
  await app.drag('countdown-unit-M', 0, 60);
  await expect(app.locate('countdown-unit-M')).toHaveText('00M');
});

test('6. a long press climbs quickly and stops at 59', async ({ app }) => {
  await app.launch(COUNTDOWN_PAGE);
  await app.press('countdown-unit-S');
  await app.advanceTime(2000);
  await expect(app.locate('countdown-unit-S')).toHaveText('16S');
  await app.advanceTime(3000);
  await app.touchscreen.release();
  await expect(app.locate('countdown-display')).toHaveText('00:00:59');
});

test('7. Stop holds the value, and Reset restores the original', async ({ app, page }) => {
  await app.launch(COUNTDOWN_PAGE);
  await app.tap('countdown-unit-S', 10);
  await app.tap('countdown-start');
  await app.advanceTime(4300);
  await app.tap('countdown-stop');
  await app.advanceTime(2000);
  await expect(app.locate('countdown-display')).toHaveText('00:00:06');
  await app.tap('countdown-start');
  await app.tap('countdown-reset');
  await expect(app.locate('countdown-display')).toHaveText('00:00:10');
  await expect(page.getByText('Ready')).toBeVisible();
});

test('8. the countdown counts up in red after zero', async ({ app }) => {
  await app.launch(COUNTDOWN_PAGE);
  await app.tap('countdown-unit-S', 3);
  await app.tap('countdown-start');
  await app.advanceTime(4000);
  await expect(app.locate('countdown-display')).toHaveText('+00:00:01');
  await expect(app.locate('countdown-display')).toHaveCSS('color', 'rgb(255, 90, 82)');
  await app.advanceTime(1000);
  await expect(app.locate('countdown-display')).toHaveText('+00:00:02');
});

test('9. C clears a paused countdown', async ({ app }) => {
  await app.launch({ ...COUNTDOWN_PAGE, countdown: createPausedCountdown(600_000, 300_000) });
  await app.tap('countdown-clear');
  await expect(app.locate('countdown-display')).toHaveText('00:00:00');
  await expect(app.locate('countdown-unit-M')).toHaveText('00M');
  await expect(app.locate('countdown-start')).toBeDisabled();
});

test('10. at 10:00:00, the target 09:30 loads 23:30:00', async ({ app, page }) => {
  const setAtEpochMs = Date.parse('2027-01-10T10:00:00Z');
  await app.launch(COUNTDOWN_PAGE, setAtEpochMs - 2000);
  await app.tapAndAnimate('countdown-target');
  await app.drag(app.getControl('spinbutton', 'Hour'), 0, 40);
  await app.drag(app.getControl('spinbutton', 'Minute'), 0, -600);
  await app.drag(app.getControl('spinbutton', 'Minute'), 0, -600);
  await page.clock.pauseAt(setAtEpochMs);
  await app.tapAndAnimate(app.getControl('button', 'Set'));
  await expect(app.locate('countdown-display')).toHaveText('23:30:00');
  await expect(page.getByText('Target · tomorrow')).toBeVisible();
});

test('11. Fullscreen opens from Run B and closes to Run B', async ({ app }) => {
  await app.launch({ lastPage: 'run', lastRunTab: 'B', B: createRunningTimer('B', 5000) });
  await app.tap('run-display-B');
  await expect(app.locate('fullscreen-display')).toHaveText('00:00:05.0');
  await expect(app.locate('fullscreen-close')).toBeHidden();
  await app.tap('fullscreen-display');
  await app.tap('fullscreen-close');
  await expect(app.locate('fullscreen-display')).toBeHidden();
  await expect(app.locate('run-display-B')).toBeInViewport();
});

test('12. the third accent colours labels, buttons and Fullscreen after a restart', async ({
  app,
  page,
}) => {
  const cyan = 'rgb(34, 211, 238)';
  await app.launch({ lastPage: 'run', A: createRunningTimer('A', 2000) });
  await app.tapAndAnimate(app.getControl('button', 'Settings'));
  await app.tap(page.getByRole('radio').nth(2));
  await app.relaunch();
  await expect(page.getByRole('tab', { name: 'Run A' }).getByText('Run A')).toHaveCSS(
    'color',
    cyan,
  );
  await expect(app.locate('run-toggle-A').getByText('Stop')).toHaveCSS('color', cyan);
  await app.tap('run-display-A');
  await expect(page.getByText('Run A', { exact: true }).last()).toHaveCSS('color', cyan);
});
