import { useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePager } from '@/src/context/PagerContext';
import { useActions } from '@/src/context/RuntimeContext';
import {
  type Drag,
  DRAG_ACTIVATION_DISTANCE,
  type DragAxis,
  getDragAxis,
  getDragValue,
  isClearDrag,
  type Unit,
} from '@/src/lib/units';

/** Horizontal window coordinates of the finger and of the button's left edge. */
export interface UnitTouch {
  fingerX: number;
  buttonX: number;
}

export interface UnitDrag {
  gesture: PanGesture;
  touch: SharedValue<UnitTouch>;
  /** A downward drag is far enough to clear the unit. */
  isClearing: boolean;
}

/** The drag of an H, M or S button. It also plays the refusal haptic on touch-down while locked. */
export function useUnitDrag(unit: Unit): UnitDrag {
  const { refuseIfLocked, beginUnitEdit, updateUnitEdit, endUnitEdit } = useActions();
  const { pageSwipe } = usePager();
  const [isClearing, setIsClearing] = useState(false);
  const touch = useSharedValue<UnitTouch>({ fingerX: 0, buttonX: 0 });
  const touchDown = useSharedValue({ x: 0, y: 0 });
  const axis = useSharedValue<DragAxis>('horizontal');

  const gesture = useMemo(() => {
    function applyDrag(drag: Drag): void {
      setIsClearing(isClearDrag(drag));
      updateUnitEdit(unit, (initialValue) => getDragValue(unit, initialValue, drag));
    }

    // translationX restarts at activation, so distances come from the absolute position instead.
    function reportPosition(absoluteX: number, absoluteY: number): void {
      'worklet';
      const { x, y } = touchDown.get();
      if (axis.get() === 'horizontal') touch.set({ ...touch.get(), fingerX: absoluteX });
      scheduleOnRN(applyDrag, { axis: axis.get(), deltaX: absoluteX - x, deltaY: absoluteY - y });
    }

    return Gesture.Pan()
      .withTestId(`${unit}-drag`)
      .minDistance(DRAG_ACTIVATION_DISTANCE)
      .maxPointers(1)
      .blocksExternalGesture(pageSwipe)
      .onBegin(({ x, absoluteX, absoluteY }) => {
        touchDown.set({ x: absoluteX, y: absoluteY });
        touch.set({ fingerX: absoluteX, buttonX: absoluteX - x });
        scheduleOnRN(refuseIfLocked);
      })
      .onStart(({ absoluteX, absoluteY }) => {
        axis.set(getDragAxis(absoluteX - touchDown.get().x, absoluteY - touchDown.get().y));
        scheduleOnRN(beginUnitEdit, unit);
        reportPosition(absoluteX, absoluteY);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        reportPosition(absoluteX, absoluteY);
      })
      .onEnd(() => {
        scheduleOnRN(endUnitEdit, unit);
        scheduleOnRN(setIsClearing, false);
      });
  }, [
    unit,
    pageSwipe,
    touch,
    touchDown,
    axis,
    refuseIfLocked,
    beginUnitEdit,
    updateUnitEdit,
    endUnitEdit,
  ]);

  return { gesture, touch, isClearing };
}
