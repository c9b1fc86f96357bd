import * as fc from 'fast-check';

import {
  formatDuration,
  formatRemaining,
  formatSpokenDuration,
  formatTenths,
} from './durationFormat';
import { COUNTDOWN_FORMATS } from './records';

describe('formatRemaining', () => {
  it.each([
    [359_999_000, ['99:59:59', '99:59:59:00', '5999:59', '359999']],
    [10_000, ['00:00:10', '00:00:10:00', '00:10', '10']],
    [9_999, ['00:00:10', '00:00:09:29', '00:10', '10']],
    [500, ['00:00:01', '00:00:00:14', '00:01', '1']],
    [0, ['+00:00:00', '+00:00:00:00', '+00:00', '+0']],
    [-999, ['+00:00:00', '+00:00:00:29', '+00:00', '+0']],
    [-1_000, ['+00:00:01', '+00:00:01:00', '+00:01', '+1']],
    [-360_000_000, ['+99:59:59+', '+99:59:59:29+', '+5999:59+', '+359999+']],
  ])('formats %i ms in each format', (remainingMs, expected) => {
    expect(COUNTDOWN_FORMATS.map((format) => formatRemaining(remainingMs, format))).toEqual(
      expected,
    );
  });

  it('produces all 30 frame numbers in a second', () => {
    const frames = Array.from({ length: 1000 }, (_, ms) =>
      formatRemaining(5000 + ms, 'timecode').slice(-2),
    );
    expect(new Set(frames)).toEqual(
      new Set(Array.from({ length: 30 }, (_, frame) => `${frame}`.padStart(2, '0'))),
    );
  });

  it('produces only digits, colons and plus signs', () => {
    const remainingMs = fc.integer({ min: -1e12, max: 1e12 });
    fc.assert(
      fc.property(remainingMs, fc.constantFrom(...COUNTDOWN_FORMATS), (value, format) => {
        expect(formatRemaining(value, format)).toMatch(/^\+?\d+(:\d\d)*\+?$/);
      }),
    );
  });
});

describe('elapsed time', () => {
  it.each([
    [0, '00:00:00.0'],
    [99, '00:00:00.0'],
    [100, '00:00:00.1'],
    [3_599_900, '00:59:59.9'],
    [3_600_000, '01:00:00'],
    [359_999_999, '99:59:59'],
    [360_000_000, '99:59:59+'],
  ])('formats %i ms as %s', (elapsedMs, expected) => {
    expect(formatDuration(elapsedMs, 'hms') + formatTenths(elapsedMs)).toBe(expected);
  });
});

describe('formatSpokenDuration', () => {
  it.each([
    [0, '0 seconds'],
    [61_900, '1 minute 1 second'],
    [7_200_000, '2 hours'],
  ])('formats %i ms as "%s"', (durationMs, expected) => {
    expect(formatSpokenDuration(durationMs)).toBe(expected);
  });
});
