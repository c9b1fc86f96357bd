import { getDisplayText } from '@/src/lib/reading';
import type { TimerSource } from '@/src/lib/timerSource';
import type { Haptic } from '@/src/services/services';
import { loadRecords } from '@/src/store/loadRecords';
import { startRuntime } from '@/src/store/runtime';

import { createStoredValues, type RecordOverrides } from '../records';
import { createInMemoryStorage, type InMemoryStorage } from './inMemoryStorage';

export type TestRuntime = Awaited<ReturnType<typeof launchOnStorage>>;

export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Moves the wall clock and not the monotonic one, as a clock change or device sleep does. */
export function moveWallClock(changeMs: number) {
  jest.setSystemTime(Date.now() + changeMs);
}

/** Runs the app without its views. */
export async function launchOnStorage(storage: InMemoryStorage) {
  const haptics: Haptic[] = [];
  const refreshTimeZone = jest.fn(async () => {});
  const playHaptic = async (haptic: Haptic) => void haptics.push(haptic);
  const runtime = startRuntime(
    { storage, playHaptic, refreshTimeZone },
    await loadRecords(storage),
  );
  runtime.setAppStatus('active');
  await advanceTime();

  return {
    ...runtime,
    storage,
    haptics,
    refreshTimeZone,
    readDisplay(source: TimerSource) {
      const nowEpochMs = runtime.syncClock();
      const { digits, suffix } = getDisplayText(
        { ...runtime.store.getState(), nowEpochMs },
        source,
      );
      return digits + suffix;
    },
  };
}

export function launchRuntime(overrides?: RecordOverrides) {
  return launchOnStorage(createInMemoryStorage(overrides && createStoredValues(overrides)));
}

/** Kills the app without a last write, and launches it again awayMs later on the wall clock. */
export async function relaunchRuntime(runtime: TestRuntime, awayMs = 0) {
  await advanceTime();
  runtime.stop();
  moveWallClock(awayMs);
  return launchOnStorage(runtime.storage);
}
