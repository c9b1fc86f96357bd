import * as fc from 'fast-check';

import { countCodePoints, limitLabelDraft, normalizeLabel } from './label';

const FAMILY = '👨‍👩‍👧‍👦';

describe('normalizeLabel', () => {
  it.each([
    ['surrounding spaces', '  Keynote  ', 'Keynote'],
    ['blank text', ' \u00A0 ', 'Run B'],
    ['more than 12 characters', 'Opening ceremony', 'Opening cere'],
    ['leading spaces before 12 characters', '   Intermission', 'Intermission'],
    ['pasted line breaks', 'Act\r\nTwo\n', 'Act Two'],
    ['accents', 'Répétition', 'Répétition'],
    ['another script', '基調講演', '基調講演'],
    ['digits', '007', '007'],
    ['markup', '<b>"Q&A"</b>', '<b>"Q&A"</b>'],
    ['13 emoji', '🎤'.repeat(13), '🎤'.repeat(12)],
    ['a combining accent at the limit', '12345678901e\u0301', '12345678901'],
    ['a flag at the limit', '12345678901🇬🇧', '12345678901'],
    ['a skin tone at the limit', '12345678901👍🏽', '12345678901'],
    ['joined emoji at the limit', FAMILY + FAMILY, FAMILY],
  ])('handles %s', (_name, typedText, expected) => {
    expect(normalizeLabel(typedText, 'B')).toBe(expected);
  });

  const text = fc.string({
    unit: fc.oneof(
      fc.constantFrom(' ', '\n', '\u200D'),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    ),
    maxLength: 20,
  });

  it('returns 1 to 12 code points', () => {
    fc.assert(
      fc.property(text, (typedText) => {
        expect(normalizeLabel(typedText, 'A')).toMatch(/^[^\p{Surrogate}]{1,12}$/u);
      }),
    );
  });

  it('leaves its own result unchanged, which the storage schema relies on', () => {
    fc.assert(
      fc.property(text, (typedText) => {
        const label = normalizeLabel(typedText, 'A');
        expect(normalizeLabel(label, 'A')).toBe(label);
      }),
    );
  });
});

it('keeps a trailing space in the draft', () => {
  expect(limitLabelDraft('Act ')).toBe('Act ');
});

it('counts a surrogate pair as one code point', () => {
  expect(countCodePoints('a🎤')).toBe(2);
});
