import type { Tone } from '@/src/lib/reading';
import type { AccentColor } from '@/src/lib/records';

/** Returns hexColor ("#RRGGBB") with an alpha channel; opacity is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const WHITE = '#FFFFFF';

export const COLORS = {
  pageGradient: ['#1A1A2E', '#16213E', '#0F172A'],
  fullscreen: '#000000',
  fullscreenControl: '#242424',
  card: applyOpacity('#0A0E1E', 0.6),
  overtimeCard: '#241421',
  sheet: '#1A1F38',
  toast: '#2A3152',
  control: applyOpacity(WHITE, 0.07),
  controlBorder: applyOpacity(WHITE, 0.1),
  unitGradient: [applyOpacity(WHITE, 0.11), applyOpacity(WHITE, 0.04)],
  track: applyOpacity(WHITE, 0.14),
  inactiveMark: applyOpacity(WHITE, 0.36),
  shadow: applyOpacity('#000000', 0.45),
  text: WHITE,
  secondaryText: '#A8B0C2',
  onAccent: '#0B1020',
  warning: '#FFB020',
  overtime: '#FF5A52',
} as const;

/** Digits never take the accent, so that no accent can be mistaken for overtime. */
export const TONE_COLORS: Record<Tone, string> = {
  normal: COLORS.text,
  inactive: COLORS.secondaryText,
  warning: COLORS.warning,
  overtime: COLORS.overtime,
};

export interface Accent {
  name: string;
  color: string;
  /** The lighter end of the accent's gradients. */
  tint: string;
}

export const ACCENTS: Record<AccentColor, Accent> = {
  '#A78BFA': { name: 'Violet', color: '#A78BFA', tint: '#C4B5FD' },
  '#60A5FA': { name: 'Blue', color: '#60A5FA', tint: '#93C5FD' },
  '#22D3EE': { name: 'Cyan', color: '#22D3EE', tint: '#7DEBFA' },
  '#34D399': { name: 'Green', color: '#34D399', tint: '#7CEABF' },
  '#A3E635': { name: 'Lime', color: '#A3E635', tint: '#CBF57F' },
  '#FBBF24': { name: 'Amber', color: '#FBBF24', tint: '#FDDC6B' },
  '#FB923C': { name: 'Orange', color: '#FB923C', tint: '#FDBA74' },
  '#F472B6': { name: 'Pink', color: '#F472B6', tint: '#F9A8D4' },
};

export const DISABLED_OPACITY = 0.38;
export const PRESSED_OPACITY = 0.6;
