import type { Density } from '@/src/lib/layout';

export const PAGE_MARGIN = 16;
/** Sheets, toasts and the recovery screen are centred at this width in a wider window. */
export const MAX_OVERLAY_WIDTH = 520;
export const MIN_TOUCH_SIZE = 44;
export const RADII = { small: 12, medium: 16, large: 20, sheet: 28 } as const;

export interface Sizes {
  gap: number;
  cardPadding: number;
  headerHeight: number;
  primaryButtonHeight: number;
  secondaryButtonHeight: number;
  unitButtonHeight: number;
  unitFontSize: number;
  /** The digits of the tabs and the statistics rows. */
  summaryFontSize: number;
}

export const SIZES: Record<Density, Sizes> = {
  compact: {
    gap: 8,
    cardPadding: 12,
    headerHeight: 52,
    primaryButtonHeight: 56,
    secondaryButtonHeight: 44,
    unitButtonHeight: 72,
    unitFontSize: 38,
    summaryFontSize: 19,
  },
  regular: {
    gap: 10,
    cardPadding: 16,
    headerHeight: 64,
    primaryButtonHeight: 72,
    secondaryButtonHeight: 56,
    unitButtonHeight: 116,
    unitFontSize: 56,
    summaryFontSize: 22,
  },
  large: {
    gap: 16,
    cardPadding: 24,
    headerHeight: 84,
    primaryButtonHeight: 88,
    secondaryButtonHeight: 64,
    unitButtonHeight: 72,
    unitFontSize: 60,
    summaryFontSize: 26,
  },
};
