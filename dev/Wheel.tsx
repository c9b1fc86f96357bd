import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import { DigitText } from '@/src/components/common/DigitText';
import { clamp, modulo } from '@/src/lib/math';
import { COLORS } from '@/src/theme/colors';

export const ROW_HEIGHT = 40;
const VISIBLE_ROW_COUNT = 5;
const HEIGHT = ROW_HEIGHT * VISIBLE_ROW_COUNT;
const ROW_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

interface WheelProps {
  name: string;
  labels: string[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Turns with a drag, or to a tapped row. It loops when it has more labels than visible rows. */
export function Wheel({ name, labels, selectedIndex, onSelect }: WheelProps): ReactElement {
  const [drag, setDrag] = useState<{ startIndex: number; rowCount: number } | null>(null);
  const isLooping = labels.length > VISIBLE_ROW_COUNT;
  const limitPosition = (position: number): number =>
    isLooping ? position : clamp(position, 0, labels.length - 1);
  const selectPosition = (position: number): void =>
    onSelect(modulo(Math.round(limitPosition(position)), labels.length));
  const position = drag ? limitPosition(drag.startIndex + drag.rowCount) : selectedIndex;
  const touchDownY = useSharedValue(0);

  const handleMove = useLatestCallback((y: number) => {
    const startIndex = drag?.startIndex ?? selectedIndex;
    const rowCount = (touchDownY.get() - y) / ROW_HEIGHT;
    setDrag({ startIndex, rowCount });
    selectPosition(startIndex + rowCount);
  });
  const handleTap = useLatestCallback((y: number) =>
    selectPosition(selectedIndex + (y - HEIGHT / 2) / ROW_HEIGHT),
  );

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(4)
    .onBegin(({ absoluteY }) => touchDownY.set(absoluteY))
    .onUpdate(({ absoluteY }) => handleMove(absoluteY))
    .onEnd(({ absoluteY }) => handleMove(absoluteY))
    .onFinalize(() => setDrag(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ y }) => handleTap(y));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        role="spinbutton"
        aria-label={name}
        aria-valuenow={selectedIndex}
        aria-valuetext={labels[selectedIndex]}
        style={styles.wheel}
      >
        {ROW_OFFSETS.map((offset) => {
          const row = Math.round(position) + offset;
          const distance = row - position;
          const rowStyle = {
            opacity: 1 / (1 + 1.4 * Math.abs(distance)),
            transform: [
              { translateY: distance * ROW_HEIGHT },
              { scaleY: 1 - 0.05 * distance ** 2 },
            ],
          };
          return (
            <DigitText
              key={row}
              aria-hidden
              fontSize={26}
              color={COLORS.text}
              style={[styles.row, rowStyle]}
            >
              {labels[isLooping ? modulo(row, labels.length) : row]}
            </DigitText>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: {
    width: 72,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  row: { position: 'absolute', pointerEvents: 'none' },
});
