import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Dot } from '@/src/components/common/Dot';
import { TapTarget } from '@/src/components/common/TapTarget';
import { useActions, useAppState } from '@/src/context/RuntimeContext';
import { ACCENT_COLORS } from '@/src/lib/records';
import { ACCENTS, COLORS } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE } from '@/src/theme/sizes';

const SINGLE_ROW_WIDTH = ACCENT_COLORS.length * MIN_TOUCH_SIZE;

/** One row of dots, or two where eight touch targets do not fit across the window. */
export function AccentPicker(): ReactElement {
  const actions = useActions();
  const selectedColor = useAppState((state) => state.settings.accentColor);
  const isSingleRow = useSafeAreaFrame().width >= SINGLE_ROW_WIDTH;

  return (
    <View
      role="radiogroup"
      aria-label="Accent colour"
      style={isSingleRow ? styles.singleRow : styles.twoRows}
    >
      {ACCENT_COLORS.map((color) => (
        <TapTarget
          key={color}
          role="radio"
          aria-label={ACCENTS[color].name}
          aria-checked={color === selectedColor}
          onPress={() => actions.setSetting('accentColor', color)}
          style={!isSingleRow && styles.quarterWidth}
        >
          <View style={[styles.ring, color === selectedColor && styles.selectedRing]}>
            <Dot color={color} size={32} />
          </View>
        </TapTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum width may extend the row into the sheet's padding.
  singleRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignSelf: 'center',
    width: '100%',
    minWidth: SINGLE_ROW_WIDTH,
  },
  twoRows: { flexDirection: 'row', flexWrap: 'wrap' },
  quarterWidth: { width: '25%', alignItems: 'center' },
  ring: {
    padding: 4,
    borderWidth: 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: COLORS.text },
});
