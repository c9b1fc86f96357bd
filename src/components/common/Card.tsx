import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useLayout } from '@/src/context/LayoutContext';
import { useAccent } from '@/src/context/RuntimeContext';
import { applyOpacity, COLORS } from '@/src/theme/colors';
import { RADII } from '@/src/theme/sizes';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const borderColor = applyOpacity(useAccent().color, 0.26);
  const { cardPadding } = useLayout();
  return <View style={[styles.card, { borderColor, padding: cardPadding }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.large, backgroundColor: COLORS.card },
});
