import { expect, test } from '@/test/browser/fixtures';
import {
  emulateDevice,
  FULLSCREEN_DEVICES,
  FULLSCREEN_SCENES,
  PAGE_DEVICES,
  PAGE_SCENES,
} from '@/test/browser/scenes';
import { COUNTDOWN_FORMATS } from '@/src/lib/records';
import { createLiveCountdown, createPausedCountdown } from '@/test/records';

/** Runs in the page. Lists the faults of the text and controls that are on screen. */
function findLayoutFaults() {
  const faults: string[] = [];
  const isOnScreen = (element: Element) =>
    !element.closest('[aria-hidden="true"]:has([role="button"])');
  const findAll = (selector: string) => [...document.querySelectorAll(selector)].filter(isOnScreen);

  for (const control of findAll(
    '[role="button"], [role="tab"], [role="radio"], [role="slider"], [role="timer"]',
  )) {
    const name = control.ariaLabel ?? control.textContent;
    const { width, height } = control.getBoundingClientRect();
    if (!name) faults.push(`A ${control.role} has no name`);
    if (width < 43.9 || height < 43.9) faults.push(`${name} is ${width} × ${height}`);
  }

  const texts = findAll('#root div[dir="auto"]').filter(
    (text) => !text.closest('[role="spinbutton"]'),
  );
  const getGlyphBox = (text: Element) => {
    const { left, right, top, bottom, height } = text.getBoundingClientRect();
    const lineHeight = Math.min(height, parseFloat(getComputedStyle(text).fontSize) * 1.2);
    return { left, right, top: top + lineHeight / 4, bottom: bottom - lineHeight / 6 };
  };
  for (const [index, text] of texts.entries()) {
    const box = getGlyphBox(text);
    const isTimerName = /WWW|基調/.test(text.textContent!);
    if (text.scrollWidth > text.clientWidth + 1 && !isTimerName) {
      faults.push(`${text.textContent} is truncated`);
    }
    if (box.left < 0 || box.right > innerWidth || box.top < 0) {
      faults.push(`${text.textContent} is off screen`);
    }
    for (const other of texts.slice(index + 1)) {
      const { left, right, top, bottom } = getGlyphBox(other);
      const isOverlapping =
        left < box.right - 1 && right > box.left + 1 && top < box.bottom && bottom > box.top;
      if (isOverlapping) faults.push(`${text.textContent} overlaps ${other.textContent}`);
    }
  }
  return faults;
}

const SCENE_NAMES = [
  'clock-longest',
  'run-longest',
  'countdown-ready',
  'countdown-longest',
  'settings-longest',
  'target-12h',
];

for (const device of PAGE_DEVICES.filter(({ name }) => name !== '430x932')) {
  for (const sceneName of SCENE_NAMES) {
    test(`${sceneName} fits ${device.name}`, async ({ app, page }) => {
      await emulateDevice(app, device);
      await PAGE_SCENES[sceneName](app);
      expect(await page.evaluate(findLayoutFaults)).toEqual([]);
    });
  }
}

for (const device of FULLSCREEN_DEVICES) {
  test(`Fullscreen with the longest label fits ${device.name}`, async ({ app, page }) => {
    await emulateDevice(app, device);
    await FULLSCREEN_SCENES['fullscreen-run-stopped'](app);
    expect(await page.evaluate(findLayoutFaults)).toEqual([]);
  });
}

for (const countdownFormat of COUNTDOWN_FORMATS) {
  for (const [name, countdown] of [
    ['at 99:59:59', createPausedCountdown(359_999_000, 359_999_000)],
    ['in the longest overtime', createLiveCountdown(1000, -360_000_000)],
  ] as const) {
    test(`the ${countdownFormat} format fits 320 pt ${name}`, async ({ app, page }) => {
      await emulateDevice(app, PAGE_DEVICES[0]);
      await app.launch({ lastPage: 'countdown', countdownFormat, countdown });
      expect(await page.evaluate(findLayoutFaults)).toEqual([]);
    });
  }
}
