import {
  createFrozenCountdown,
  createLiveCountdown,
  createPausedCountdown,
  createReadyCountdown,
  createRecords,
  createRunningTimer,
  createStoppedTimer,
  NOW,
  type RecordOverrides,
} from '@/test/records';

import { setTarget } from './countdown';
import { getCountdownEnd } from './countdownEnd';
import { getFullscreenLabel, getLitTickCount, getSpokenText, getTone } from './reading';
import { DEFAULT_COUNTDOWN } from './records';

const createSnapshot = (overrides: RecordOverrides) => ({
  ...createRecords(overrides),
  nowEpochMs: NOW,
});

it.each([
  ['tod', {}, 'Time of Day'],
  ['runA', {}, 'Run A'],
  ['runA', { A: createRunningTimer('A', 1) }, 'Run A'],
  ['runA', { A: createStoppedTimer('A', 1) }, 'Run A · Stopped'],
  ['countdown', {}, 'Countdown'],
  ['countdown', { countdown: createLiveCountdown(9000, -1) }, 'Countdown'],
  ['countdown', { countdown: createReadyCountdown(9000) }, 'Countdown · Stopped'],
  ['countdown', { countdown: createPausedCountdown(9000, 1) }, 'Countdown · Paused'],
  ['countdown', { countdown: createFrozenCountdown(9000, 1) }, 'Countdown · Paused'],
] as const)('labels %s in Fullscreen, case %#', (source, overrides, expected) => {
  expect(getFullscreenLabel(createRecords(overrides), source)).toBe(expected);
});

it.each([
  ['inactive', DEFAULT_COUNTDOWN],
  ['normal', createLiveCountdown(120_000, 61_000)],
  ['warning', createPausedCountdown(120_000, 60_000)],
  ['overtime', createFrozenCountdown(120_000, 0)],
])('gives the countdown the %s tone', (expected, countdown) => {
  expect(getTone(createSnapshot({ countdown }), 'countdown')).toBe(expected);
});

it.each([
  [9_001, 'Countdown, 10 seconds, Running'],
  [-1_999, 'Countdown, 1 second, Overtime'],
])('speaks the displayed second at %i ms', (remainingMs, expected) => {
  expect(
    getSpokenText(
      createSnapshot({ countdown: createLiveCountdown(60_000, remainingMs) }),
      'countdown',
    ),
  ).toBe(expected);
});

it.each([
  ['tod', {}, 38],
  ['runA', {}, 0],
  ['runA', { A: createRunningTimer('A', 0) }, 1],
  ['runA', { A: createStoppedTimer('A', 119_900) }, 60],
] as const)('lights the ring of %s, case %#', (source, overrides, expected) => {
  expect(getLitTickCount(createSnapshot(overrides), source)).toBe(expected);
});

it.each([
  [createPausedCountdown(60_000, 1), '24h', '–', 'Ends at'],
  [createLiveCountdown(60_000, 23_000), '12h', '2:06:00 PM', 'Ends at'],
  [createLiveCountdown(60_000, -7_000), '24h', '14:05:30', 'Ended at'],
  [createLiveCountdown(86_400_000, 86_400_000), '24h', '14:05:37', 'Ends at · tomorrow'],
  [setTarget(DEFAULT_COUNTDOWN, '19:30', NOW), '12h', '7:30 PM', 'Target'],
  [setTarget(DEFAULT_COUNTDOWN, '09:30', NOW), '24h', '09:30', 'Target · tomorrow'],
] as const)(
  'describes the end of the countdown, case %#',
  (countdown, clockFormat, value, caption) => {
    expect(getCountdownEnd(createSnapshot({ countdown, clockFormat }))).toEqual({ value, caption });
  },
);
