import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, COLORS } from '@/src/theme/colors';

import { AppText } from './AppText';
import { Dot } from './Dot';

/** The chip is neutral when `color` is undefined. */
export function StateChip({ title, color }: { title: string; color?: string }): ReactElement {
  const backgroundColor = color ? applyOpacity(color, 0.13) : COLORS.control;
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <Dot color={color ?? COLORS.secondaryText} />
      <AppText variant="chip" color={color}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 99,
  },
});
