/** Detects a change of the device clock and corrects the timers for it. */
import { setZeroAt } from './countdown';
import { isCountdownLive } from './countdownStatus';
import type { Countdown, RunTimer } from './records';

const CLOCK_CHANGE_THRESHOLD_MS = 1000;

export interface ClockSample {
  epochMs: number;
  monotonicMs: number;
}

/**
 * Returns how far the wall clock was moved between two samples, or 0. The monotonic clock stops
 * during device sleep, which looks like a forward change, so that direction counts only when the
 * app was active throughout.
 */
export function getClockChangeMs(
  previous: ClockSample,
  current: ClockSample,
  wasActive: boolean,
): number {
  'worklet';
  const wallDeltaMs = current.epochMs - previous.epochMs;
  const changeMs = Math.round(wallDeltaMs - (current.monotonicMs - previous.monotonicMs));
  const isBackward = changeMs < -CLOCK_CHANGE_THRESHOLD_MS;
  const isForward = changeMs > CLOCK_CHANGE_THRESHOLD_MS && wasActive;
  return isBackward || isForward ? changeMs : 0;
}

export function shiftRunTimer(timer: RunTimer, changeMs: number): RunTimer {
  if (timer.startedAtEpochMs === null) return timer;
  return { ...timer, startedAtEpochMs: timer.startedAtEpochMs + changeMs };
}

/** A duration keeps its value; a target follows the wall clock. */
export function shiftCountdown(
  countdown: Countdown,
  changeMs: number,
  nowEpochMs: number,
): Countdown {
  if (!isCountdownLive(countdown)) return countdown;
  const shifted = { ...countdown, startedAtEpochMs: countdown.startedAtEpochMs + changeMs };
  return setZeroAt(
    shifted,
    countdown.targetEpochMs ?? countdown.zeroAtEpochMs + changeMs,
    nowEpochMs,
  );
}

// No monotonic sample outlives the process. After a restart, the only evidence of a backward change
// is a past event whose stored epoch lies in the future. The timer resumes from that event.

export function rebaseRunTimer(timer: RunTimer, nowEpochMs: number): RunTimer {
  const { startedAtEpochMs } = timer;
  if (startedAtEpochMs === null || startedAtEpochMs <= nowEpochMs) return timer;
  return shiftRunTimer(timer, nowEpochMs - startedAtEpochMs);
}

export function rebaseCountdown(countdown: Countdown, nowEpochMs: number): Countdown {
  if (!isCountdownLive(countdown)) return countdown;
  const { state, startedAtEpochMs, zeroAtEpochMs } = countdown;
  const lastEventEpochMs =
    state === 'countingUp' ? Math.max(startedAtEpochMs, zeroAtEpochMs) : startedAtEpochMs;
  if (lastEventEpochMs <= nowEpochMs) return countdown;
  return shiftCountdown(countdown, nowEpochMs - lastEventEpochMs, nowEpochMs);
}
