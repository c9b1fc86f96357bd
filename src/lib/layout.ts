import type { Size } from './digitMetrics';
import { clamp } from './math';

export const MAX_TEXT_SCALE = 2;

/** The smallest safe areas that hold the Countdown page at a text scale of 1. */
const MIN_STACKED_SIZE: Size = { width: 296, height: 520 };
const MIN_SIDE_BY_SIDE_SIZE: Size = { width: 680, height: 340 };
const TABLET_MIN_SIDE = 600;
const TABLET_TEXT_SCALE = 1.2;

export type Density = 'compact' | 'regular' | 'large';

export interface Layout {
  /** The display is beside the controls instead of above them. */
  isSideBySide: boolean;
  density: Density;
  /** The system font scale, limited to what the pages hold, because they do not scroll. */
  textScale: number;
}

export function isTabletSize({ width, height }: Size): boolean {
  return Math.min(width, height) >= TABLET_MIN_SIDE;
}

export function getLayout(safeSize: Size, fontScale: number): Layout {
  const isLarge = isTabletSize(safeSize) && safeSize.width >= MIN_SIDE_BY_SIDE_SIZE.width;
  const isSideBySide = isLarge || safeSize.width > safeSize.height;
  const minSize = isSideBySide ? MIN_SIDE_BY_SIDE_SIZE : MIN_STACKED_SIZE;
  const availableScale = Math.min(safeSize.width / minSize.width, safeSize.height / minSize.height);
  const preferredScale = isLarge ? fontScale * TABLET_TEXT_SCALE : fontScale;
  const textScale = Math.min(preferredScale, clamp(availableScale, 1, MAX_TEXT_SCALE));
  const isShort = safeSize.height < (isSideBySide ? 500 : 700);
  const density = isLarge ? 'large' : isShort ? 'compact' : 'regular';
  return { isSideBySide, density, textScale };
}
