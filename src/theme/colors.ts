const DARK_COLORS = {
  surface: '#111111',
  'surface-raised': '#1E1E20',
  control: '#2E2E31',
  track: '#444448',
  content: '#FFFFFF',
  'content-muted': '#AAAAAA',
  accent: '#3D9BFF',
  'accent-fill': '#0A6FE0',
  'on-accent': '#FFFFFF',
  danger: '#FF6B61',
  // Not `hairline`: on a phone, NativeWind reads `border-hairline` as a border width too.
  separator: 'rgba(255, 255, 255, 0.1)',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorToken, string>;
export type ThemeName = 'dark' | 'light';

/** Each token is also a NativeWind color: `bg-surface`, `text-content-muted`. */
export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  dark: DARK_COLORS,
  light: {
    surface: '#F5F5F5',
    'surface-raised': '#FFFFFF',
    control: '#E9E9EB',
    track: '#D1D1D6',
    content: '#111111',
    'content-muted': '#5C5C5C',
    accent: '#0066CC',
    'accent-fill': '#0066CC',
    'on-accent': '#FFFFFF',
    danger: '#C62B20',
    separator: 'rgba(0, 0, 0, 0.1)',
  },
};
