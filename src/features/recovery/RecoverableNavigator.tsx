import type { InitialState } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppNavigator } from '@/features/AppNavigator';
import { CrashScreen } from '@/features/recovery/CrashScreen';

/** Catches render errors. The stores outlive it, and the editor saves as it unmounts. */
export function RecoverableNavigator(): ReactNode {
  const [initialState, setInitialState] = useState<InitialState>();
  return (
    <ErrorBoundary
      fallbackRender={({ error, resetErrorBoundary }) => {
        const restartAt = (...routes: InitialState['routes']): void => {
          setInitialState({ routes: [{ name: 'Start' }, ...routes] });
          resetErrorBoundary();
        };
        return (
          <CrashScreen
            onRestart={() => restartAt()}
            onReport={() => restartAt({ name: 'Report', params: { errorSummary: String(error) } })}
          />
        );
      }}
    >
      <AppNavigator initialState={initialState} />
    </ErrorBoundary>
  );
}
