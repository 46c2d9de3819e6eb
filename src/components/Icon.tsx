import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/theme/colors';
import { useThemeColors } from '@/theme/ThemeProvider';

interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`: the package's index adds 2 MB. */
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  color = 'content',
  size = 22,
  strokeWidth = 1.75,
}: IconProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="pointer-events-none">
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
