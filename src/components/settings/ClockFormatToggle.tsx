import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { TapTarget } from '@/src/components/common/TapTarget';
import { useAccent, useActions, useAppState } from '@/src/context/RuntimeContext';
import { CLOCK_FORMATS } from '@/src/lib/records';
import { COLORS } from '@/src/theme/colors';
import { RADII } from '@/src/theme/sizes';

export function ClockFormatToggle({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const accent = useAccent();
  const actions = useActions();
  const selectedFormat = useAppState((state) => state.settings.clockFormat);

  return (
    <View role="radiogroup" aria-label="Clock format" style={[styles.track, style]}>
      {CLOCK_FORMATS.map((format) => {
        const isSelected = format === selectedFormat;
        return (
          <TapTarget
            key={format}
            role="radio"
            aria-checked={isSelected}
            onPress={() => actions.setSetting('clockFormat', format)}
            style={[styles.segment, isSelected && { backgroundColor: accent.color }]}
          >
            <AppText variant="button" color={isSelected ? COLORS.onAccent : COLORS.secondaryText}>
              {format}
            </AppText>
          </TapTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 4,
    borderRadius: RADII.medium,
    backgroundColor: COLORS.control,
  },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.small },
});
