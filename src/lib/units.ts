/** The rules of the H, M and S buttons and their gestures. */
import { type DurationParts, splitDuration } from './duration';
import { clamp } from './math';
import type { Countdown } from './records';

export type Unit = keyof DurationParts;
export type DragAxis = 'horizontal' | 'vertical';

export const UNITS: readonly Unit[] = ['hours', 'minutes', 'seconds'];
export const UNIT_MAXIMUMS: Record<Unit, number> = { hours: 99, minutes: 59, seconds: 59 };

export const DRAG_ACTIVATION_DISTANCE = 10;
const DRAG_STEP_DISTANCE = 12;
const DRAG_CLEAR_DISTANCE = 40;

export const LONG_PRESS_ACTIVATION_MS = 500;
const SLOW_REPEAT_INTERVAL_MS = 200;
const FAST_REPEAT_INTERVAL_MS = 50;
const FAST_REPEAT_START_MS = 1500;
const SLOW_STEP_COUNT =
  1 + (FAST_REPEAT_START_MS - LONG_PRESS_ACTIVATION_MS) / SLOW_REPEAT_INTERVAL_MS;

/** Distances are in points from the touch-down point. */
export interface Drag {
  axis: DragAxis;
  deltaX: number;
  deltaY: number;
}

export function getUnitValue(countdown: Countdown, unit: Unit): number {
  return splitDuration(countdown.originalMs)[unit];
}

export function clampUnitValue(unit: Unit, value: number): number {
  return clamp(value, 0, UNIT_MAXIMUMS[unit]);
}

/** Minutes and seconds wrap to 0 without carrying; hours stay at their maximum. */
export function getTapValue(unit: Unit, value: number): number {
  return unit === 'hours' ? clampUnitValue(unit, value + 1) : (value + 1) % 60;
}

export function getDragAxis(deltaX: number, deltaY: number): DragAxis {
  'worklet';
  return Math.abs(deltaX) >= Math.abs(deltaY) ? 'horizontal' : 'vertical';
}

export function isClearDrag({ axis, deltaY }: Drag): boolean {
  return axis === 'vertical' && deltaY > DRAG_CLEAR_DISTANCE;
}

export function getDragValue(unit: Unit, initialValue: number, drag: Drag): number {
  if (drag.axis === 'vertical') return isClearDrag(drag) ? 0 : initialValue;
  return clampUnitValue(unit, initialValue + Math.trunc(drag.deltaX / DRAG_STEP_DISTANCE));
}

/** Returns the time from touch-down to step number stepCount (1 for the first) of a long press. */
export function getLongPressStepMs(stepCount: number): number {
  return stepCount <= SLOW_STEP_COUNT
    ? LONG_PRESS_ACTIVATION_MS + (stepCount - 1) * SLOW_REPEAT_INTERVAL_MS
    : FAST_REPEAT_START_MS + (stepCount - SLOW_STEP_COUNT) * FAST_REPEAT_INTERVAL_MS;
}
