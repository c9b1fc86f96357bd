import { expect, test } from '@/test/browser/fixtures';
import { ANIMATION_MS, type PreviewApp } from '@/test/browser/PreviewApp';

async function openSheet(app: PreviewApp, buttonName: string, nowEpochMs?: number) {
  await app.launch({ lastPage: 'countdown' }, nowEpochMs);
  await app.tapAndAnimate(app.getControl('button', buttonName));
}

for (const [buttonName, title, closeName] of [
  ['Settings', 'Settings', 'Done'],
  ['Target', 'Target time', 'Cancel'],
] as const) {
  const closeMethods = {
    [closeName]: (app: PreviewApp) => app.tap(app.getControl('button', closeName)),
    'a downward drag': (app: PreviewApp) => app.drag(app.getControl('heading', title), 0, 330),
    'a backdrop tap': (app: PreviewApp) => app.tap('countdown-display'),
  };
  for (const [methodName, closeSheet] of Object.entries(closeMethods)) {
    test(`${title} closes by ${methodName}, with no change`, async ({ app, page }) => {
      await openSheet(app, buttonName);
      await expect(app.getControl('heading', title)).toBeInViewport();
      await closeSheet(app);
      await app.advanceTime(ANIMATION_MS);
      await expect(page.getByRole('heading')).toHaveText('Countdown');
      await expect(app.locate('countdown-display')).toHaveText('00:00:00');
    });
  }
}

test('a typed label shows on the card after a restart', async ({ app, page }) => {
  await openSheet(app, 'Settings');
  await page.getByLabel('Name of timer B').fill('  Répétition 🎤 générale');
  await app.relaunch();
  await expect(app.locate('run-toggle-B')).toHaveAttribute('aria-label', 'Start Répétition 🎤');
});

test('a blank label saves the default while the field stays blank', async ({ app, page }) => {
  await openSheet(app, 'Settings');
  await page.getByLabel('Name of timer A').fill('Keynote');
  await page.getByLabel('Name of timer A').fill('');
  await expect(page.getByLabel('Name of timer A')).toHaveValue('');
  expect((await app.readStored('runTimers'))?.A.label).toBe('Run A');
});

test('12h applies to the header clock and the target', async ({ app, page }) => {
  await app.launch({ lastPage: 'countdown', clockFormat: '12h' });
  await app.tapAndAnimate('countdown-target');
  await app.drag(app.getControl('spinbutton', 'AM or PM'), 0, 40);
  await app.tapAndAnimate(app.getControl('button', 'Set'));
  await expect(page.getByText('2:10 AM')).toBeInViewport();
  await expect(page.getByText('2:05:38 PM').last()).toBeInViewport();
});

test('zero lands on the target when Start is late', async ({ app, page }) => {
  await openSheet(app, 'Target');
  await app.tapAndAnimate(app.getControl('button', 'Set'));
  await page.clock.pauseAt(Date.parse('2027-01-10T14:09:58Z'));
  await app.tap('countdown-start');
  await app.advanceTime(2000);
  await expect(app.locate('countdown-display')).toHaveText('+00:00:00');
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the preview of 19:00 is 22 hours on the evening before daylight saving', async ({
    app,
    page,
  }) => {
    await openSheet(app, 'Target', Date.parse('2027-03-13T19:59:58-05:00'));
    await app.drag(app.getControl('spinbutton', 'Hour'), 0, 40);
    await page.clock.pauseAt(Date.parse('2027-03-13T20:00:00-05:00'));
    await expect(page.getByText('22:00:00')).toBeInViewport();
  });
});
