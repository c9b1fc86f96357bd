import {
  createFrozenCountdown,
  createLiveCountdown,
  createPausedCountdown,
  createReadyCountdown,
  NOW,
} from '@/test/records';

import {
  adjustRemainingMs,
  applyZeroCrossing,
  clearCountdown,
  resetCountdown,
  setTarget,
  setUnitValue,
  startCountdown,
  stopCountdown,
} from './countdown';
import { getCountdownStatus, getProgressFraction, isInLastMinute } from './countdownStatus';
import { formatCountdown } from './reading';
import { type Countdown, DEFAULT_COUNTDOWN } from './records';

const MINUTE = 60_000;

function describeCountdown(countdown: Countdown, nowEpochMs = NOW) {
  const current = applyZeroCrossing(countdown, nowEpochMs);
  return `${getCountdownStatus(current)} ${formatCountdown(current, 'hms', nowEpochMs)}`;
}

describe('state table', () => {
  const STATES = {
    notSet: DEFAULT_COUNTDOWN,
    ready: createReadyCountdown(5 * MINUTE),
    running: createLiveCountdown(5 * MINUTE, 190_000),
    paused: createPausedCountdown(5 * MINUTE, 190_000),
    overtime: createLiveCountdown(5 * MINUTE, -30_000),
    frozen: createFrozenCountdown(5 * MINUTE, 30_000),
  };
  const ACTIONS: Record<string, (countdown: Countdown) => Countdown> = {
    start: (countdown) => startCountdown(countdown, NOW),
    stop: (countdown) => stopCountdown(countdown, NOW),
    reset: (countdown) => resetCountdown(countdown, NOW),
    clear: clearCountdown,
    edit: (countdown) => setUnitValue(countdown, 'minutes', 7),
    target: (countdown) => setTarget(countdown, '14:10', NOW),
    add: (countdown) => adjustRemainingMs(countdown, MINUTE, NOW),
    subtract: (countdown) => adjustRemainingMs(countdown, -MINUTE, NOW),
  };
  const EDITS = { edit: 'ready 00:07:00', target: 'ready 00:04:23' };
  const RESETS = { reset: 'ready 00:05:00', clear: 'notSet 00:00:00' };
  /** An action that is not listed changes nothing. */
  const EXPECTED: Record<string, Record<string, string>> = {
    notSet: EDITS,
    ready: { start: 'running 00:05:00', clear: 'notSet 00:00:00', ...EDITS },
    running: {
      stop: 'paused 00:03:10',
      add: 'running 00:04:10',
      subtract: 'running 00:02:10',
      ...RESETS,
    },
    paused: { start: 'running 00:03:10', ...RESETS, ...EDITS },
    overtime: { stop: 'frozen +00:00:30', add: 'running 00:00:30', ...RESETS },
    frozen: { start: 'overtime +00:00:30', ...RESETS },
  };

  for (const [stateName, countdown] of Object.entries(STATES)) {
    for (const [actionName, applyAction] of Object.entries(ACTIONS)) {
      const expected = EXPECTED[stateName][actionName];
      if (expected) {
        it(`${actionName} takes ${stateName} to ${expected}`, () => {
          expect(describeCountdown(applyAction(countdown))).toBe(expected);
        });
      } else {
        it(`${actionName} leaves ${stateName} unchanged`, () => {
          expect(applyAction(countdown)).toBe(countdown);
        });
      }
    }
  }
});

describe('zero', () => {
  const countdown = createLiveCountdown(10_000, 10_000);

  it('is still running 1 ms before zero', () => {
    expect(describeCountdown(countdown, NOW + 9_999)).toBe('running 00:00:01');
  });

  it('counts up from exactly zero', () => {
    expect(describeCountdown(countdown, NOW + 10_000)).toBe('overtime +00:00:00');
  });

  it('freezes at +00:01:00 when a 10 s countdown is stopped at 70 s', () => {
    const frozen = stopCountdown(applyZeroCrossing(countdown, NOW + 70_000), NOW + 70_000);
    expect(describeCountdown(frozen, NOW + 500_000)).toBe('frozen +00:01:00');
  });
});

describe('editing', () => {
  it('keeps a pause when the value does not change', () => {
    const paused = createPausedCountdown(5 * MINUTE, 190_000);
    expect(setUnitValue(paused, 'minutes', 5)).toBe(paused);
  });

  it('leaves the other units alone', () => {
    const edited = setUnitValue(createReadyCountdown(3_723_000), 'minutes', 59);
    expect(edited).toMatchObject({ setH: 1, setM: 59, setS: 3, originalMs: 7_143_000 });
  });
});

describe('±1 min', () => {
  it('leaves originalMs alone when it adds twice', () => {
    const once = adjustRemainingMs(createLiveCountdown(5 * MINUTE, 190_000), MINUTE, NOW);
    expect(adjustRemainingMs(once, MINUTE, NOW)).toMatchObject({
      zeroAtEpochMs: NOW + 310_000,
      originalMs: 5 * MINUTE,
    });
  });

  it.each([
    [60_000, -MINUTE, 'running 00:01:00'],
    [60_001, -MINUTE, 'running 00:00:01'],
    [359_939_000, MINUTE, 'running 99:59:59'],
    [359_939_001, MINUTE, 'running 99:59:00'],
    [-120_000, MINUTE, 'overtime +00:01:00'],
  ])('from %i ms by %i ms gives %s', (remainingMs, deltaMs, expected) => {
    const countdown = createLiveCountdown(359_999_000, remainingMs);
    expect(describeCountdown(adjustRemainingMs(countdown, deltaMs, NOW))).toBe(expected);
  });
});

describe('target', () => {
  const SET_AT = Date.parse('2027-01-10T18:30:00Z');
  const TARGET_AT = SET_AT + 30 * MINUTE;
  const loaded = setTarget(DEFAULT_COUNTDOWN, '19:00', SET_AT);
  const started = startCountdown(loaded, SET_AT);

  it('holds the loaded duration until Start', () => {
    expect(describeCountdown(loaded, SET_AT + 40_000)).toBe('ready 00:30:00');
  });

  it('counts to the target when Start is late', () => {
    expect(describeCountdown(startCountdown(loaded, SET_AT + 40_000), SET_AT + 40_000)).toBe(
      'running 00:29:20',
    );
  });

  it('counts to the target after a pause', () => {
    const paused = stopCountdown(started, SET_AT + MINUTE);
    expect(startCountdown(paused, SET_AT + 9 * MINUTE).zeroAtEpochMs).toBe(TARGET_AT);
  });

  it('counts up at once when Start comes after the target', () => {
    expect(startCountdown(loaded, TARGET_AT + 5000)).toMatchObject({
      state: 'countingUp',
      zeroAtEpochMs: TARGET_AT,
    });
  });

  it('is kept by Reset while it is in the future', () => {
    expect(resetCountdown(started, TARGET_AT - 1)).toEqual(loaded);
  });

  it.each([
    ['Reset after it has passed', resetCountdown(started, TARGET_AT)],
    ['an edit', setUnitValue(loaded, 'seconds', 1)],
    ['+1 min', adjustRemainingMs(started, MINUTE, SET_AT)],
    ['C', clearCountdown(loaded)],
  ])('is removed by %s', (_name, countdown) => {
    expect(countdown).toMatchObject({ targetClock: null, targetEpochMs: null });
  });
});

it.each([
  [61_000, 60_001, false],
  [61_000, 60_000, true],
  [61_000, 0, false],
  [60_000, 30_000, false],
])('set to %i ms with %i ms left, last minute is %s', (originalMs, remainingMs, expected) => {
  expect(isInLastMinute(createLiveCountdown(originalMs, remainingMs), NOW)).toBe(expected);
});

it.each([
  [DEFAULT_COUNTDOWN, 0],
  [createLiveCountdown(MINUTE, 15_000), 0.25],
  [createLiveCountdown(MINUTE, 90_000), 1],
  [createLiveCountdown(MINUTE, -1), 1],
])('computes progress fraction, case %#', (countdown, expected) => {
  expect(getProgressFraction(countdown, NOW)).toBe(expected);
});
