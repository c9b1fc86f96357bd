import {
  clampUnitValue,
  getLongPressStepMs,
  LONG_PRESS_ACTIVATION_MS,
  type Unit,
  UNIT_MAXIMUMS,
} from '@/src/lib/units';

import type { Runtime } from './runtime';

/**
 * Begins an edit of `unit` and repeats its step. The repeat lasts as long as that edit, so whatever
 * ends the edit stops it: release, Start, or leaving the foreground.
 */
export function startLongPressRepeat({ store, actions }: Runtime, unit: Unit): void {
  const touchDownMs = performance.now() - LONG_PRESS_ACTIVATION_MS;
  actions.beginUnitEdit(unit);
  const { unitEdit } = store.getState();
  let stepCount = 1;

  function applyDueSteps(): void {
    if (unitEdit === null || store.getState().unitEdit !== unitEdit) return;
    // Steps come from the time held, so a late timeout does not lower the rate.
    const heldMs = performance.now() - touchDownMs;
    while (getLongPressStepMs(stepCount + 1) <= heldMs) stepCount += 1;
    actions.updateUnitEdit(unit, (initialValue) => clampUnitValue(unit, initialValue + stepCount));
    if (stepCount < UNIT_MAXIMUMS[unit]) {
      setTimeout(applyDueSteps, Math.ceil(getLongPressStepMs(stepCount + 1) - heldMs));
    }
  }

  applyDueSteps();
}
