import '../global.css';
import { useFonts } from 'expo-font';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackHost } from '@/components/feedback/FeedbackHost';
import { WindowSizeProvider } from '@/components/WindowSizeProvider';
import { RecoverableNavigator } from '@/features/recovery/RecoverableNavigator';
import { SystemsContext } from '@/hooks/useSystems';
import { useSystemsStartup } from '@/hooks/useSystemsStartup';
import type { Services } from '@/services/Services';
import { createSystems } from '@/systems/createSystems';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { INTERFACE_FONTS } from '@/theme/typography';

export function App({ services }: { services: Services }): ReactNode {
  const [systems] = useState(() => createSystems(services));
  const areSystemsLoaded = useSystemsStartup(systems);
  const [areFontsLoaded, fontError] = useFonts(INTERFACE_FONTS);

  // The launch screen covers this wait. After a font error, headlines use the system font.
  if (!areSystemsLoaded || !(areFontsLoaded || fontError)) {
    return null;
  }

  return (
    <SystemsContext value={systems}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <WindowSizeProvider>
              <FeedbackHost>
                <RecoverableNavigator />
              </FeedbackHost>
            </WindowSizeProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </SystemsContext>
  );
}
