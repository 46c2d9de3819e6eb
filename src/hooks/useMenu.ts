import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';
import { useSystems } from '@/hooks/useSystems';
import type { MenuItem } from '@/systems/feedback';

interface MenuControl {
  /** Attach it to the button that opens the menu. */
  anchorRef: RefObject<View | null>;
  openMenu(items: MenuItem[]): void;
}

export function useMenu(): MenuControl {
  const { feedback } = useSystems();
  const anchorRef = useRef<View>(null);

  function openMenu(items: MenuItem[]): void {
    anchorRef.current?.measure((_x, _y, width, height, pageX, pageY) =>
      feedback.showMenu({ anchor: { x: pageX, y: pageY, width, height }, items })
    );
  }

  return { anchorRef, openMenu };
}
