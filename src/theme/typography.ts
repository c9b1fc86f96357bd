import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';
import type { TextStyle } from 'react-native';

const MEDIUM = 'BarlowSemiCondensed-Medium';
const SEMI_BOLD = 'BarlowSemiCondensed-SemiBold';

export const FONT_SOURCES: Record<string, FontSource> = {
  [MEDIUM]: require('@/assets/fonts/BarlowSemiCondensed-Medium.ttf'),
  [SEMI_BOLD]: require('@/assets/fonts/BarlowSemiCondensed-SemiBold.ttf'),
  ...Ionicons.font,
};

export const DIGIT_STYLE: TextStyle = {
  fontFamily: SEMI_BOLD,
  fontVariant: ['tabular-nums'],
  includeFontPadding: false,
};

export const TEXT_STYLES = {
  title: { fontFamily: SEMI_BOLD, fontSize: 28 },
  largeButton: { fontFamily: SEMI_BOLD, fontSize: 22 },
  button: { fontFamily: SEMI_BOLD, fontSize: 18 },
  body: { fontFamily: MEDIUM, fontSize: 18 },
  label: { fontFamily: SEMI_BOLD, fontSize: 15, letterSpacing: 1.6, textTransform: 'uppercase' },
  smallLabel: {
    fontFamily: SEMI_BOLD,
    fontSize: 13,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  chip: { fontFamily: SEMI_BOLD, fontSize: 14 },
  caption: { fontFamily: MEDIUM, fontSize: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
