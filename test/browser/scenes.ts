/** Every screen and state, and the windows that they must fit. */
import { ACCENT_COLORS } from '@/src/lib/records';

import {
  createFrozenCountdown,
  createLiveCountdown,
  createPausedCountdown,
  createReadyCountdown,
  createRunningTimer,
  createStoppedTimer,
  createStoredValues,
  NOW,
  type RecordOverrides,
} from '../records';
import type { PreviewApp } from './PreviewApp';

export interface Device {
  name: string;
  viewport: { width: number; height: number };
  insets: { top?: number; right?: number; bottom?: number; left?: number };
  fontScale?: number;
}

export type Scene = (app: PreviewApp) => Promise<void>;

const SMALL_PHONE = { name: '320x568', viewport: { width: 320, height: 568 }, insets: { top: 20 } };
const PHONE = {
  name: '390x844',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
const LANDSCAPE_PHONE = {
  name: '844x390',
  viewport: { width: 844, height: 390 },
  insets: { left: 47, right: 47, bottom: 21 },
};

export const PAGE_DEVICES: Device[] = [
  SMALL_PHONE,
  PHONE,
  { name: '430x932', viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  { name: '820x1180', viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  { name: '1180x820', viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
  LANDSCAPE_PHONE,
  { ...SMALL_PHONE, name: '320x568-text-200', fontScale: 2 },
  { ...PHONE, name: '390x844-text-200', fontScale: 2 },
];

export const FULLSCREEN_DEVICES: Device[] = [
  LANDSCAPE_PHONE,
  { name: '1920x1080', viewport: { width: 1920, height: 1080 }, insets: {} },
  SMALL_PHONE,
];

const MINUTE = 60_000;
const LONGEST = 359_999_000;

const SHOW: RecordOverrides = {
  A: { ...createRunningTimer('A', 767_300), label: 'Keynote' },
  B: createStoppedTimer('B', 185_000),
  countdown: createLiveCountdown(20 * MINUTE, 433_620),
};

const LONGEST_VALUES: RecordOverrides = {
  clockFormat: '12h',
  A: { ...createRunningTimer('A', 400_000_000), label: 'WWWWWWWWWWWW' },
  B: { ...createStoppedTimer('B', 3_599_900), label: '基調講演とパネル討論🎤🎬' },
  countdown: createLiveCountdown(LONGEST, -400_000_000),
};

const PASSED_TARGET = {
  ...createLiveCountdown(45 * MINUTE, -97_000),
  targetClock: '14:04',
  targetEpochMs: NOW - 97_000,
};

function createScene(overrides: RecordOverrides, act?: Scene): Scene {
  return async (app) => {
    await app.launch(overrides);
    await act?.(app);
  };
}

function createCountdownScene(overrides: RecordOverrides, act?: Scene): Scene {
  return createScene({ lastPage: 'countdown', ...overrides }, act);
}

function createDragScene(deltaX: number, deltaY: number): Scene {
  return createCountdownScene({ countdown: createReadyCountdown(22 * MINUTE) }, async (app) => {
    await app.press('countdown-unit-M');
    await app.move(deltaX, deltaY);
  });
}

const openSettings: Scene = (app) => app.tapAndAnimate(app.getControl('button', 'Settings'));
const openTarget: Scene = (app) => app.tapAndAnimate('countdown-target');

/** Makes the clock's formatter throw. React logs the error that it catches, which is expected. */
const causeRenderError: Scene = async (app) => {
  await app.page.evaluate(() => {
    console.error = () => {};
    Object.assign(Date.prototype, { getHours: undefined });
  });
  await app.advanceTime(1000);
};

export const PAGE_SCENES: Record<string, Scene> = {
  clock: createScene(SHOW),
  'clock-longest': createScene({ ...LONGEST_VALUES, accentColor: '#60A5FA' }),
  'run-running': createScene({ ...SHOW, lastPage: 'run' }),
  'run-longest': createScene({ ...LONGEST_VALUES, lastPage: 'run' }),
  'run-stopped': createScene({ ...LONGEST_VALUES, lastPage: 'run', lastRunTab: 'B' }),
  'run-records-lost': (app) =>
    app.launchWithStoredValues({ ...createStoredValues({ lastPage: 'run' }), runTimers: '{' }),
  'countdown-not-set': createCountdownScene({}),
  'countdown-ready': createCountdownScene({ countdown: createReadyCountdown(LONGEST) }),
  'countdown-drag': createDragScene(36, 0),
  'countdown-drag-clear': createDragScene(0, 60),
  'countdown-timecode': createCountdownScene({ ...SHOW, countdownFormat: 'timecode' }),
  'countdown-last-minute': createCountdownScene({
    countdown: createLiveCountdown(5 * MINUTE, 42_000),
    countdownFormat: 'ms',
  }),
  'countdown-paused': createCountdownScene({
    countdown: createPausedCountdown(5 * MINUTE, 190_000),
    countdownFormat: 'seconds',
  }),
  'countdown-overtime': createCountdownScene({ countdown: PASSED_TARGET, accentColor: '#FBBF24' }),
  'countdown-frozen': createCountdownScene({
    countdown: createFrozenCountdown(5 * MINUTE, 84_000),
  }),
  'countdown-longest': createCountdownScene({ ...LONGEST_VALUES, countdownFormat: 'timecode' }),
  'countdown-undo': createCountdownScene(SHOW, (app) => app.tapAndAnimate('countdown-clear')),
  'target-24h': createCountdownScene({}, openTarget),
  'target-12h': createCountdownScene({ clockFormat: '12h' }, openTarget),
  settings: createScene({ ...SHOW, accentColor: '#22D3EE' }, openSettings),
  recovery: createScene(SHOW, causeRenderError),
  'settings-longest': createScene(LONGEST_VALUES, openSettings),
};

export const ACCENT_SCENES: Record<string, Scene> = Object.fromEntries(
  ACCENT_COLORS.map((accentColor, index) => [
    `accent-${index + 1}`,
    createCountdownScene({ accentColor, countdown: createPausedCountdown(25 * MINUTE, 900_000) }),
  ]),
);

function createFullscreenScene(
  displayTestId: string,
  overrides: RecordOverrides,
  act?: Scene,
): Scene {
  return createScene(overrides, async (app) => {
    await app.tapAndAnimate(displayTestId);
    await act?.(app);
  });
}

function createCountdownFullscreenScene(overrides: RecordOverrides, act?: Scene): Scene {
  return createFullscreenScene('countdown-display', { lastPage: 'countdown', ...overrides }, act);
}

export const FULLSCREEN_SCENES: Record<string, Scene> = {
  'fullscreen-clock': createFullscreenScene('clock-display', { accentColor: '#34D399' }),
  'fullscreen-clock-12h': createFullscreenScene('clock-display', { clockFormat: '12h' }),
  'fullscreen-run': createFullscreenScene('run-display-A', { ...SHOW, lastPage: 'run' }),
  'fullscreen-run-stopped': createFullscreenScene(
    'run-display-B',
    { ...LONGEST_VALUES, lastPage: 'run', lastRunTab: 'B' },
    (app) => app.tap('fullscreen-display'),
  ),
  'fullscreen-timecode': createCountdownFullscreenScene({ ...SHOW, countdownFormat: 'timecode' }),
  'fullscreen-last-minute': createCountdownFullscreenScene({
    countdown: createLiveCountdown(5 * MINUTE, 42_000),
    countdownFormat: 'ms',
    accentColor: '#22D3EE',
  }),
  'fullscreen-overtime': createCountdownFullscreenScene(
    { countdown: PASSED_TARGET, accentColor: '#FBBF24' },
    (app) => app.tap('fullscreen-display'),
  ),
  'fullscreen-paused': createCountdownFullscreenScene({
    countdown: createPausedCountdown(MINUTE, 7000),
    countdownFormat: 'seconds',
  }),
};

export async function emulateDevice(app: PreviewApp, device: Device): Promise<void> {
  await app.page.setViewportSize(device.viewport);
  await app.setSafeAreaInsets(device.insets);
  await app.setFontScale(device.fontScale ?? 1);
}
