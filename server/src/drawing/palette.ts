export const PALETTE = {
  black: '#1F1B18',
  white: '#FFFFFF',
  cream: '#F8F2E6',
  beige: '#E7D7BE',
  kraft: '#C7A177',
  brown: '#6F4A33',
  blush: '#F4CBC6',
  pink: '#EE8FA6',
  red: '#DC4433',
  terracotta: '#CB6A45',
  orange: '#F28C38',
  gold: '#E5B141',
  butter: '#F8E3A0',
  sage: '#A7B89B',
  green: '#4F7458',
  sky: '#B3D0E6',
  blue: '#3F74C8',
  navy: '#22355A',
  lilac: '#C9B8E6',
};

export type ColorName = keyof typeof PALETTE;

const COLOR_SYNONYMS: Partial<Record<ColorName, string>> = {
  black: 'dark',
  cream: 'beige white neutral',
  beige: 'neutral sand',
  kraft: 'brown beige tan',
  blush: 'pink pastel',
  terracotta: 'orange rust',
  gold: 'yellow mustard',
  butter: 'yellow pastel',
  sage: 'green',
  sky: 'blue pastel',
  navy: 'blue dark',
  lilac: 'purple lavender pastel',
};

export function getColorKeywords(colorName: ColorName): string {
  return `${colorName} ${COLOR_SYNONYMS[colorName] ?? ''}`;
}

/** Returns red, green and blue, each 0..255. */
export function parseHexColor(color: string): number[] {
  return [...Buffer.from(color.slice(1), 'hex')];
}

export function getLuma(red: number, green: number, blue: number): number {
  return 0.3 * red + 0.59 * green + 0.11 * blue;
}

/** Returns the color of lettering on `color`. */
export function getContrastColor(color: string): string {
  const [red, green, blue] = parseHexColor(color);
  return getLuma(red, green, blue) > 150 ? PALETTE.black : PALETTE.white;
}
