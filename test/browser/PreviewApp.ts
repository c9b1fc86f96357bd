import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

import type { Records } from '@/src/lib/records';

import { createStoredValues, NOW, type RecordOverrides } from '../records';
import { type Point, Touchscreen } from './Touchscreen';

/** Longer than any spring or sheet animation. */
export const ANIMATION_MS = 700;
const FRAME_MS = 16;
const MOVE_STEP_COUNT = 6;
const STARTUP_MS = 1000;

/** A testID or a locator. */
export type Target = string | Locator;

export async function writeStoredValues(page: Page, values: Record<string, string>): Promise<void> {
  // metadata.json is on the app's origin and runs no script.
  await page.goto('/metadata.json');
  await page.evaluate((entries) => Object.assign(localStorage, entries), values);
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return { x: Math.round(box.x + box.width / 2), y: Math.round(box.y + box.height / 2) };
}

/** Drives the browser preview with touch input. Its clock moves only when a method advances it. */
export class PreviewApp {
  readonly touchscreen: Touchscreen;

  constructor(
    readonly page: Page,
    readonly session: CDPSession,
  ) {
    this.touchscreen = new Touchscreen(session);
  }

  /** Without overrides, storage is empty. Returns with the clock at nowEpochMs. */
  async launch(overrides?: RecordOverrides, nowEpochMs = NOW): Promise<void> {
    await this.launchWithStoredValues(overrides ? createStoredValues(overrides) : {}, nowEpochMs);
  }

  async launchWithStoredValues(values: Record<string, string>, nowEpochMs = NOW): Promise<void> {
    await this.page.clock.install({ time: nowEpochMs - 60_000 });
    await writeStoredValues(this.page, values);
    await this.page.clock.pauseAt(nowEpochMs - STARTUP_MS);
    await this.open();
  }

  /** Kills the app, and returns with it open again awayMs (at least 1000) later. */
  async relaunch(awayMs = STARTUP_MS): Promise<void> {
    await this.page.goto('/metadata.json');
    await this.page.clock.fastForward(awayMs - STARTUP_MS);
    await this.open();
  }

  private async open(): Promise<void> {
    await this.page.goto('/');
    await expect(this.locate('clock-display')).toBeAttached();
    await this.advanceTime(STARTUP_MS);
  }

  /** Advances in slices with a real frame between them, because layout needs both clocks. */
  async advanceTime(durationMs: number): Promise<void> {
    const sliceMs = Math.floor(Math.min(durationMs / 4, 50));
    for (const stepMs of [sliceMs, sliceMs, sliceMs, durationMs - 3 * sliceMs]) {
      await this.waitForRealFrame();
      await this.page.clock.runFor(stepMs);
    }
  }

  /** requestAnimationFrame is under the controlled clock; a ResizeObserver is not. */
  private async waitForRealFrame(): Promise<void> {
    await this.page.evaluate(
      () =>
        new Promise<void>((resolve) => {
          const observer = new ResizeObserver(() => resolve(observer.disconnect()));
          observer.observe(document.body);
        }),
    );
  }

  locate(target: Target): Locator {
    return typeof target === 'string' ? this.page.getByTestId(target) : target;
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  async press(target: Target, fingerId = 0): Promise<void> {
    await this.touchscreen.press(await getCenter(this.locate(target)), fingerId);
  }

  /** Takes no time on the app's clock. */
  async tap(target: Target, count = 1): Promise<void> {
    const point = await getCenter(this.locate(target));
    for (let index = 0; index < count; index++) {
      await this.touchscreen.press(point);
      await this.touchscreen.release();
    }
  }

  async tapAndAnimate(target: Target): Promise<void> {
    await this.tap(target);
    await this.advanceTime(ANIMATION_MS);
  }

  /** Moves the pressed finger in steps, one frame apart. */
  async move(deltaX: number, deltaY = 0): Promise<void> {
    const getStep = (delta: number, index: number): number =>
      Math.round((delta * (index + 1)) / MOVE_STEP_COUNT) -
      Math.round((delta * index) / MOVE_STEP_COUNT);
    for (let index = 0; index < MOVE_STEP_COUNT; index++) {
      await this.touchscreen.moveBy(getStep(deltaX, index), getStep(deltaY, index));
      await this.page.clock.runFor(FRAME_MS);
    }
  }

  async drag(target: Target, deltaX: number, deltaY = 0): Promise<void> {
    await this.press(target);
    await this.move(deltaX, deltaY);
    await this.touchscreen.release();
  }

  async swipe(target: Target, direction: 'left' | 'right'): Promise<void> {
    await this.drag(target, direction === 'left' ? -140 : 140);
    await this.advanceTime(ANIMATION_MS);
  }

  async setBackground(isBackground: boolean): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isBackground ? 'hidden' : 'visible',
    );
  }

  readStored<Key extends keyof Records>(key: Key): Promise<Records[Key] | null> {
    return this.page.evaluate((name) => JSON.parse(localStorage.getItem(name) ?? 'null'), key);
  }

  async setSafeAreaInsets(insets: {
    top?: number;
    right?: number;
    bottom?: number;
    left?: number;
  }): Promise<void> {
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  /** Sets the browser's font size, which the preview uses as the system font scale. */
  async setFontScale(fontScale: number): Promise<void> {
    await this.session.send('Page.enable');
    await this.session.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
  }
}
