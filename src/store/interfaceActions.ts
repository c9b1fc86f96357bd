import { applyZeroCrossing } from '@/src/lib/countdown';
import { getWrappedItem } from '@/src/lib/math';
import { COUNTDOWN_FORMATS, type Settings } from '@/src/lib/records';

import type { ActionContext } from './actionContext';
import type { Notice, SheetName, UndoOffer } from './appStore';

/** Actions of the settings, the sheets and the toast. */
export interface InterfaceActions {
  setSetting<Key extends keyof Settings>(key: Key, value: Settings[Key]): void;
  /** Moves `step` formats forward, or back when negative, and wraps. */
  cycleCountdownFormat(step: number): void;
  setOpenSheet(sheet: SheetName | null): void;
  acceptUndoOffer(): void;
  /** Does nothing when `message` has already been withdrawn or replaced. */
  dismissToast(message: UndoOffer | Notice): void;
}

export function createInterfaceActions({ store, syncClock }: ActionContext): InterfaceActions {
  function setSetting<Key extends keyof Settings>(key: Key, value: Settings[Key]): void {
    const { settings } = store.getState();
    if (settings[key] !== value) store.setState({ settings: { ...settings, [key]: value } });
  }

  return {
    setSetting,

    cycleCountdownFormat(step) {
      const index = COUNTDOWN_FORMATS.indexOf(store.getState().settings.countdownFormat);
      setSetting('countdownFormat', getWrappedItem(COUNTDOWN_FORMATS, index + step));
    },

    setOpenSheet(openSheet) {
      store.setState({ openSheet });
    },

    acceptUndoOffer() {
      const nowEpochMs = syncClock();
      const { undoOffer, runTimers } = store.getState();
      if (undoOffer === null) return;
      const restored =
        undoOffer.type === 'runTimerReset'
          ? { runTimers: { ...runTimers, [undoOffer.timer.id]: undoOffer.timer } }
          : { countdown: applyZeroCrossing(undoOffer.countdown, nowEpochMs), unitEdit: null };
      store.setState({ ...restored, undoOffer: null });
    },

    dismissToast(message) {
      const { undoOffer, notice } = store.getState();
      if (message === undoOffer) store.setState({ undoOffer: null });
      if (message === notice) store.setState({ notice: null });
    },
  };
}
