/** Draws the icons and the splash image into assets/images. */
import { test } from '@playwright/test';

import { ACCENT_COLORS } from '@/src/lib/records';
import { ACCENTS, COLORS } from '@/src/theme/colors';

const SIZE = 1024;
const TICK_COUNT = 24;
const LIT_TICK_COUNT = 17;
const ACCENT = ACCENTS[ACCENT_COLORS[0]];

interface Artwork {
  fileName: string;
  /** The ring's diameter as a fraction of the image. Android's masks keep the central 0.61. */
  ringScale: number;
  tickColor: string;
  hasBackground?: boolean;
}

const ARTWORKS: Artwork[] = [
  { fileName: 'icon.png', ringScale: 0.76, tickColor: ACCENT.color, hasBackground: true },
  { fileName: 'adaptive-icon.png', ringScale: 0.54, tickColor: ACCENT.color },
  { fileName: 'monochrome-icon.png', ringScale: 0.54, tickColor: COLORS.text },
  { fileName: 'splash-icon.png', ringScale: 0.9, tickColor: ACCENT.color },
];

function drawTick(index: number, litColor: string): string {
  const isMajor = index % (TICK_COUNT / 4) === 0;
  const paint =
    index < LIT_TICK_COUNT ? `stroke="${litColor}"` : `stroke="${COLORS.text}" opacity="0.22"`;
  return `<line y1="-95" y2="${isMajor ? -72 : -82}" stroke-width="${isMajor ? 10 : 8}" ${paint}
    stroke-linecap="round" transform="rotate(${(index * 360) / TICK_COUNT})"/>`;
}

/** The seconds ring around a Start triangle, in a 200-unit circle. */
function drawArtwork({ ringScale, tickColor, hasBackground }: Artwork): string {
  const ticks = Array.from({ length: TICK_COUNT }, (_, index) => drawTick(index, tickColor));
  const background = hasBackground
    ? `linear-gradient(${COLORS.toast}, ${COLORS.pageGradient[2]})`
    : 'none';
  const viewSize = 200 / ringScale;
  return `<body style="margin: 0">
    <svg style="display: block; background: ${background}" viewBox="${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}">
      ${ticks.join('')}
      <path d="M-20 -31 34 0 -20 31Z" fill="${COLORS.text}" stroke="${COLORS.text}" stroke-width="14" stroke-linejoin="round"/>
    </svg></body>`;
}

test.use({ viewport: { width: SIZE, height: SIZE } });

for (const artwork of ARTWORKS) {
  test(artwork.fileName, async ({ page }) => {
    await page.setContent(drawArtwork(artwork));
    await page.screenshot({
      path: `assets/images/${artwork.fileName}`,
      omitBackground: !artwork.hasBackground,
    });
  });
}
