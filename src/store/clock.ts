import {
  type ClockSample,
  getClockChangeMs,
  shiftCountdown,
  shiftRunTimer,
} from '@/src/lib/clockChange';
import { applyZeroCrossing } from '@/src/lib/countdown';
import { getRemainingMs } from '@/src/lib/countdownStatus';
import { SECOND_MS } from '@/src/lib/duration';

import type { AppState, AppStore } from './appStore';

function readClocks(): ClockSample {
  return { epochMs: Date.now(), monotonicMs: performance.now() };
}

function shiftTimers(
  { runTimers, countdown, undoOffer }: AppState,
  changeMs: number,
  nowEpochMs: number,
): Partial<AppState> {
  const shifted = {
    runTimers: { A: shiftRunTimer(runTimers.A, changeMs), B: shiftRunTimer(runTimers.B, changeMs) },
    countdown: shiftCountdown(countdown, changeMs, nowEpochMs),
  };
  if (undoOffer === null || undoOffer.type === 'runTimerReset') return shifted;
  const offeredCountdown = shiftCountdown(undoOffer.countdown, changeMs, nowEpochMs);
  return { ...shifted, undoOffer: { ...undoOffer, countdown: offeredCountdown } };
}

/** An inactive app can be suspended before it is told that it is in the background. */
function wasForegroundAtZero({ appStatus, countdown }: AppState, nowEpochMs: number): boolean {
  if (appStatus === 'inactive') return getRemainingMs(countdown, nowEpochMs) > -SECOND_MS;
  return appStatus === 'active';
}

/**
 * Returns syncClock, the source of the current time for every action and display. Before returning
 * the time, it corrects the records for a device clock change and applies the zero crossing, so the
 * caller never combines a new time with stale records.
 */
export function createClockSync(store: AppStore, onZero: () => void): () => number {
  let previousSample = readClocks();

  return function syncClock(): number {
    const state = store.getState();
    const sample = readClocks();
    const changeMs = getClockChangeMs(previousSample, sample, state.appStatus === 'active');
    previousSample = sample;

    const shifted = changeMs === 0 ? null : shiftTimers(state, changeMs, sample.epochMs);
    const countdown = applyZeroCrossing(shifted?.countdown ?? state.countdown, sample.epochMs);
    if (shifted !== null || countdown !== state.countdown) {
      store.setState({ ...shifted, countdown });
    }

    const hasReachedZero = state.countdown.state === 'running' && countdown.state === 'countingUp';
    if (hasReachedZero && wasForegroundAtZero(state, sample.epochMs)) onZero();
    return sample.epochMs;
  };
}
