import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '@/theme/colors';
import { useThemeColors } from '@/theme/ThemeProvider';

export function Spinner({ color = 'content-muted' }: { color?: ColorToken }): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={useThemeColors()[color]} />;
}
