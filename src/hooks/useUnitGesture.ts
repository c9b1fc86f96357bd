import { useMemo } from 'react';
import { type ComposedGesture, Gesture, type LongPressGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePager } from '@/src/context/PagerContext';
import { useActions, useRuntime } from '@/src/context/RuntimeContext';
import { getTapValue, LONG_PRESS_ACTIVATION_MS, type Unit } from '@/src/lib/units';
import { startLongPressRepeat } from '@/src/store/longPressRepeat';

import { useTapGesture } from './useTapGesture';
import { type UnitDrag, useUnitDrag } from './useUnitDrag';

/** Larger than any screen, because an active long press is cancelled beyond its maxDistance. */
const LONG_PRESS_MAX_DISTANCE = 10_000;

interface UnitGesture extends Omit<UnitDrag, 'gesture'> {
  gesture: ComposedGesture;
  isPressed: SharedValue<boolean>;
}

function useUnitLongPress(unit: Unit): LongPressGesture {
  const runtime = useRuntime();
  const { pageSwipe } = usePager();

  return useMemo(() => {
    // Defined outside the worklets, which would otherwise copy the runtime to the UI thread.
    const startRepeat = (): void => startLongPressRepeat(runtime, unit);
    const endRepeat = (): void => runtime.actions.endUnitEdit(unit);

    return Gesture.LongPress()
      .withTestId(`${unit}-long-press`)
      .minDuration(LONG_PRESS_ACTIVATION_MS)
      .maxDistance(LONG_PRESS_MAX_DISTANCE)
      .shouldCancelWhenOutside(false)
      .blocksExternalGesture(pageSwipe)
      .onStart(() => scheduleOnRN(startRepeat))
      .onEnd(() => scheduleOnRN(endRepeat));
  }, [runtime, pageSwipe, unit]);
}

/**
 * The tap, drag and long press of one H, M or S button; the first to activate owns the touch. They
 * stay enabled while the button is locked, so that they still block the page swipe.
 */
export function useUnitGesture(unit: Unit): UnitGesture {
  const actions = useActions();
  const isPressed = useSharedValue(false);
  const { gesture: drag, touch, isClearing } = useUnitDrag(unit);
  const longPress = useUnitLongPress(unit);
  const tap = useTapGesture(
    () => actions.changeUnit(unit, (value) => getTapValue(unit, value)),
    `${unit}-tap`,
    isPressed,
  );
  const gesture = useMemo(() => Gesture.Race(drag, longPress, tap), [drag, longPress, tap]);
  return { gesture, isPressed, touch, isClearing };
}
