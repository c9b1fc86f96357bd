import { type ReactElement, useContext } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useSnapshot, VisibilityContext } from '@/src/context/SnapshotContext';
import { useIsForeground } from '@/src/hooks/useIsForeground';
import { createActivationProps, useTapGesture } from '@/src/hooks/useTapGesture';
import { isCountdownLive } from '@/src/lib/countdownStatus';
import {
  ASCENT_EM,
  DIGIT_HEIGHT_EM,
  getDisplayWidthEm,
  getFittingFontSize,
  LINE_HEIGHT_EM,
  type Size,
} from '@/src/lib/digitMetrics';
import { getDisplayText, getSpokenText, getTone } from '@/src/lib/reading';
import type { TimerSource } from '@/src/lib/timerSource';
import { TONE_COLORS } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE } from '@/src/theme/sizes';

import { TextDigits } from './TextDigits';
import { TimecodeDigits } from './TimecodeDigits';

/** The height of the touch target. It leaves an equal padding above and below the digits. */
const TARGET_HEIGHT_EM = 0.98;
/** The distance from the middle of the digits to the top of the font's line box. */
const LINE_BOX_OFFSET_EM = ASCENT_EM - DIGIT_HEIGHT_EM / 2;
/** Absorbs the platforms' rounding of glyph widths, which would otherwise truncate the text. */
const WIDTH_SLACK = 6;

interface TimerDisplayProps {
  source: TimerSource;
  /** The space that the glyphs may fill. */
  box: Size;
  testID: string;
  pressHint: string;
  onPress(): void;
}

/** The large digits of any source, at the largest size that fits `box`. */
export function TimerDisplay({
  source,
  box,
  testID,
  pressHint,
  onPress,
}: TimerDisplayProps): ReactElement {
  const { fontSize, widthEm, color } = useSnapshot((snapshot) => {
    const text = getDisplayText(snapshot, source);
    return {
      fontSize: getFittingFontSize(text, box),
      widthEm: getDisplayWidthEm(text),
      color: TONE_COLORS[getTone(snapshot, source)],
    };
  });
  const timecodeZeroAtEpochMs = useSnapshot(({ settings, countdown }) =>
    source === 'countdown' && settings.countdownFormat === 'timecode' && isCountdownLive(countdown)
      ? countdown.zeroAtEpochMs
      : null,
  );
  const isVisible = useContext(VisibilityContext);
  const isForeground = useIsForeground();
  const tap = useTapGesture(onPress, testID);

  // With a fixed size, a change of the text does not lay the page out again.
  const width = Math.ceil(fontSize * widthEm) + WIDTH_SLACK;
  const height = Math.max(fontSize * TARGET_HEIGHT_EM, MIN_TOUCH_SIZE);
  const lineBox = { width, height: Math.ceil(fontSize * LINE_HEIGHT_EM) };
  const digitProps = { fontSize, color, testID, size: lineBox };

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false}>
        <SpokenTimer
          source={source}
          accessibilityHint={pressHint}
          style={[styles.timer, { width, height }]}
          {...createActivationProps(onPress)}
        >
          <View
            aria-hidden
            style={[styles.lineBox, lineBox, { top: height / 2 - fontSize * LINE_BOX_OFFSET_EM }]}
          >
            {timecodeZeroAtEpochMs !== null && isVisible && isForeground ? (
              <TimecodeDigits zeroAtEpochMs={timecodeZeroAtEpochMs} {...digitProps} />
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
  return <View role="timer" aria-label={spokenText} {...props} />;
}

const styles = StyleSheet.create({
  timer: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center' },
  lineBox: { position: 'absolute' },
});
