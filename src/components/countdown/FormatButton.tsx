import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Dot } from '@/src/components/common/Dot';
import { TapTarget } from '@/src/components/common/TapTarget';
import { useActions, useAppState } from '@/src/context/RuntimeContext';
import { COUNTDOWN_FORMATS, type CountdownFormat } from '@/src/lib/records';
import { COLORS } from '@/src/theme/colors';

const FORMAT_TITLES: Record<CountdownFormat, string> = {
  hms: 'HH:MM:SS',
  timecode: 'Timecode · 30 fps',
  ms: 'MM:SS',
  seconds: 'Seconds',
};

/** Names the current format. A tap selects the next one, as a swipe to the left does. */
export function FormatButton({ color }: { color: string }): ReactElement {
  const actions = useActions();
  const selectedFormat = useAppState((state) => state.settings.countdownFormat);
  return (
    <TapTarget
      aria-label={`Format: ${FORMAT_TITLES[selectedFormat]}`}
      accessibilityHint="Selects the next format"
      onPress={() => actions.cycleCountdownFormat(1)}
      style={styles.button}
    >
      <AppText
        variant="caption"
        color={COLORS.secondaryText}
        numberOfLines={1}
        style={styles.title}
      >
        {FORMAT_TITLES[selectedFormat]}
      </AppText>
      <View style={styles.dots}>
        {COUNTDOWN_FORMATS.map((format) => (
          <Dot
            key={format}
            size={5}
            color={format === selectedFormat ? color : COLORS.inactiveMark}
          />
        ))}
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 10,
    rowGap: 3,
    paddingHorizontal: 6,
  },
  title: { flexShrink: 1 },
  dots: { flexDirection: 'row', gap: 5 },
});
