import { AppState } from 'react-native';

/** Builds a rejection as a native module delivers it: an Error with extra fields. */
export function createNativeError(code: string, message = '', domain?: string): Error {
  return Object.assign(new Error(message), { code, domain });
}

/** Reports a return to the foreground to the most recent AppState listener. */
export function emitForegroundEvent(): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
}
