import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { SwipeTrack } from '@/src/context/PagerContext';
import { getSwipeStep } from '@/src/lib/swipe';

const ACTIVATION_DISTANCE = 14;
const MAX_VERTICAL_DISTANCE = 32;

/** The handlers are worklets. Memoize the object, so that the gesture keeps its identity. */
export interface SwipeOptions {
  testId: string;
  isEnabled?: boolean;
  /** A swipe that must not activate for a touch that begins on this one. */
  blockedSwipe?: PanGesture;
  /** The track that follows the finger. The swipe keeps its isTouched current. */
  track?: SwipeTrack;
  /** `position` is where the finger has taken `track`, in panels, with no limit at its ends. */
  onMove?(position: number): void;
  /** step is 1 for next, −1 for previous, and 0 for a short or cancelled swipe. */
  onRelease(step: number): void;
}

/** A horizontal swipe with one finger. */
export function useSwipeGesture(options: SwipeOptions): PanGesture {
  // translationX restarts at activation, so distances come from absoluteX instead.
  const touchDownX = useSharedValue(0);
  const startPosition = useSharedValue(0);
  const { width } = useSafeAreaFrame();

  return useMemo(() => {
    const { testId, isEnabled = true, blockedSwipe, track, onMove, onRelease } = options;
    const swipe = Gesture.Pan()
      .withTestId(testId)
      .enabled(isEnabled)
      .maxPointers(1)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
      .onBegin(({ absoluteX }) => {
        touchDownX.set(absoluteX);
        track?.isTouched.set(true);
      })
      .onStart(() => {
        if (track) startPosition.set(track.position.get());
      })
      .onUpdate(({ absoluteX }) => {
        onMove?.(startPosition.get() - (absoluteX - touchDownX.get()) / width);
      })
      .onEnd(({ absoluteX, velocityX }, isSuccess) => {
        onRelease(isSuccess ? getSwipeStep(absoluteX - touchDownX.get(), velocityX) : 0);
      })
      .onFinalize(() => {
        track?.isTouched.set(false);
      });
    return blockedSwipe ? swipe.blocksExternalGesture(blockedSwipe) : swipe;
  }, [options, touchDownX, startPosition, width]);
}
