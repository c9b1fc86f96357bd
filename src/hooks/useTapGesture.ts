import { useMemo } from 'react';
import type { ViewProps } from 'react-native';
import { Gesture, type TapGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { HOUR_MS } from '@/src/lib/duration';

/** Tolerates the movement of a finger that is held on a button before release. */
const MAX_TAP_DISTANCE = 24;

/**
 * A tap that fires on release, however long the finger was down. isPressed, if given, is true
 * while the finger is down.
 */
export function useTapGesture(
  onTap: () => void,
  testId = '',
  isPressed?: SharedValue<boolean>,
): TapGesture {
  // A gesture receives new callbacks some time after a render, and a fast tap can come before that.
  const handleTap = useLatestCallback(onTap);

  return useMemo(
    () =>
      Gesture.Tap()
        .withTestId(testId)
        .maxDuration(HOUR_MS)
        .maxDistance(MAX_TAP_DISTANCE)
        .onBegin(() => {
          isPressed?.set(true);
        })
        .onEnd((_event, isSuccess) => {
          if (isSuccess) scheduleOnRN(handleTap);
        })
        .onFinalize(() => {
          isPressed?.set(false);
        }),
    [handleTap, testId, isPressed],
  );
}

/** Screen readers do not send touches: VoiceOver calls the tap prop, TalkBack the action. */
export function createActivationProps(onActivate: () => void): ViewProps {
  return {
    accessible: true,
    onAccessibilityTap: onActivate,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
  };
}
