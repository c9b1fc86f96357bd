import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/src/theme/colors';

export function PageBackground(): ReactElement {
  return <LinearGradient colors={COLORS.pageGradient} style={StyleSheet.absoluteFill} />;
}
