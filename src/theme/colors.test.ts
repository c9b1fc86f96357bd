import { ACCENTS, applyOpacity, COLORS } from './colors';

const MIN_CONTRAST = 4.5;

function parseChannels(color: string) {
  return color.match(/\w\w/g)!.map((channel) => parseInt(channel, 16) / 255);
}

/** Composites layers, listed from the opaque bottom one up, and returns the WCAG luminance. */
function getLuminance(layers: readonly string[]) {
  const [red, green, blue] = layers
    .map(parseChannels)
    .reduce((below, [r, g, b, alpha = 1]) =>
      [r, g, b].map((value, index) => value * alpha + below[index] * (1 - alpha)),
    )
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(textColor: string, backgrounds: string[][]) {
  const text = getLuminance([textColor]) + 0.05;
  const ratios = backgrounds.map((layers) => text / (getLuminance(layers) + 0.05));
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

const PAGE = COLORS.pageGradient[1];
const SURFACES = [
  [PAGE],
  [PAGE, COLORS.card],
  [PAGE, COLORS.control],
  [COLORS.sheet, COLORS.control],
  [COLORS.toast],
];

it('keeps secondary text readable on every surface', () => {
  expect(getLowestContrast(COLORS.secondaryText, SURFACES)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

it('keeps overtime text readable on its card and chip', () => {
  const backgrounds = [
    [COLORS.overtimeCard],
    [COLORS.overtimeCard, applyOpacity(COLORS.overtime, 0.13)],
  ];
  expect(getLowestContrast(COLORS.overtime, backgrounds)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

describe.each(Object.values(ACCENTS))('$name', ({ color, tint }) => {
  it('is readable on every surface', () => {
    const backgrounds = [...SURFACES, [PAGE, applyOpacity(color, 0.14)]];
    expect(getLowestContrast(color, backgrounds)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('keeps the text of a primary button readable', () => {
    expect(getLowestContrast(COLORS.onAccent, [[color], [tint]])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});
