/** Fits digits into a box from the metrics of Barlow Semi Condensed SemiBold, all in em. */
import type { DisplayText } from './clockFormat';

export const DIGIT_HEIGHT_EM = 0.7;
export const ASCENT_EM = 1;
export const LINE_HEIGHT_EM = 1.2;
export const SUFFIX_SCALE = 0.45;

const TABULAR_DIGIT_WIDTH_EM = 0.507;
const GLYPH_WIDTHS_EM: Record<string, number> = {
  ':': 0.304,
  '.': 0.242,
  '+': 0.465,
  ' ': 0.2,
  A: 0.552,
  P: 0.526,
  M: 0.627,
};

export interface Size {
  width: number;
  height: number;
}

function getTextWidthEm(text: string): number {
  return Array.from(text).reduce(
    (sum, glyph) => sum + (GLYPH_WIDTHS_EM[glyph] ?? TABULAR_DIGIT_WIDTH_EM),
    0,
  );
}

export function getDisplayWidthEm({ digits, suffix }: DisplayText): number {
  return getTextWidthEm(digits) + getTextWidthEm(suffix) * SUFFIX_SCALE;
}

/** Returns the largest whole font size, at least 1, at which the glyphs of `text` fit in `box`. */
export function getFittingFontSize(text: DisplayText, box: Size): number {
  const fontSize = Math.min(box.width / getDisplayWidthEm(text), box.height / DIGIT_HEIGHT_EM);
  return Math.max(1, Math.floor(fontSize));
}
