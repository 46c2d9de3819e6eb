import { useValue } from '@legendapp/state/react';
import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { createContext, type ReactNode, useContext, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { useSystems } from '@/hooks/useSystems';
import { THEME_COLORS, type ThemeColors, type ThemeName } from '@/theme/colors';

const ThemeNameContext = createContext<ThemeName>('dark');

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useValue(useSystems().settings.appearance$);
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = appearance === 'system' ? systemThemeName : appearance;

  // The keyboard and the system's own dialogs follow this value.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <ThemeNameContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-surface" style={vars(THEME_COLORS[themeName])}>
        {children}
      </View>
    </ThemeNameContext>
  );
}

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext);
}

/** For props that take no class: icons, Skia and native controls. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}
