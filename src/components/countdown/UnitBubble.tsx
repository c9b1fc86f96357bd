import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { DigitText } from '@/src/components/common/DigitText';
import { useAccent } from '@/src/context/RuntimeContext';
import type { UnitTouch } from '@/src/hooks/useUnitDrag';
import { clamp } from '@/src/lib/math';
import { COLORS } from '@/src/theme/colors';
import { PAGE_MARGIN, RADII } from '@/src/theme/sizes';

const WIDTH = 104;
const HEIGHT = 44;

/** Shows the value that the finger covers. It follows the finger, within the page margins. */
export function UnitBubble({
  text,
  touch,
}: {
  text: string;
  touch: SharedValue<UnitTouch>;
}): ReactElement {
  const accent = useAccent();
  const { width: windowWidth } = useSafeAreaFrame();
  const followStyle = useAnimatedStyle(() => {
    const { fingerX, buttonX } = touch.get();
    const windowX = clamp(fingerX - WIDTH / 2, PAGE_MARGIN, windowWidth - PAGE_MARGIN - WIDTH);
    return { transform: [{ translateX: windowX - buttonX }] };
  });

  return (
    <Animated.View
      aria-hidden
      style={[styles.bubble, { backgroundColor: accent.color }, followStyle]}
    >
      <DigitText fontSize={26} color={COLORS.onAccent}>
        {text}
      </DigitText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    top: -HEIGHT - 8,
    left: 0,
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    boxShadow: `0 4px 14px ${COLORS.shadow}`,
    pointerEvents: 'none',
  },
});
