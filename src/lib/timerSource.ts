/** Treats the clock and the three timers alike: which of them count, and when they next change. */
import { isCountdownLive } from './countdownStatus';
import { modulo } from './math';
import type { Records, RunTimer, RunTimerId } from './records';

export type TimerSource = 'tod' | 'runA' | 'runB' | 'countdown';

export const RUN_SOURCES = { A: 'runA', B: 'runB' } as const satisfies Record<
  RunTimerId,
  TimerSource
>;
export const TIMER_SOURCES = ['runA', 'runB', 'countdown'] as const satisfies TimerSource[];

export function getRunTimerId(source: 'runA' | 'runB'): RunTimerId {
  return source === 'runA' ? 'A' : 'B';
}

function getRunOriginEpochMs({ startedAtEpochMs, accumulatedMs }: RunTimer): number | null {
  return startedAtEpochMs === null ? null : startedAtEpochMs - accumulatedMs;
}

/** Returns the instant at which the source reads zero, or null when it is not counting. */
function getOriginEpochMs({ runTimers, countdown }: Records, source: TimerSource): number | null {
  switch (source) {
    case 'tod':
      return 0;
    case 'countdown':
      return isCountdownLive(countdown) ? countdown.zeroAtEpochMs : null;
    default:
      return getRunOriginEpochMs(runTimers[getRunTimerId(source)]);
  }
}

export function isSourceCounting(records: Records, source: TimerSource): boolean {
  return getOriginEpochMs(records, source) !== null;
}

export function isAnyTimerCounting(records: Records): boolean {
  return TIMER_SOURCES.some((source) => isSourceCounting(records, source));
}

/**
 * Returns the next instant at which one of `sources` passes a multiple of resolutionMs, or Infinity
 * when none of them is counting.
 */
export function getNextBoundaryEpochMs(
  records: Records,
  sources: readonly TimerSource[],
  resolutionMs: number,
  nowEpochMs: number,
): number {
  const delaysMs = sources
    .map((source) => getOriginEpochMs(records, source))
    .filter((originEpochMs) => originEpochMs !== null)
    .map((originEpochMs) => resolutionMs - modulo(nowEpochMs - originEpochMs, resolutionMs));
  return nowEpochMs + Math.min(...delaysMs);
}
