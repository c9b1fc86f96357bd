import { useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { SwipeTrack } from '@/src/context/PagerContext';
import { clamp } from '@/src/lib/math';

const SPRING_CONFIG = {
  stiffness: 520,
  damping: 44,
  mass: 1,
  overshootClamping: true,
  energyThreshold: 1e-6,
};

/**
 * Returns a track of panelCount panels that follows selectedIndex, and whether it is touched or
 * moving, in which case every panel may be visible. onSelect must keep its identity.
 */
export function useSwipeTrack(
  selectedIndex: number,
  panelCount: number,
  onSelect: (index: number) => void,
): [SwipeTrack, boolean] {
  const position = useSharedValue(selectedIndex);
  const targetIndex = useSharedValue(selectedIndex);
  const isTouched = useSharedValue(false);
  const [isMoving, setIsMoving] = useState(false);

  const track = useMemo<SwipeTrack>(() => {
    function selectIndex(index: number): void {
      'worklet';
      const clampedIndex = clamp(index, 0, panelCount - 1);
      if (clampedIndex !== targetIndex.get()) scheduleOnRN(onSelect, clampedIndex);
      targetIndex.set(clampedIndex);
      position.set(withSpring(clampedIndex, SPRING_CONFIG));
    }
    return { position, targetIndex, isTouched, selectIndex };
  }, [position, targetIndex, isTouched, panelCount, onSelect]);

  useEffect(() => {
    scheduleOnUI(() => {
      if (targetIndex.get() === selectedIndex) return;
      targetIndex.set(selectedIndex);
      position.set(withSpring(selectedIndex, SPRING_CONFIG));
    });
  }, [position, targetIndex, selectedIndex]);

  useAnimatedReaction(
    () => isTouched.get() || position.get() !== targetIndex.get(),
    (current, previous) => {
      if (previous !== null && current !== previous) scheduleOnRN(setIsMoving, current);
    },
  );

  return [track, isMoving];
}
