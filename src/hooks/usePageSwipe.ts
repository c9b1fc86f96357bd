import { useMemo } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';

import type { SwipeTrack } from '@/src/context/PagerContext';
import { clamp } from '@/src/lib/math';
import { PAGE_NAMES } from '@/src/lib/records';

import { type SwipeOptions, useSwipeGesture } from './useSwipeGesture';

/** The part of the finger's movement that the first and last pages follow past the end. */
const OVERSCROLL_FACTOR = 0.2;
const LAST_PAGE_INDEX = PAGE_NAMES.length - 1;

export function usePageSwipe(track: SwipeTrack, isEnabled: boolean): PanGesture {
  const options = useMemo<SwipeOptions>(
    () => ({
      testId: 'page-swipe',
      isEnabled,
      track,
      onMove: (position) => {
        'worklet';
        const clampedPosition = clamp(position, 0, LAST_PAGE_INDEX);
        track.position.set(clampedPosition + (position - clampedPosition) * OVERSCROLL_FACTOR);
      },
      onRelease: (step) => {
        'worklet';
        track.selectIndex(track.targetIndex.get() + step);
      },
    }),
    [track, isEnabled],
  );
  return useSwipeGesture(options);
}
