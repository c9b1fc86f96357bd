import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useAccent } from '@/src/context/RuntimeContext';
import { useSnapshot } from '@/src/context/SnapshotContext';
import { type Size, SUFFIX_SCALE } from '@/src/lib/digitMetrics';
import { getDisplayText } from '@/src/lib/reading';
import type { TimerSource } from '@/src/lib/timerSource';

import { DigitText } from './DigitText';

/** Absorbs the platforms' rounding of the line height. The text is aligned to the top. */
const HEIGHT_SLACK = 4;

interface TextDigitsProps {
  source: TimerSource;
  size: Size;
  fontSize: number;
  color: string;
  testID: string;
}

export function TextDigits({ source, size, ...props }: TextDigitsProps): ReactElement {
  const accent = useAccent();
  return (
    <DigitText
      style={[styles.digits, { width: size.width, height: size.height + HEIGHT_SLACK }]}
      {...props}
    >
      <DisplayPart source={source} part="digits" />
      <Text style={{ fontSize: props.fontSize * SUFFIX_SCALE, color: accent.color }}>
        <DisplayPart source={source} part="suffix" />
      </Text>
    </DigitText>
  );
}

/** Returns a bare string, so that a tick does not render the Text around it again. */
function DisplayPart({ source, part }: { source: TimerSource; part: 'digits' | 'suffix' }): string {
  return useSnapshot((snapshot) => getDisplayText(snapshot, source)[part]);
}

const styles = StyleSheet.create({
  digits: { position: 'absolute', textAlign: 'center' },
});
