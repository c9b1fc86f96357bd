import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createActivationProps, useTapGesture } from '@/src/hooks/useTapGesture';
import { PRESSED_OPACITY } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE } from '@/src/theme/sizes';

export interface TapTargetProps extends ViewProps {
  onPress(): void;
  isDisabled?: boolean;
  onDisabledPress?(): void;
}

/**
 * The base of every button. It uses a gesture instead of Pressable, which serves one finger at a
 * time: a thumb resting elsewhere on the screen must not block Start.
 */
export function TapTarget({
  onPress,
  isDisabled = false,
  onDisabledPress,
  style,
  ...props
}: TapTargetProps): ReactElement {
  const isPressed = useSharedValue(false);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: isPressed.get() && !isDisabled ? PRESSED_OPACITY : 1,
  }));
  const handlePress = (): void => (isDisabled ? onDisabledPress?.() : onPress());
  const tap = useTapGesture(handlePress, props.testID, isPressed);

  return (
    <GestureDetector gesture={tap}>
      <Animated.View
        role="button"
        aria-disabled={isDisabled}
        style={[styles.target, style, pressedStyle]}
        {...createActivationProps(handlePress)}
        {...props}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
