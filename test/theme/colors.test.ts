import { type ColorToken, THEME_COLORS } from '@/theme/colors';

/** WCAG relative luminance of a #RRGGBB color. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS: ColorToken[] = ['content', 'content-muted', 'accent', 'danger'];
const SURFACE_TOKENS: ColorToken[] = ['surface', 'surface-raised', 'control'];
const TOKEN_PAIRS: ColorToken[][] = [
  ...TEXT_TOKENS.flatMap((text) => SURFACE_TOKENS.map((surface) => [text, surface])),
  ['on-accent', 'accent-fill'],
];

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_themeName, colors) => {
  it.each(TOKEN_PAIRS)('gives %s on %s a contrast of at least 4.5', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
