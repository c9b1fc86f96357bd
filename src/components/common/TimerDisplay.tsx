import { type ReactElement, useContext } from 'react';
import { StyleSheet, Text, View, type ViewProps, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useAccent } from '@/src/context/RuntimeContext';
import { useSnapshot, VisibilityContext } from '@/src/context/SnapshotContext';
import { createActivationProps, useTapGesture } from '@/src/hooks/useTapGesture';
import { useIsForeground } from '@/src/hooks/useIsForeground';
import { isCountdownLive } from '@/src/lib/countdownStatus';
import {
  ASCENT_EM,
  DESCENT_EM,
  DIGIT_HEIGHT_EM,
  getFittingFontSize,
  type Size,
  SUFFIX_SCALE,
} from '@/src/lib/digitMetrics';
import { getDisplayText, getSpokenText, getTone } from '@/src/lib/reading';
import type { TimerSource } from '@/src/lib/timerSource';
import { TONE_COLORS } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE } from '@/src/theme/sizes';

import { DigitText } from './DigitText';
import { TimecodeDigits } from './TimecodeDigits';

const VERTICAL_PADDING_EM = 0.14;

interface TimerDisplayProps {
  source: TimerSource;
  /** The space that the glyphs may fill. */
  box: Size;
  testID: string;
  pressHint: string;
  onPress(): void;
}

/** Trims the font's line box to an equal padding above and below the digits, which centres them. */
function getLineBoxTrim(fontSize: number): ViewStyle {
  return {
    marginTop: fontSize * (VERTICAL_PADDING_EM - (ASCENT_EM - DIGIT_HEIGHT_EM)),
    marginBottom: fontSize * (VERTICAL_PADDING_EM - DESCENT_EM),
  };
}

/** The large digits of any source, at the largest size that fits `box`. */
export function TimerDisplay({
  source,
  box,
  testID,
  pressHint,
  onPress,
}: TimerDisplayProps): ReactElement {
  const fontSize = useSnapshot((snapshot) =>
    getFittingFontSize(getDisplayText(snapshot, source), box),
  );
  const color = useSnapshot((snapshot) => TONE_COLORS[getTone(snapshot, source)]);
  const timecodeZeroAtEpochMs = useSnapshot(({ settings, countdown }) =>
    source === 'countdown' && settings.countdownFormat === 'timecode' && isCountdownLive(countdown)
      ? countdown.zeroAtEpochMs
      : null,
  );
  const isVisible = useContext(VisibilityContext);
  const isForeground = useIsForeground();
  const tap = useTapGesture(onPress, testID);
  const digitProps = { fontSize, color, testID };

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false}>
        <SpokenTimer
          source={source}
          accessibilityHint={pressHint}
          {...createActivationProps(onPress)}
        >
          <View aria-hidden style={[styles.digits, getLineBoxTrim(fontSize)]}>
            {timecodeZeroAtEpochMs !== null && isVisible && isForeground ? (
              <TimecodeDigits
                zeroAtEpochMs={timecodeZeroAtEpochMs}
                width={box.width}
                {...digitProps}
              />
            ) : (
              <TextDigits source={source} {...digitProps} />
            )}
          </View>
        </SpokenTimer>
      </View>
    </GestureDetector>
  );
}

/** Not a live region, so a screen reader reads the value on request and not on every change. */
function SpokenTimer({ source, ...props }: ViewProps & { source: TimerSource }): ReactElement {
  const spokenText = useSnapshot((snapshot) => getSpokenText(snapshot, source));
  return <View role="timer" aria-label={spokenText} style={styles.timer} {...props} />;
}

interface TextDigitsProps {
  source: TimerSource;
  fontSize: number;
  color: string;
  testID: string;
}

function TextDigits({ source, ...props }: TextDigitsProps): ReactElement {
  const { digits, suffix } = useSnapshot((snapshot) => getDisplayText(snapshot, source));
  const accent = useAccent();
  return (
    <DigitText {...props}>
      {digits}
      {suffix !== '' && (
        <Text style={{ fontSize: props.fontSize * SUFFIX_SCALE, color: accent.color }}>
          {suffix}
        </Text>
      )}
    </DigitText>
  );
}

const styles = StyleSheet.create({
  timer: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digits: { alignItems: 'center' },
});
