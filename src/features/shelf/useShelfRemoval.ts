import { useEffect, useRef } from 'react';
import { useSystems } from '@/hooks/useSystems';
import type { ToastRequest } from '@/systems/feedback';
import type { ShelfItem } from '@/systems/shelf';
import { showFailureToast } from '@/systems/showFailureToast';
import { formatCount } from '@/utils/formatCount';
import { playSelectionHaptic } from '@/utils/haptics';

/** Returns a function that removes items with Undo. Their files are deleted on unmount. */
export function useShelfRemoval(): (items: ShelfItem[]) => Promise<void> {
  const { feedback, shelf } = useSystems();
  const undoToastRef = useRef<ToastRequest>(undefined);

  useEffect(
    () => () => {
      if (feedback.toast$.peek() === undoToastRef.current) {
        feedback.dismissToast();
      }
      void shelf.purgeRemovedItems();
    },
    [feedback, shelf]
  );

  return async (items) => {
    const photos = formatCount(items.length, 'photo');
    const restoreItems = (): Promise<void> =>
      shelf
        .restoreItems(items)
        .catch((error) => showFailureToast(feedback, `put back ${photos}`, error));
    playSelectionHaptic();
    try {
      await shelf.removeItems(items);
    } catch (error) {
      showFailureToast(feedback, `remove ${photos}`, error);
      return;
    }
    undoToastRef.current = {
      message: `${photos} removed`,
      action: { label: 'Undo', onPress: restoreItems },
    };
    feedback.showToast(undoToastRef.current);
  };
}
