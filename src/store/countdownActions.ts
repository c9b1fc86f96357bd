import {
  adjustRemainingMs,
  clearCountdown,
  resetCountdown,
  setTarget,
  setUnitValue,
  startCountdown,
  stopCountdown,
} from '@/src/lib/countdown';
import { canEditCountdown } from '@/src/lib/countdownStatus';
import type { Countdown } from '@/src/lib/records';
import { getUnitValue, type Unit } from '@/src/lib/units';

import type { ActionContext } from './actionContext';
import type { UndoOffer } from './appStore';

type Transition = (countdown: Countdown, nowEpochMs: number) => Countdown;

export interface CountdownActions {
  startCountdown(): void;
  stopCountdown(): void;
  resetCountdown(): void;
  clearCountdown(): void;
  adjustCountdown(deltaMs: number): void;
  setTarget(targetClock: string): void;
  /** Plays the refusal haptic and returns true when H, M, S and T are locked. */
  refuseIfLocked(): boolean;
  /** Changes one unit in a single step. getValue receives the unit's current value. */
  changeUnit(unit: Unit, getValue: (value: number) => number): void;
  beginUnitEdit(unit: Unit): void;
  /** getValue receives the unit's value at beginUnitEdit. Does nothing once the edit has ended. */
  updateUnitEdit(unit: Unit, getValue: (initialValue: number) => number): void;
  endUnitEdit(unit: Unit): void;
}

export function createCountdownActions({
  store,
  syncClock,
  playHaptic,
}: ActionContext): CountdownActions {
  /** Returns the undo offer that remains after an action on the countdown. */
  function getUnrelatedUndoOffer(): UndoOffer | null {
    const { undoOffer } = store.getState();
    return undoOffer?.type === 'runTimerReset' ? undoOffer : null;
  }

  /** Applies `transition` now. Returns the previous record, or null when nothing changed. */
  function applyTransition(transition: Transition): Countdown | null {
    const nowEpochMs = syncClock();
    const previous = store.getState().countdown;
    const countdown = transition(previous, nowEpochMs);
    if (countdown === previous) return null;
    store.setState({ countdown, unitEdit: null, undoOffer: getUnrelatedUndoOffer() });
    return previous;
  }

  return {
    startCountdown() {
      if (applyTransition(startCountdown)) playHaptic('press');
    },

    stopCountdown() {
      if (applyTransition(stopCountdown)) playHaptic('press');
    },

    resetCountdown() {
      const previous = applyTransition(resetCountdown);
      if (previous && previous.state !== 'idle') {
        store.setState({ undoOffer: { type: 'countdownReset', countdown: previous } });
      }
    },

    clearCountdown() {
      const previous = applyTransition(clearCountdown);
      if (previous) store.setState({ undoOffer: { type: 'countdownClear', countdown: previous } });
    },

    adjustCountdown(deltaMs) {
      const previous = applyTransition((countdown, nowEpochMs) =>
        adjustRemainingMs(countdown, deltaMs, nowEpochMs),
      );
      if (previous) playHaptic('step');
    },

    setTarget(targetClock) {
      applyTransition((countdown, nowEpochMs) => setTarget(countdown, targetClock, nowEpochMs));
    },

    refuseIfLocked() {
      const isLocked = !canEditCountdown(store.getState().countdown);
      if (isLocked) playHaptic('refusal');
      return isLocked;
    },

    changeUnit(unit, getValue) {
      const previous = applyTransition((countdown) =>
        setUnitValue(countdown, unit, getValue(getUnitValue(countdown, unit))),
      );
      if (previous) playHaptic('step');
    },

    beginUnitEdit(unit) {
      const { countdown } = store.getState();
      if (canEditCountdown(countdown)) {
        store.setState({ unitEdit: { unit, initialCountdown: countdown } });
      }
    },

    updateUnitEdit(unit, getValue) {
      const { unitEdit, countdown } = store.getState();
      if (unitEdit?.unit !== unit) return;
      const value = getValue(getUnitValue(unitEdit.initialCountdown, unit));
      if (value === getUnitValue(countdown, unit)) return;
      store.setState({
        countdown: setUnitValue(unitEdit.initialCountdown, unit, value),
        undoOffer: getUnrelatedUndoOffer(),
      });
      playHaptic('step');
    },

    endUnitEdit(unit) {
      if (store.getState().unitEdit?.unit === unit) store.setState({ unitEdit: null });
    },
  };
}
