import { getRemainingMs } from '@/src/lib/countdownStatus';
import { HOUR_MS } from '@/src/lib/duration';

import type { ActionContext } from './actionContext';

/**
 * Applies the zero crossing on time even when no countdown display is refreshing. Returns a
 * function that stops it.
 */
export function startZeroTimeout({ store, syncClock }: ActionContext): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function schedule(): void {
    const nowEpochMs = syncClock();
    const { countdown, appStatus } = store.getState();
    clearTimeout(timeout);
    if (countdown.state !== 'running' || appStatus === 'background') return;
    // The limit keeps the delay within setTimeout's 32-bit range.
    timeout = setTimeout(schedule, Math.min(getRemainingMs(countdown, nowEpochMs), HOUR_MS));
  }

  const unsubscribe = store.subscribe(schedule);
  return () => {
    unsubscribe();
    clearTimeout(timeout);
  };
}
