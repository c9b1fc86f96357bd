import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TapTarget } from '@/src/components/common/TapTarget';
import { usePager } from '@/src/context/PagerContext';
import { useAccent } from '@/src/context/RuntimeContext';
import { PAGE_NAMES } from '@/src/lib/records';
import { COLORS } from '@/src/theme/colors';

import { PAGE_TITLES } from './pageTitles';

const DOT_SIZE = 8;
const SELECTED_DOT_WIDTH = 24;

interface PageDotsProps {
  selectedIndex: number;
  onSelect(index: number): void;
}

export function PageDots({ selectedIndex, onSelect }: PageDotsProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.row, { bottom: insets.bottom }]}>
      {PAGE_NAMES.map((name, index) => (
        <TapTarget
          key={name}
          role="tab"
          aria-label={PAGE_TITLES[name]}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={styles.target}
        >
          <PageDot index={index} />
        </TapTarget>
      ))}
    </View>
  );
}

function PageDot({ index }: { index: number }): ReactElement {
  const { position } = usePager().pageTrack;
  const { color } = useAccent();
  const dotStyle = useAnimatedStyle(() => {
    const proximity = Math.max(0, 1 - Math.abs(position.get() - index));
    return {
      width: DOT_SIZE + proximity * (SELECTED_DOT_WIDTH - DOT_SIZE),
      backgroundColor: interpolateColor(proximity, [0, 1], [COLORS.inactiveMark, color]),
    };
  });
  return <Animated.View style={[styles.dot, dotStyle]} />;
}

const styles = StyleSheet.create({
  row: { position: 'absolute', alignSelf: 'center', flexDirection: 'row' },
  target: { alignItems: 'center', justifyContent: 'center' },
  dot: { height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
