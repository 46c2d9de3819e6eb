import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

interface CrashScreenProps {
  onRestart(): void;
  onReport(): void;
}

export function CrashScreen({ onRestart, onReport }: CrashScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // The error can come before the first screen has hidden the launch screen.
  useEffect(hideSplashScreen, []);
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Frieze had to close that screen. Your project is still on this device."
        action={{ label: 'Back to start', onPress: onRestart }}
      />
      <Button
        label="Report a problem"
        variant="link"
        className="self-center"
        style={{ marginBottom: bottom + 16 }}
        onPress={onReport}
      />
    </Screen>
  );
}
