import { MAX_DURATION_MS, MINUTE_MS, roundUpToSecond } from './duration';
import { clamp } from './math';
import type { Countdown } from './records';

/** The stored state, with "idle" split by whether a value is set and "countingUp" by Stop. */
export type CountdownStatus = 'notSet' | 'ready' | 'running' | 'paused' | 'overtime' | 'frozen';

/** A countdown that is counting, down or up. */
export type LiveCountdown = Countdown & { startedAtEpochMs: number; zeroAtEpochMs: number };

export function isCountdownLive(countdown: Countdown): countdown is LiveCountdown {
  return countdown.startedAtEpochMs !== null && countdown.zeroAtEpochMs !== null;
}

export function getCountdownStatus(countdown: Countdown): CountdownStatus {
  switch (countdown.state) {
    case 'idle':
      return countdown.originalMs === 0 ? 'notSet' : 'ready';
    case 'countingUp':
      return isCountdownLive(countdown) ? 'overtime' : 'frozen';
    default:
      return countdown.state;
  }
}

/** Returns a negative value in overtime. */
export function getRemainingMs(countdown: Countdown, nowEpochMs: number): number {
  const isCountingUp = countdown.state === 'countingUp';
  if (!isCountdownLive(countdown)) {
    return isCountingUp ? -countdown.remainingMsAtPause : countdown.remainingMsAtPause;
  }
  const remainingMs = countdown.zeroAtEpochMs - nowEpochMs;
  return isCountingUp ? Math.min(0, remainingMs) : remainingMs;
}

export function isCountdownSet(countdown: Countdown): boolean {
  return getCountdownStatus(countdown) !== 'notSet';
}

export function canStartCountdown(countdown: Countdown): boolean {
  return isCountdownSet(countdown) && !isCountdownLive(countdown);
}

export function canEditCountdown(countdown: Countdown): boolean {
  return countdown.state === 'idle' || countdown.state === 'paused';
}

export function canAdjustRemainingMs(
  countdown: Countdown,
  deltaMs: number,
  nowEpochMs: number,
): boolean {
  if (!isCountdownLive(countdown)) return false;
  const adjustedMs = getRemainingMs(countdown, nowEpochMs) + deltaMs;
  return deltaMs < 0 ? adjustedMs > 0 : adjustedMs <= MAX_DURATION_MS;
}

export function isInLastMinute(countdown: Countdown, nowEpochMs: number): boolean {
  const remainingMs = getRemainingMs(countdown, nowEpochMs);
  return countdown.originalMs > MINUTE_MS && remainingMs > 0 && remainingMs <= MINUTE_MS;
}

/** Returns the filled part of the progress bar: from 1 down to 0, and 1 again in overtime. */
export function getProgressFraction(countdown: Countdown, nowEpochMs: number): number {
  if (countdown.state === 'countingUp') return 1;
  if (countdown.originalMs === 0) return 0;
  return clamp(roundUpToSecond(getRemainingMs(countdown, nowEpochMs)) / countdown.originalMs, 0, 1);
}
