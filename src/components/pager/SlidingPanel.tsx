import { type ReactElement, type ReactNode, useContext } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { SwipeTrack } from '@/src/context/PagerContext';
import { VisibilityContext } from '@/src/context/SnapshotContext';

interface SlidingPanelProps {
  track: SwipeTrack;
  index: number;
  isSelected: boolean;
  isTrackMoving: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One panel of a track. Only the selected one takes touches and is read by screen readers. */
export function SlidingPanel({
  track,
  index,
  isSelected,
  isTrackMoving,
  style,
  children,
}: SlidingPanelProps): ReactElement {
  const isParentVisible = useContext(VisibilityContext);
  const { position } = track;
  // A percentage stays correct through a rotation, with no frame at the old width.
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${Math.round((index - position.get()) * 10_000) / 100}%` }],
  }));

  return (
    <Animated.View
      aria-hidden={!isSelected}
      style={[StyleSheet.absoluteFill, !isSelected && styles.inert, style, slideStyle]}
    >
      <VisibilityContext value={isParentVisible && (isSelected || isTrackMoving)}>
        {children}
      </VisibilityContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
