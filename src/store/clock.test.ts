import {
  advanceTime,
  launchRuntime,
  moveWallClock,
  relaunchRuntime,
} from '@/test/jest/launchRuntime';
import { createLiveCountdown, createRunningTimer } from '@/test/records';

const TEN_MINUTES = 600_000;
const TIMERS = {
  A: createRunningTimer('A', 120_000),
  countdown: createLiveCountdown(300_000, 190_000),
};

async function launchWithTarget(targetClock: string) {
  const runtime = await launchRuntime();
  runtime.actions.setTarget(targetClock);
  runtime.actions.startCountdown();
  return runtime;
}

describe.each([
  ['forward', TEN_MINUTES, '14:15:37', '00:44:23'],
  ['back', -TEN_MINUTES, '13:55:37', '01:04:23'],
])(
  'when the clock is set %s while the app is active',
  (_direction, changeMs, expectedTime, expectedTarget) => {
    async function launchAndChangeClock() {
      const runtime = await launchRuntime(TIMERS);
      moveWallClock(changeMs);
      return runtime;
    }

    it('shows the new time of day', async () => {
      expect((await launchAndChangeClock()).readDisplay('tod')).toBe(expectedTime);
    });

    it('keeps the value of a run timer', async () => {
      expect((await launchAndChangeClock()).readDisplay('runA')).toBe('00:02:00.0');
    });

    it('keeps the value of a duration countdown', async () => {
      expect((await launchAndChangeClock()).readDisplay('countdown')).toBe('00:03:10');
    });

    it('stops a run timer at its true value when Stop comes before any refresh', async () => {
      const runtime = await launchAndChangeClock();
      runtime.actions.toggleRunTimer('A');
      expect(runtime.store.getState().runTimers.A.accumulatedMs).toBe(120_000);
    });

    it('saves the correction', async () => {
      const runtime = await launchAndChangeClock();
      runtime.syncClock();
      expect((await relaunchRuntime(runtime)).readDisplay('runA')).toBe('00:02:00.0');
    });

    it('follows the wall clock with a target', async () => {
      const runtime = await launchWithTarget('15:00');
      moveWallClock(changeMs);
      expect(runtime.readDisplay('countdown')).toBe(expectedTarget);
    });

    it('corrects the countdown that Undo restores', async () => {
      const runtime = await launchRuntime(TIMERS);
      runtime.actions.clearCountdown();
      moveWallClock(changeMs);
      runtime.actions.acceptUndoOffer();
      expect(runtime.readDisplay('countdown')).toBe('00:03:10');
    });
  },
);

it('does not treat a difference of 1 s as a clock change', async () => {
  const runtime = await launchRuntime(TIMERS);
  moveWallClock(1000);
  expect(runtime.readDisplay('runA')).toBe('00:02:01.0');
});

it('counts down again when the clock is set back to before a passed target', async () => {
  const runtime = await launchWithTarget('14:06');
  await advanceTime(33_000);
  moveWallClock(-60_000);
  expect(runtime.readDisplay('countdown')).toBe('00:00:50');
});

it.each([
  ['corrects a backward change', -TEN_MINUTES, '00:02:05.0'],
  ['trusts a forward change, which looks like device sleep', TEN_MINUTES, '00:12:05.0'],
])('in the background, %s', async (_name, changeMs, expected) => {
  const runtime = await launchRuntime(TIMERS);
  runtime.setAppStatus('background');
  await advanceTime(5000);
  moveWallClock(changeMs);
  runtime.setAppStatus('active');
  expect(runtime.readDisplay('runA')).toBe(expected);
});

describe('when the clock was set back to before the start while the app was not running', () => {
  it.each([
    ['runA', TIMERS, '00:00:01.0'],
    ['countdown', TIMERS, '00:04:59'],
    ['countdown', { countdown: createLiveCountdown(60_000, -5000) }, '+00:00:01'],
  ] as const)(
    'resumes %s from its last known value, case %#',
    async (source, overrides, expected) => {
      const runtime = await relaunchRuntime(await launchRuntime(overrides), -TEN_MINUTES);
      await advanceTime(1000);
      expect(runtime.readDisplay(source)).toBe(expected);
    },
  );
});

describe('the zero haptic', () => {
  it('does not play before zero', async () => {
    const { haptics } = await launchRuntime(TIMERS);
    await advanceTime(189_999);
    expect(haptics).toEqual([]);
  });

  it('plays once, with no display refreshing', async () => {
    const { haptics } = await launchRuntime(TIMERS);
    await advanceTime(TEN_MINUTES);
    expect(haptics).toEqual(['zero']);
  });

  it('does not play when Start comes after the target', async () => {
    const { actions, haptics } = await launchRuntime();
    actions.setTarget('14:06');
    await advanceTime(60_000);
    actions.startCountdown();
    await advanceTime(1000);
    expect(haptics).toEqual(['press']);
  });
});
