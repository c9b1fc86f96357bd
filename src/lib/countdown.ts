/**
 * The countdown's transitions. Each returns the same object when it does not apply, and expects a
 * countdown that applyZeroCrossing has brought up to nowEpochMs.
 */
import {
  canAdjustRemainingMs,
  canEditCountdown,
  canStartCountdown,
  getRemainingMs,
  isCountdownLive,
  isCountdownSet,
} from './countdownStatus';
import { joinDuration, MAX_DURATION_MS, splitDuration } from './duration';
import { type Countdown, DEFAULT_COUNTDOWN } from './records';
import { getTargetDurationMs, resolveTargetEpochMs } from './targetTime';
import { getUnitValue, type Unit } from './units';

const NO_TARGET = { targetClock: null, targetEpochMs: null };

export function createIdleCountdown(durationMs: number): Countdown {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return {
    ...DEFAULT_COUNTDOWN,
    originalMs: durationMs,
    remainingMsAtPause: durationMs,
    setH: hours,
    setM: minutes,
    setS: seconds,
  };
}

/** Points a live countdown at zeroAtEpochMs, counting down to it or up from it. */
export function setZeroAt(
  countdown: Countdown,
  zeroAtEpochMs: number,
  nowEpochMs: number,
): Countdown {
  const state = zeroAtEpochMs > nowEpochMs ? 'running' : 'countingUp';
  if (state === countdown.state && zeroAtEpochMs === countdown.zeroAtEpochMs) return countdown;
  return { ...countdown, state, zeroAtEpochMs };
}

export function applyZeroCrossing(countdown: Countdown, nowEpochMs: number): Countdown {
  const hasCrossed = countdown.state === 'running' && getRemainingMs(countdown, nowEpochMs) <= 0;
  return hasCrossed ? { ...countdown, state: 'countingUp' } : countdown;
}

export function startCountdown(countdown: Countdown, nowEpochMs: number): Countdown {
  if (!canStartCountdown(countdown)) return countdown;
  const zeroAtEpochMs =
    countdown.targetEpochMs ?? nowEpochMs + getRemainingMs(countdown, nowEpochMs);
  return setZeroAt({ ...countdown, startedAtEpochMs: nowEpochMs }, zeroAtEpochMs, nowEpochMs);
}

export function stopCountdown(countdown: Countdown, nowEpochMs: number): Countdown {
  if (!isCountdownLive(countdown)) return countdown;
  const remainingMs = getRemainingMs(countdown, nowEpochMs);
  const stopped = { ...countdown, startedAtEpochMs: null, zeroAtEpochMs: null };
  if (remainingMs <= 0) {
    return { ...stopped, state: 'countingUp', remainingMsAtPause: Math.abs(remainingMs) };
  }
  // remainingMs can exceed the maximum only when the device clock is set back by days.
  return {
    ...stopped,
    state: 'paused',
    remainingMsAtPause: Math.min(remainingMs, MAX_DURATION_MS),
  };
}

export function resetCountdown(countdown: Countdown, nowEpochMs: number): Countdown {
  const { state, originalMs, targetClock, targetEpochMs } = countdown;
  const idle = createIdleCountdown(originalMs);
  if (targetEpochMs !== null && targetEpochMs <= nowEpochMs) return idle;
  return state === 'idle' ? countdown : { ...idle, targetClock, targetEpochMs };
}

export function clearCountdown(countdown: Countdown): Countdown {
  return isCountdownSet(countdown) ? DEFAULT_COUNTDOWN : countdown;
}

export function setUnitValue(countdown: Countdown, unit: Unit, value: number): Countdown {
  if (!canEditCountdown(countdown) || value === getUnitValue(countdown, unit)) return countdown;
  return createIdleCountdown(
    joinDuration({ ...splitDuration(countdown.originalMs), [unit]: value }),
  );
}

export function adjustRemainingMs(
  countdown: Countdown,
  deltaMs: number,
  nowEpochMs: number,
): Countdown {
  if (!isCountdownLive(countdown) || !canAdjustRemainingMs(countdown, deltaMs, nowEpochMs)) {
    return countdown;
  }
  return setZeroAt({ ...countdown, ...NO_TARGET }, countdown.zeroAtEpochMs + deltaMs, nowEpochMs);
}

export function setTarget(
  countdown: Countdown,
  targetClock: string,
  nowEpochMs: number,
): Countdown {
  if (!canEditCountdown(countdown)) return countdown;
  const targetEpochMs = resolveTargetEpochMs(targetClock, nowEpochMs);
  const idle = createIdleCountdown(getTargetDurationMs(targetEpochMs, nowEpochMs));
  return { ...idle, targetClock, targetEpochMs };
}

/** Resolves a future target again, because its clock time is a different instant in a new zone. */
export function refreshTarget(countdown: Countdown, nowEpochMs: number): Countdown {
  const { targetClock, targetEpochMs: storedEpochMs } = countdown;
  if (targetClock === null || storedEpochMs === null || storedEpochMs <= nowEpochMs) {
    return countdown;
  }
  const targetEpochMs = resolveTargetEpochMs(targetClock, nowEpochMs);
  if (targetEpochMs === storedEpochMs) return countdown;
  if (isCountdownLive(countdown)) {
    return setZeroAt({ ...countdown, targetEpochMs }, targetEpochMs, nowEpochMs);
  }
  return setTarget(DEFAULT_COUNTDOWN, targetClock, nowEpochMs);
}
