import { useEffect, useState } from 'react';

type AsyncValue<T> =
  { status: 'loading' } | { status: 'loaded'; value: T } | { status: 'failed'; error: unknown };

/** Runs `loadValue` whenever its identity changes. Returns its state and a retry function. */
export function useAsyncValue<T>(loadValue: () => Promise<T>): [AsyncValue<T>, () => void] {
  const [state, setState] = useState<AsyncValue<T>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  // biome-ignore lint/correctness/useExhaustiveDependencies: attemptCount triggers the retry.
  useEffect(() => {
    let isCurrent = true;
    setState((previous) => (previous.status === 'loading' ? previous : { status: 'loading' }));
    loadValue().then(
      (value) => isCurrent && setState({ status: 'loaded', value }),
      (error: unknown) => isCurrent && setState({ status: 'failed', error })
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, attemptCount]);

  return [state, () => setAttemptCount(attemptCount + 1)];
}
