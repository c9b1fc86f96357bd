import {
  advanceTime,
  launchRuntime,
  moveWallClock,
  relaunchRuntime,
  type TestRuntime,
} from '@/test/jest/launchRuntime';
import { setTimeZone } from '@/test/jest/timeZone';
import {
  createFrozenCountdown,
  createLiveCountdown,
  createPausedCountdown,
  createReadyCountdown,
  createRunningTimer,
  createStoppedTimer,
} from '@/test/records';

const DAY = 86_400_000;

const INTERRUPTIONS = {
  kill: relaunchRuntime,
  async background(runtime: TestRuntime, awayMs: number) {
    runtime.setAppStatus('background');
    await advanceTime(awayMs);
    runtime.setAppStatus('active');
    return runtime;
  },
  async sleep(runtime: TestRuntime, awayMs: number) {
    runtime.setAppStatus('inactive');
    moveWallClock(awayMs);
    runtime.setAppStatus('background');
    runtime.setAppStatus('active');
    return runtime;
  },
};

describe.each(Object.entries(INTERRUPTIONS))('after a %s', (_name, interrupt) => {
  describe.each([
    [
      'a stopped run timer',
      'runA',
      { A: createStoppedTimer('A', 5000) },
      '00:00:05.0',
      '00:00:05.0',
    ],
    ['a running run timer', 'runB', { B: createRunningTimer('B', 5000) }, '00:01:35.0', '72:00:05'],
    ['an unset countdown', 'countdown', {}, '00:00:00', '00:00:00'],
    [
      'a ready countdown',
      'countdown',
      { countdown: createReadyCountdown(60_000) },
      '00:01:00',
      '00:01:00',
    ],
    [
      'a running countdown',
      'countdown',
      { countdown: createLiveCountdown(4 * DAY, 4 * DAY) },
      '95:58:30',
      '24:00:00',
    ],
    [
      'a countdown with 30 s left',
      'countdown',
      { countdown: createLiveCountdown(60_000, 30_000) },
      '+00:01:00',
      '+71:59:30',
    ],
    [
      'a paused countdown',
      'countdown',
      { countdown: createPausedCountdown(60_000, 30_000) },
      '00:00:30',
      '00:00:30',
    ],
    [
      'a count-up',
      'countdown',
      { countdown: createLiveCountdown(60_000, -30_000) },
      '+00:02:00',
      '+72:00:30',
    ],
    [
      'a frozen count-up',
      'countdown',
      { countdown: createFrozenCountdown(60_000, 30_000) },
      '+00:00:30',
      '+00:00:30',
    ],
  ] as const)('%s', (_state, source, overrides, expectedAfterSeconds, expectedAfterDays) => {
    it.each([
      [90_000, expectedAfterSeconds],
      [3 * DAY, expectedAfterDays],
    ])('away for %i ms reads %s', async (awayMs, expected) => {
      const runtime = await interrupt(await launchRuntime(overrides), awayMs);
      expect(runtime.readDisplay(source)).toBe(expected);
    });
  });

  it('plays no late zero haptic', async () => {
    const runtime = await interrupt(
      await launchRuntime({ countdown: createLiveCountdown(60_000, 30_000) }),
      90_000,
    );
    await advanceTime(60_000);
    expect(runtime.haptics).toEqual([]);
  });

  it('plays the zero haptic on time when zero is still ahead', async () => {
    const runtime = await interrupt(
      await launchRuntime({ countdown: createLiveCountdown(60_000, 30_000) }),
      20_000,
    );
    await advanceTime(10_000);
    expect(runtime.haptics).toEqual(['zero']);
  });

  it('counts to the target clock time in a new time zone', async () => {
    const runtime = await launchRuntime();
    runtime.actions.setTarget('19:00');
    runtime.actions.startCountdown();
    setTimeZone('Europe/Berlin');
    expect((await interrupt(runtime, 23_000)).readDisplay('countdown')).toBe('03:54:00');
  });

  it('loads the duration of an unstarted target again in a new time zone', async () => {
    const runtime = await launchRuntime();
    runtime.actions.setTarget('19:00');
    setTimeZone('America/New_York');
    expect((await interrupt(runtime, 0)).readDisplay('countdown')).toBe('09:54:23');
  });

  it('leaves a duration alone in a new time zone', async () => {
    const runtime = await launchRuntime({ countdown: createLiveCountdown(60_000, 30_000) });
    setTimeZone('Asia/Tokyo');
    expect((await interrupt(runtime, 10_000)).readDisplay('countdown')).toBe('00:00:20');
  });
});

describe('the time zone refresh, which may restart the app', () => {
  async function returnWithWrites(isWriteFailing: boolean) {
    const runtime = await launchRuntime();
    runtime.refreshTimeZone.mockClear();
    runtime.storage.isWriteFailing = isWriteFailing;
    runtime.actions.toggleRunTimer('A');
    await INTERRUPTIONS.background(runtime, 1000);
    await advanceTime();
    return runtime;
  }

  it('runs on return to the foreground', async () => {
    expect((await returnWithWrites(false)).refreshTimeZone).toHaveBeenCalledTimes(1);
  });

  it('does not run while a timer is unsaved', async () => {
    expect((await returnWithWrites(true)).refreshTimeZone).not.toHaveBeenCalled();
  });
});
