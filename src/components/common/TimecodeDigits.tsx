import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import { type ClockSample, getClockChangeMs } from '@/src/lib/clockChange';
import type { Size } from '@/src/lib/digitMetrics';
import { formatRemaining } from '@/src/lib/durationFormat';
import { DIGIT_STYLE } from '@/src/theme/typography';

/** Longer than one display refresh, in which the JS thread corrects zeroAtEpochMs. */
const CLOCK_CHANGE_HOLD_MS = 200;
/** The input is wider than the digits, because the "+" appears a frame before React resizes it. */
const WIDTH_FACTOR = 1.25;

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface TimecodeDigitsProps {
  zeroAtEpochMs: number;
  size: Size;
  fontSize: number;
  color: string;
  testID: string;
}

/**
 * A live timecode, updated every frame on the UI thread without a React render. It is a TextInput
 * because that is the only core component whose text is a prop.
 */
export function TimecodeDigits({
  zeroAtEpochMs,
  size,
  fontSize,
  color,
  testID,
}: TimecodeDigitsProps): ReactElement {
  const [initialText] = useState(() => formatRemaining(zeroAtEpochMs - Date.now(), 'timecode'));
  const text = useSharedValue(initialText);
  const previousSample = useSharedValue<ClockSample | null>(null);
  const holdUntilMs = useSharedValue(0);

  useFrameCallback(({ timestamp }) => {
    const sample = { epochMs: Date.now(), monotonicMs: timestamp };
    if (getClockChangeMs(previousSample.get() ?? sample, sample, true) !== 0) {
      holdUntilMs.set(timestamp + CLOCK_CHANGE_HOLD_MS);
    }
    previousSample.set(sample);
    if (timestamp >= holdUntilMs.get()) {
      text.set(formatRemaining(zeroAtEpochMs - sample.epochMs, 'timecode'));
    }
  });

  // Without defaultValue, a React commit restores the native view's earlier text.
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));

  return (
    <View testID={testID} style={[styles.container, size]}>
      <View style={styles.inert}>
        <AnimatedTextInput
          editable={false}
          allowFontScaling={false}
          underlineColorAndroid="transparent"
          animatedProps={animatedProps}
          style={[
            DIGIT_STYLE,
            styles.input,
            { width: size.width * WIDTH_FACTOR, height: size.height, fontSize, color },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  inert: { pointerEvents: 'none' },
  input: { padding: 0, textAlign: 'center' },
});
