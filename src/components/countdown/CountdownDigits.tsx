import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { TimerDisplay } from '@/src/components/common/TimerDisplay';
import { usePager } from '@/src/context/PagerContext';
import { useActions } from '@/src/context/RuntimeContext';
import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import { type SwipeOptions, useSwipeGesture } from '@/src/hooks/useSwipeGesture';
import { MIN_TOUCH_SIZE } from '@/src/theme/sizes';

/** The part of the available height that the glyphs may fill. */
const HEIGHT_FRACTION = 0.7;

interface CountdownDigitsProps {
  caption: ReactNode;
  onPress(): void;
}

/** The countdown's digits. A swipe that begins on them changes the format and never the page. */
export function CountdownDigits({ caption, onPress }: CountdownDigitsProps): ReactElement {
  const { cycleCountdownFormat } = useActions();
  const { pageSwipe } = usePager();
  const [size, onLayout] = useMeasuredSize();
  const swipeOptions = useMemo<SwipeOptions>(
    () => ({
      testId: 'format-swipe',
      blockedSwipe: pageSwipe,
      onRelease: (step) => {
        'worklet';
        scheduleOnRN(cycleCountdownFormat, step);
      },
    }),
    [pageSwipe, cycleCountdownFormat],
  );
  const swipe = useSwipeGesture(swipeOptions);
  const digitsHeight = size.height - (caption ? MIN_TOUCH_SIZE : 0);

  return (
    <View style={[styles.area, caption !== null && styles.captioned]} onLayout={onLayout}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.swipeTarget}>
          <TimerDisplay
            source="countdown"
            box={{ width: size.width * 0.98, height: digitsHeight * HEIGHT_FRACTION }}
            testID="countdown-display"
            pressHint="Opens fullscreen"
            onPress={onPress}
          />
          {caption}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center' },
  // Balances the empty space in the caption's touch target.
  captioned: { marginTop: 12 },
  swipeTarget: { alignItems: 'center' },
});
