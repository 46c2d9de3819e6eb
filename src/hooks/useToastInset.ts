import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSystems } from '@/hooks/useSystems';

/** While the screen has the focus, toasts show `inset` points above its bottom edge. */
export function useToastInset(inset: number): void {
  const { toastInset$ } = useSystems().feedback;
  useFocusEffect(
    useCallback(() => {
      const request = { bottom: inset };
      toastInset$.set(request);
      // The next screen can have set its own inset already.
      return () => toastInset$.set((current) => (current === request ? null : current));
    }, [toastInset$, inset])
  );
}
