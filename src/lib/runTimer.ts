import type { RunTimer } from './records';

export function getElapsedMs(timer: RunTimer, nowEpochMs: number): number {
  if (timer.startedAtEpochMs === null) return timer.accumulatedMs;
  return timer.accumulatedMs + Math.max(0, nowEpochMs - timer.startedAtEpochMs);
}

export function canResetRunTimer(timer: RunTimer): boolean {
  return timer.state === 'stopped' && timer.accumulatedMs > 0;
}

// Each transition returns the same object when it does not apply.

export function startRunTimer(timer: RunTimer, nowEpochMs: number): RunTimer {
  if (timer.state === 'running') return timer;
  return { ...timer, state: 'running', startedAtEpochMs: nowEpochMs };
}

export function stopRunTimer(timer: RunTimer, nowEpochMs: number): RunTimer {
  if (timer.state === 'stopped') return timer;
  const accumulatedMs = getElapsedMs(timer, nowEpochMs);
  return { ...timer, state: 'stopped', accumulatedMs, startedAtEpochMs: null };
}

export function resetRunTimer(timer: RunTimer): RunTimer {
  return canResetRunTimer(timer) ? { ...timer, accumulatedMs: 0 } : timer;
}
