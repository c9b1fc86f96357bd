import { rebaseCountdown, rebaseRunTimer } from '@/src/lib/clockChange';
import { refreshTarget } from '@/src/lib/countdown';

import type { ActionContext } from './actionContext';
import type { AppStatus } from './appStore';

/** Handles the launch, and every move between the foreground and the background. */
export function applyAppStatus({ store, syncClock }: ActionContext, appStatus: AppStatus): void {
  // Runs under the previous status, so time spent away is neither a clock change nor a late haptic.
  const nowEpochMs = syncClock();
  const { runTimers, countdown, undoOffer } = store.getState();
  store.setState({
    appStatus,
    runTimers: {
      A: rebaseRunTimer(runTimers.A, nowEpochMs),
      B: rebaseRunTimer(runTimers.B, nowEpochMs),
    },
    countdown: refreshTarget(rebaseCountdown(countdown, nowEpochMs), nowEpochMs),
    unitEdit: null,
    // Timeouts pause in the background, so the offer could otherwise outlive its 6 seconds.
    undoOffer: appStatus === 'background' ? null : undoOffer,
  });
}
