import { DarkTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { EditorScreen } from '@/features/editor/EditorScreen';
import { PaywallScreen } from '@/features/paywall/PaywallScreen';
import { PickerScreen } from '@/features/picker/PickerScreen';
import { ProjectsScreen } from '@/features/projects/ProjectsScreen';
import { ReportScreen } from '@/features/report/ReportScreen';
import type { RouteParams } from '@/features/routes';
import { LicensesScreen } from '@/features/settings/LicensesScreen';
import { PrivacyScreen } from '@/features/settings/PrivacyScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { ShelfScreen } from '@/features/shelf/ShelfScreen';
import { StartScreen } from '@/features/start/StartScreen';
import { useThemeColors, useThemeName } from '@/theme/ThemeProvider';

const Stack = createNativeStackNavigator<RouteParams>();

// A native modal would cover the app's dialogs and toasts, so these screens only animate like one.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function AppNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const colors = { ...DarkTheme.colors, background: useThemeColors().surface };
  const theme = { ...DarkTheme, dark: useThemeName() === 'dark', colors };
  return (
    <NavigationContainer theme={theme} initialState={initialState} onReady={hideSplashScreen}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Frieze' }}>
        <Stack.Screen name="Start" component={StartScreen} />
        <Stack.Screen name="Picker" component={PickerScreen} options={MODAL_OPTIONS} />
        {/* The iOS swipe-back gesture would take over drags on the canvas. */}
        <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="Shelf" component={ShelfScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} options={MODAL_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
