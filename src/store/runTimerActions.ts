import { normalizeLabel } from '@/src/lib/label';
import type { RunTimer, RunTimerId } from '@/src/lib/records';
import { canResetRunTimer, resetRunTimer, startRunTimer, stopRunTimer } from '@/src/lib/runTimer';

import type { ActionContext } from './actionContext';

export interface RunTimerActions {
  toggleRunTimer(id: RunTimerId): void;
  resetRunTimer(id: RunTimerId): void;
  setRunTimerLabel(id: RunTimerId, typedText: string): void;
}

export function createRunTimerActions({
  store,
  syncClock,
  playHaptic,
}: ActionContext): RunTimerActions {
  /** Stores `timer`, and withdraws an offer to undo an earlier action on it. */
  function setRunTimer(timer: RunTimer): void {
    store.setState(({ runTimers, undoOffer }) => ({
      runTimers: { ...runTimers, [timer.id]: timer },
      undoOffer:
        undoOffer?.type === 'runTimerReset' && undoOffer.timer.id === timer.id ? null : undoOffer,
    }));
  }

  return {
    toggleRunTimer(id) {
      const nowEpochMs = syncClock();
      const timer = store.getState().runTimers[id];
      const transition = timer.state === 'running' ? stopRunTimer : startRunTimer;
      setRunTimer(transition(timer, nowEpochMs));
      playHaptic('press');
    },

    resetRunTimer(id) {
      const timer = store.getState().runTimers[id];
      if (!canResetRunTimer(timer)) return;
      setRunTimer(resetRunTimer(timer));
      store.setState({ undoOffer: { type: 'runTimerReset', timer } });
    },

    setRunTimerLabel(id, typedText) {
      setRunTimer({ ...store.getState().runTimers[id], label: normalizeLabel(typedText, id) });
    },
  };
}
