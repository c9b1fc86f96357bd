import { DEFAULT_RUN_TIMERS, type RunTimerId } from './records';

export const MAX_LABEL_LENGTH = 12;

/**
 * Matches one displayed character: a flag, or a code point with its combining marks, skin tone,
 * tag characters and zero-width-joined emoji. Hermes has no Intl.Segmenter.
 */
const GRAPHEME_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.?)*/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/**
 * Returns typedText as one line of at most MAX_LABEL_LENGTH code points, cut between displayed
 * characters. Leading spaces do not count, because they are not saved.
 */
export function limitLabelDraft(typedText: string): string {
  const singleLine = typedText.replace(/[\t\n\r\u2028\u2029]+/g, ' ');
  let draft = '';
  for (const grapheme of singleLine.match(GRAPHEME_PATTERN) ?? []) {
    if (countCodePoints((draft + grapheme).trimStart()) > MAX_LABEL_LENGTH) break;
    draft += grapheme;
  }
  return draft;
}

/** Returns the label to store for typedText: limited, trimmed, and the default when blank. */
export function normalizeLabel(typedText: string, id: RunTimerId): string {
  return limitLabelDraft(typedText).trim() || DEFAULT_RUN_TIMERS[id].label;
}
