/** Builds records for tests, screenshots and benchmarks, without the app's transitions. */
import {
  type Countdown,
  DEFAULT_COUNTDOWN,
  DEFAULT_RUN_TIMERS,
  DEFAULT_SETTINGS,
  type Records,
  type RunTimer,
  type RunTimerId,
  type Settings,
} from '@/src/lib/records';

/** Sunday 10 January 2027, 14:05:37 UTC. */
export const NOW = Date.UTC(2027, 0, 10, 14, 5, 37);

export function createStoppedTimer(id: RunTimerId, elapsedMs: number): RunTimer {
  return { ...DEFAULT_RUN_TIMERS[id], accumulatedMs: elapsedMs };
}

export function createRunningTimer(id: RunTimerId, elapsedMs: number, nowEpochMs = NOW): RunTimer {
  return { ...DEFAULT_RUN_TIMERS[id], state: 'running', startedAtEpochMs: nowEpochMs - elapsedMs };
}

export function createReadyCountdown(originalMs: number): Countdown {
  return {
    ...DEFAULT_COUNTDOWN,
    originalMs,
    remainingMsAtPause: originalMs,
    setH: Math.floor(originalMs / 3_600_000),
    setM: Math.floor(originalMs / 60_000) % 60,
    setS: (originalMs / 1000) % 60,
  };
}

/** Counts up when remainingMs is 0 or less. */
export function createLiveCountdown(
  originalMs: number,
  remainingMs: number,
  nowEpochMs = NOW,
): Countdown {
  return {
    ...createReadyCountdown(originalMs),
    state: remainingMs > 0 ? 'running' : 'countingUp',
    startedAtEpochMs: nowEpochMs + remainingMs - originalMs,
    zeroAtEpochMs: nowEpochMs + remainingMs,
  };
}

export function createPausedCountdown(originalMs: number, remainingMs: number): Countdown {
  return { ...createReadyCountdown(originalMs), state: 'paused', remainingMsAtPause: remainingMs };
}

export function createFrozenCountdown(originalMs: number, overtimeMs: number): Countdown {
  return {
    ...createReadyCountdown(originalMs),
    state: 'countingUp',
    remainingMsAtPause: overtimeMs,
  };
}

export interface RecordOverrides extends Partial<Settings> {
  A?: RunTimer;
  B?: RunTimer;
  countdown?: Countdown;
}

export function createRecords({
  A = DEFAULT_RUN_TIMERS.A,
  B = DEFAULT_RUN_TIMERS.B,
  countdown = DEFAULT_COUNTDOWN,
  ...settings
}: RecordOverrides = {}): Records {
  return { settings: { ...DEFAULT_SETTINGS, ...settings }, runTimers: { A, B }, countdown };
}

export function createStoredValues(overrides: RecordOverrides = {}): Record<string, string> {
  const entries = Object.entries(createRecords(overrides));
  return Object.fromEntries(entries.map(([key, record]) => [key, JSON.stringify(record)]));
}
